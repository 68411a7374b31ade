import { randomBytes } from 'node:crypto';
import { paymentPolicy } from '@urjapath/domain/policy';
import { MINUTE } from '@urjapath/domain/time';
import type {
  CheckoutAction,
  PaymentProvider,
  RefundOrder,
} from '@urjapath/functions/adapters/payment-provider';
import { describe, expect, test } from 'vitest';

type WebhookRequest = Parameters<PaymentProvider['parseWebhook']>[0];

interface Checkout {
  reference: string;
  action: CheckoutAction;
}

/** A provider in its sandbox, and the customer's and the bank's actions there. */
interface PaymentSandbox {
  provider: PaymentProvider;
  /** Pays in full. Resolves with the signed webhook that announces the success. */
  completePayment(checkout: Checkout): Promise<WebhookRequest>;
  failPayment(checkout: Checkout): Promise<unknown>;
  /** Resolves once the bank has confirmed the refund. */
  completeRefund(refund: RefundOrder): Promise<unknown>;
}

/** Not whole rupees, so that a unit or rounding error shows. */
const AMOUNT_PAISE = 20_057;
const REFUND_PAISE = 5_029;

const createId = () => randomBytes(10).toString('hex');

function buildOrder() {
  return {
    reference: createId(),
    amountPaise: AMOUNT_PAISE,
    customer: { name: 'Asha Rao', phone: '+919000000001', email: 'asha@example.com' },
    platform: 'android' as const,
    returnUrl: 'https://example.com/payments/return',
    expiresAt: Date.now() + 30 * MINUTE,
  };
}

export function testPaymentProvider(name: string, getSandbox: () => PaymentSandbox): void {
  const getProvider = () => getSandbox().provider;

  async function createCheckout(): Promise<Checkout> {
    const order = buildOrder();
    const { action } = await getProvider().createPayment(order);
    return { reference: order.reference, action };
  }

  async function createPaidCheckout() {
    const checkout = await createCheckout();
    return { ...checkout, webhook: await getSandbox().completePayment(checkout) };
  }

  async function prepareRefund(amountPaise: number): Promise<RefundOrder> {
    const { reference } = await createPaidCheckout();
    const { providerPaymentId } = await getProvider().getPayment(reference);
    return { refundId: createId(), reference, providerPaymentId, amountPaise };
  }

  describe(`${name}: payments`, () => {
    test.each(['android', 'ios', null] as const)(
      'a checkout for platform %s has a web address or an app link',
      async (platform) => {
        const { action } = await getProvider().createPayment({ ...buildOrder(), platform });
        expect(action.url).toMatch(/^[a-z][a-z\d+.-]*:\/\//);
      },
    );

    test('the earliest expiry that minExpiryMs allows is accepted', async () => {
      const expiresAt = Date.now() + (getProvider().minExpiryMs ?? 0) + paymentPolicy.expiryMargin;
      const checkout = await getProvider().createPayment({ ...buildOrder(), expiresAt });
      expect(checkout.providerRef).toEqual(expect.any(String));
    });

    test('createPayment is idempotent on reference', async () => {
      const order = buildOrder();
      const { providerRef } = await getProvider().createPayment(order);
      expect(await getProvider().createPayment(order)).toMatchObject({ providerRef });
    });

    test('an unknown reference has status created', async () => {
      expect(await getProvider().getPayment(createId())).toMatchObject({ status: 'created' });
    });

    test('an unpaid checkout has status created', async () => {
      const { reference } = await createCheckout();
      expect(await getProvider().getPayment(reference)).toMatchObject({ status: 'created' });
    });

    test('a paid checkout reports its amount in paise and its payment id', async () => {
      const { reference } = await createPaidCheckout();
      expect(await getProvider().getPayment(reference)).toEqual({
        status: 'succeeded',
        amountPaise: AMOUNT_PAISE,
        providerPaymentId: expect.any(String),
      });
    });

    test('a declined checkout has status failed', async () => {
      const checkout = await createCheckout();
      await getSandbox().failPayment(checkout);
      expect(await getProvider().getPayment(checkout.reference)).toMatchObject({
        status: 'failed',
      });
    });
  });

  describe(`${name}: webhooks`, () => {
    test('a signed webhook names the reference', async () => {
      const { reference, webhook } = await createPaidCheckout();
      expect(getProvider().parseWebhook(webhook)).toContainEqual({ kind: 'payment', reference });
    });

    test('a webhook with an altered body is rejected', async () => {
      const { reference, webhook } = await createPaidCheckout();
      const rawBody = Buffer.from(
        `${webhook.rawBody.toString().replaceAll(reference, createId())} `,
      );
      expect(getProvider().parseWebhook({ ...webhook, rawBody })).toBeNull();
    });

    test('an unsigned webhook is rejected', () => {
      expect(getProvider().parseWebhook({ rawBody: Buffer.from('{}'), headers: {} })).toBeNull();
    });
  });

  describe(`${name}: refunds`, () => {
    test('a partial refund succeeds once the bank confirms it', async () => {
      const refund = await prepareRefund(REFUND_PAISE);
      await getProvider().refund(refund);
      await getSandbox().completeRefund(refund);
      expect(await getProvider().getRefund(refund)).toMatchObject({ status: 'succeeded' });
    });

    test('a repeated refund leaves the remainder refundable under another refundId', async () => {
      const refund = await prepareRefund(REFUND_PAISE);
      await getProvider().refund(refund);
      await getProvider().refund(refund);
      const remainder = {
        ...refund,
        refundId: createId(),
        amountPaise: AMOUNT_PAISE - REFUND_PAISE,
      };
      await getProvider().refund(remainder);
      await getSandbox().completeRefund(remainder);
      expect(await getProvider().getRefund(remainder)).toMatchObject({ status: 'succeeded' });
    });

    test('a refund of minRefundPaise is accepted', async () => {
      const refund = await prepareRefund(Math.max(1, getProvider().minRefundPaise));
      expect((await getProvider().refund(refund)).status).toBeOneOf(['pending', 'succeeded']);
    });

    test('listRefunds has one entry for each refundId', async ({ skip }) => {
      skip(!getProvider().listRefunds, 'The provider has no listRefunds');
      const refund = await prepareRefund(REFUND_PAISE);
      expect(await getProvider().listRefunds!(refund)).toEqual([]);
      await getProvider().refund(refund);
      await getProvider().refund(refund);
      expect(await getProvider().listRefunds!(refund)).toMatchObject([
        { refundId: refund.refundId, amountPaise: REFUND_PAISE },
      ]);
    });
  });
}
