import {
  checkInOpens,
  getMovesLeft,
  getPackHoldStart,
  lateFrom,
  nextLook,
  requireAwaitingService,
  slotProblem,
  type Booking,
} from '@urjapath/domain/bookings';
import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { holdOf } from '../charging/holds';
import type { Work } from '../core/work';
import { readConnectorNetwork, readPurchaseToken, releaseHold } from '../networks/reservations';
import { reschedulePurchase } from '../purchases/funding';
import { findBookingShortage, freeSlot, readSlotDays, readStation, takeSlot } from './capacity';
import { claimCharger, releaseCharger } from './charger';
import { excuseBooking } from './excuses';
import { releasePacks } from './packs';
import { bookings } from './records';
import { readSite, review, type ReviewOptions } from './trouble';

export function requireMovable(booking: Booking): void {
  requireAwaitingService(booking);
  if (getMovesLeft(booking) === 0) throw new Refusal('already_moved');
  if (booking.state !== 'confirmed') throw new Refusal('wrong_state', { state: booking.state });
}

/** The length and the prices stay as they were bought. */
export function createMovedBooking(before: Booking, slotStart: Instant, now: Instant): Booking {
  return {
    ...before,
    slotStart,
    checkInUntil: slotStart + bookingPolicy.checkInClosesAfter,
    moved: before.moved !== 'late' && now < lateFrom(before) ? 'early' : 'late',
    moveCount: before.moveCount + 1,
  };
}

/** Reads concurrently what `transferBooking` would read in sequence. */
export async function prefetchTransfer(work: Work, booking: Booking): Promise<void> {
  const connector = booking.type === 'charge' && booking.connector;
  await Promise.all([
    readSite(work, booking),
    readSlotDays(work, booking),
    connector && holdOf(work, connector.evseKey),
    connector && readConnectorNetwork(work, connector),
    connector && readPurchaseToken(work, booking.id),
  ]);
}

export async function findMoveProblem(
  work: Work,
  before: Booking,
  after: Booking,
): Promise<ErrorCode | null> {
  const [station] = await Promise.all([
    readStation(work, after),
    // Prefetched for `findBookingShortage`.
    readSlotDays(work, after),
    after.type === 'charge' && holdOf(work, after.connector.evseKey),
  ]);
  if (!station) return 'not_bookable';
  return slotProblem(station, after, work.now) ?? findBookingShortage(work, after, before);
}

/** Stores a booking's new slot or bay, and moves all that it holds there. Nothing is checked. */
export async function transferBooking(
  work: Work,
  before: Booking,
  after: Booking,
  options?: ReviewOptions,
) {
  const { id } = before;
  await freeSlot(work, before);
  await takeSlot(work, after);
  work.put(bookings, { ...after, dueAt: nextLook(after, work.now) });
  // A driver who moves away from a busy gun was not the one using it.
  if (before.provisionalExcuseId === id) await excuseBooking(work, id, null);

  if (after.type === 'swap' && work.now < getPackHoldStart(after)) await releasePacks(work, after);
  if (before.type === 'charge' && after.type === 'charge') {
    if (before.connector.id !== after.connector.id) await releaseCharger(work, before);
    // An advance booking can be amended. A reservation that is already running cannot.
    else if (work.now >= checkInOpens(before)) await releaseHold(work, id);
    await claimCharger(work, after);
  }
  await review(work, id, options);
  return work.need(bookings, id);
}

export async function moveBooking(work: Work, before: Booking, slotStart: Instant) {
  requireMovable(before);
  if (slotStart === before.slotStart) throw new Refusal('same_slot');
  const after = createMovedBooking(before, slotStart, work.now);
  const [problem] = await Promise.all([
    findMoveProblem(work, before, after),
    prefetchTransfer(work, before),
  ]);
  if (problem) throw new Refusal(problem);
  await reschedulePurchase(work, before.id, slotStart);
  return transferBooking(work, before, after);
}
