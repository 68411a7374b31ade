import { awaitsService, type Booking } from '@urjapath/domain/bookings';
import { forecastTrip, getTripMode, matchBookings } from '@urjapath/domain/trips';
import { useMemo } from 'react';
import { useOpenBookings } from '@/hooks/use-booking';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/store/hooks';

/** A taken charger is worth waiting for. */
const hasBookingFailed = (booking: Booking | undefined) =>
  !!booking?.trouble && booking.trouble !== 'occupied' && awaitsService(booking);

export const useIsTripRunning = () => useAppSelector((state) => state.trips.progress !== null);

/** The plan on this phone, with its bookings and, once it has started, its progress. */
export function useCurrentTrip() {
  const { lastPlan: plan, progress, failedStationIds } = useAppSelector((state) => state.trips);
  const openBookings = useOpenBookings().data;
  const now = useNow();

  return useMemo(() => {
    if (!plan) return null;
    const stopIndex = progress?.stopIndex ?? 0;
    const unbookedForecast = progress ? forecastTrip(plan, progress, now) : plan;
    const bookings = matchBookings(unbookedForecast, plan.id, openBookings ?? []);
    const bookingsAhead = bookings.slice(stopIndex).filter((booking) => booking !== undefined);
    return {
      plan,
      progress,
      now,
      mode: getTripMode(plan.trip),
      /** `plan`, with the times and levels that are now expected. */
      forecast: progress ? forecastTrip(plan, progress, now, bookings) : plan,
      stopIndex,
      /** By stop index. */
      bookings,
      bookingsAhead,
      /** The trip's bookings for stops that were passed or dropped. */
      unusedBookings: (openBookings ?? []).filter(
        (booking) =>
          booking.tripId === plan.id && awaitsService(booking) && !bookingsAhead.includes(booking),
      ),
      failedStationIds,
      /** The first stop ahead that cannot serve the driver, or -1. */
      failedIndex: plan.stops.findIndex(
        ({ station }, index) =>
          index >= stopIndex &&
          (failedStationIds.includes(station.id) || hasBookingFailed(bookings[index])),
      ),
    };
  }, [plan, progress, failedStationIds, openBookings, now]);
}

export type CurrentTrip = NonNullable<ReturnType<typeof useCurrentTrip>>;
