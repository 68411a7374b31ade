import { DAY, HOUR, MINUTE } from '@urjapath/domain/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { TestCaller } from '../../support/callers';
import { freshCharger } from '../../support/charges';
import { startWorld, type World } from '../../support/world';

let world: World;
let charger: ReturnType<typeof freshCharger>;

beforeEach(async () => {
  world = await startWorld({ networks: ['2.2.1'] });
  charger = freshCharger(world);
});
afterEach(() => world.close());

const station = () => world.read(`stations/${charger.stationId}`);

async function failStarts(times: number) {
  charger.network.setFaults({ rejectStart: true });
  for (let round = 0; round < times; round += 1) await charger.start();
  await world.advance(MINUTE);
}

test('one charge shows as the last successful one, and is too little for a score', async () => {
  const charge = await charger.start();
  await charge.deliver(1);
  await charge.stop();
  const endedAt = world.now();
  await world.advance(MINUTE);
  expect(await station()).toMatchObject({ lastChargeAt: endedAt, reliabilityScore: null });
  await world.advance(5 * DAY);
  expect((await station()).reliabilityScore).toBe(100);
});

test('a charger that stays broken costs the site its share of uptime', async () => {
  await charger.network.setEvse(charger.locationId, charger.evseUid, 'OUTOFORDER');
  await world.advance(0);
  await world.advance(10 * DAY);
  // One of the depot's 32 chargers.
  expect((await station()).reliabilityScore).toBe(97);
});

test('a booked driver is alerted once when the score drops below 50, and offered alternatives', async () => {
  const driver = await world.driver({ vehicles: [{}] });
  const { stationId, connectorId } = freshCharger(world);
  const booking = await world.pay(
    await driver.call('booking.buy', {
      stationId,
      vehicleId: driver.vehicles[0]!.id,
      wanted: { type: 'charge', connectorId },
      slotStart: world.now() + 3 * HOUR,
      slotMinutes: 30,
      pay: { providerId: world.upi.id },
    }),
  );
  await failStarts(5);
  await failStarts(1);
  expect((await station()).reliabilityScore).toBe(25);
  const alerts = await world.list(`users/${driver.userId}/alerts`);
  expect(alerts.filter(({ type }) => type === 'reliability')).toMatchObject([
    { code: 'booking_unreliable' },
  ]);

  await world.advance(MINUTE, { jobs: true });
  const ask = { purchaseId: booking.id };
  expect(await driver.call('station.alternatives', ask)).toMatchObject([
    { pin: { name: 'Cubbon Park Charging Plaza' } },
  ]);
  await expect((await world.driver()).call('station.alternatives', ask)).rejects.toThrow(
    'not_found',
  );
});

test('a fault report reaches the operator, and counts once for a signed-in driver only', async () => {
  const report = { stationId: charger.stationId, connectorId: charger.connectorId };
  const driver = await world.driver();
  for (const caller of [world.guest(), driver, driver])
    await caller.call('station.reportFault', report);
  await world.advance(0);
  expect(await world.list('attention')).toMatchObject([
    { kind: 'fault_reported', operatorId: charger.operatorId },
  ]);
  expect((await world.read(`siteTallies/${charger.stationId}`)).tally.reports).toBe(1);
});

async function abandonStarts(
  caller: TestCaller,
  fault: 'neverStart' | 'neverPlugIn',
  count: number,
) {
  charger.network.setFaults({ [fault]: true });
  for (let round = 0; round < count; round += 1) {
    await charger.start(caller);
    await world.advance(3 * MINUTE);
  }
  await world.advance(MINUTE);
  return (await world.read(`siteTallies/${charger.stationId}`)).tally;
}

test('a guest who pays and never plugs in has no effect on the score', async () => {
  const tally = await abandonStarts(world.guest(), 'neverPlugIn', 5);
  expect(tally).toMatchObject({ failedStarts: 0, reports: 0 });
  expect((await station()).reliabilityScore).toBeNull();
});

test('a driver whose starts time out counts as one fault report', async () => {
  const tally = await abandonStarts(await world.driver(), 'neverStart', 2);
  expect(tally.failedStarts).toBe(0);
  expect(tally.reports).toBeCloseTo(1);
});
