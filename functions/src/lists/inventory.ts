import { partnerFinder } from '@urjapath/domain/lists';
import type { StationEntry } from '@urjapath/domain/search';
import { modeOf, type Mode, type Station } from '@urjapath/domain/stations';
import { collection } from '../core/collection';
import { digest, shardOf } from '../core/ids';
import type { Work } from '../core/work';
import type { StationChange } from '../tiles/changes';
import type { SiteIdentity } from './moved-sites';

const SHARDS = 64;

type AdminEdit = 'corrected' | 'removed';

/** `cover` marks the partner's station that stands on the map in the site's place. */
export type Holding = [
  content: string,
  cover: string | null,
  identity: SiteIdentity,
  adminEdit?: AdminEdit,
];
export type Holdings = Record<string, Holding>;

export interface Inventory {
  id: string;
  mode: Mode;
  /** `Holdings` as JSON, exempt from indexing. */
  sites: string;
}

/** What has been imported, so that an import can tell what is new without reading any station. */
export const inventories = collection<Inventory>('listInventories');

export const fingerprint = (value: unknown) => digest(value).slice(0, 12);

export const inventoryIdOf = ({ id, kind }: Pick<Station, 'id' | 'kind'>) =>
  `${modeOf(kind)}-${shardOf(id, SHARDS)}`;

export const holdingsIn = (inventory: Inventory | null) =>
  JSON.parse(inventory?.sites ?? '{}') as Holdings;

export async function changeHoldings(
  work: Work,
  id: string,
  mode: Mode,
  change: (holdings: Holdings) => void,
) {
  const holdings = holdingsIn(await work.get(inventories, id));
  change(holdings);
  work.put(inventories, { id, mode, sites: JSON.stringify(holdings) });
}

/** Later imports then retain a corrected station's details, and do not restore a removed one. */
export function recordAdminEdit(work: Work, station: Station, edit: AdminEdit): Promise<void> {
  return changeHoldings(work, inventoryIdOf(station), modeOf(station.kind), (holdings) => {
    const holding = holdings[station.id];
    // The cover is cleared because the edit publishes the pin. `settleCovers` decides it again.
    if (holding) holdings[station.id] = [holding[0], null, holding[2], edit];
  });
}

/** A partner's mark changes when it is moved or renamed, so that what it covers is looked at again. */
export function coversAmong(entries: StationEntry[]) {
  const partners = entries
    .filter(({ listed }) => !listed)
    .map((entry) => ({ ...entry, mark: fingerprint(entry) }));
  const partnerAt = partnerFinder(partners);
  return {
    marks: new Set(partners.map(({ mark }) => mark)),
    coverOf: (site: Parameters<typeof partnerAt>[0]) => partnerAt(site)?.mark ?? null,
  };
}

/** A covered site loses only its pin. Its document stays, for the drivers whose favourite it is. */
export function pinChange(station: Station, cover: string | null): StationChange {
  return { before: station, after: cover ? null : { station, connectors: [], tariffs: [] } };
}
