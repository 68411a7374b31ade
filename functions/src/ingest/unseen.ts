import { ingestPolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import type { Job, Server } from '../core/server';
import { Work } from '../core/work';
import { stations } from '../stations/records';
import { markStation, publishStations } from '../tiles/changes';
import type { Sync } from './lease';
import { locationCatalogue } from './locations';
import { locationSources } from './records';
import { readShown, showUnseen } from './stations';
import { ITEMS_PER_COMMIT } from './store';

const COMMITS_PER_TURN = 50;
/** It matches nothing that a network sends, so the next pull or push restores the station. */
const UNSEEN = 'unseen';

/**
 * For a network that no pull has covered since `cutoff`. Stations pushed since then are spared.
 * It runs under the sync's lease, so it cannot cross with a pull that is bringing them back.
 */
export async function markNetworkUnseen(
  server: Server,
  networkId: string,
  sync: Sync,
  cutoff: Instant,
): Promise<void> {
  for (let commits = 0; commits < COMMITS_PER_TURN; commits += 1) {
    const marked = await Work.run(server, async (work) => {
      const stale = await work.find(locationSources, (all) =>
        all
          .where('networkId', '==', networkId)
          .where('live', '==', true)
          .where('storedAt', '<=', cutoff)
          .limit(ITEMS_PER_COMMIT),
      );
      await locationCatalogue.apply(
        work,
        stale.map((before) => ({ before, record: { ...before, digest: UNSEEN }, content: UNSEEN })),
      );
      return stale.length;
    });
    if (marked > 0) Object.assign(sync, { needsFull: true, inventoryAt: null });
    if (marked < ITEMS_PER_COMMIT) return;
  }
  sync.dueAt = server.clock.now();
}

/** The staff-run stations whose mark no longer fits the time of their last update. */
function wronglyMarked(work: Work, unseen: boolean): Promise<Station[]> {
  return work.find(stations, (all) =>
    all
      .where('source', '==', 'staff')
      .where('unseen', '==', unseen)
      .where('updatedAt', unseen ? '>' : '<=', work.now - ingestPolicy.unseenAfter)
      .limit(ITEMS_PER_COMMIT),
  );
}

/** True while there may be more. */
async function reviewStaffStations(work: Work): Promise<boolean> {
  const [stale, back] = await Promise.all([wronglyMarked(work, false), wronglyMarked(work, true)]);
  for (const shown of await Promise.all(stale.map(({ id }) => readShown(work, id)))) {
    if (shown) publishStations(work, await showUnseen(work, shown));
  }
  for (const station of back) markStation(work, work.put(stations, { ...station, unseen: false }));
  return Math.max(stale.length, back.length) === ITEMS_PER_COMMIT;
}

export const unseenStaffStations: Job = {
  name: 'unseenStations',
  every: 10 * MINUTE,
  async run(server, hasTime) {
    while (await Work.run(server, reviewStaffStations)) {
      if (!hasTime()) return 'later';
    }
    return 'done';
  },
};
