import type { Party } from '@urjapath/domain/ocpi';
import { createReader } from '../core/document-loader';
import type { Server } from '../core/server';
import { sharesOrigin } from './addresses';
import { NetworkError } from './errors';
import { networkCredentials, networks, type Module, type Network } from './records';
import { exchange, type OcpiCall, type OcpiReply } from './transport';

/** Calls the functional modules of one connected network. */
export interface Client {
  network: Network;
  urlOf(module: Module): string;
  /** `to` is the party that the call is for. By default, the hub or else the first party. */
  call(call: OcpiCall, to?: Party): Promise<OcpiReply>;
}

/** Null once the network is disconnected. */
export async function createClient(server: Server, network: Network): Promise<Client | null> {
  return buildClient(server, network, await networkCredentials.read(server.db, network.id));
}

function buildClient(
  server: Server,
  network: Network | null,
  credentials: Awaited<ReturnType<typeof networkCredentials.read>>,
): Client | null {
  if (network?.status !== 'connected' || !credentials) return null;
  const { token, endpoints } = credentials;

  return {
    network,
    urlOf(module) {
      const url = endpoints[module];
      if (!url) throw new NetworkError('missing_module', `The network offers no ${module} module`);
      return url;
    },
    async call(call, to = network.hubParty ?? network.parties[0]) {
      if (!sharesOrigin(call.url, [network.versionsUrl, ...Object.values(endpoints)])) {
        throw new NetworkError(
          'bad_address',
          'The network linked to an origin that is not its own',
        );
      }
      const headers = {
        'OCPI-from-country-code': server.config.ocpiCountryCode,
        'OCPI-from-party-id': server.config.ocpiPartyId,
        ...(to && { 'OCPI-to-country-code': to.countryCode, 'OCPI-to-party-id': to.partyId }),
      };
      return exchange({ token, plainToken: network.plainToken }, { ...call, headers });
    },
  };
}

export async function findClient(server: Server, networkId: string): Promise<Client | null> {
  const read = createReader(server.db);
  const [network, credentials] = await Promise.all([
    read(networks, networkId),
    read(networkCredentials, networkId),
  ]);
  return buildClient(server, network, credentials);
}

export async function openClient(server: Server, networkId: string): Promise<Client> {
  const client = await findClient(server, networkId);
  if (!client) throw new NetworkError('not_connected', 'The network is not connected');
  return client;
}
