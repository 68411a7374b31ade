import { Refusal } from '@urjapath/domain/errors';
import { isFleetChoice, type PayChoice } from '@urjapath/domain/pay-choice';
import { paymentPolicy } from '@urjapath/domain/policy';
import { nextPaymentPoll, type Purchase } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import type { PaymentProvider } from '../adapters/payment-provider';
import { newId } from '../core/ids';
import { readVersions, runOnVersions } from '../core/optimistic-work';
import { describeError, type Server } from '../core/server';
import type { Work } from '../core/work';
import { progressOf, savePayment } from './payment-record';
import { productOf } from './product';
import { askProvider } from './providers';
import { payments, purchases } from './records';

/** Stores an attempt before the provider hears of it, so that no payment can be unknown to us. */
export async function openPayment(
  work: Work,
  purchase: Purchase,
  provider: PaymentProvider,
  managerId?: string,
) {
  const { method } = productOf(work.server, purchase);
  if (method && !provider.methods.includes(method)) throw new Refusal('provider_unknown');
  const payment = work.create(payments, {
    id: newId(),
    purchaseId: purchase.id,
    operatorId: purchase.operatorId,
    providerId: provider.id,
    providerName: provider.name,
    amountPaise: purchase.quote.totalPaise,
    receivedPaise: 0,
    returnedPaise: 0,
    status: 'created',
    providerRef: null,
    providerPaymentId: null,
    checkoutUrl: null,
    checkoutForm: null,
    funding: purchase.funding,
    userId: managerId,
    createdAt: work.now,
    dueAt: nextPaymentPoll(work.now, work.now),
  });
  return work.patch(purchases, purchase.id, {
    payment: progressOf(payment),
    paymentIds: [...purchase.paymentIds, payment.id],
  });
}

/** A checkout can outlive its purchase's `dueAt`. A payment that arrives after that is refunded. */
function getCheckoutExpiry({ minExpiryMs }: PaymentProvider, dueAt: Instant, now: Instant) {
  return minExpiryMs ? Math.max(dueAt, now + minExpiryMs + paymentPolicy.expiryMargin) : dueAt;
}

/**
 * Asks the provider for the latest attempt's checkout, if it has none yet. When the provider is
 * down the purchase comes back with no checkout address, and the driver can try again or switch.
 */
export async function openCheckout(
  server: Server,
  purchase: Purchase,
  pay: PayChoice,
): Promise<Purchase> {
  const { id: purchaseId, payment, dueAt } = purchase;
  if (isFleetChoice(pay) || !payment || payment.checkoutUrl || dueAt === null) return purchase;

  const ownPages = `${server.config.publicUrl}/payments`;
  const creating = askProvider(server, payment.providerId, (provider) =>
    provider.createPayment({
      reference: payment.id,
      amountPaise: purchase.quote.totalPaise,
      customer: pay.customer ?? {},
      platform: pay.platform ?? null,
      returnUrl: `${ownPages}/return`,
      expiresAt: getCheckoutExpiry(provider, dueAt, server.clock.now()),
    }),
  ).catch((error: unknown) => {
    server.log.warn('A checkout did not open', { id: payment.id, detail: describeError(error) });
  });
  const [created, versions] = await Promise.all([
    creating,
    readVersions(server, [`${payments.path}/${payment.id}`, `${purchases.path}/${purchaseId}`]),
  ]);
  if (!created) return purchase;

  const { providerRef, action } = created;
  const saveCheckout = async (work: Work) => {
    const [stored] = await Promise.all([
      work.need(payments, payment.id),
      work.get(purchases, purchaseId),
    ]);
    await savePayment(work, {
      ...stored,
      providerRef,
      checkoutUrl: action.kind === 'url' ? action.url : `${ownPages}/checkout/${payment.id}`,
      checkoutForm: action.kind === 'form' ? { url: action.url, fields: action.fields } : null,
    });
    return work.need(purchases, purchaseId);
  };
  return runOnVersions(server, versions, saveCheckout, purchaseId);
}
