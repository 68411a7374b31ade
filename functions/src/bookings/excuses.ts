import {
  awaitsService,
  isExcuseFinal,
  type Booking,
  type ExcuseReason,
} from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { Work } from '../core/work';
import { tripStopFailed } from '../trips/watch';
import { bookings } from './records';

export function findTripBookings(work: Work, userId: string, tripId: string): Promise<Booking[]> {
  return work.find(bookings, (all) =>
    all.where('userId', '==', userId).where('tripId', '==', tripId),
  );
}

function excuseLaterStop(work: Work, booking: Booking, provisionalExcuseId: string | null): void {
  const isAlreadyExcused = provisionalExcuseId ? booking.excused : isExcuseFinal(booking);
  if (!awaitsService(booking) || isAlreadyExcused) return;
  work.put(bookings, {
    ...booking,
    excused: true,
    excuseReason: 'earlier_stop',
    provisionalExcuseId,
  });
}

/** A failed stop delays the rest of its trip, so the stops after it move or cancel free. */
export async function excuseLaterStops(work: Work, stop: Booking): Promise<void> {
  if (!stop.tripId) return;
  for (const booking of await findTripBookings(work, stop.userId, stop.tripId)) {
    if (booking.slotStart > stop.slotStart)
      excuseLaterStop(work, booking, stop.provisionalExcuseId);
  }
}

/** The same for a failed stop that has no booking. */
export const followTripFailures = tripStopFailed.listen(
  async (work, { userId, tripId, verifiedAt, laterStationIds }) => {
    for (const booking of await findTripBookings(work, userId, tripId)) {
      // A stop that was added once cancelling cost a fee could have been chosen to avoid that fee.
      if (verifiedAt >= booking.slotStart - bookingPolicy.freeCancelBefore) continue;
      if (laterStationIds.includes(booking.stationId)) excuseLaterStop(work, booking, null);
    }
  },
);

/** Excuses for good. A null `excuseReason` means that the station is at fault. The first stands. */
export async function excuseBooking(work: Work, id: string, excuseReason: ExcuseReason | null) {
  const before = await work.need(bookings, id);
  if (isExcuseFinal(before)) return;
  const booking = work.put(bookings, {
    ...before,
    excused: true,
    excuseReason: before.excused ? before.excuseReason : excuseReason,
    provisionalExcuseId: null,
  });
  if (excuseReason !== 'served_separately') await excuseLaterStops(work, booking);
}

/** Withdraws the excuses that rest only on this booking's gun having been reported busy. */
export async function withdrawProvisionalExcuses<Kind extends Booking>(
  work: Work,
  booking: Kind,
): Promise<Kind> {
  const { id, userId, tripId } = booking;
  if (booking.provisionalExcuseId !== id) return booking;
  const stops = tripId ? await findTripBookings(work, userId, tripId) : [booking];
  const unexcused = { excused: false, excuseReason: null, provisionalExcuseId: null };
  for (const stop of stops.filter(({ provisionalExcuseId }) => provisionalExcuseId === id)) {
    await work.patch(bookings, stop.id, unexcused);
  }
  return { ...booking, ...unexcused };
}
