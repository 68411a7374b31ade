import type { AlertType } from '@urjapath/domain/alerts';
import type { Booking } from '@urjapath/domain/bookings';
import type { Values } from '@urjapath/domain/errors';
import type { BookingAlertCode } from '@urjapath/domain/message-codes';
import type { Purchase } from '@urjapath/domain/purchases';
import { sendAlert } from '../alerts/send';
import type { Work } from '../core/work';

const alertOfType =
  (type: AlertType) => (work: Work, booking: Booking, code: BookingAlertCode, values?: Values) =>
    sendAlert(work, booking.userId, {
      type,
      code,
      values: { station: booking.place.name, slotAt: booking.slotStart, ...values },
      purchaseId: booking.id,
      stationId: booking.stationId,
    });

export const tellDriver = alertOfType('booking');

/** Reports a settled booking. A fleet's driver is told of no refund, since it is the fleet's. */
export function alertSettlement(
  work: Work,
  booking: Booking,
  code: BookingAlertCode,
  { quote, keptPaise, funding }: Purchase,
) {
  const refundPaise = funding ? 0 : quote.totalPaise - keptPaise;
  return tellDriver(work, booking, code, { keptPaise, refundPaise });
}

/** For news after which the booking is free to cancel. */
export const warnDriver = alertOfType('reliability');
