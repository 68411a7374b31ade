import {
  bookingTransitions,
  nextLook,
  requireCheckInOpen,
  requireOpen,
  slotEnd,
  type Booking,
} from '@urjapath/domain/bookings';
import { move } from '@urjapath/domain/states';
import type { Instant } from '@urjapath/domain/time';
import type { Work } from '../core/work';
import { setOrderStatus } from '../purchases/status';
import { bookings } from './records';
import { refreshPurchaseVehicle } from './vehicle';

/** From here on the booking cannot be cancelled or missed. `dueAt` is when its service runs out. */
export function markInService(work: Work, booking: Booking, dueAt: Instant | null) {
  return work.patch(bookings, booking.id, { servedFrom: work.now, trouble: null, dueAt });
}

export async function beginService(work: Work, booking: Booking, dueAt: Instant | null) {
  await refreshPurchaseVehicle(work, booking);
  return markInService(work, booking, dueAt);
}

/** Checking in twice changes nothing. */
export async function checkIn(work: Work, before: Booking): Promise<Booking> {
  requireOpen(before);
  if (before.state === 'checked_in') return before;
  requireCheckInOpen(before, work.now);
  const arrived = {
    ...before,
    state: move(bookingTransitions, before.state, 'checked_in'),
    checkedInAt: work.now,
  };
  const booking = work.put(bookings, { ...arrived, dueAt: nextLook(arrived, work.now) });
  await setOrderStatus(work, booking.id, 'checked_in');
  return booking.type === 'parking' ? beginService(work, booking, slotEnd(booking)) : booking;
}
