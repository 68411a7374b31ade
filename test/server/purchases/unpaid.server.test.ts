import type { Purchase } from '@urjapath/domain/purchases';
import { HOUR, MINUTE } from '@urjapath/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';
import type { TestUser } from '../../support/callers';
import { setFlags, stockProduct } from '../../support/shop';
import type { World } from '../../support/world';
import { jobWorld } from '../mobility/jobs';

const sites = bookingWorld({ networks: ['2.2.1'] });
const hubs = jobWorld();

/** Something on sale, of which there is one. */
interface Sale {
  world: World;
  createBuyer(): Promise<TestUser>;
  buy(buyer: TestUser): Promise<Purchase>;
  /** Buys the same thing on other terms. */
  buyChanged(buyer: TestUser): Promise<Purchase>;
}

function createBookingSale(site: Awaited<ReturnType<typeof sites.pump>>, order = {}): Sale {
  return {
    world: sites.world(),
    createBuyer: site.newDriver,
    buy: (buyer) => site.buy(order, buyer),
    buyChanged: (buyer) => site.buy({ ...order, slotMinutes: 15 }, buyer),
  };
}

const createSale = {
  async charge(): Promise<Sale> {
    const { walkUp, newDriver } = sites.charger();
    return {
      world: sites.world(),
      createBuyer: newDriver,
      buy: walkUp,
      buyChanged: (buyer) => walkUp(buyer, { amount: { paise: 300_00 } }),
    };
  },
  chargerSlot: async () => createBookingSale(sites.charger()),
  fuelSlot: async () => createBookingSale(await sites.pump({ slotCapacity: 1 })),
  parking: async () => createBookingSale(await sites.pump(), { wanted: { type: 'parking' } }),
  pack: async () => createBookingSale(await sites.swapSite(1), { slotStart: 'now' }),
  async goods(): Promise<Sale> {
    const world = sites.world();
    await setFlags(world.db);
    const { buy } = await stockProduct(world.db, { stock: 1 });
    return {
      world,
      createBuyer: world.driver,
      buy,
      buyChanged: (buyer) => buy(buyer, 1, { shownPaise: 2000_00 }),
    };
  },
  async ride(): Promise<Sale> {
    const order = { code: (await hubs.newHub()).bikes[0], pay: hubs.pay() };
    const shown = { ratePaise: 2_00, depositPaise: 100_00 };
    return {
      world: hubs.world(),
      createBuyer: hubs.newDriver,
      buy: (buyer) => buyer.call('ride.buy', order),
      buyChanged: (buyer) => buyer.call('ride.buy', { ...order, shown }),
    };
  },
  async roadsideHelp(): Promise<Sale> {
    const hub = await hubs.newHub();
    return {
      world: hubs.world(),
      createBuyer: hubs.newDriver,
      buy: (buyer) => hubs.ask(hub, {}, buyer),
      buyChanged: (buyer) => hubs.ask(hub, { landmark: 'By the temple' }, buyer),
    };
  },
};

const saleNames = Object.keys(createSale) as (keyof typeof createSale)[];

async function placeAndCancel({ createBuyer, buy }: Sale): Promise<void> {
  const buyer = await createBuyer();
  await buyer.call('purchase.abandon', { purchaseId: (await buy(buyer)).id });
}

describe.each(saleNames)('an unpaid order for %s', (name) => {
  test('is resumed by buying the same again, with its checkout and deadline', async () => {
    const { world, createBuyer, buy } = await createSale[name]();
    const buyer = await createBuyer();
    const { id, payment, dueAt } = await buy(buyer);
    world.clock.advance(MINUTE);
    expect(await buy(buyer)).toMatchObject({ id, payment, dueAt });
  });

  test('gives way to a changed order, and is refunded if its money lands', async () => {
    const { world, createBuyer, buy, buyChanged } = await createSale[name]();
    const buyer = await createBuyer();
    const first = await world.pay(await buy(buyer), 'leavePending');
    world.clock.advance(MINUTE);
    const second = await buyChanged(buyer);
    expect(second).toMatchObject({ dueAt: first.dueAt, isUnheld: false });
    expect(await world.pay(first)).toMatchObject({
      state: 'void',
      voidReason: 'replaced',
      refundedPaise: first.quote.totalPaise,
    });
    expect((await world.pay(second)).state).toBe('paid');
  });
});

describe.each(saleNames.filter((name) => name !== 'roadsideHelp'))('holds on %s', (name) => {
  test('stop after two lapse: then the first payer wins, and the other is refunded', async () => {
    const sale = await createSale[name]();
    const { world, createBuyer, buy } = sale;
    await buy(await createBuyer());
    expect(await refusalOf(buy(await createBuyer()))).not.toBe('won');
    await world.advance(10 * MINUTE);
    await placeAndCancel(sale);

    const [slower, quicker] = [await buy(await createBuyer()), await buy(await createBuyer())];
    expect([slower.isUnheld, quicker.isUnheld]).toEqual([true, true]);
    await world.expectBooksToBalance();
    expect((await world.pay(quicker)).state).toBe('paid');
    expect(await world.pay(slower)).toMatchObject({
      voidReason: 'sold_out',
      refundedPaise: slower.quote.totalPaise,
    });
    expect(await refusalOf(buy(await createBuyer()))).not.toBe('won');
  });
});

