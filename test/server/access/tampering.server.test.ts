import { SIGNATURE_HEADER } from '@urjapath/dev-server/stand-ins/payments/brand';
import { loopback } from '@urjapath/dev-server/hub/remote';
import type { Purchase } from '@urjapath/domain/purchases';
import type { RequestName } from '@urjapath/domain/requests';
import { afterAll, describe, expect, test } from 'vitest';
import { getExample } from '../../support/examples';
import { buyCharge } from '../../support/examples/fixtures';
import { startExampleWorld } from '../../support/examples/world';

const world = await startExampleWorld();
afterAll(world.close);

async function sendModifiedExample(name: RequestName, changes: object) {
  const { caller, input } = await getExample(name).prepare(world);
  return caller.call(name, { ...input, ...changes });
}

describe('amounts that a client changes', () => {
  test.each<[RequestName, object, string]>([
    ['charge.buy', { shownPerKwhPaise: 1 }, 'price_changed'],
    ['charge.buy', { amount: { paise: 1 } }, 'amount_out_of_range'],
    ['charge.buy', { amount: { paise: -200_00 } }, 'invalid_input'],
    ['booking.buy', { shown: { totalPaise: 1, unitPaise: 1 } }, 'booking_price_changed'],
    ['booking.cancel', { refundPaise: 5000_00 }, 'refund_changed'],
    ['mobility.buy', { shownPaise: 1 }, 'help_price_changed'],
    ['ride.buy', { shown: { ratePaise: 1, depositPaise: 1 } }, 'ride_price_changed'],
    ['shop.buy', { shownPaise: 1 }, 'goods_price_changed'],
  ])('%s with %j is refused with %s', async (name, changes, expectedCode) => {
    await expect(sendModifiedExample(name, changes)).rejects.toMatchObject({ code: expectedCode });
  });

  test.each([
    'charge.buy',
    'booking.buy',
    'mobility.buy',
    'ride.buy',
    'ride.payDebt',
    'shop.buy',
  ] as const)('%s ignores a quote and a payment state in its input', async (name) => {
    const changes = { quote: { totalPaise: 1 }, paidPaise: 5000_00, state: 'paid' };
    const purchase = (await sendModifiedExample(name, changes)) as Purchase;
    expect(purchase).toMatchObject({ state: 'unpaid', paidPaise: 0 });
    expect(purchase.quote.totalPaise).toBeGreaterThan(1);
  });
});

describe('payment webhooks', () => {
  async function createWebhook(extraFields = {}) {
    const { purchase, purchaseId } = await buyCharge(world);
    const event = { kind: 'payment' as const, reference: purchase.payment!.id, ...extraFields };
    const readPurchase = () => world.read<Purchase>(`purchases/${purchaseId}`);
    return { ...world.upi.webhooks.signed(event), readPurchase };
  }

  test('without a signature get status 401', async () => {
    const { url, body } = await createWebhook();
    expect((await loopback.post(url, body)).status).toBe(401);
  });

  test('with a truncated signature get status 401', async () => {
    const { url, body, headers } = await createWebhook();
    const truncated = { [SIGNATURE_HEADER]: headers[SIGNATURE_HEADER]!.slice(0, 8) };
    expect((await loopback.post(url, body, { headers: truncated })).status).toBe(401);
  });

  test('signed by another provider get status 401', async () => {
    const { url, body, event } = await createWebhook();
    const { headers } = world.cards.webhooks.signed(event);
    expect((await loopback.post(url, body, { headers })).status).toBe(401);
  });

  test('whose body changed after signing get status 401', async () => {
    const [first, second] = [await createWebhook(), await createWebhook()];
    const { status } = await loopback.post(first.url, second.body, { headers: first.headers });
    expect(status).toBe(401);
  });

  test('with a valid signature cannot mark an unpaid purchase as paid', async () => {
    const claim = { status: 'succeeded', amountPaise: 200_00 };
    const { url, body, headers, readPurchase } = await createWebhook(claim);
    expect((await loopback.post(url, body, { headers })).status).toBe(200);
    expect(await readPurchase()).toMatchObject({ state: 'unpaid', paidPaise: 0 });
  });
});

describe('credentials', () => {
  test('a malformed ID token is refused', async () => {
    const caller = world.caller({ authorization: 'Bearer not-a-token' });
    await expect(caller.call('billing.get', {})).rejects.toThrow('sign_in_required');
  });

  test('a role claim without an access document grants nothing', async () => {
    const { userId } = await world.driver();
    const token = await world.server.auth.createCustomToken(userId, { roles: ['admin'] });
    const caller = await world.signIn(token);
    await expect(caller.call('staff.product.list', {})).rejects.toThrow('forbidden');
  });

  test('a guest’s purchase is hidden from other guests and from drivers', async () => {
    const { input } = await getExample('charge.buy').prepare(world);
    const { id: purchaseId } = await world.guest().call('charge.buy', input);
    for (const caller of [world.guest(), await world.driver()]) {
      await expect(caller.call('purchase.get', { purchaseId })).rejects.toThrow('not_found');
    }
  });

  test.each([{}, { authorization: 'Token dW5rbm93bg==' }])(
    'an OCPI push with headers %j gets status 401',
    async (headers) => {
      const url = `${world.url}/ocpi/receiver/sessions/IN/NLK/1`;
      expect((await loopback.put(url, {}, { headers })).status).toBe(401);
    },
  );
});
