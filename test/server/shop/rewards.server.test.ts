import { MINUTE } from '@urjapath/domain/time';
import { Work } from '@urjapath/functions/core/work';
import { refundMore } from '@urjapath/functions/purchases/settle';
import { beforeEach, expect, test } from 'vitest';
import { bookingWorld } from '../../support/bookings';
import type { TestCaller, TestUser } from '../../support/callers';
import { freshCharger } from '../../support/charges';
import { deliverGoods, setFlags, stockProduct } from '../../support/shop';

const { world, charger, pump, reach } = bookingWorld({ networks: ['2.2.1'] });
beforeEach(async () => void (await setFlags(world().db)));

/** The ledger's points, after checking that they add up to the balance. */
async function ledgerOf(driver: TestUser): Promise<number[]> {
  const points = (await driver.call('rewards.ledger', {})).items.map((entry) => entry.points);
  const { rewardPoints = 0 } = await world().read(`users/${driver.userId}`);
  expect(points.reduce((sum, each) => sum + each, 0)).toBe(rewardPoints);
  return points;
}

async function chargeFiveKwh(who: TestCaller): Promise<string> {
  const charge = await freshCharger(world()).start(who);
  await charge.deliver(5);
  await charge.stop();
  await world().advance(MINUTE);
  expect((await charge.purchase()).keptPaise).toBe(118_00);
  return charge.id;
}

async function refund(purchaseId: string, amount: number) {
  await Work.run(world().server, (work) => refundMore(work, purchaseId, amount, 'support'));
  await world().advance(MINUTE);
}

test('₹118 kept of ₹200 earns 11 points, and later refunds take back their share', async () => {
  const driver = await world().driver();
  const id = await chargeFiveKwh(driver);
  await refund(id, 8_00);
  expect(await ledgerOf(driver)).toEqual([11]);
  await refund(id, 15_00);
  await refund(id, 95_00);
  expect(await ledgerOf(driver)).toEqual([-9, -2, 11]);
});

test('a booking and its session earn once', async () => {
  const site = charger();
  const booked = await site.book();
  await reach(site.slotStart);
  await booked.start();
  await site.network.deliver(site.atNetwork().id, 5);
  await booked.driver.call('charge.stop', { purchaseId: booked.purchaseId });
  await world().advance(MINUTE);
  expect(await ledgerOf(booked.driver)).toEqual([11]);
});

test('goods earn on delivery, and not before', async () => {
  const driver = await world().driver();
  const { id } = await world().pay(await (await stockProduct(world().db)).buy(driver));
  expect(await ledgerOf(driver)).toEqual([]);
  await deliverGoods(await world().staff('admin'), id);
  expect(await ledgerOf(driver)).toEqual([118]);
});

test.each([
  [[], [42]],
  [['rewards'], []],
])('a fill at an operator with %j off earns %j', async (servicesOff, earned) => {
  await world()
    .db.doc('operators/pumps')
    .set({ id: 'pumps', name: 'Pumps', legal: null, servicesOff });
  const site = await pump({ operatorId: 'pumps' });
  const { code, purchaseId, driver } = await site.book();
  const staff = await world().staff('admin');
  await reach(site.slotStart);
  await staff.call('staff.booking.redeem', { stationId: site.stationId, code });
  await staff.call('staff.booking.recordFill', { purchaseId, finalPaise: 429_00 });
  expect(await ledgerOf(driver)).toEqual(earned);
});

test('a no-show fee earns nothing', async () => {
  const site = await pump();
  const booked = await site.book();
  await reach(site.slotStart + 16 * MINUTE);
  expect((await booked.purchase()).keptPaise).toBe(100_00);
  expect(await ledgerOf(booked.driver)).toEqual([]);
});

test('what was completed as a guest, or with rewards off, neither earns nor loses', async () => {
  const guest = world().guest();
  const driver = await world().driver({ guestSecret: guest.secret });
  const asGuest = await chargeFiveKwh(guest);
  await driver.call('purchase.adopt', {});
  await setFlags(world().db, 'rewards');
  const whileOff = await chargeFiveKwh(driver);
  await setFlags(world().db);
  for (const id of [asGuest, whileOff]) await refund(id, 50_00);
  expect(await ledgerOf(driver)).toEqual([]);
});
