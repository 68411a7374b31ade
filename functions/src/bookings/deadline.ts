import {
  getMoveOfferTime,
  lapsesAt,
  mayMove,
  nextLook,
  type Booking,
} from '@urjapath/domain/bookings';
import type { Instant } from '@urjapath/domain/time';
import { raiseAttention } from '../core/attention';
import type { Caller } from '../core/caller';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import { ownPurchase } from '../purchases/owner';
import { tellDriver } from './alerts';
import { reserveAtNetwork } from './charger';
import { completeBooking, lapseBooking } from './end';
import { bookings } from './records';
import { excuseIfChargingSeparately } from './same-service';
import { readSite, review, saveReview } from './trouble';

async function serviceRanOut(work: Work, booking: Booking): Promise<unknown> {
  const { id, type, operatorId, place } = booking;
  if (type === 'parking') return completeBooking(work, booking);
  // The driver may well have been served, so a redeemed booking never refunds itself.
  const kind = type === 'fuel' ? 'fuel_unsettled' : 'swap_unsettled';
  raiseAttention(work, kind, id, { purchaseId: id, operatorId, detail: place.name });
  return work.put(bookings, { ...booking, dueAt: null });
}

async function reviewAndLapseBooking(work: Work, before: Booking): Promise<unknown> {
  const booking = await saveReview(work, before, await readSite(work, before));
  await excuseIfChargingSeparately(work, booking);
  return lapseBooking(work, await work.need(bookings, booking.id));
}

/** True for one step only: the first that runs from the offer's time on. */
function isMoveOfferDue(booking: Booking, now: Instant): boolean {
  const offerAt = getMoveOfferTime(booking);
  return mayMove(booking) && (booking.dueAt ?? now) <= offerAt && offerAt <= now;
}

export const bookingDeadline = deadline<Booking>(bookings, async (work, booking) => {
  if (booking.servedFrom !== null) return serviceRanOut(work, booking);
  if (work.now >= lapsesAt(booking)) return reviewAndLapseBooking(work, booking);
  if (isMoveOfferDue(booking, work.now)) {
    await tellDriver(work, booking, 'booking_move_offer', { closesAt: booking.checkInUntil });
  }
  work.put(bookings, { ...booking, dueAt: nextLook(booking, work.now) });
  if (booking.type === 'charge') await reserveAtNetwork(work, booking);
  return review(work, booking.id);
});

/** The caller's booking, as time has left it. */
export async function ownBooking(work: Work, caller: Caller, id: string): Promise<Booking> {
  await Promise.all([ownPurchase(work, caller, id), work.get(bookings, id)]);
  return bookingDeadline.current(work, id);
}
