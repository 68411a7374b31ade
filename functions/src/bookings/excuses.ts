import { awaitsService, type Booking, type ExcuseReason } from '@urjapath/domain/bookings';
import type { Work } from '../core/work';
import { tripStopFailed } from '../trips/watch';
import { bookings } from './records';

export function findTripBookings(work: Work, userId: string, tripId: string): Promise<Booking[]> {
  return work.find(bookings, (all) =>
    all.where('userId', '==', userId).where('tripId', '==', tripId),
  );
}

function excuseLaterStop(work: Work, booking: Booking): void {
  if (!awaitsService(booking) || booking.excused) return;
  work.put(bookings, { ...booking, excused: true, excuseReason: 'earlier_stop' });
}

/** A failed stop delays the rest of its trip, so the stops after it move or cancel free. */
export async function excuseLaterStops(work: Work, stop: Booking): Promise<void> {
  if (!stop.tripId) return;
  for (const booking of await findTripBookings(work, stop.userId, stop.tripId)) {
    if (booking.slotStart > stop.slotStart) excuseLaterStop(work, booking);
  }
}

/** The same for a failed stop that has no booking. */
export const followTripFailures = tripStopFailed.listen(
  async (work, { userId, tripId, laterStationIds }) => {
    for (const booking of await findTripBookings(work, userId, tripId)) {
      if (laterStationIds.includes(booking.stationId)) excuseLaterStop(work, booking);
    }
  },
);

/** A null `excuseReason` means that the station is at fault. The first excuse stands. */
export async function excuseBooking(work: Work, id: string, excuseReason: ExcuseReason | null) {
  const booking = await work.need(bookings, id);
  if (booking.excused) return;
  work.put(bookings, { ...booking, excused: true, excuseReason });
  if (excuseReason !== 'served_separately') await excuseLaterStops(work, booking);
}
