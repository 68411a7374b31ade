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
import { excuseIfChargingSeparately } from './same-service';
import { readSite, saveReview } from './trouble';

async function reviewTerms(work: Work, before: Booking): Promise<CancelTerms> {
  requireAwaitingService(before);
  return cancelTerms(await saveReview(work, before, await readSite(work, before)), work.now);
}

export async function termsNow(work: Work, before: Booking): Promise<CancelTerms> {
  await reviewTerms(work, before);
  const booking = await work.need(bookings, before.id);
  if (!cancelsFree(booking, work.now)) await excuseIfChargingSeparately(work, booking);
  return cancelTerms(await work.need(bookings, booking.id), work.now);
}

export async function cancelBooking(work: Work, booking: Booking, agreedRefund: Paise) {
  const [terms] = await Promise.all([
    reviewTerms(work, booking),
    // Prefetched for `settle`.
    readInvoiceParties(work, booking),
    readLatestPayment(work, booking.id),
    readSlotDays(work, booking),
    booking.type === 'charge' && holdOf(work, booking.connector.evseKey),
    booking.type === 'charge' && readPurchaseToken(work, booking.id),
  ]);
  // A charge that began after the driver saw the fee needs no query: completing it refunds the fee.
  const { fee, refundPaise } =
    terms.refundPaise === agreedRefund
      ? terms
      : await termsNow(work, await work.need(bookings, booking.id));
  if (refundPaise !== agreedRefund) throw new Refusal('refund_changed', { refundPaise });
  await settle(work, booking.id, { bill: fee, status: 'cancelled', reason: 'cancelled' });
  return work.need(bookings, booking.id);
}
