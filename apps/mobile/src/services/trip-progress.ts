import type { Session } from '@urjapath/domain/charging';
import type { Position } from '@urjapath/domain/geo';
import { SECOND, type Instant } from '@urjapath/domain/time';
import {
  leaveStop,
  reachStop,
  recordLevel,
  recordPosition,
  startProgress,
  type TripPlan,
  type TripProgress,
} from '@urjapath/domain/trips';
import * as Location from 'expo-location';
import { store } from '@/store';
import { progressChanged } from '@/store/trips';
import { serverNow } from './connection';

const WATCH_OPTIONS: Location.LocationOptions = {
  // A highway has few cell towers and no Wi-Fi, so only satellites place a vehicle at a stop.
  accuracy: Location.Accuracy.High,
  timeInterval: 10 * SECOND,
  distanceInterval: 200,
};

/** Reports positions until the returned function is called. It needs the location permission. */
export function watchPosition(onPosition: (position: Position) => void): () => void {
  const subscription = Location.watchPositionAsync(
    WATCH_OPTIONS,
    ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
    // With location switched off, the trip screen shows the age of its last position.
  ).catch(() => null);
  return () => void subscription.then((active) => active?.remove());
}

export function startTrip(): void {
  const { lastPlan } = store.getState().trips;
  if (lastPlan) store.dispatch(progressChanged(startProgress(lastPlan, serverNow())));
}

export function endTrip(): void {
  store.dispatch(progressChanged(null));
}

interface RunningTrip {
  plan: TripPlan;
  progress: TripProgress;
  now: Instant;
  failedStationIds: string[];
}

function updateProgress(update: (trip: RunningTrip) => TripProgress): void {
  const { lastPlan: plan, progress, failedStationIds } = store.getState().trips;
  if (!plan || !progress) return;
  store.dispatch(progressChanged(update({ plan, progress, now: serverNow(), failedStationIds })));
}

export function reportPosition(position: Position): void {
  updateProgress(({ plan, progress, now, failedStationIds }) =>
    recordPosition(plan, progress, position, now, failedStationIds),
  );
}

export function finishStop(): void {
  updateProgress(({ plan, progress, now, failedStationIds }) =>
    leaveStop(plan, progress, now, failedStationIds),
  );
}

/** A charge places the driver at its stop and gives their level. Its end finishes the stop. */
export function reportSession(session: Session, hasEnded: boolean): void {
  updateProgress(({ plan, progress, now }) => {
    const stopIndex = plan.stops.findIndex(
      ({ station }, index) => index >= progress.stopIndex && station.id === session.stationId,
    );
    const sessionId = hasEnded ? null : session.id;
    const arrived = { ...reachStop(plan, progress, stopIndex, now), sessionId };
    const { batteryPercent } = session;
    const charged = batteryPercent === null ? arrived : recordLevel(arrived, batteryPercent, now);
    const isStopFinished = hasEnded && stopIndex >= 0 && session.status === 'completed';
    return isStopFinished ? leaveStop(plan, charged, now, []) : charged;
  });
}
