import { pinOf, type Pin } from '@urjapath/domain/pins';
import type { Station } from '@urjapath/domain/stations';
import { isTargetAvailable, type StationWatch } from '@urjapath/domain/waiting';
import pLimit from 'p-limit';
import { sendAlert } from '../alerts/send';
import { collection, readAll } from '../core/collection';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { connectorsOf, stations } from '../stations/records';

const MAX_CONCURRENT_ALERTS = 8;

/** `deleteAt` is for Firestore's time-to-live policy, so no sweep reads this collection. */
export const stationWatches = collection<StationWatch & { deleteAt: Date }>('stationWatches');

/** A pin with the station's current statuses and no charging prices. */
export async function readStatusPin({ db, clock }: Server, station: Station): Promise<Pin> {
  const connectors =
    station.source === 'network' ? await readAll(connectorsOf(station.id).in(db)) : [];
  return pinOf({ station, connectors, tariffs: [] }, clock.now());
}

/** The watch is deleted with its alert, so overlapping reviews send one alert between them. */
async function alertWatcher(work: Work, watchId: string, station: Station): Promise<void> {
  const watch = await work.get(stationWatches, watchId);
  if (!watch) return;
  work.remove(stationWatches, watchId);
  await sendAlert(work, watch.userId, {
    type: 'booking',
    code: `${watch.target.type}_available`,
    values: { station: station.name },
    stationId: station.id,
  });
}

async function clearMarkerIfUnwatched(work: Work, stationId: string): Promise<void> {
  const [station, watches] = await Promise.all([
    work.get(stations, stationId),
    work.find(stationWatches, (all) => all.where('stationId', '==', stationId)),
  ]);
  if (station?.watchedUntil && watches.every(({ expiresAt }) => expiresAt <= work.now)) {
    work.put(stations, { ...station, watchedUntil: null });
  }
}

export const watchReviewTask = task<{ stationId: string }>({
  name: 'watches.review',
  retry: true,
  async run(server, { stationId }) {
    const [station, watches] = await Promise.all([
      stations.read(server.db, stationId),
      readAll(stationWatches.in(server.db).where('stationId', '==', stationId)),
    ]);
    if (!station) return 'done';
    const now = server.clock.now();
    const pin = await readStatusPin(server, station);
    const active = watches.filter(({ expiresAt }) => expiresAt > now);
    const satisfied = active.filter(({ target }) => isTargetAvailable(pin, target, now));
    const limit = pLimit(MAX_CONCURRENT_ALERTS);
    await Promise.all(
      satisfied.map(({ id }) =>
        limit(() => Work.run(server, (work) => alertWatcher(work, id, station), id)),
      ),
    );
    if (satisfied.length === active.length) {
      await Work.run(server, (work) => clearMarkerIfUnwatched(work, stationId));
    }
    return 'done';
  },
});

/** Costs nothing unless a driver is watching the station. */
export function requestWatchReview(work: Work, { id, watchedUntil }: Station): void {
  if (watchedUntil && watchedUntil > work.now) watchReviewTask.enqueue(work, { stationId: id });
}
