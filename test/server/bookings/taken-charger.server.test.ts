import { cellAt } from '@urjapath/domain/bookings';
import { HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { bookingWorld, refusalOf } from '../../support/bookings';

const { world, charger, reach } = bookingWorld({ networks: ['2.2.1'] });

type Site = ReturnType<typeof charger>;

/** Ends the network's running sessions when the test finishes. */
function createSite(): Site {
  const site = charger();
  onTestFinished(async () => {
    const running = site.network.sessions().filter(({ status }) => status === 'ACTIVE');
    for (const { id } of running) await site.network.end(id);
  });
  return site;
}

/** A guest's ₹1,500 charge. Returns a function that reads its session. */
async function startLongCharge(site: Site) {
  const purchase = await site.walkUp(world().guest(), { amount: { paise: 1500_00 } });
  await world().pay(purchase);
  await site.network.deliver(site.atNetwork().id, 0.1);
  return () => world().read(`sessions/${purchase.id}`);
}

test('a driver who plugged in first starts on confirming it', async () => {
  const site = createSite();
  const booked = await site.book();
  await reach(site.slotStart - 5 * MINUTE);
  await world()
    .db.doc(`stations/${site.stationId}/connectors/${site.connectorId}`)
    .update({ status: 'charging' });
  await booked.start({ pluggedIn: true });
  expect((await booked.purchase()).status).toBe('charging');
});

test('a driver whose charger is broken gets an equivalent bay', async () => {
  const site = createSite();
  const booked = await site.book();
  await site.report('OUTOFORDER');
  await reach(site.slotStart);
  await booked.start();
  expect((await world().read(`bookings/${booked.purchaseId}`)).connector.id).not.toBe(
    site.connectorId,
  );
});

describe("a start just after the slot, when the next driver's has begun,", () => {
  async function startLate(site: Site, booked: Awaited<ReturnType<Site['book']>>) {
    await site.book({ slotStart: site.slotStart + 15 * MINUTE });
    await reach(site.slotStart + 13 * MINUTE);
    await booked.checkIn();
    await reach(site.slotStart + 15 * MINUTE + 40 * SECOND);
    await booked.start();
  }

  test('gets an equivalent bay, which starts on the next try', async () => {
    const site = createSite();
    const booked = await site.book({ slotMinutes: 15 });
    await startLate(site, booked);
    expect(await booked.booking()).toMatchObject({
      servedFrom: null,
      connector: expect.not.objectContaining({ id: site.connectorId }),
    });
    await booked.start();
    expect(await booked.purchase()).toMatchObject({ status: 'charging', paidPaise: 200_00 });
  });

  test('is refunded in full where there is no other bay', async () => {
    const site = createSite();
    const booked = await site.bookOnlyBay({ slotMinutes: 15 });
    await startLate(site, booked);
    await world().advance(2 * HOUR);
    expect(await booked.purchase()).toMatchObject({ keptPaise: 0, refundedPaise: 200_00 });
  });
});

describe('a charge bought 11 minutes before a booked slot', () => {
  async function arriveAtTakenCharger(site: Site, booked: Awaited<ReturnType<Site['book']>>) {
    await reach(site.slotStart - 11 * MINUTE);
    const readSession = await startLongCharge(site);
    await reach(site.slotStart);
    await booked.start();
    return readSession;
  }

  test('runs on when the booker can have an equivalent bay', async () => {
    const site = createSite();
    const readSession = await arriveAtTakenCharger(site, await site.book());
    expect((await readSession()).status).toBe('active');
  });

  test('is otherwise stopped, and the booker is told and charges', async () => {
    const site = createSite();
    const booked = await site.bookOnlyBay();
    const readSession = await arriveAtTakenCharger(site, booked);
    await world().settle();
    expect(await readSession()).toMatchObject({ status: 'completed', stopReason: 'booking' });
    expect(await booked.alerts()).toContain('booking_charger_free');
    await booked.start();
    expect((await booked.purchase()).status).toBe('charging');
  });

  test('keeps the booker from starting until its gun is reported free', async () => {
    const site = createSite();
    const booked = await site.bookOnlyBay();
    await reach(site.slotStart);
    await site.report('CHARGING');
    await world().db.doc(`bookings/${booked.purchaseId}`).update({ handoverAt: world().now() });
    await booked.start({ pluggedIn: true });
    expect(await booked.booking()).toMatchObject({ servedFrom: null, trouble: 'occupied' });
  });
});

describe("a running charge's expected time", () => {
  test('is not sold', async () => {
    const site = createSite();
    await startLongCharge(site);
    const slotStart = cellAt(world().now()) + 30 * MINUTE;
    expect(await refusalOf(site.buy({ slotStart }))).toBe('slot_taken');
  });

  test('takes no move', async () => {
    const site = createSite();
    const booked = await site.book({ slotStart: site.slotStart + 12 * HOUR });
    await startLongCharge(site);
    expect(await refusalOf(booked.move(cellAt(world().now()) + 30 * MINUTE))).toBe('slot_taken');
  });
});

describe('a change of bay', () => {
  test('charges there on the one payment, and frees the booked bay', async () => {
    const [site, other] = [createSite(), createSite()];
    const { driver, purchaseId, ...booked } = await site.book();
    await reach(site.slotStart);
    await driver.call('booking.changeBay', { purchaseId, connectorId: other.connectorId });
    await world().settle();
    await booked.start();
    expect(other.atNetwork().status).toBe('ACTIVE');
    expect(await refusalOf(site.buy({ slotStart: site.slotStart + 15 * MINUTE }))).toBe('won');
  });

  test('to a dearer tariff than the driver was shown is refused', async () => {
    const [site, other] = [createSite(), createSite()];
    const { driver, purchaseId } = await site.book();
    await world().db.doc(`bookings/${purchaseId}`).update('connector.tariffIds', ['cheaper']);
    const input = { purchaseId, connectorId: other.connectorId, shownPerKwhPaise: 20_00 };
    expect(await refusalOf(driver.call('booking.changeBay', input))).toBe('price_changed');
  });

  test("is refused during another driver's booking of that bay", async () => {
    const [site, other] = [createSite(), createSite()];
    const { driver, purchaseId } = await site.book();
    await other.book({ slotStart: site.slotStart + 15 * MINUTE });
    const change = driver.call('booking.changeBay', { purchaseId, connectorId: other.connectorId });
    expect(await refusalOf(change)).toBe('charger_reserved');
  });
});
