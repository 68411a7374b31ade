import { randomBytes, randomInt } from 'node:crypto';
import { sumBy } from '@urjapath/domain/groups';
import type { Paise } from '@urjapath/domain/money';
import { SECOND, type Instant } from '@urjapath/domain/time';
import type {
  CheckoutAction,
  ListedRefund,
  PaymentProvider,
  ProviderEvent,
  ProviderPayment,
  ProviderRefund,
  RefundOrder,
} from '@urjapath/functions/adapters/payment-provider';
import type { Hono } from 'hono';
import { allOff, type Hosted, type Surroundings } from '../stand-in';
import { MIN_REFUND_PAISE, sign, type Brand } from './brand';
import { checkoutPages } from './checkout';
import { Webhooks } from './webhooks';

const REFUND_TAKES = 5 * SECOND;
/** How late a delayed webhook is, and the success that follows a reported failure. */
export const FAULT_DELAY = 30 * SECOND;

const faultNotes = {
  dropWebhooks: 'No webhook is sent, so only polling finds the result',
  repeatWebhooks: 'Every webhook is sent twice at once',
  delayWebhooks: 'Every webhook is 30 seconds late',
  timeOutAfterActing: 'Checkouts and refunds are made, but the call times out',
  failThenSucceed: 'A payment is reported as failed, and succeeds 30 seconds later',
  failRefunds: 'The bank rejects refunds',
  holdRefunds: 'Refunds stay pending',
  down: 'Neither the API nor the checkout answers',
};

type Order = Parameters<PaymentProvider['createPayment']>[0];

export interface BookedPayment extends Order, ProviderPayment {
  providerRef: string;
  succeedsAt: Instant | null;
}

interface BookedRefund extends RefundOrder, ProviderRefund {
  dueAt: Instant;
}

const sumAmounts = (entries: { amountPaise: Paise }[]) =>
  sumBy(entries, (entry) => entry.amountPaise);

/** A made-up payment provider: its API, its customer's actions and its own books. */
export class Gateway implements Hosted {
  readonly id: string;
  readonly name: string;
  readonly app: Hono;
  readonly webhooks: Webhooks;
  readonly faultNotes = faultNotes;
  readonly faults = allOff(faultNotes);
  private payments = new Map<string, BookedPayment>();
  private refunds = new Map<string, BookedRefund>();

  constructor(
    private readonly brand: Brand,
    private readonly surroundings: Surroundings,
  ) {
    this.id = brand.option.id;
    this.name = brand.option.name;
    this.app = checkoutPages(brand, this, surroundings.baseUrl);
    this.webhooks = new Webhooks(brand, surroundings);
  }

  createPayment(order: Order): { providerRef: string; action: CheckoutAction } {
    const { reference } = order;
    this.act(() => {
      if (this.payments.has(reference)) return;
      const missing = this.brand.option.requiredCustomerFields.find((key) => !order.customer[key]);
      if (missing) throw new Error(`${this.name} needs the customer's ${missing}`);
      const { minExpiryMs } = this.brand;
      if (minExpiryMs && order.expiresAt < this.surroundings.clock.now() + minExpiryMs) {
        throw new Error(`expiresAt must be at least ${minExpiryMs} ms in the future`);
      }
      this.payments.set(reference, {
        ...order,
        providerRef: `order_${randomBytes(5).toString('hex')}`,
        status: 'created',
        providerPaymentId: null,
        succeedsAt: null,
      });
    });
    const url = `${this.surroundings.baseUrl}/checkout`;
    const action: CheckoutAction =
      this.brand.checkout === 'url'
        ? { kind: 'url', url: `${url}/${reference}` }
        : { kind: 'form', url, fields: { reference, signature: sign(this.brand, reference) } };
    return { providerRef: this.need(reference).providerRef, action };
  }

  getPayment(reference: string): ProviderPayment {
    this.requireUp();
    const payment = this.payments.get(reference);
    if (!payment) return { status: 'created', amountPaise: 0, providerPaymentId: null };
    const { status, amountPaise, providerPaymentId } = payment;
    return { status, amountPaise, providerPaymentId };
  }

  refund(order: RefundOrder): ProviderRefund {
    this.act(() => {
      const first = this.refunds.get(order.refundId);
      if (!first) return this.bookRefund(order);
      if (first.reference !== order.reference || first.amountPaise !== order.amountPaise) {
        throw new Error('This refund id was used for a different refund');
      }
    });
    return this.getRefund(order);
  }

  getRefund({ refundId }: RefundOrder): ProviderRefund {
    this.requireUp();
    const refund = this.refunds.get(refundId);
    if (!refund) throw new Error(`${this.name} has no refund ${refundId}`);
    return { status: refund.status, bankReference: refund.bankReference };
  }

