import { Refusal } from '@urjapath/domain/errors';
import { isFleetChoice, type FleetChoice, type PayChoice } from '@urjapath/domain/pay-choice';
import { paymentPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import type { PaymentProvider } from '../adapters/payment-provider';
import type { Server } from '../core/server';
import { topic } from '../core/topic';
import type { Work } from '../core/work';
import { openPayment } from './checkout';
import { post } from './ledger';
import { markPaid } from './payments';
import { chosenProvider } from './providers';
import { payments, purchases } from './records';

/** Where the money for a purchase comes from. */
interface Funder {
  /** What all of its purchases contend for, if anything. */
  lockKey?: string;
  /** Funds a new or resumed unpaid purchase. The result is paid, or awaits a payment. */
  fund(work: Work, purchase: Purchase): Promise<Purchase>;
}

/** The listener refuses the request, or sets `purchase.funding` and reserves any credit. */
export const fleetFundingRequested = topic<{ purchase: Purchase; choice: FleetChoice }>(
  'purchase.fleetFundingRequested',
);

/** The listener may refuse, before it writes anything, a time that a fleet's limits do not allow. */
export const purchaseRescheduling = topic<{ purchase: Purchase; serviceAt: Instant }>(
  'purchase.rescheduling',
);

export async function reschedulePurchase(
  work: Work,
  id: string,
  serviceAt: Instant,
): Promise<void> {
  await work.emit(purchaseRescheduling, { purchase: await work.need(purchases, id), serviceAt });
  await work.patch(purchases, id, { serviceAt });
}

/** Opens a payment attempt, unless the same payer's checkout at `provider` is still unused. */
export async function openAttempt(
  work: Work,
  purchase: Purchase,
  provider: PaymentProvider,
  managerId?: string,
): Promise<Purchase> {
  const { payment, paymentIds } = purchase;
  if (payment?.providerId === provider.id && payment.status === 'created') {
    const { userId } = await work.need(payments, payment.id);
    if (userId === managerId) return purchase;
  }
  if (paymentIds.length >= paymentPolicy.maxAttempts) throw new Refusal('too_many_attempts');
  return openPayment(work, purchase, provider, managerId);
}

async function fundFromProvider(work: Work, purchase: Purchase, provider: PaymentProvider) {
  const personalPurchase = purchase.funding
    ? await work.patch(purchases, purchase.id, { funding: undefined, payment: null })
    : purchase;
  return openAttempt(work, personalPurchase, provider);
}

async function fundFromFleet(work: Work, purchase: Purchase, choice: FleetChoice) {
  const { id, funding, quote } = purchase;
  if (funding?.fleetId === choice.fleetId && funding.source === choice.source) return purchase;

  await work.patch(purchases, id, { payment: null });
  await work.emit(fleetFundingRequested, { purchase, choice });
  const funded = await work.need(purchases, id);
  if (!funded.funding) throw new Refusal('feature_off');
  if (choice.source === 'manager') return funded;

  await post(work, id, 'paid', quote.totalPaise);
  await markPaid(work, await work.patch(purchases, id, { paidAt: work.now }));
  return work.need(purchases, id);
}

/** Validates `pay` as far as is possible before anything is held. */
export function chooseFunder(server: Server, pay: PayChoice): Funder {
  if (isFleetChoice(pay)) {
    return { lockKey: pay.fleetId, fund: (work, purchase) => fundFromFleet(work, purchase, pay) };
  }
  const provider = chosenProvider(server, pay);
  return { fund: (work, purchase) => fundFromProvider(work, purchase, provider) };
}
