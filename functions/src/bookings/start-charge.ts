import {
  applyPlugConfirmation,
  getStartDeadline,
  isChargerTaken,
  isInVisitWindow,
  isNeededByOthers,
  isOwedAt,
  mayBeOwnVehicle,
  nextLook,
  parkingBill,
  requireAwaitingService,
  type Booking,
  type Charger,
} from '@urjapath/domain/bookings';
import { isDriverFailure } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import type { Connector } from '@urjapath/domain/stations';
import { stopForBooking } from '../charging/handover';
import { holdOf } from '../charging/holds';
import { sessions, startAbandoned } from '../charging/records';
import { openSession, startSession } from '../charging/start';
import type { Work } from '../core/work';
import { readPurchaseToken } from '../networks/reservations';
import { purchases } from '../purchases/records';
import { setOrderStatus } from '../purchases/status';
import { beginService, checkIn } from './arrive';
import { moveToFreeBay } from './bays';
import { excuseBooking, withdrawProvisionalExcuses } from './excuses';
import { bookings } from './records';
import { readSite, saveReview } from './trouble';
import { findVehicle } from './vehicle';

type Charge = Booking<'charge'>;

async function stopEarlierCharge(work: Work, booking: Charge): Promise<void> {
  const { id, connector, handoverAt } = booking;
  const { paidAt } = await work.need(purchases, id);
  if (paidAt === null || handoverAt || !isOwedAt(booking, work.now)) return;
  if (await stopForBooking(work, { evseKey: connector.evseKey, paidAt })) {
    await work.patch(bookings, id, { handoverAt: work.now });
  }
}

/** Starts nothing, because the driver has yet to plug in wherever they end up. */
async function resolveTakenCharger(work: Work, booking: Charge, charger: Charger): Promise<void> {
  if (work.now < booking.slotStart) {
    throw new Refusal('charger_not_free_yet', { startAt: booking.slotStart });
  }
  const isOnTime = isInVisitWindow(booking, work.now);
  const hasNewBay = await moveToFreeBay(work, booking);
  if (!hasNewBay && !isOnTime) {
    const isReserved = isNeededByOthers(charger.hold, booking, work.now);
    throw new Refusal(isReserved ? 'charger_reserved' : 'charger_busy');
  }
  if (isOnTime) await excuseBooking(work, booking.id, 'turned_away');
  if (!hasNewBay) await stopEarlierCharge(work, booking);
}

/** A new session replaces that of an abandoned start, whose Stop and loss must not go with it. */
async function closeEarlierAttempt(work: Work, id: string): Promise<void> {
  const [session, { lossPaise }] = await Promise.all([
    work.get(sessions, id),
    work.need(purchases, id),
  ]);
  if (session?.isOverrunning) throw new Refusal('charger_busy');
  if (lossPaise > 0) await work.patch(purchases, id, { earlierLossPaise: lossPaise });
}

async function startBookedSession(work: Work, booking: Charge, connector: Connector) {
  const { id, userId, stationId, operatorId, place, tariff, prepaidPaise } = booking;
  await closeEarlierAttempt(work, id);
  await beginService(work, booking, null);
  const session = openSession(work, {
    id,
    userId,
    station: { ...place, id: stationId, operatorId },
    connector,
    tariff,
    prepaidPaise,
    extras: parkingBill(booking.parkingPaise),
    vehicle: await findVehicle(work, booking),
    refundOn: work.now <= getStartDeadline(booking) ? 'charger_fault' : 'never',
  });
  await startSession(work, session);
}

export async function startCharge(work: Work, before: Booking, pluggedIn: boolean) {
  const arrived = await checkIn(work, before);
  if (arrived.type !== 'charge') throw new Refusal('not_found');
  requireAwaitingService(arrived);
  const [reported] = await Promise.all([
    readSite(work, arrived),
    // Prefetched for `startBookedSession`.
    work.get(sessions, arrived.id),
    findVehicle(work, arrived),
    holdOf(work, arrived.connector.evseKey),
    readPurchaseToken(work, arrived.id),
  ]);
  const isOwnVehicle = pluggedIn && mayBeOwnVehicle(arrived, reported.charger);
  const site = isOwnVehicle ? applyPlugConfirmation(arrived, reported) : reported;
  const unreviewed = isOwnVehicle ? await withdrawProvisionalExcuses(work, arrived) : arrived;
  const booking = await saveReview(work, unreviewed, site);

  const { charger } = site;
  const { trouble } = booking;
  // This is evidence in the driver's favour, and a refusal would undo the record of it.
  if (!charger || trouble === 'closed' || trouble === 'removed') return booking;
  if (trouble === 'broken') await moveToFreeBay(work, booking);
  else if (isChargerTaken(booking, charger, work.now))
    await resolveTakenCharger(work, booking, charger);
  else await startBookedSession(work, booking, charger.connector);
  return work.need(bookings, booking.id);
}

/** A start that is no evidence against the charger leaves the booking checked in, to try again. */
export const followAbandonedStarts = startAbandoned.listen(async (work, { id, failure }) => {
  const stored = await work.need(bookings, id);
  const booking = isDriverFailure(failure)
    ? await withdrawProvisionalExcuses(work, stored)
    : stored;
  work.put(bookings, { ...booking, servedFrom: null, dueAt: nextLook(booking, work.now) });
  await work.patch(purchases, id, { hasSession: false });
  await setOrderStatus(work, id, 'checked_in');
});
