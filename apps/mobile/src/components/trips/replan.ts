import {
  estimateSafeLevel,
  extrapolateProgress,
  listReplanAttempts,
  type PlanChange,
} from '@urjapath/domain/trips';
import { i18n } from '@/i18n';
import type { CurrentTrip } from './use-current-trip';

/** `percent` is the level that the driver has entered. Without it, a running trip uses a safe estimate. */
export type TripChange = Pick<PlanChange, 'avoidedStationIds' | 'substitute'> & {
  percent?: number;
};

/** Every replan keeps the booked stops if it can, and avoids the failed ones. */
export function listAttempts(trip: CurrentTrip, change: TripChange) {
  const { plan, bookingsAhead, failedStationIds, now } = trip;
  const progress = trip.progress && extrapolateProgress(plan, trip.progress, now);
  return listReplanAttempts(plan, {
    bookedStationIds: bookingsAhead.map(({ stationId }) => stationId),
    avoidedStationIds: [...failedStationIds, ...(change.avoidedStationIds ?? [])],
    substitute: change.substitute,
    ...(progress && {
      from: {
        progress,
        percent: change.percent ?? estimateSafeLevel(plan, progress),
        name: i18n.t('trips.live.here'),
      },
    }),
  });
}
