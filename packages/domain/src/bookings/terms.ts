import { Refusal } from '../errors';
import { emptyBill, shareOfBill, type Bill, type LineCode, type Paise } from '../money';
import { bookingPolicy } from '../policy';
import { isFinal } from '../states';
import type { Span } from '../stations';
import type { Instant } from '../time';
import { bookingTransitions, openStates, type Booking, type Slot } from './model';
import { getMoveOfferTime } from './moves';
import { slotEnd } from './slots';

/** Paid for, with its service yet to begin. */
export function awaitsService({ state, servedFrom }: Booking): boolean {
  return openStates.some((open) => open === state) && servedFrom === null;
}

/** Refuses a booking that is unpaid or over. */
export function requireOpen({ state }: Booking): void {
  if (state === 'pending_payment') throw new Refusal('booking_unpaid');
  if (isFinal(bookingTransitions, state)) throw new Refusal('booking_over', { state });
}

export function requireAwaitingService(booking: Booking): void {
  requireOpen(booking);
  if (booking.servedFrom !== null) throw new Refusal('booking_in_service');
}

export function checkInOpens({ slotStart }: Slot): Instant {
  return slotStart - bookingPolicy.checkInOpensBefore;
}

export function isDueSwap(booking: Booking, now: Instant): boolean {
  return booking.type === 'swap' && awaitsService(booking) && checkInOpens(booking) <= now;
}

/** A booking whose window has closed has lapsed, so only the opening needs a check. */
export function requireCheckInOpen(booking: Booking, now: Instant): void {
  const opensAt = checkInOpens(booking);
  if (now < opensAt) throw new Refusal('check_in_not_open', { opensAt });
}

/** When the station owes this driver its charger, a late arrival included. */
export function owedSpan(booking: Booking): Span {
  return { from: booking.slotStart, until: Math.max(slotEnd(booking), booking.checkInUntil) };
}

export function isOwedAt(booking: Booking, now: Instant): boolean {
  const { from, until } = owedSpan(booking);
  return from <= now && now <= until;
}

/** The first moment at which an unserved booking is over. */
export function lapsesAt({ checkedInAt, checkInUntil }: Booking): Instant {
  return checkedInAt === null ? checkInUntil + 1 : checkedInAt + bookingPolicy.serviceWait;
}

/** Until then, a start that the charger fails is refunded in full. */
export function getStartDeadline(booking: Booking): Instant {
  return Math.max(slotEnd(booking), (booking.checkedInAt ?? 0) + bookingPolicy.startGrace);
}

export function isInVisitWindow(slot: Slot, at: Instant): boolean {
  const { visitWindow } = bookingPolicy;
  return slot.slotStart - visitWindow <= at && at <= slotEnd(slot) + visitWindow;
}

export function getPackHoldStart({ slotStart }: Slot): Instant {
  return slotStart - bookingPolicy.packHoldLead;
}

/** From then on, a station that has run out fails the booking. */
export function getStockCheckStart({ slotStart }: Slot): Instant {
  return slotStart - bookingPolicy.stockOutWindow;
}

/** The next time at which the deadline of a booking that awaits its service has work to do. */
export function nextLook(booking: Booking, now: Instant): Instant {
  const { type, state } = booking;
  const times = [
    ...(type === 'fuel' || type === 'swap' ? [getStockCheckStart(booking)] : []),
    ...(type === 'swap' ? [getPackHoldStart(booking)] : []),
    checkInOpens(booking),
    booking.slotStart,
    ...(state === 'confirmed' ? [getMoveOfferTime(booking)] : []),
  ];
  return times.find((at) => at > now) ?? lapsesAt(booking);
}

/** From this moment on, cancelling is late. */
export function lateFrom({ slotStart }: Slot): Instant {
  return slotStart - bookingPolicy.freeCancelBefore;
}

export function cancelsFree(booking: Booking, now: Instant): boolean {
  return booking.excused || (booking.moved !== 'late' && now < lateFrom(booking));
}

/** An odd paisa goes to the driver. */
function fee({ quote }: Booking, code: LineCode, percent: number): Bill {
  return shareOfBill(quote, code, Math.floor((quote.totalPaise * percent) / 100));
}

export interface CancelTerms {
  fee: Bill;
  refundPaise: Paise;
}

export function cancelTerms(booking: Booking, now: Instant): CancelTerms {
  const kept = cancelsFree(booking, now)
    ? emptyBill
    : fee(booking, 'cancellation_fee', bookingPolicy.lateCancelFeePercent);
  return { fee: kept, refundPaise: booking.quote.totalPaise - kept.totalPaise };
}

export function noShowFee(booking: Booking): Bill {
  return fee(booking, 'no_show_fee', bookingPolicy.noShowFeePercent);
}

/** The reminders that are still to come. */
export function remindersFor(booking: Booking, now: Instant) {
  const feeComes = !booking.excused && cancelsFree(booking, now);
  const lastFreeCall = lateFrom(booking) - bookingPolicy.remindBeforeFee;
  return [
    ...(feeComes ? [{ kind: 'freeCancel', at: lastFreeCall } as const] : []),
    { kind: 'checkIn', at: checkInOpens(booking) } as const,
  ].filter(({ at }) => booking.state === 'confirmed' && at > now);
}
