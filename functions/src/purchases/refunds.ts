import { Refusal } from '@urjapath/domain/errors';
import type { Paise } from '@urjapath/domain/money';
import { paymentPolicy } from '@urjapath/domain/policy';
import {
  isOnCredit,
  type Payment,
  type Purchase,
  type Refund,
  type RefundProgress,
  type RefundReason,
} from '@urjapath/domain/purchases';
import type { ProviderRefund } from '../adapters/payment-provider';
import { sendAlert, type AlertDraft } from '../alerts/send';
import { clearAttention, raiseAttention } from '../core/attention';
import { newId } from '../core/ids';
import { readVersions, runOnVersions } from '../core/optimistic-work';
import { finishTask, task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { post } from './ledger';
import { savePayment } from './payment-record';
import { askProvider } from './providers';
import { payments, purchases, refunds } from './records';

/** Stores a refund, and keeps its copy on the purchase in step. */
async function saveRefund(work: Work, refund: Refund): Promise<Refund> {
  const { id, amountPaise, reason, status, bankReference, createdAt, completedAt } = refund;
  const purchase = await work.need(purchases, refund.purchaseId);
  const progress: RefundProgress = {
    id,
    amountPaise,
    reason,
    status,
    bankReference,
    createdAt,
    completedAt,
  };
  if ((await work.need(payments, refund.paymentId)).funding) {
    progress.isForFleet = true;
  }
  const byId = new Map(purchase.refunds.map((each) => [each.id, each])).set(id, progress);
  work.put(purchases, { ...purchase, refunds: [...byId.values()] });
  return work.put(refunds, refund);
}

async function send(work: Work, refund: Omit<Refund, 'key' | 'accepted' | 'status'>) {
  const { id, purchaseId, paymentId, operatorId } = refund;
  const key = newId();
  const partnerId = (await work.get(payments, paymentId))?.providerId;
  followRefund.enqueue(
    work,
    { id, key, paymentId },
    { purchaseId, operatorId, partnerId, entryId: key },
  );
  return saveRefund(work, { ...refund, key, accepted: false, status: 'started' });
}

export async function startRefund(
  work: Work,
  order: Pick<Refund, 'purchaseId' | 'paymentId' | 'amountPaise' | 'reason'>,
): Promise<Refund> {
  const { operatorId } = await work.need(purchases, order.purchaseId);
  await post(work, order.purchaseId, 'refunded', order.amountPaise, order.paymentId);
  return send(work, {
    ...order,
    id: newId(),
    operatorId,
    bankReference: null,
    failures: 0,
    createdAt: work.now,
    completedAt: null,
  });
}

/** Released credit is listed on the purchase, and needs no refund record or provider. */
async function releaseCredit(
  work: Work,
  purchaseId: string,
  amountPaise: Paise,
  reason: RefundReason,
) {
  await post(work, purchaseId, 'refunded', amountPaise);
  const release: RefundProgress = {
    id: newId(),
    amountPaise,
    reason,
    status: 'succeeded',
    bankReference: null,
    createdAt: work.now,
    completedAt: work.now,
    isForFleet: true,
  };
  const purchase = await work.need(purchases, purchaseId);
  work.put(purchases, { ...purchase, refunds: [...purchase.refunds, release] });
  return release;
}

/** Returns money to whoever funded `purchase`. */
export async function returnFunds(
  work: Work,
  purchase: Purchase,
  amountPaise: Paise,
  reason: RefundReason,
): Promise<RefundProgress> {
  const { id: purchaseId, payment } = purchase;
  if (isOnCredit(purchase)) return releaseCredit(work, purchaseId, amountPaise, reason);
  if (!payment) throw new Error(`Purchase ${purchaseId} has no payment to refund`);
  return startRefund(work, { purchaseId, paymentId: payment.id, amountPaise, reason });
}

/** Sends a refund again after its automatic tries ran out. */
export async function retryRefund(work: Work, refundId: string): Promise<Refund> {
  const refund = await work.need(refunds, refundId);
  if (refund.status !== 'failed') throw new Refusal('wrong_state', { state: refund.status });
  clearAttention(work, 'refund_failed', refundId);
  return send(work, { ...refund, failures: 0 });
}

/** Alerts whoever made `payment`: the buyer, or the fleet manager who paid for them. */
export async function alertPayer(
  work: Work,
  { purchaseId, funding, userId: managerId = null }: Payment,
  code: AlertDraft['code'],
  amountPaise: Paise,
): Promise<void> {
  const purchase = await work.need(purchases, purchaseId);
  const { userId, title } = purchase;
  // A manager cannot open an order that its driver went on to pay for.
  const canOpenOrder = !funding || purchase.funding !== undefined;
  await sendAlert(work, funding ? managerId : userId, {
    type: 'booking',
    code,
    values: { amountPaise, title },
    purchaseId: canOpenOrder ? purchaseId : undefined,
    fleetId: funding?.fleetId,
  });
}

async function confirm(work: Work, started: Refund, bankReference: string | null): Promise<void> {
  const { purchaseId, paymentId, amountPaise } = started;
  const completedAt = work.now;
  await saveRefund(work, {
    ...started,
    status: 'succeeded',
    bankReference,
    completedAt,
  });
  await post(work, purchaseId, 'returned', amountPaise, paymentId);

  const payment = await work.need(payments, paymentId);
  const returnedPaise = payment.returnedPaise + amountPaise;
  const status = returnedPaise === payment.receivedPaise ? 'refunded' : payment.status;
  await savePayment(work, { ...payment, returnedPaise, status });

  await alertPayer(work, payment, 'refund_sent', amountPaise);
}

const isSlow = (refund: Refund, now: number) =>
  now - refund.createdAt >= paymentPolicy.refundSlowAfter;

async function applyRefund(work: Work, asked: Refund, seen: ProviderRefund): Promise<unknown> {
  const { id, purchaseId, operatorId } = asked;
  const refund = await work.need(refunds, id);
  if (refund.key !== asked.key || refund.status !== 'started') return;

  if (seen.status === 'pending') {
    if (isSlow(refund, work.now))
      raiseAttention(work, 'refund_slow', id, { purchaseId, operatorId });
    return work.put(refunds, { ...refund, accepted: true });
  }
  if (isSlow(refund, work.now)) clearAttention(work, 'refund_slow', id);
  if (seen.status === 'succeeded') return confirm(work, refund, seen.bankReference);

  const failures = refund.failures + 1;
  if (failures < paymentPolicy.refundAttempts) return send(work, { ...refund, failures });
  raiseAttention(work, 'refund_failed', id, { purchaseId, operatorId });
  return saveRefund(work, { ...refund, failures, status: 'failed' });
}

/** Sends a refund, or asks after one that was sent. True once its present key needs no more looks. */
export async function checkRefund(server: Server, refund: Refund): Promise<boolean> {
  if (refund.status !== 'started') return true;
  const isDone = await syncRefund(server, refund, await payments.read(server.db, refund.paymentId));
  if (isDone) await finishTask(server, refund.key);
  return isDone;
}

async function syncRefund(server: Server, refund: Refund, payment: Payment | null) {
  if (!payment) throw new Error(`Refund ${refund.id} has no payment`);
  const order = {
    refundId: refund.key,
    reference: payment.id,
    providerPaymentId: payment.providerPaymentId,
    amountPaise: refund.amountPaise,
  };
  const [seen, versions] = await Promise.all([
    askProvider(server, payment.providerId, (provider) =>
      refund.accepted ? provider.getRefund(order) : provider.refund(order),
    ),
    // Recording that a refund was accepted changes no other document, so it needs no transaction.
    !refund.accepted && readVersions(server, [`${refunds.path}/${refund.id}`]),
  ]);
  const pending = seen.status === 'pending';
  if (pending && refund.accepted && !isSlow(refund, server.clock.now())) return false;
  const applyStatus = (work: Work) => applyRefund(work, refund, seen);
  await (versions && pending
    ? runOnVersions(server, versions, applyStatus, refund.purchaseId)
    : Work.run(server, applyStatus, refund.purchaseId));
  return !pending;
}

export const followRefund = task<{ id: string; key: string; paymentId: string }>({
  name: 'refund',
  retry: true,
  async run(server, { id, key, paymentId }, read): Promise<'done' | 'later'> {
    const [refund, payment] = await Promise.all([read(refunds, id), read(payments, paymentId)]);
    if (refund?.key !== key || refund.status !== 'started') return 'done';
    return (await syncRefund(server, refund, payment)) ? 'done' : 'later';
  },
});
