import type { CodeClaim } from '../codes';
import {
  objectKey,
  operatorIdOf,
  readFields,
  readList,
  readText,
  sameId,
  sameParty,
  type Fields,
  type Party,
} from '../ocpi';
import { ingestPolicy } from '../policy';
import type { Station } from '../stations';
import type { Instant } from '../time';
import { isInService, readChargers, type FeedConnector } from './chargers';
import {
  correctPosition,
  isInIndia,
  readAmenities,
  readFlag,
  readHours,
  readPosition,
  readTimeZone,
} from './place';

/** Who sent an object. */
export interface Sender {
  id: string;
  name: string;
  parties: (Party & { name: string })[];
  /** Its OCPI modules. Absent for a saved feed. */
  modules?: string[];
}

/** What a feed decides about a station. Its other fields belong to staff and to our own records. */
type FeedStation = Pick<
  Station,
  | 'id'
  | 'networkId'
  | 'operatorId'
  | 'operatorName'
  | 'name'
  | 'address'
  | 'city'
  | 'lat'
  | 'lng'
  | 'timeZone'
  | 'hours'
  | 'amenities'
>;

export interface Listing {
  station: FeedStation;
  connectors: FeedConnector[];
  claims: CodeClaim[];
  /** A party's sites may carry many brands. */
  partyName: string;
}

type SkipReason =
  | 'no_id'
  | 'not_published'
  | 'no_evse_in_service'
  | 'no_position'
  | 'outside_india'
  | 'no_connectors'
  | 'too_large';

/** The network means the location not to be shown. Any other reason is a fault in its data. */
export function isWithdrawal(reason: string): boolean {
  return reason === 'not_published' || reason === 'no_evse_in_service';
}

/** What an object leaves out of its party comes from the parties that its network registered. */
export function partyOf(source: Fields, { parties }: Sender): Party {
  const countryCode = readText(source.country_code);
  const partyId = readText(source.party_id);
  if (countryCode && partyId) return { countryCode, partyId };
  const fits = (party: Party) =>
    partyId ? sameId(party.partyId, partyId) : sameId(party.countryCode, countryCode ?? '');
  const known = parties.find(fits) ?? parties[0];
  return {
    countryCode: known?.countryCode ?? countryCode ?? '',
    partyId: partyId ?? known?.partyId ?? '',
  };
}

/** Reads a tidied location of any OCPI version, or says why drivers cannot be shown it. */
export function readLocation(source: Fields, sender: Sender, now: Instant): Listing | SkipReason {
  const locationId = readText(source.id);
  if (!locationId) return 'no_id';
  if (readFlag(source.publish) === false) return 'not_published';
  const evses = readList(source.evses).map(readFields);
  const statedPosition = readPosition(source, evses);
  if (!statedPosition) return 'no_position';
  const position = correctPosition(source, statedPosition);
  if (!position) return 'outside_india';
  if (!Array.isArray(source.evses ?? [])) return 'no_connectors';
  if (!evses.some(isInService)) return 'no_evse_in_service';

  const party = partyOf(source, sender);
  const registered = sender.parties.find((known) => sameParty(known, party));
  const place = {
    id: objectKey(sender.id, party, locationId),
    networkId: sender.id,
    ...position,
    timeZone: readTimeZone(source),
    hours: readHours(source.opening_times),
  };
  const { connectors, claims } = readChargers(
    evses,
    {
      ...place,
      party,
      registered: Boolean(registered),
      locationId,
      inIndia: isInIndia(source),
      hasCommands: sender.modules?.includes('commands') ?? true,
    },
    now,
  );
  if (connectors.length === 0) return 'no_connectors';
  if (connectors.length > ingestPolicy.maxConnectorsPerLocation) return 'too_large';

  const brand = readText(readFields(source.operator).name);
  const partyName = registered?.name ?? brand ?? sender.name;
  const address = readText(source.address);
  const station = {
    ...place,
    operatorId: operatorIdOf(sender.id, party),
    operatorName: brand ?? partyName,
    name: readText(source.name) ?? address ?? brand ?? partyName,
    address: address ?? '',
    city: readText(source.city) ?? '',
    amenities: readAmenities(source.facilities),
  };
  return { station, connectors, claims, partyName };
}
