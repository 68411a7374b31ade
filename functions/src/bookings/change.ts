import {
  cancelTerms,
  checkInOpens,
  lateFrom,
  mayMove,
  nextLook,
  requireAwaitingService,
  slotProblem,
  type Booking,
  type CancelTerms,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import type { Paise } from '@urjapath/domain/money';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import type { Work } from '../core/work';
import { readInvoiceParties } from '../invoices/issue';
import { releaseHold } from '../networks/reservations';
import { purchases } from '../purchases/records';
import { settle } from '../purchases/settle';
import { freeSlot, takeSlot } from './capacity';
import { claimCharger } from './charger';
import { bookings } from './records';
import { inspect, readSite, review } from './trouble';

export async function termsNow(work: Work, booking: Booking): Promise<CancelTerms> {
  requireAwaitingService(booking);
  return cancelTerms(await inspect(work, booking), work.now);
}

export async function cancelBooking(work: Work, booking: Booking, agreedRefund: Paise) {
  const [{ fee, refundPaise }] = await Promise.all([
    termsNow(work, booking),
    // Prefetched for `settle`.
    readInvoiceParties(work, booking),
  ]);
  if (refundPaise !== agreedRefund) throw new Refusal('refund_changed', { refundPaise });
  await settle(work, booking.id, { bill: fee, status: 'cancelled', reason: 'cancelled' });
  return work.need(bookings, booking.id);
}

/** The length, the charger and the prices stay as they were bought. */
export async function moveBooking(work: Work, before: Booking, slotStart: Instant) {
  const { id, state } = before;
  requireAwaitingService(before);
  if (before.moved !== 'no') throw new Refusal('already_moved');
  if (!mayMove(before)) throw new Refusal('wrong_state', { state });
  if (slotStart === before.slotStart) throw new Refusal('same_slot');
  const { station } = await readSite(work, before);
  if (!station) throw new Refusal('not_bookable');

  const booking: Booking = {
    ...before,
    slotStart,
    checkInUntil: slotStart + bookingPolicy.checkInClosesAfter,
    moved: work.now < lateFrom(before) ? 'early' : 'late',
  };
  const problem = slotProblem(station, booking, work.now);
  if (problem) throw new Refusal(problem);
  await freeSlot(work, before);
  await takeSlot(work, booking, station);
  work.put(bookings, { ...booking, dueAt: nextLook(booking, work.now) });
  await work.patch(purchases, id, { serviceAt: slotStart });
  if (booking.type === 'charge') {
    // An advance booking can be amended. A reservation that is already running cannot.
    if (work.now >= checkInOpens(before)) await releaseHold(work, id);
    await claimCharger(work, booking);
  }
  await review(work, id);
  return work.need(bookings, id);
}
