import { groupBy, splitIntoChunks } from '@urjapath/domain/groups';
import { listedStation, type ListedSite, type StationList } from '@urjapath/domain/lists';
import { modeOf, type Mode, type Station } from '@urjapath/domain/stations';
import pLimit from 'p-limit';
import { readAll } from '../core/collection';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { allEntries } from '../search/reader';
import { stations } from '../stations/records';
import { publishStations } from '../tiles/changes';
import {
  changeHoldings,
  coversAmong,
  fingerprint,
  holdingsIn,
  inventories,
  inventoryIdOf,
  pinChange,
  type Holding,
} from './inventory';
import { getIdentityPosition, getSiteIdentity, matchMovedSites } from './moved-sites';
import { siteId } from './read';

const SITES_PER_STEP = 500;
const INVENTORIES_AT_ONCE = 4;

/** The first three add up to the list's sites. */
export interface ImportCounts {
  added: number;
  changed: number;
  unchanged: number;
  /** Of them all, those that get no pin because a partner's station stands there. */
  servedByPartner: number;
}

interface Pending {
  id: string;
  inventoryId: string;
  site: ListedSite;
  content: string;
  cover: string | null;
}

async function planMode({ db }: Server, mode: Mode, sites: ListedSite[], counts: ImportCounts) {
  const stored = await readAll(inventories.in(db).where('mode', '==', mode));
  const holdings = new Map(stored.flatMap((inventory) => Object.entries(holdingsIn(inventory))));
  const sitesById = new Map(sites.map((site) => [siteId(site), site]));
  const movedIds = matchMovedSites(
    [...sitesById].filter(([id]) => !holdings.has(id)).map(([, site]) => site),
    [...holdings]
      .filter(([id]) => !sitesById.has(id))
      .map(([id, [, , identity]]) => ({ id, identity })),
  );

  const pending: Pending[] = [];
  for (const [positionId, site] of sitesById) {
    const id = movedIds.get(site) ?? positionId;
    const content = fingerprint(site);
    const [storedContent, cover, , adminEdit] = holdings.get(id) ?? [];
    if (storedContent === content || adminEdit === 'removed') {
      counts.unchanged += 1;
      if (cover) counts.servedByPartner += 1;
      continue;
    }
    counts[storedContent ? 'changed' : 'added'] += 1;
    pending.push({
      id,
      inventoryId: inventoryIdOf({ id, kind: site.kind }),
      site,
      content,
      cover: null,
    });
  }
  const { coverOf } = coversAmong(pending.length > 0 ? await allEntries(db, mode) : []);
  for (const each of pending) {
    each.cover = coverOf(each.site);
    if (each.cover) counts.servedByPartner += 1;
  }
  return [...groupBy(pending, ({ inventoryId }) => inventoryId)].map(([id, own]) => ({
    id,
    mode,
    own,
  }));
}

async function plan(server: Server, { sites }: StationList) {
  const counts: ImportCounts = { added: 0, changed: 0, unchanged: 0, servedByPartner: 0 };
  const planning = [...groupBy(sites, ({ kind }) => modeOf(kind))].map(([mode, own]) =>
    planMode(server, mode, own, counts),
  );
  return { shards: (await Promise.all(planning)).flat(), counts };
}

function getCorrectedFields({ name, address, city, lat, lng, amenities }: Station) {
  return { name, address, city, lat, lng, amenities };
}

/** A site, its pin and its line in the inventory are stored together, or not at all. */
async function store(work: Work, inventoryId: string, mode: Mode, pending: Pending[]) {
  const storedHoldings = holdingsIn(await work.get(inventories, inventoryId));
  const correctedStations = await Promise.all(
    pending.map(({ id }) =>
      storedHoldings[id]?.[3] === 'corrected' ? work.get(stations, id) : null,
    ),
  );
  await changeHoldings(work, inventoryId, mode, (holdings) => {
    const changes = pending.flatMap(({ id, site, content, cover }, index) => {
      const [, , oldIdentity, adminEdit] = holdings[id] ?? [];
      if (adminEdit === 'removed') return [];
      const holding: Holding = [content, cover, getSiteIdentity(site)];
      if (adminEdit) holding[3] = adminEdit;
      holdings[id] = holding;

      const corrected = correctedStations[index];
      const station = work.put(stations, {
        ...listedStation(site, id, work.now),
        ...(corrected && getCorrectedFields(corrected)),
      });
      const before = corrected ?? {
        ...station,
        ...(oldIdentity && getIdentityPosition(oldIdentity)),
      };
      return { ...pinChange(station, cover), before };
    });
    publishStations(work, changes);
  });
}

/** What `importList` would do. It writes nothing. */
export async function previewImport(server: Server, list: StationList): Promise<ImportCounts> {
  return (await plan(server, list)).counts;
}

/** Stores what is new or different. After an interruption, the same list carries on where it was. */
export async function importList(
  server: Server,
  list: StationList,
  onProgress?: (stored: number, total: number) => void,
): Promise<ImportCounts> {
  const { shards, counts } = await plan(server, list);
  let stored = 0;
  async function storeShard({ id, mode, own }: (typeof shards)[number]) {
    for (const step of splitIntoChunks(SITES_PER_STEP, own)) {
      await Work.run(server, (work) => store(work, id, mode, step));
      stored += step.length;
      onProgress?.(stored, counts.added + counts.changed);
    }
  }
  const limit = pLimit(INVENTORIES_AT_ONCE);
  await Promise.all(shards.map((shard) => limit(storeShard, shard))).finally(limit.clearQueue);
  return counts;
}
