import { groupBy, splitIntoChunks } from '@urjapath/domain/groups';
import { modes, type Mode } from '@urjapath/domain/stations';
import { collection, readAll } from '../core/collection';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { allEntries } from '../search/reader';
import { shardVersions } from '../search/records';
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

const SITES_PER_STEP = 200;

/** `listChecks/{mode}`: the state of the map's stations when covers were last settled. */
const checks = collection<{ id: Mode; seen: string }>('listChecks');

async function settle(server: Server, mode: Mode): Promise<void> {
  const held = await readAll(inventories.in(server.db).where('mode', '==', mode));
  if (held.length === 0) return;
  const onMap = await allEntries(server.db, mode);
  const { marks, coverOf } = coversAmong(onMap);
  const doubled = onMap
    .filter((entry) => entry.listed && coverOf(entry))
    .map((entry) => ({ id: entry.id, inventoryId: inventoryIdOf(entry) }));
  const deserted = held.flatMap((inventory) =>
    Object.entries(holdingsIn(inventory))
      .filter(([, [, cover]]) => cover && !marks.has(cover))
      .map(([id]) => ({ id, inventoryId: inventory.id })),
  );

  async function reconsider(work: Work, inventoryId: string, sites: { id: string }[]) {
    const found = await Promise.all(sites.map(({ id }) => work.get(stations, id)));
    await changeHoldings(work, inventoryId, mode, (holdings) => {
      const changes = found.flatMap((station) => {
        const holding = station && holdings[station.id];
        if (!holding) return [];
        holding[1] = station.source === 'listed' ? coverOf(station) : null;
        return pinChange(station, holding[1]);
      });
      publishStations(work, changes);
    });
  }

  for (const [inventoryId, sites] of groupBy(
    [...doubled, ...deserted],
    (site) => site.inventoryId,
  )) {
    for (const step of splitIntoChunks(SITES_PER_STEP, sites)) {
      await Work.run(server, (work) => reconsider(work, inventoryId, step));
    }
  }
}

/**
 * Takes a listed site off the map once a partner serves it, and puts it back when the partner has
 * left. While no station comes, goes or moves, it reads two documents a mode.
 */
export async function settleCovers(server: Server): Promise<'done'> {
  for (const mode of modes) {
    const versions = Object.values(await shardVersions(server.db, mode));
    const seen = fingerprint(versions.sort());
    if (versions.length === 0 || (await checks.read(server.db, mode))?.seen === seen) continue;
    await settle(server, mode);
    await checks.in(server.db).doc(mode).set({ id: mode, seen });
  }
  return 'done';
}
