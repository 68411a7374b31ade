import type { Paise } from '../money';
import { paymentPolicy } from '../policy';
import type { Transitions } from '../states';
import type { Instant } from '../time';
import type { OrderGroup, OrderStatus, PaymentStatus, Purchase, PurchaseState } from './model';

export const purchaseTransitions: Transitions<PurchaseState> = {
  unpaid: ['paid', 'void'],
  paid: ['settled'],
  settled: [],
  void: [],
};

/** A failed payment can still succeed. A success is never taken back. */
export const paymentTransitions: Transitions<PaymentStatus> = {
  created: ['pending', 'succeeded', 'failed'],
  pending: ['succeeded', 'failed'],
  failed: ['succeeded'],
  succeeded: ['refunded'],
  refunded: [],
};

export const groupOfStatus: Record<OrderStatus, OrderGroup> = {
  pending_payment: 'upcoming',
  confirmed: 'upcoming',
  requested: 'upcoming',
  placed: 'upcoming',
  checked_in: 'on_delivery',
  assigned: 'on_delivery',
  en_route: 'on_delivery',
  arrived: 'on_delivery',
  starting: 'on_delivery',
  charging: 'on_delivery',
  swapping: 'on_delivery',
  stopping: 'on_delivery',
  unlocking: 'on_delivery',
  riding: 'on_delivery',
  shipped: 'on_delivery',
  in_review: 'on_delivery',
  completed: 'past',
  failed: 'past',
  cancelled: 'past',
  no_show: 'past',
  expired: 'past',
};

const servingStatuses: OrderStatus[] = ['charging', 'swapping', 'riding'];

/** When the service began, or else when the order ended or was paid. A slot is only a plan. */
export function getReceiptTime({ timeline, closedAt, paidAt, createdAt }: Purchase): Instant {
  const servingEntry = timeline.find(({ status }) => servingStatuses.includes(status));
  return servingEntry?.at ?? closedAt ?? paidAt ?? createdAt;
}

/**
 * How much of `held` to keep for something that cost `cost`. Never more than is held, and a
 * remainder too small for the provider to refund is rounded up in the driver's favour.
 */
export function amountToKeep(held: Paise, cost: Paise, minRefund: Paise): Paise {
  if (cost >= held) return held;
  return Math.max(0, Math.min(cost, held - minRefund));
}

/** Webhooks get lost, so open payments are polled: often at first, then ever more rarely. */
export function nextPaymentPoll(createdAt: Instant, now: Instant): Instant | null {
  const lastPoll = createdAt + paymentPolicy.pollFor;
  if (now >= lastPoll) return null;
  const age = now - createdAt;
  const wait = age < paymentPolicy.unpaidWindow ? paymentPolicy.firstPollAfter : 2 * age;
  return Math.min(now + wait, lastPoll);
}
