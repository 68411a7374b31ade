import type { OcpiVersion } from '@urjapath/domain/ocpi';
import { digest, newId } from '../core/ids';
import type { Server } from '../core/server';
import { modules, networkRoles } from './records';

// Who we are to a network, and where it finds us.

export const OUR_NAME = 'Urjapath';

export function ourUrl({ config }: Server, ...segments: string[]): string {
  return [config.publicUrl, 'ocpi', ...segments].join('/');
}

export function ourParty({ config }: Server) {
  return { country_code: config.ocpiCountryCode, party_id: config.ocpiPartyId };
}

export function ourCredentials(server: Server, token: string) {
  return {
    token,
    url: ourUrl(server, 'versions'),
    roles: [{ role: 'EMSP', ...ourParty(server), business_details: { name: OUR_NAME } }],
  };
}

export function ourVersionDetails(server: Server, version: OcpiVersion) {
  const offered = modules.filter((module) => module !== 'bookings' || version === '2.3.0');
  return {
    version,
    endpoints: [
      { identifier: 'credentials', role: 'SENDER', url: ourUrl(server, 'credentials', version) },
      ...offered.map((module) => ({
        identifier: module,
        role: networkRoles[module] === 'SENDER' ? 'RECEIVER' : 'SENDER',
        url: ourUrl(server, 'receiver', module),
      })),
    ],
  };
}

export const newAccessToken = () => newId() + newId();

export const hashOfToken = (token: string) => digest('network token', token);
