import { groupBy, splitIntoChunks } from '@urjapath/domain/groups';
import { listedStation, type ListedSite, type StationList } from '@urjapath/domain/lists';
import { modeOf, type Mode } from '@urjapath/domain/stations';
import pLimit from 'p-limit';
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
} from './inventory';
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
  const all = sites.map((site): Pending => {
    const id = siteId(site);
    const inventoryId = inventoryIdOf({ id, kind: site.kind });
    return { id, inventoryId, site, content: fingerprint(site), cover: null };
  });
  const compared = [...groupBy(all, ({ inventoryId }) => inventoryId)].map(
    async ([inventoryId, own]) => {
      const holdings = holdingsIn(await inventories.read(db, inventoryId));
      return own.filter(({ id, content }) => {
        const [held, cover] = holdings[id] ?? [];
        counts[held === content ? 'unchanged' : held ? 'changed' : 'added'] += 1;
        if (held === content && cover) counts.servedByPartner += 1;
        return held !== content;
      });
    },
  );
  const pending = (await Promise.all(compared)).flat();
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

/** A site, its pin and its line in the inventory are stored together, or not at all. */
function store(work: Work, inventoryId: string, mode: Mode, pending: Pending[]) {
  return changeHoldings(work, inventoryId, mode, (holdings) => {
    const changes = pending.map(({ id, site, content, cover }) => {
      holdings[id] = [content, cover];
      return pinChange(work.put(stations, listedStation(site, id, work.now)), cover);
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
