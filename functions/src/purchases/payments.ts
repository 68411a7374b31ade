import { paymentPolicy } from '@urjapath/domain/policy';
import {
  nextPaymentPoll,
  paymentTransitions,
  purchaseTransitions,
  type Payment,
  type Purchase,
  type RefundReason,
} from '@urjapath/domain/purchases';
import { canMove, move } from '@urjapath/domain/states';
import type { ProviderPayment } from '../adapters/payment-provider';
import { clearAttention, raiseAttention } from '../core/attention';
import { isDue } from '../core/deadlines';
import { describeError, type Deadline, type Server } from '../core/server';
import { Work } from '../core/work';
import { deletePaidHold } from './hold-history';
import { findShortage } from './holds';
import { post } from './ledger';
import { progressOf, savePayment } from './payment-record';
import { productOf } from './product';
import { askProvider } from './providers';
import { payments, purchases } from './records';
import { alertPayer, startRefund } from './refunds';
import { unpaidExpiry, voidPurchase } from './unpaid';

const mayStillSucceed = ({ status }: Payment) => canMove(paymentTransitions, status, 'succeeded');

/** The caller has checked that an unheld purchase's resources are still available. */
export async function markPaid(work: Work, unpaid: Purchase): Promise<void> {
  const product = productOf(work.server, unpaid);
  if (unpaid.isUnheld) await product.inventory?.acquire(work, unpaid);
  deletePaidHold(work, unpaid);
  const purchase = await work.patch(purchases, unpaid.id, {
    state: move(purchaseTransitions, unpaid.state, 'paid'),
    fingerprint: undefined,
    hold: undefined,
    isUnheld: undefined,
    dueAt: null,
  });
  await product.deliver(work, purchase);
}

/** The purchase, voided first if it has expired or another buyer has taken what it buys. */
async function readPayablePurchase(work: Work, purchaseId: string): Promise<Purchase> {
  const purchase = await unpaidExpiry.current(work, purchaseId);
  if (purchase.state !== 'unpaid' || !(await findShortage(work, purchase))) return purchase;
  await voidPurchase(work, purchaseId, 'cancelled', 'sold_out');
  return work.need(purchases, purchaseId);
}

function reasonToReturn(purchase: Purchase, payment: Payment): RefundReason | null {
  if (purchase.voidReason === 'sold_out') return 'not_delivered';
  if (purchase.state === 'void') return 'late_payment';
  if (purchase.state !== 'unpaid') return 'duplicate_payment';
  return payment.receivedPaise === payment.amountPaise ? null : 'wrong_amount';
}

async function receiveMoney(work: Work, payment: Payment): Promise<void> {
  const { purchaseId, receivedPaise } = payment;
  const purchase = await readPayablePurchase(work, purchaseId);
  await post(work, purchaseId, 'paid', receivedPaise, payment.id);
  await work.patch(purchases, purchaseId, { paidAt: purchase.paidAt ?? work.now });

  const reason = reasonToReturn(purchase, payment);
  if (!reason) {
    await work.patch(purchases, purchaseId, {
      payment: progressOf(payment),
      funding: payment.funding,
    });
    return markPaid(work, purchase);
  }
  await startRefund(work, {
    purchaseId,
    paymentId: payment.id,
    amountPaise: receivedPaise,
    reason,
  });
  const code = purchase.voidReason === 'sold_out' ? 'payment_sold_out' : 'payment_returned';
  await alertPayer(work, payment, code, receivedPaise);
}

/** Plans the next look at an open payment. `seen` is null when the provider did not answer. */
function keepWatching(work: Work, payment: Payment, seen: ProviderPayment | null): void {
  const { id, purchaseId, operatorId, createdAt } = payment;
  const age = work.now - createdAt;
  const undecided = !seen || seen.status === 'pending';
  // Polling ends only on a clear "no money was taken".
  const lastResort = undecided ? work.now + paymentPolicy.pollFor : null;
  work.put(payments, {
    ...payment,
    checkoutForm: age < paymentPolicy.unpaidWindow ? payment.checkoutForm : null,
    dueAt: nextPaymentPoll(createdAt, work.now) ?? lastResort,
  });
  if (undecided && age >= paymentPolicy.stuckAfter) {
    raiseAttention(work, 'payment_stuck', id, { purchaseId, operatorId });
  }
}

/** The one transition that webhooks, polls and the app's own checks all lead to. */
async function applyPayment(work: Work, known: Payment, seen: ProviderPayment | null) {
  let payment = await work.need(payments, known.id);
  if (!mayStillSucceed(payment)) return;
  if (seen && seen.status !== 'pending' && work.now - known.createdAt >= paymentPolicy.stuckAfter) {
    clearAttention(work, 'payment_stuck', payment.id);
  }
  if (seen?.status === 'succeeded') {
    const received = await savePayment(work, {
      ...payment,
      status: seen.status,
      receivedPaise: seen.amountPaise,
      providerPaymentId: seen.providerPaymentId,
      checkoutForm: null,
      dueAt: null,
    });
    return receiveMoney(work, received);
  }
  if (seen && canMove(paymentTransitions, payment.status, seen.status)) {
    payment = await savePayment(work, { ...payment, status: seen.status });
  }
  if (isDue(payment, work.now)) keepWatching(work, payment, seen);
}

/** Asks the provider about a payment and acts on the answer. False when there was no answer. */
export async function checkPayment(server: Server, payment: Payment): Promise<boolean> {
  if (!mayStillSucceed(payment)) return true;
  const seen = await askProvider(server, payment.providerId, (provider) =>
    provider.getPayment(payment.id),
  ).catch((error: unknown) => {
    server.log.warn('A payment was not checked', { id: payment.id, detail: describeError(error) });
    return null;
  });
  const changed = seen !== null && canMove(paymentTransitions, payment.status, seen.status);
  if (changed || isDue(payment, server.clock.now())) {
    await Work.run(server, (work) => applyPayment(work, payment, seen), payment.purchaseId);
  }
  return seen !== null;
}

export const paymentPolls: Deadline = {
  path: payments.path,
  async advance(server, id) {
    const payment = await payments.read(server.db, id);
    if (payment && isDue(payment, server.clock.now())) await checkPayment(server, payment);
  },
};
