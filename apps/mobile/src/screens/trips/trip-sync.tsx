import type { TripStop } from '@urjapath/domain/trips';
import { useCurrentTrip, useIsTripRunning } from '@/components/trips/use-current-trip';
import { useStopStatus } from '@/components/trips/use-stop-status';
import {
  usePositionTracking,
  useSessionTracking,
  useStopAlerts,
  useTripExpiry,
} from './use-trip-tracking';

function StopSync({ stop }: { stop: TripStop }) {
  useStopStatus(stop);
  return null;
}

function RunningTripSync() {
  const trip = useCurrentTrip();
  usePositionTracking();
  useSessionTracking();
  useTripExpiry();
  return trip?.forecast.stops
    .slice(trip.stopIndex)
    .map((stop) => <StopSync key={stop.atKm} stop={stop} />);
}

/** Keeps a running trip current on every screen. */
export function TripSync() {
  useStopAlerts();
  return useIsTripRunning() && <RunningTripSync />;
}