  listRefunds({ reference }: Pick<RefundOrder, 'reference'>): ListedRefund[] {
    this.requireUp();
    return [...this.refunds.values()]
      .filter((refund) => refund.reference === reference)
      .map(({ refundId, amountPaise, status }) => ({ refundId, amountPaise, status }));
  }

  find(reference: string): BookedPayment | undefined {
    return this.payments.get(reference);
  }

  /** The customer pays: what was asked, or else `amountPaise`. A checkout outlives its expiry. */
  pay(reference: string, amountPaise?: Paise): void {
    const payment = this.need(reference);
    if (payment.status === 'succeeded') return;
    payment.amountPaise = amountPaise ?? payment.amountPaise;
    if (this.faults.failThenSucceed) {
      payment.succeedsAt = this.surroundings.clock.now() + FAULT_DELAY;
    }
    this.move(payment, this.faults.failThenSucceed ? 'failed' : 'succeeded');
  }

  fail(reference: string): void {
    this.move(this.need(reference), 'failed');
  }

  leavePending(reference: string): void {
    this.move(this.need(reference), 'pending');
  }

  /** The bank answers the pending refunds that are due by `until`. Returns how many. */
  finishRefunds(until: Instant = Infinity): number {
    if (this.faults.holdRefunds) return 0;
    const due = [...this.refunds.values()].filter(
      ({ status, dueAt }) => status === 'pending' && dueAt <= until,
    );
    for (const refund of due) {
      refund.status = this.faults.failRefunds ? 'failed' : 'succeeded';
      if (refund.status === 'succeeded') refund.bankReference = String(randomInt(1e11, 1e12));
      this.announce({ kind: 'refund', refundId: refund.refundId });
    }
    return due.length;
  }

  books() {
    const payments = [...this.payments.values()];
    const refunds = [...this.refunds.values()];
    return {
      payments,
      refunds,
      receivedPaise: sumAmounts(payments.filter(({ status }) => status === 'succeeded')),
      returnedPaise: sumAmounts(refunds.filter(({ status }) => status === 'succeeded')),
    };
  }

  tick(): void {
    const now = this.surroundings.clock.now();
    for (const payment of this.payments.values()) {
      if (payment.succeedsAt !== null && payment.succeedsAt <= now) this.move(payment, 'succeeded');
    }
    this.finishRefunds(now);
    this.webhooks.sendDue();
  }

  settled(): Promise<void> {
    return this.webhooks.settled();
  }

  save() {
    return { payments: [...this.payments], refunds: [...this.refunds] };
  }

  restore(saved: ReturnType<Gateway['save']>): void {
    this.payments = new Map(saved.payments);
    this.refunds = new Map(saved.refunds);
  }

  private bookRefund(order: RefundOrder): void {
    const payment = this.need(order.reference);
    if (payment.status !== 'succeeded' || payment.providerPaymentId !== order.providerPaymentId) {
      throw new Error('Only a captured payment can be refunded');
    }
    if (!Number.isInteger(order.amountPaise) || order.amountPaise < MIN_REFUND_PAISE) {
      throw new Error('A refund must be whole paise, and at least ₹1');
    }
    const earlier = [...this.refunds.values()].filter(
      ({ reference, status }) => reference === order.reference && status !== 'failed',
    );
    if (sumAmounts([...earlier, order]) > payment.amountPaise) {
      throw new Error('Refunds cannot exceed the payment');
    }
    const dueAt = this.surroundings.clock.now() + REFUND_TAKES;
    this.refunds.set(order.refundId, { ...order, status: 'pending', bankReference: null, dueAt });
  }

  /** A success is final, and a failure is not. */
  private move(payment: BookedPayment, status: ProviderPayment['status']): void {
    if (payment.status === 'succeeded') return;
    payment.status = status;
    if (status === 'succeeded') payment.providerPaymentId = `pay_${randomBytes(8).toString('hex')}`;
    this.announce({ kind: 'payment', reference: payment.reference });
  }

  private announce(event: ProviderEvent): void {
    if (this.faults.dropWebhooks) return;
    const delay = this.faults.delayWebhooks ? FAULT_DELAY : 0;
    this.webhooks.send(event, delay);
    if (this.faults.repeatWebhooks) this.webhooks.send(event, delay);
  }

  private need(reference: string): BookedPayment {
    const payment = this.find(reference);
    if (!payment) throw new Error(`${this.name} has no payment ${reference}`);
    return payment;
  }

  private requireUp(): void {
    if (this.faults.down) throw new Error(`${this.name} is down`);
  }

  private act(change: () => void): void {
    this.requireUp();
    change();
    if (this.faults.timeOutAfterActing) throw new Error(`${this.name} did not answer in time`);
  }
}
