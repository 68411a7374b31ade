import {
  cancelsFree,
  cancelTerms,
  requireAwaitingService,
  type Booking,
  type CancelTerms,
} from '@urjapath/domain/bookings';
import { Refusal } from '@urjapath/domain/errors';
import type { Paise } from '@urjapath/domain/money';
import { holdOf } from '../charging/holds';
import type { Work } from '../core/work';
import { readInvoiceParties } from '../invoices/issue';
import { readPurchaseToken } from '../networks/reservations';
import { readLatestPayment } from '../purchases/payment-record';
import { settle } from '../purchases/settle';
import { readSlotDays } from './capacity';
import { bookings } from './records';
import { excuseIfChargingSeparately, readRunningCharges } from './same-service';
import { readSite, saveReview } from './trouble';

export async function termsNow(work: Work, before: Booking): Promise<CancelTerms> {
  requireAwaitingService(before);
  const [site] = await Promise.all([
    readSite(work, before),
    before.type === 'charge' && !cancelsFree(before, work.now) && readRunningCharges(work, before),
  ]);
  const booking = await saveReview(work, before, site);
  if (!cancelsFree(booking, work.now)) await excuseIfChargingSeparately(work, booking);
  return cancelTerms(await work.need(bookings, booking.id), work.now);
}

export async function cancelBooking(work: Work, booking: Booking, agreedRefund: Paise) {
  const [{ fee, refundPaise }] = await Promise.all([
    termsNow(work, booking),
    // Prefetched for `settle`.
    readInvoiceParties(work, booking),
    readLatestPayment(work, booking.id),
    readSlotDays(work, booking),
    booking.type === 'charge' && holdOf(work, booking.connector.evseKey),
    booking.type === 'charge' && readPurchaseToken(work, booking.id),
  ]);
  if (refundPaise !== agreedRefund) throw new Refusal('refund_changed', { refundPaise });
  await settle(work, booking.id, { bill: fee, status: 'cancelled', reason: 'cancelled' });
  return work.need(bookings, booking.id);
}
