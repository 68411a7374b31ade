import { isOpenAt } from '../hours';
import { liveTripPolicy } from '../policy';
import { shownStatus, type Connector, type Station } from '../stations';
import type { Instant } from '../time';
import { forecastTrip, getReadyTime } from './forecast';
import type { StopService, TripPlan } from './model';
import { startProgress, type TripProgress } from './progress';

/** All that the server is told of a stop ahead. `readyAt` is as of departure, so it tells no position. */
export interface WatchedStop extends StopService {
  stationId: string;
  name: string;
  readyAt: Instant;
  backupId: string | null;
}

export function listWatchedStops(plan: TripPlan, progress: TripProgress): WatchedStop[] {
  const { startedAt, stopIndex } = progress;
  const { stops } = forecastTrip(plan, startProgress(plan, startedAt), startedAt);
  return stops.slice(stopIndex, stopIndex + liveTripPolicy.maxWatchedStops).map((stop) => {
    const { id: stationId, name, gun, fuel, packType } = stop.station;
    const backupId = stop.backup?.station.id ?? null;
    return { stationId, name, gun, fuel, packType, readyAt: getReadyTime(stop), backupId };
  });
}

/** Whether the network or the staff say that a stop cannot serve. A null station was removed. */
export function hasStopFailed(
  { station, connectors }: { station: Station | null; connectors: Connector[] },
  { gun, fuel, packType, readyAt }: StopService & { readyAt: Instant },
  now: Instant,
): boolean {
  if (!station) return true;
  if (station.source === 'listed' || station.unseen) return false;
  const isOpen = (at: Instant) => isOpenAt(station.hours, at, station.timeZone);
  const arriveAt = Math.max(readyAt, now);
  if (!isOpen(arriveAt) && !isOpen(arriveAt + liveTripPolicy.maxEarlyArrival)) return true;
  if (fuel) return !station.fuels.some((offer) => offer.fuel === fuel && offer.available);
  if (!gun) {
    return !station.packs.some(
      (stock) => stock.ready > 0 && stock.packType === (packType ?? stock.packType),
    );
  }
  // Networks report the chargers of a closed site as inoperative, which is no fault.
  return connectors
    .filter(({ standard }) => standard === gun.standard)
    .every(
      (connector) => isOpen(now) && shownStatus(station, connector, connectors) === 'outoforder',
    );
}
