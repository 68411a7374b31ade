import { isDeepStrictEqual } from 'node:util';
import { liveTripPolicy, tripPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { hasStopFailed, type WatchedStop } from '@urjapath/domain/trips';
import pLimit from 'p-limit';
import { sendAlert } from '../alerts/send';
import { collection, readAll } from '../core/collection';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { topic } from '../core/topic';
import { Work } from '../core/work';
import { evseChanged } from '../stations/events';
import { connectorsOf, stations } from '../stations/records';

const MAX_CONCURRENT_REVIEWS = 8;

interface StoredStop extends WatchedStop {
  /** When the server saw that it could serve. Missing if it could not. */
  verifiedAt?: Instant;
}

/** `tripWatches/{userId}`: the stops ahead of a running trip. It has no position and neither end. */
interface TripWatch {
  id: string;
  userId: string;
  tripId: string;
  stops: StoredStop[];
  /** Those of `stops`, for the query by station. */
  stationIds: string[];
  /** The failures that the driver has been alerted to. */
  failedStationIds: string[];
  /** For Firestore's time-to-live policy. */
  deleteAt: Date;
}

const tripWatches = collection<TripWatch>('tripWatches');

/** A stop that could serve at `verifiedAt` no longer can. */
export const tripStopFailed = topic<{
  userId: string;
  tripId: string;
  verifiedAt: Instant;
  laterStationIds: string[];
}>('trip.stopFailed');

/** Reads outside the transaction, so that trips never lock a network's feed. */
async function readSite(work: Work, stationId: string) {
  const [station, connectors] = await Promise.all([
    work.getUnlocked(stations, stationId),
    readAll(connectorsOf(stationId).in(work.server.db)),
  ]);
  return { station, connectors };
}

/** A phone can name any stop, so a failure counts only for one that the server saw working. */
async function verifyStop(
  work: Work,
  stop: WatchedStop,
  stored: StoredStop[],
): Promise<StoredStop> {
  const verified = stored.find(
    ({ verifiedAt, ...fields }) => verifiedAt !== undefined && isDeepStrictEqual(fields, stop),
  );
  if (verified) return verified;
  const hasFailed = hasStopFailed(await readSite(work, stop.stationId), stop, work.now);
  return hasFailed ? stop : { ...stop, verifiedAt: work.now };
}

export async function watchTrip(work: Work, userId: string, tripId: string, stops: WatchedStop[]) {
  const last = stops.at(-1);
  if (!last) return work.remove(tripWatches, userId);
  const previous = await work.get(tripWatches, userId);
  const stationIds = stops.map(({ stationId }) => stationId);
  const alertedIds = previous?.tripId === tripId ? previous.failedStationIds : [];
  const endsAt = Math.min(Math.max(last.readyAt, work.now), work.now + tripPolicy.departWithin);
  work.put(tripWatches, {
    id: userId,
    userId,
    tripId,
    stops: await Promise.all(stops.map((stop) => verifyStop(work, stop, previous?.stops ?? []))),
    stationIds,
    failedStationIds: alertedIds.filter((id) => stationIds.includes(id)),
    deleteAt: new Date(endsAt + liveTripPolicy.expiresAfter),
  });
}

async function alertDriver(work: Work, { userId, tripId }: TripWatch, stop: WatchedStop) {
  const site = stop.backupId ? await readSite(work, stop.backupId) : null;
  const backup = site && !hasStopFailed(site, stop, work.now) ? site.station : null;
  await sendAlert(work, userId, {
    type: 'reliability',
    code: backup ? 'trip_stop_failed_with_backup' : 'trip_stop_failed',
    values: { station: stop.name, ...(backup && { backup: backup.name }) },
    tripId,
  });
}

/**
 * Alerts the driver, once for each failure, if `stationId` is a failed stop of their running trip.
 * Returns whether it is.
 */
export async function reviewTripStop(work: Work, userId: string, stationId: string) {
  const watch = await work.get(tripWatches, userId);
  const stop = watch?.stops.find((watched) => watched.stationId === stationId);
  // The time-to-live policy can take a day to delete a document.
  if (!watch || !stop || work.now > stop.readyAt + liveTripPolicy.expiresAfter) return false;
  const hasFailed = hasStopFailed(await readSite(work, stationId), stop, work.now);
  if (hasFailed === watch.failedStationIds.includes(stationId)) return hasFailed;

  const otherIds = watch.failedStationIds.filter((id) => id !== stationId);
  work.put(tripWatches, {
    ...watch,
    failedStationIds: hasFailed ? [...otherIds, stationId] : otherIds,
  });
  if (!hasFailed) return false;
  const laterStationIds = watch.stationIds.slice(watch.stationIds.indexOf(stationId) + 1);
  const { verifiedAt } = stop;
  if (verifiedAt !== undefined) {
    await work.emit(tripStopFailed, { userId, tripId: watch.tripId, verifiedAt, laterStationIds });
  }
  await alertDriver(work, watch, stop);
  return true;
}

const queryWatches = ({ db }: Server, stationId: string) =>
  tripWatches.in(db).where('stationIds', 'array-contains', stationId).select();

export async function reviewTrips(server: Server, stationId: string): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_REVIEWS);
  const { docs } = await queryWatches(server, stationId).get();
  await Promise.all(
    docs.map(({ id }) =>
      limit(() => Work.run(server, (work) => reviewTripStop(work, id, stationId))),
    ),
  );
}

export const tripReviewTask = task<{ stationId: string }>({
  name: 'trips.review',
  retry: true,
  async run(server, { stationId }) {
    await reviewTrips(server, stationId);
    return 'done';
  },
});

/** A change to a whole station reaches `reviewTrips` through the review of its bookings. */
export const chargerListener = evseChanged.listen(async (work, { stationId, from, to }) => {
  if (from !== 'outoforder' && to !== 'outoforder') return;
  // One review covers all the chargers that a transaction changes.
  await work.cacheRead(`trip review ${stationId}`, async () => {
    const { empty } = await queryWatches(work.server, stationId).limit(1).get();
    if (!empty) tripReviewTask.enqueue(work, { stationId });
  });
});
