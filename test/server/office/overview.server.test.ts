import { getRecentDays } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { DAY, HOUR, istDate, istMidnight, MINUTE } from '@urjapath/domain/time';
import { aggregateTotals } from '@urjapath/functions/office/totals';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  bookFuel,
  completeCharge,
  createCharger,
  startCharge,
} from '../../support/examples/fixtures';
import { startExampleWorld } from '../../support/examples/world';

const world = await startExampleWorld();
afterAll(world.close);
const admin = await world.staff('admin');

const getRange = (dayCount = 1) => getRecentDays(dayCount, world.now());

/** Advances by a whole slot, so that the next booking's check-in is open. */
async function runAggregation(): Promise<void> {
  world.clock.advance(15 * MINUTE);
  await aggregateTotals.run(world.server, () => true);
}

async function readStationRow(site: { operatorId: string; stationId: string }, range = getRange()) {
  const rows = await admin.call('staff.totals.stations', { operatorId: site.operatorId, range });
  return rows.find(({ id }) => id === site.stationId);
}

const listAttention = async () => (await admin.call('staff.attention.list', {})).items;

test('a fuel station’s row has its litres and revenue', async () => {
  const booking = await bookFuel(world);
  const { stationId, code, purchaseId } = booking;
  await admin.call('staff.booking.redeem', { stationId, code });
  await admin.call('staff.booking.recordFill', { purchaseId, finalPaise: 420_00 });
  await runAggregation();
  expect(await readStationRow(booking)).toMatchObject({
    revenuePaise: 420_00,
    fuelMillilitres: 4200,
    orderCount: 1,
    utilisationPercent: null,
  });
});

test('litres include a top-up that was paid at the pump', async () => {
  const booking = await bookFuel(world);
  const { stationId, code, purchaseId } = booking;
  await admin.call('staff.booking.redeem', { stationId, code });
  await admin.call('staff.booking.recordFill', { purchaseId, finalPaise: 720_00 });
  await runAggregation();
  expect(await readStationRow(booking)).toMatchObject({
    revenuePaise: 500_00,
    fuelMillilitres: 7200,
  });
});

test('a booking that the station could not serve counts as a failure', async () => {
  const booking = await bookFuel(world);
  await admin.call('staff.booking.fail', { purchaseId: booking.purchaseId, failure: 'broken' });
  await runAggregation();
  expect(await readStationRow(booking)).toMatchObject({ failedOrderCount: 1, orderCount: 0 });
});

test('a charger’s row has its energy, revenue and share of the day in use', async () => {
  const { driver, purchaseId, stationId } = await startCharge(world);
  world.clock.advance(3 * MINUTE);
  await driver.call('charge.stop', { purchaseId });
  await world.settle();
  await runAggregation();

  const { keptPaise } = await world.read(`purchases/${purchaseId}`);
  const elapsedMs = world.now() - istMidnight(istDate(world.now()));
  expect(await admin.call('staff.totals.chargers', { stationId, range: getRange() })).toMatchObject(
    [
      {
        energyWh: 5000,
        revenuePaise: keptPaise,
        utilisationPercent: expect.closeTo((100 * 3 * MINUTE) / elapsedMs),
      },
    ],
  );
});

test('a range of more than 366 days is refused', async () => {
  await expect(admin.call('staff.totals', { range: getRange(367) })).rejects.toMatchObject({
    values: { field: 'range.to' },
  });
});

describe('a refund that the provider failed', () => {
  let charge: Awaited<ReturnType<typeof completeCharge>>;
  const readTotals = () => admin.call('staff.totals', { range: getRange() });
  let refundedBefore: number;

  beforeAll(async () => {
    await world.settle();
    await runAggregation();
    refundedBefore = (await readTotals()).days[0]!.refundedPaise;
    world.upi.faults.failRefunds = true;
    charge = await completeCharge(world);
    world.upi.faults.failRefunds = false;
    await runAggregation();
  });

  test('is counted as owed, not as refunded', async () => {
    expect(await readTotals()).toMatchObject({
      owedPaise: 82_00,
      days: [{ refundedPaise: refundedBefore }],
    });
  });

  test('needs attention under its order’s reference and its amount', async () => {
    expect((await listAttention()).find(({ kind }) => kind === 'refund_failed')).toMatchObject({
      order: { reference: charge.purchase.reference, amountPaise: 82_00 },
    });
  });
});

describe('a site whose only charger is out of order', () => {
  let site: Awaited<ReturnType<typeof createCharger>>;
  async function setStatus(status: 'OUTOFORDER' | 'AVAILABLE') {
    const { ocpi } = await world.read(`stations/${site.stationId}/connectors/${site.connectorId}`);
    await world.networks['2.2.1'].setEvse(ocpi.locationId, ocpi.evseUid, status);
  }
  const hasAttentionItem = async () =>
    (await listAttention()).some(({ id }) => id === `site_down~${site.stationId}`);

  beforeEach(async () => {
    site = await createCharger(world);
    await setStatus('OUTOFORDER');
  });

  test('needs attention after 15 minutes', async () => {
    await world.advance(officePolicy.siteDownDelay - 1);
    expect(await hasAttentionItem()).toBe(false);
    await world.advance(1);
    expect(await hasAttentionItem()).toBe(true);
  });

  test('is listed as down', async () => {
    const { items } = await admin.call('staff.station.list', { operatorId: site.operatorId });
    expect(items.find(({ id }) => id === site.stationId)).toMatchObject({ health: 'down' });
  });

  test('needs no attention once it recovers', async () => {
    await world.advance(officePolicy.siteDownDelay);
    await setStatus('AVAILABLE');
    expect(await hasAttentionItem()).toBe(false);
  });

  test('has the downtime so far', async () => {
    world.clock.advance(6 * HOUR);
    expect(await readStationRow(site, getRange(2))).toMatchObject({ downtimeMs: 6 * HOUR });
  });

  test('ranks above the stations that work', async () => {
    world.clock.advance(HOUR);
    const rows = await admin.call('staff.totals.stations', {
      operatorId: site.operatorId,
      range: getRange(2),
    });
    const siteIndex = rows.findIndex(({ id }) => id === site.stationId);
    expect(siteIndex).toBeLessThan(rows.findIndex(({ downtimeMs }) => downtimeMs === 0));
  });

  test('has its downtime split at midnight once it recovers', async () => {
    const untilMidnightMs = istMidnight(istDate(world.now())) + DAY - world.now();
    world.clock.advance(untilMidnightMs + HOUR);
    await setStatus('AVAILABLE');
    await runAggregation();
    expect(await readStationRow(site, getRange(2))).toMatchObject({
      downtimeMs: untilMidnightMs + HOUR,
    });
    expect(await readStationRow(site)).toMatchObject({ downtimeMs: HOUR });
  });
});
