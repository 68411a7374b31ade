import { MINUTE } from '@urjapath/domain/time';
import { Hono } from 'hono';
import { expect, onTestFinished, test } from 'vitest';
import { standInAdapters } from '..';
import { DevClock } from '../../clock';
import { startHub } from '../../hub';
import { listen } from '../../hub/listen';
import { FAULT_DELAY } from './gateway';

const returnUrl = 'urjapath://payment';
const order = {
  reference: 'P1',
  amountPaise: 20_000,
  customer: {},
  returnUrl,
  expiresAt: 15 * MINUTE,
};

async function start() {
  const clock = new DevClock(() => 0);
  const receiver = { heard: [] as unknown[], status: 200 };
  const functions = await listen(
    new Hono().post('/payments/webhook/koyal', async ({ req }) => {
      const rawBody = Buffer.from(await req.arrayBuffer());
      receiver.heard.push(...upi.parseWebhook({ rawBody, headers: req.header() })!);
      return new Response(null, { status: receiver.status });
    }),
  );
  const hub = await startHub({ clock, publicUrl: functions.url });
  onTestFinished(async () => void (await Promise.all([hub.close(), functions.close()])));
  const [upi, cards] = standInAdapters(hub.url, clock).paymentProviders;
  const { action } = await upi.createPayment(order);

  async function advance(duration: number) {
    await hub.settled();
    clock.advance(duration);
    await hub.tick();
    await hub.settled();
  }
  async function paid() {
    hub.services.upi.pay('P1');
    const { providerPaymentId } = await upi.getPayment('P1');
    return { refundId: 'R1', reference: 'P1', providerPaymentId, amountPaise: 8200 };
  }
  return { upi, cards, gateway: hub.services.upi, action, receiver, advance, paid };
}

const post = (url: string, fields: Record<string, string>) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

test('paying on the checkout page captures the money and sends a signed webhook', async () => {
  const { upi, action, receiver, advance } = await start();
  expect((await upi.createPayment(order)).action).toEqual(action);
  expect(await (await fetch(action.url)).text()).toContain('Pay ₹200');
  expect((await post(action.url, { choice: 'pay' })).headers.get('location')).toBe(returnUrl);
  await advance(0);
  expect(receiver.heard).toEqual([{ kind: 'payment', reference: 'P1' }]);
  expect(await upi.getPayment('P1')).toMatchObject({ status: 'succeeded', amountPaise: 20_000 });
  expect(upi.parseWebhook({ rawBody: Buffer.from('{}'), headers: {} })).toBeNull();
});

test('the UPI provider refuses an expiry under 15 minutes', async () => {
  const { upi } = await start();
  const shortOrder = { ...order, reference: 'P2', expiresAt: 14 * MINUTE };
  await expect(upi.createPayment(shortOrder)).rejects.toThrow('expiresAt');
});

test('the card provider needs a phone number and an unaltered form', async () => {
  const { cards } = await start();
  await expect(cards.createPayment(order)).rejects.toThrow("customer's phone");
  const customer = { phone: '+919000000001' };
  const { action }: any = await cards.createPayment({ ...order, customer });
  expect((await post(action.url, action.fields)).status).toBe(303);
  expect((await post(action.url, { ...action.fields, reference: 'P2' })).status).toBe(400);
});

test('a refund whose answer was lost is made once, and confirmed later', async () => {
  const { upi, gateway, advance, paid } = await start();
  const refund = await paid();
  gateway.faults.timeOutAfterActing = true;
  await expect(upi.refund(refund)).rejects.toThrow('did not answer');
  gateway.faults.timeOutAfterActing = false;
  expect(await upi.refund(refund)).toEqual({ status: 'pending', bankReference: null });
  await advance(MINUTE);
  expect((await upi.getRefund(refund)).bankReference).toMatch(/^\d{12}$/);
  expect(gateway.books()).toMatchObject({ receivedPaise: 20_000, returnedPaise: 8200 });
});

test('refunds under ₹1 or beyond the payment are refused', async () => {
  const { upi, paid } = await start();
  const refund = await paid();
  await expect(upi.refund({ ...refund, amountPaise: 99 })).rejects.toThrow('at least ₹1');
  await upi.refund(refund);
  const rest = { ...refund, refundId: 'R2', amountPaise: 11_801 };
  await expect(upi.refund(rest)).rejects.toThrow('cannot exceed');
});

test('a reported failure can turn into a success', async () => {
  const { upi, gateway, advance } = await start();
  gateway.faults.failThenSucceed = true;
  gateway.pay('P1');
  expect((await upi.getPayment('P1')).status).toBe('failed');
  await advance(FAULT_DELAY);
  expect((await upi.getPayment('P1')).status).toBe('succeeded');
});

test.each([
  { faults: { dropWebhooks: true }, status: 200, atOnce: 0, later: 0 },
  { faults: { repeatWebhooks: true }, status: 200, atOnce: 2, later: 2 },
  { faults: { delayWebhooks: true }, status: 200, atOnce: 0, later: 1 },
  { faults: {}, status: 500, atOnce: 1, later: 2 },
])('webhooks with $faults, answered $status', async ({ faults, status, atOnce, later }) => {
  const { gateway, receiver, advance } = await start();
  Object.assign(gateway.faults, faults);
  receiver.status = status;
  gateway.pay('P1');
  await advance(0);
  expect(receiver.heard).toHaveLength(atOnce);
  await advance(MINUTE);
  expect(receiver.heard).toHaveLength(later);
});
