import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { freshCharger } from '../../support/charges';
import { startWorld, type World } from '../../support/world';

let world: World;
let charger: ReturnType<typeof freshCharger>;
let guest: ReturnType<World['guest']>;

beforeEach(async () => {
  world = await startWorld({ networks: ['2.2.1'] });
  charger = freshCharger(world);
  guest = world.guest();
});

afterEach(async () => {
  await world.expectBooksToBalance();
  await world.close();
});

const stored = ({ id }: { id: string }) => world.read(`purchases/${id}`);

describe('before payment', () => {
  test.each([
    ['CHARGING', 'charger_busy'],
    ['OUTOFORDER', 'charger_broken'],
    ['UNKNOWN', 'charger_status_unknown'],
  ] as const)('a charger that is %s is refused', async (status, code) => {
    await charger.network.setEvse(charger.locationId, charger.evseUid, status);
    const { offers } = await guest.call('charge.lookUp', { code: charger.code });
    expect(offers).toMatchObject([{ problem: code }]);
    await expect(charger.buy(guest)).rejects.toThrow(code);
    expect(await world.list('purchases')).toEqual([]);
  });

  test('a price above the one shown is refused', async () => {
    await expect(charger.buy(guest, { shownPerKwhPaise: 23_59 })).rejects.toThrow('price_changed');
  });

  test('the charger is held for one payer, until they give up', async () => {
    const purchase = await charger.buy(guest);
    await expect(charger.buy(world.guest())).rejects.toThrow('charger_busy');
    await guest.call('purchase.abandon', { purchaseId: purchase.id });
    expect((await charger.buy(world.guest())).state).toBe('unpaid');
  });

  test('guests who never pay cannot tie a charger up', async () => {
    for (let round = 0; round < 2; round += 1) {
      await charger.buy(world.guest());
      await world.advance(3 * MINUTE);
    }
    const idler = await charger.buy(world.guest());
    const charge = await charger.start();
    expect((await charge.session()).status).toBe('active');
    expect(await world.pay(idler)).toMatchObject({ voidReason: 'sold_out', refundedPaise: 200_00 });
  });

  test('a provider that needs a phone number says so, and posts its form', async () => {
    const pay = { providerId: world.cards.id };
    await expect(charger.buy(guest, { pay })).rejects.toThrow('customer_details_needed');
    const customer = { phone: '+919876543210' };
    const { payment } = await charger.buy(guest, { pay: { ...pay, customer } });
    const page = await (await fetch(payment!.checkoutUrl!)).text();
    expect(page).toContain(`name="reference" value="${payment!.id}"`);
  });

  test('with no provider set up, nothing is held', async () => {
    world.server.paymentProviders = [];
    await expect(charger.buy(guest)).rejects.toThrow('payments_unavailable');
    expect(await world.list('chargerHolds')).toEqual([]);
  });
});

