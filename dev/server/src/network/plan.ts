import { isObject, type Party, type TariffElement, type Version, type WireTariff } from './wire';

/** What a simulated network offers before anything has happened on it. */
export interface NetworkPlan {
  id: string;
  name: string;
  version: Version;
  /** Its own party in India. Locations may name others, and the connection then carries them. */
  partyId: string;
  /** Served as they are, however untidy. */
  locations: unknown[];
  /** Without these, every connector gets one tariff of ₹20 per kWh plus GST. */
  tariffs?: WireTariff[];
  /** Like an older partner, it neither encodes nor decodes credentials tokens. */
  plainTokens?: boolean;
  /** The most objects that it puts on a page. */
  pageSize?: number;
  /** The time between a meter's own readings, in milliseconds. By default, a few seconds. */
  readingInterval?: number;
  withoutCommands?: boolean;
  /** Lists need the `OCPI-to` headers: of one party, whose objects they hold, or of the hub. */
  routing?: 'party' | 'hub';
}

export const HUB_PARTY: Party = { country_code: 'IN', party_id: 'HUB' };
export const PLANNED_AT = '2025-01-01T00:00:00Z';
export const STANDARD_TARIFF = 'STANDARD';

export function rupeeTariff(
  party: Party,
  id = STANDARD_TARIFF,
  elements: TariffElement[] = [
    { price_components: [{ type: 'ENERGY', price: 20, vat: 18, step_size: 1 }] },
  ],
): WireTariff {
  return { ...party, id, currency: 'INR', type: 'REGULAR', elements, last_updated: PLANNED_AT };
}

/** A network that serves a saved locations reply, with or without its envelope. */
export function planFromFeed(identity: Omit<NetworkPlan, 'locations'>, feed: unknown): NetworkPlan {
  const locations = isObject(feed) && !Array.isArray(feed) ? feed.data : feed;
  if (!Array.isArray(locations)) {
    throw new Error('A locations file holds a list, or an OCPI reply whose data is a list');
  }
  return { ...identity, locations };
}
