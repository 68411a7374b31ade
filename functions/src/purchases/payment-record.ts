import type { Payment, PaymentProgress } from '@urjapath/domain/purchases';
import type { Work } from '../core/work';
import { payments, purchases } from './records';

export function progressOf(payment: Payment): PaymentProgress {
  const { id, providerId, providerName, status, checkoutUrl } = payment;
  return { id, providerId, providerName, status, checkoutUrl };
}

export async function readLatestPayment(work: Work, purchaseId: string): Promise<Payment | null> {
  const { payment } = await work.need(purchases, purchaseId);
  return payment && work.get(payments, payment.id);
}

/** Stores a payment, and keeps its copy on the purchase in step. */
export async function savePayment(work: Work, payment: Payment): Promise<Payment> {
  const purchase = await work.need(purchases, payment.purchaseId);
  if (purchase.payment?.id === payment.id) {
    work.put(purchases, { ...purchase, payment: progressOf(payment) });
  }
  return work.put(payments, payment);
}
