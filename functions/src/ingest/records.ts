import type { Feed } from '@urjapath/domain/locations';
import type { Station } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { collection } from '../core/collection';

export const feeds = collection<Feed>('feeds');

/** An object as its network last sent it. No client can read these, so unpublished ones are safe. */
export interface SourceRecord {
  /** The same as its station's or tariff's. */
  id: string;
  networkId: string;
  /** Null once the network has dropped the object. */
  json: string | null;
  digest: string;
  storedAt: Instant;
  pushedAt: Instant | null;
}

export interface LocationRecord extends SourceRecord {
  /** Drivers are shown its statuses. */
  live: boolean;
  tariffIds: string[];
  /** Its code claims, as JSON, which keeps them out of the indexes. */
  claims: string;
  /** See status-cache.ts. Whatever writes a connector must update or clear it. */
  statusCache?: string;
  /** A retired station, so that what staff wrote on it is there if it comes back. */
  retired: Station | null;
}

export const locationSources = collection<LocationRecord>('locationSources');
export const tariffSources = collection<SourceRecord>('tariffSources');
