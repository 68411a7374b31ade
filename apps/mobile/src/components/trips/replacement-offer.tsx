import type { Booking } from '@urjapath/domain/bookings';
import type { TripStop } from '@urjapath/domain/trips';
import type { ReactNode } from 'react';
import { ReplacementCard } from './replacement-card';
import { useCurrentTrip, type CurrentTrip } from './use-current-trip';
import { useReplacement } from './use-replacement';
import { useStopStatus } from './use-stop-status';

function StopOffer({ trip, stop }: { trip: CurrentTrip; stop: TripStop }) {
  useStopStatus(stop);
  const replacement = useReplacement(trip, trip.forecast.stops.indexOf(stop));
  return replacement && <ReplacementCard trip={trip} replacement={replacement} />;
}

/** For a booking that its station has let down. `fallback` shows unless it is for a stop of the current trip. */
export function ReplacementOffer({ booking, fallback }: { booking: Booking; fallback: ReactNode }) {
  const trip = useCurrentTrip();
  const stop = trip?.forecast.stops.find(
    (_, index) => index >= trip.stopIndex && trip.bookings[index]?.id === booking.id,
  );
  return trip && stop ? <StopOffer trip={trip} stop={stop} /> : fallback;
}
