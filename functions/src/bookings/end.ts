import {
  bookingTransitions,
  fuelBill,
  noShowFee,
  parkingBill,
  resourcesOf,
  withoutParking,
  type Booking,
  type BookingFailure,
  type BookingState,
} from '@urjapath/domain/bookings';
import { emptyBill, joinBills, type Bill, type Paise } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import { move } from '@urjapath/domain/states';
import { clearAttention } from '../core/attention';
import type { Work } from '../core/work';
import { settle, type Settlement } from '../purchases/settle';
import { alertSettlement, tellDriver } from './alerts';
import { freeSlot } from './capacity';
import { releaseCharger } from './charger';
import { excuseLaterStops } from './excuses';
import { releasePacks } from './packs';
import { bookings } from './records';

function endStateOf({ status }: Purchase): BookingState {
  return status === 'completed' || status === 'no_show' || status === 'expired'
    ? status
    : 'cancelled';
}

/** Ends the booking of a purchase that has ended, and gives back all that it held. */
export async function closeBooking(work: Work, purchase: Purchase): Promise<Booking> {
  const before = await work.need(bookings, purchase.id);
  const chargerFailed = purchase.status === 'failed' && purchase.hasSession;
  const booking = work.put(bookings, {
    ...before,
    state: move(bookingTransitions, before.state, endStateOf(purchase)),
    failure: chargerFailed ? 'start_failed' : before.failure,
    dueAt: null,
  });
  const served = booking.state === 'completed';
  const resources = resourcesOf(booking);
  const wasPaid = before.state !== 'pending_payment';
  await Promise.all([
    !purchase.isUnheld && freeSlot(work, booking, served ? withoutParking(resources) : resources),
    booking.type === 'charge' && wasPaid && releaseCharger(work, booking),
    booking.type === 'swap' && releasePacks(work, booking, { isHandedOver: served }),
  ]);
  if (booking.failure && !booking.excused) await excuseLaterStops(work, booking);
  if ((booking.type === 'fuel' || booking.type === 'swap') && booking.servedFrom !== null) {
    clearAttention(work, `${booking.type}_unsettled`, booking.id);
  }
  return booking;
}

async function settleAndTell(
  work: Work,
  booking: Booking,
  settlement: Settlement & { status: 'completed' | 'failed' | 'no_show' },
) {
  const purchase = await settle(work, booking.id, settlement);
  await alertSettlement(work, booking, `booking_${settlement.status}`, purchase);
  const { keptPaise } = purchase;
  return { keptPaise, refundPaise: booking.quote.totalPaise - keptPaise };
}

export function completeBooking(work: Work, booking: Booking, bill: Bill = booking.quote) {
  return settleAndTell(work, booking, { bill, status: 'completed', reason: 'unused' });
}

/** Bills a fill up to what was prepaid. `duePaise` is what the driver pays at the pump. */
export async function completeFill(work: Work, booking: Booking<'fuel'>, pumpPaise: Paise) {
  const coveredPaise = Math.min(pumpPaise, booking.prepaidPaise);
  const bill = joinBills(fuelBill(booking, coveredPaise), parkingBill(booking.parkingPaise));
  await work.patch(bookings, booking.id, { pumpPaise });
  const duePaise = pumpPaise - coveredPaise;
  if (duePaise === 0) {
    const { refundPaise } = await completeBooking(work, booking, bill);
    return { refundPaise, duePaise };
  }
  await settle(work, booking.id, { bill, status: 'completed', reason: 'unused' });
  await tellDriver(work, booking, 'booking_pay_at_pump', { pumpPaise, duePaise });
  return { refundPaise: 0, duePaise };
}

export async function failBooking(work: Work, { id }: Booking, failure: BookingFailure) {
  return settleAndTell(work, await work.patch(bookings, id, { failure }), {
    bill: emptyBill,
    status: 'failed',
    reason: 'station_failed',
  });
}

/** Nobody was served. Whose fault that was decides the money. */
export async function lapseBooking(work: Work, booking: Booking): Promise<unknown> {
  const { id, excused, excuseReason, trouble } = booking;
  const isStationBlameless =
    excuseReason === 'earlier_stop' || excuseReason === 'served_separately';
  if (isStationBlameless && !trouble) {
    const purchase = await settle(work, id, {
      bill: emptyBill,
      status: 'cancelled',
      reason: 'cancelled',
    });
    return alertSettlement(work, booking, 'booking_fee_waived', purchase);
  }
  if (excused) return failBooking(work, booking, trouble ?? 'other');
  const bill = noShowFee(booking);
  return settleAndTell(work, booking, { bill, status: 'no_show', reason: 'no_show' });
}