describe('paying', () => {
  test('an app that was killed mid-payment sends its request again and finds the session', async () => {
    const requestId = randomUUID();
    await world.pay(await charger.buy(guest, {}, requestId));
    const reopened = world.guest(guest.secret);
    const { id, status } = await charger.buy(reopened, {}, requestId);
    expect(status).toBe('charging');
    expect((await reopened.call('charge.stop', { purchaseId: id })).status).toBe('stopping');
    expect(world.upi.books().payments).toHaveLength(1);
  });

  test('one request id cannot stand for two different requests', async () => {
    const requestId = randomUUID();
    await charger.buy(guest, {}, requestId);
    const dearer = charger.buy(guest, { amount: { paise: 300_00 } }, requestId);
    await expect(dearer).rejects.toThrow('request_id_reused');
  });

  test('after a false "failed" and a second payment, one of the two is refunded once', async () => {
    world.upi.faults.failThenSucceed = true;
    const failed = await world.pay(await charger.buy(guest));
    expect(failed.payment!.status).toBe('failed');
    Object.assign(world.upi.faults, { failThenSucceed: false, repeatWebhooks: true });
    const again = { purchaseId: failed.id, pay: { providerId: world.upi.id } };
    await world.pay(await guest.call('purchase.pay', again));
    await world.advance(30 * SECOND);
    expect(await world.list('purchases')).toMatchObject([
      { paidPaise: 400_00, refunds: [{ amountPaise: 200_00, reason: 'duplicate_payment' }] },
    ]);
    expect(charger.network.sessions()).toHaveLength(1);
  });

  test('paying again opens no checkout when the first payment turns out to have landed', async () => {
    world.upi.faults.dropWebhooks = true;
    const { id: purchaseId } = await world.pay(await charger.buy(guest));
    const purchase = await guest.call('purchase.pay', {
      purchaseId,
      pay: { providerId: world.upi.id },
    });
    expect(purchase.state).toBe('paid');
    expect(purchase.paymentIds).toHaveLength(1);
  });

  test('a lost webhook is made up for by polling, with the app closed', async () => {
    world.upi.faults.dropWebhooks = true;
    const purchase = await world.pay(await charger.buy(guest));
    expect(purchase.state).toBe('unpaid');
    await world.advance(MINUTE);
    expect((await stored(purchase)).status).toBe('charging');
  });

  test('a late payment is refunded with an alert, and starts nothing', async () => {
    const driver = await world.driver();
    const purchase = await charger.buy(driver);
    world.clock.advance(10 * MINUTE);
    expect(await world.pay(purchase)).toMatchObject({
      status: 'expired',
      refunds: [{ amountPaise: 200_00, reason: 'late_payment' }],
    });
    expect(charger.network.sessions()).toEqual([]);
    expect(await world.list(`users/${driver.userId}/alerts`)).toMatchObject([
      { code: 'payment_returned' },
    ]);
  });

  test('a payment of another amount buys nothing and goes back', async () => {
    const purchase = await charger.buy(guest);
    world.upi.pay(purchase.payment!.id, 2_00);
    await world.settle();
    expect(await stored(purchase)).toMatchObject({
      state: 'unpaid',
      refunds: [{ amountPaise: 2_00, reason: 'wrong_amount' }],
    });
  });

  test('a checkout that timed out opens on a second try, as the same payment', async () => {
    world.upi.faults.timeOutAfterActing = true;
    const { id: purchaseId, payment } = await charger.buy(guest);
    expect(payment!.checkoutUrl).toBeNull();
    world.upi.faults.timeOutAfterActing = false;
    const again = await guest.call('purchase.pay', {
      purchaseId,
      pay: { providerId: world.upi.id },
    });
    expect(again.payment).toMatchObject({ id: payment!.id, checkoutUrl: expect.any(String) });
  });

  test('signing in adopts a guest’s purchase, and the secret alone then opens nothing', async () => {
    const charge = await charger.start(guest);
    const driver = await world.driver({ guestSecret: guest.secret });
    expect(await driver.call('purchase.adopt', {})).toEqual({ adopted: 1 });
    expect(await charge.session()).toMatchObject({ userId: driver.userId, guestViewUntil: null });
    await expect(guest.call('purchase.get', { purchaseId: charge.id })).rejects.toThrow(
      'not_found',
    );
  });
});

describe("a guest's history", () => {
  test('lists their own purchases, with money that landed late', async () => {
    const purchase = await charger.buy(guest);
    await world.advance(10 * MINUTE);
    await world.pay(purchase);
    expect(await guest.call('purchase.ofGuest', {})).toMatchObject([{ refundedPaise: 200_00 }]);
    expect(await world.guest().call('purchase.ofGuest', {})).toEqual([]);
  });
});

describe('refunds', () => {
  test('one that timed out after the provider acted is not sent twice', async () => {
    const charge = await charger.start();
    await charge.deliver(5);
    Object.assign(world.upi.faults, { timeOutAfterActing: true, dropWebhooks: true });
    await charge.stop();
    world.upi.faults.timeOutAfterActing = false;
    await world.advance(MINUTE);
    expect(world.upi.books().refunds).toMatchObject([{ amountPaise: 82_00 }]);
    expect((await charge.purchase()).refunds).toMatchObject([{ status: 'succeeded' }]);
  });

  test('one that keeps failing stays owed, and shows in the back office', async () => {
    const charge = await charger.start();
    world.upi.faults.failRefunds = true;
    await charge.stop();
    await world.settle();
    await world.advance(HOUR);
    expect((await charge.purchase()).refunds).toMatchObject([
      { amountPaise: 200_00, status: 'failed' },
    ]);
    expect(await world.list('attention')).toMatchObject([{ kind: 'refund_failed' }]);
    expect(await world.list('outbox')).toEqual([]);
  });
});

test('a provider outage during a refund webhook asks for a retry and logs no error', async () => {
  const charge = await charger.start();
  await charge.stop();
  const { refundId } = world.upi.books().refunds[0]!;
  const { url, headers, body } = world.upi.webhooks.signed({ kind: 'refund', refundId });
  world.upi.faults.down = true;
  const response = await fetch(url, { method: 'POST', headers, body });
  world.upi.faults.down = false;
  expect(response.status).toBe(503);
  expect(world.takeErrors()).toEqual([]);
});
