import { awaitsService, isInVisitWindow, type Booking } from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import type { OrderKind, Purchase } from '@urjapath/domain/purchases';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import { readAll } from '../core/collection';
import type { Work } from '../core/work';
import { purchases, purchaseSettled } from '../purchases/records';
import { minRefund, refundMore } from '../purchases/settle';
import { alertSettlement } from './alerts';
import { excuseBooking } from './excuses';
import { bookings } from './records';

// A driver who gets the booked service at the booked site under another order pays no fee.

const bookingTypeByKind: Partial<Record<OrderKind, Booking['type']>> = {
  charge: 'charge',
  charge_booking: 'charge',
  fuel: 'fuel',
  parking: 'parking',
  swap: 'swap',
};

function getChargeStart({ timeline }: Purchase): Instant | null {
  return timeline.filter(({ status }) => status === 'starting').pop()?.at ?? null;
}

/** Call it before keeping a fee, which would only be refunded when the running charge completes. */
export async function excuseIfChargingSeparately(work: Work, booking: Booking): Promise<void> {
  if (booking.type !== 'charge' || booking.excused) return;
  const running = await readAll(
    purchases
      .in(work.server.db)
      .where('userId', '==', booking.userId)
      .where('stationId', '==', booking.stationId)
      .where('status', 'in', ['charging', 'stopping']),
  );
  if (running.map(getChargeStart).some((at) => at !== null && isInVisitWindow(booking, at))) {
    await excuseBooking(work, booking.id, 'served_separately');
  }
}

async function waiveFee(work: Work, id: string): Promise<void> {
  const booking = await work.need(bookings, id);
  if (awaitsService(booking)) return excuseBooking(work, id, 'served_separately');
  if (booking.state !== 'no_show' && booking.state !== 'cancelled') return;
  const purchase = await work.need(purchases, id);
  if (purchase.keptPaise < minRefund(work, purchase)) return;
  const refunded = await refundMore(work, id, purchase.keptPaise, 'fee_waived');
  await alertSettlement(work, booking, 'booking_fee_waived', refunded);
}

/** Reads outside the transaction, so that only the bookings that then match are locked. */
export function readVisitBookings(
  work: Work,
  { userId, stationId, type }: Pick<Booking, 'userId' | 'stationId' | 'type'>,
  startedAt: Instant,
): Promise<Booking[]> {
  const { visitWindow, maxMinutes } = bookingPolicy;
  const query = bookings
    .in(work.server.db)
    .where('userId', '==', userId)
    .where('stationId', '==', stationId)
    .where('slotStart', '>=', startedAt - visitWindow - maxMinutes[type] * MINUTE)
    .where('slotStart', '<=', startedAt + visitWindow);
  return work.cacheRead(`visit ${userId} ${stationId} ${type} ${startedAt}`, () => readAll(query));
}

export const followCompletedServices = purchaseSettled.listen(async (work, purchase) => {
  const { id, userId, stationId } = purchase;
  const type = bookingTypeByKind[purchase.kind];
  if (!type || !userId || !stationId || purchase.status !== 'completed') return;
  const startedAt =
    type === 'charge' ? getChargeStart(purchase) : (await work.need(bookings, id)).servedFrom;
  if (startedAt === null) return;

  for (const booking of await readVisitBookings(work, { userId, stationId, type }, startedAt)) {
    if (booking.id !== id && booking.type === type && isInVisitWindow(booking, startedAt)) {
      await waiveFee(work, booking.id);
    }
  }
});
