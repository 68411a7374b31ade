import {
  ocpiVersions,
  readEnum,
  readFields,
  readList,
  readParty,
  readText,
  type Fields,
  type OcpiVersion,
  type Party,
} from '@urjapath/domain/ocpi';
import { readNamedAddress } from './addresses';
import { NetworkError } from './errors';
import { isWellFormed } from './receiver';
import { modules, networkRoles, type Endpoints, type Network } from './records';
import { exchange, type Login } from './transport';

export interface Discovery {
  versionsUrl: string;
  version: OcpiVersion;
  shownVersions: OcpiVersion[];
  endpoints: Endpoints;
}

/** The text calls the module `Booking`, and the OpenAPI files `bookings`. */
const moduleName = (raw: unknown) =>
  readEnum(raw)
    .toLowerCase()
    .replace(/^booking$/, 'bookings');

/** Finds the first of the wanted versions that a network speaks, and its endpoints there. */
export async function discover(
  login: Login,
  versionsUrl: string,
  wanted: readonly OcpiVersion[] = ocpiVersions,
): Promise<Discovery> {
  const get = async (url: string) => (await exchange(login, { method: 'GET', url })).data;
  const address = (raw: unknown) => readNamedAddress(readText(raw) ?? '', versionsUrl);

  const offered = readList(await get(versionsUrl)).map(readFields);
  const urls = new Map(offered.map(({ version, url }) => [readText(version), url]));
  const version = wanted.find((known) => urls.has(known));
  if (!version) {
    throw new NetworkError('no_common_version', `The network lacks OCPI ${wanted.join(' and ')}`);
  }

  const details = readFields(await get(address(urls.get(version))));
  const found: Partial<Endpoints> = {};
  for (const { identifier, role, url } of readList(details.endpoints).map(readFields)) {
    const name = moduleName(identifier);
    const module = modules.find((known) => known === name);
    // A role means nothing on credentials, which both sides serve alike.
    if (name === 'credentials') found.credentials ??= address(url);
    if (module && networkRoles[module] === readEnum(role)) found[module] ??= address(url);
  }
  const { credentials, locations } = found;
  if (!credentials || !locations) {
    throw new NetworkError('missing_module', 'The network must offer credentials and locations');
  }
  const shownVersions = ocpiVersions.filter((known) => urls.has(known));
  return { versionsUrl, version, shownVersions, endpoints: { ...found, credentials } };
}

/** A token as it may be sent in a header. Spaces around a pasted one are dropped. */
export function readToken(raw: unknown): string {
  const token = typeof raw === 'string' ? raw.trim() : '';
  if (/^[!-~]{1,255}$/.test(token)) return token;
  throw new NetworkError('bad_token', 'A token is up to 255 ASCII characters, with no spaces');
}

export type Introduction = Pick<Network, 'parties' | 'hub' | 'hubParty'> & { token: string };

/** 2.3.0 joins the country code and party id in `hub_party_id`. 2.2.1 lists a HUB role. */
function readHubParty(hubPartyId: unknown, roles: Fields[]): Party | null {
  const [, countryCode, partyId] = /^(\w{2})\W?(\w{3})$/.exec(readText(hubPartyId) ?? '') ?? [];
  const party =
    countryCode && partyId
      ? { countryCode, partyId }
      : readParty(roles.find(({ role }) => readEnum(role) === 'HUB'));
  return party && isWellFormed(party) ? party : null;
}

/** Reads a network's Credentials object. */
export function readIntroduction(raw: unknown): Introduction {
  const { token, roles, hub_party_id } = readFields(raw);
  const listed = readList(roles).map(readFields);
  const hub =
    readText(hub_party_id) !== null || listed.some(({ role }) => readEnum(role) === 'HUB');
  const parties = listed.flatMap((entry) => {
    const party = readParty(entry);
    if (!party || !isWellFormed(party) || !['CPO', 'HUB'].includes(readEnum(entry.role))) return [];
    const name = readText(readFields(entry.business_details).name, 100) ?? party.partyId;
    return [{ ...party, name }];
  });
  if (parties.length === 0 && !hub) {
    throw new NetworkError('bad_reply', 'The credentials name no charge point operator');
  }
  return { token: readToken(token), parties, hub, hubParty: readHubParty(hub_party_id, listed) };
}
