import {
  bookingTransitions,
  isInUse,
  isNeededByOthers,
  isOwedAt,
  nextLook,
  parkingBill,
  requireAwaitingService,
  requireCheckInOpen,
  requireOpen,
  reviewed,
  slotEnd,
  type Booking,
  type Charger,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import { move } from '@urjapath/domain/states';
import type { Instant } from '@urjapath/domain/time';
import { openSession, startSession } from '../charging/start';
import type { Work } from '../core/work';
import { setOrderStatus } from '../purchases/status';
import { bookings } from './records';
import { readSite } from './trouble';

/** From here on the booking cannot be cancelled or missed. `dueAt` is when its service runs out. */
export function beginService(work: Work, { id }: Booking, dueAt: Instant | null): Promise<Booking> {
  return work.patch(bookings, id, { servedFrom: work.now, trouble: null, dueAt });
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

/** Before or after their own slot, a driver may have the charger only if nobody else needs it. */
function requireSpareCharger(booking: Booking, charger: Charger, now: Instant): void {
  const needed = isNeededByOthers(charger.hold, booking, now);
  if (!needed && !isInUse(charger)) return;
  if (now < booking.slotStart)
    throw new Refusal('charger_not_free_yet', { startAt: booking.slotStart });
  throw new Refusal(needed ? 'charger_reserved' : 'charger_busy');
}

export async function startCharge(work: Work, before: Booking): Promise<Booking> {
  const arrived = await checkIn(work, before);
  if (arrived.type !== 'charge') throw new Refusal('not_found');
  requireAwaitingService(arrived);
  const site = await readSite(work, arrived);
  const booking = reviewed(arrived, site, work.now);
  work.put(bookings, booking);
  // This is evidence in the driver's favour, and a refusal would undo the record of it.
  if (!site.charger || (booking.trouble && booking.trouble !== 'unreliable')) return booking;
  if (!isOwedAt(booking, work.now)) requireSpareCharger(booking, site.charger, work.now);

  const { id, userId, stationId, operatorId, place, tariff, prepaidPaise } = booking;
  await beginService(work, booking, null);
  const session = openSession(work, {
    id,
    userId,
    station: { ...place, id: stationId, operatorId },
    connector: site.charger.connector,
    tariff,
    prepaidPaise,
    extras: parkingBill(booking.parkingPaise),
  });
  await startSession(work, session);
  return work.need(bookings, id);
}