test('a pending payment that lands after the resumed charge has ended starts nothing', async () => {
  const world = sites.world();
  const { walkUp, network, atNetwork } = sites.charger();
  const guest = world.guest();
  const pending = await world.pay(await walkUp(guest), 'leavePending');
  await world.pay(await walkUp(guest));
  await network.deliver(atNetwork().id, 5);
  await guest.call('charge.stop', { purchaseId: pending.id });
  await world.settle();

  expect(await world.pay(pending)).toMatchObject({ keptPaise: 118_00, refundedPaise: 282_00 });
  expect(atNetwork().status).toBe('COMPLETED');
});

test('a failed payment that lands after a move to the next bay starts nothing', async () => {
  const world = sites.world();
  const [firstBay, nextBay, guest] = [sites.charger(), sites.charger(), world.guest()];
  const failed = await world.pay(await firstBay.walkUp(guest), 'fail');
  await world.pay(await nextBay.walkUp(guest));

  expect(await world.pay(failed)).toMatchObject({ keptPaise: 0, refundedPaise: 200_00 });
  expect(firstBay.atNetwork()).toBeUndefined();
});

test('resuming opens no checkout when the first payment turns out to have landed', async () => {
  const { world, createBuyer, buy } = await createSale.fuelSlot();
  const buyer = await createBuyer();
  world.upi.faults.dropWebhooks = true;
  onTestFinished(() => void (world.upi.faults.dropWebhooks = false));
  const { id, paymentIds } = await world.pay(await buy(buyer));
  expect(await buy(buyer)).toMatchObject({ id, state: 'paid', paymentIds });
});

test("a guest's unpaid charge is still replaced after they sign in", async () => {
  const world = sites.world();
  const [guest, driver] = [world.guest(), await world.driver()];
  const first = await sites.charger().walkUp(guest);
  await world.caller({ ...guest.headers, ...driver.headers }).call('purchase.adopt', {});
  await sites.charger().walkUp(driver);
  expect((await world.read(`purchases/${first.id}`)).voidReason).toBe('replaced');
});

test('a refused order replaces nothing', async () => {
  const { world, createBuyer, buy } = await createSale.goods();
  const buyer = await createBuyer();
  const first = await buy(buyer);
  const soldOut = await stockProduct(world.db, { stock: 0 });
  expect(await refusalOf(soldOut.buy(buyer))).toBe('goods_unavailable');
  expect((await world.pay(first)).state).toBe('paid');
});

test('replacing is no lapse', async () => {
  const { createBuyer, buy, buyChanged } = await createSale.goods();
  const buyer = await createBuyer();
  for (const placeOrder of [buy, buyChanged, buy]) await placeOrder(buyer);
  expect((await buyChanged(buyer)).isUnheld).toBe(false);
});

test('an expired hold keeps nobody out until the next sweep', async () => {
  const { world, createBuyer, buy } = await createSale.goods();
  await buy(await createBuyer());
  world.clock.advance(10 * MINUTE);
  expect((await buy(await createBuyer())).isUnheld).toBe(false);
});

test('holds return an hour after the lapses', async () => {
  const sale = await createSale.goods();
  await placeAndCancel(sale);
  await placeAndCancel(sale);
  await sale.world.advance(HOUR);
  expect((await sale.buy(await sale.createBuyer())).isUnheld).toBe(false);
});

test("the shop shows a buyer's own hold as in stock, and nobody else's", async () => {
  const world = sites.world();
  await setFlags(world.db);
  const { productId, buy } = await stockProduct(world.db, { stock: 1 });
  const [buyer, other] = [await world.driver(), await world.driver()];
  await buy(buyer);
  const input = { productIds: [productId] };
  expect(await buyer.call('shop.lookUp', input)).toMatchObject([{ stock: 1 }]);
  expect(await other.call('shop.lookUp', input)).toMatchObject([{ stock: 0 }]);
});

test("a hold for one of a driver's vehicles gives way to their other vehicle", async () => {
  const { buy } = sites.charger();
  const driver = await sites.world().driver({ vehicles: [{}, {}] });
  await buy({}, driver);
  expect((await buy({ vehicleId: 'vehicle-2' }, driver)).isUnheld).toBe(false);
});

test('a driver with 3 unpaid bookings can resume one, and cannot add a fourth', async () => {
  const { buy, newDriver, slotStart } = await sites.pump();
  const driver = await newDriver();
  const book = (hours: number) => buy({ slotStart: slotStart + hours * HOUR }, driver);
  const first = await book(0);
  await book(1);
  await book(2);
  expect(await refusalOf(book(3))).toBe('too_many_unpaid');
  expect((await book(0)).id).toBe(first.id);
});

test('simultaneous equal orders become one', async () => {
  const { createBuyer, buy } = await createSale.roadsideHelp();
  const buyer = await createBuyer();
  const [first, second] = await Promise.all([buy(buyer), buy(buyer)]);
  expect(second.id).toBe(first.id);
});
