import { lapsesAt, nextLook, type Booking } from '@urjapath/domain/bookings';
import { raiseAttention } from '../core/attention';
import type { Caller } from '../core/caller';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import { ownPurchase } from '../purchases/owner';
import { reserveAtNetwork } from './charger';
import { completeBooking, lapseBooking } from './end';
import { bookings } from './records';
import { inspect, review } from './trouble';

async function serviceRanOut(work: Work, booking: Booking): Promise<unknown> {
  const { id, type, operatorId, place } = booking;
  if (type === 'parking') return completeBooking(work, booking);
  // The driver may well have been served, so a redeemed booking never refunds itself.
  const kind = type === 'fuel' ? 'fuel_unsettled' : 'swap_unsettled';
  raiseAttention(work, kind, id, { purchaseId: id, operatorId, detail: place.name });
  return work.put(bookings, { ...booking, dueAt: null });
}

export const bookingDeadline = deadline<Booking>(bookings, async (work, booking) => {
  if (booking.servedFrom !== null) return serviceRanOut(work, booking);
  if (work.now >= lapsesAt(booking)) return lapseBooking(work, await inspect(work, booking));
  work.put(bookings, { ...booking, dueAt: nextLook(booking, work.now) });
  if (booking.type === 'charge') await reserveAtNetwork(work, booking);
  return review(work, booking.id);
});

/** The caller's booking, as time has left it. */
export async function ownBooking(work: Work, caller: Caller, id: string): Promise<Booking> {
  await Promise.all([ownPurchase(work, caller, id), work.get(bookings, id)]);
  return bookingDeadline.current(work, id);
}
