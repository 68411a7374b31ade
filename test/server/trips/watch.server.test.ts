import { groupBy } from '@urjapath/domain/groups';
import { HOUR } from '@urjapath/domain/time';
import type { WatchedStop } from '@urjapath/domain/trips';
import { beforeAll, expect, test } from 'vitest';
import { bookingWorld } from '../../support/bookings';
import type { TestUser } from '../../support/callers';
import { addChargerNetwork, type TestCharger } from '../../support/charger-network';

const { world, pump } = bookingWorld();

/** Each has two chargers, and serves one test. */
let unusedSites: { stationId: string; chargers: TestCharger[] }[];

beforeAll(async () => {
  const { chargers } = await addChargerNetwork(world(), '2.2.1', 14);
  const byStation = groupBy(chargers, ({ stationId }) => stationId);
  unusedSites = [...byStation].map(([stationId, own]) => ({ stationId, chargers: own }));
});

const allocateSite = () => unusedSites.pop()!;

function createStop(stationId: string, fields: Partial<WatchedStop> = {}): WatchedStop {
  const service = { gun: { standard: 'ccs2', powerKw: 60 }, fuel: null, packType: null } as const;
  const readyAt = world().now() + 3 * HOUR;
  return { ...service, stationId, name: 'Dhaba', readyAt, backupId: null, ...fields };
}

function watchStop(driver: TestUser, stationId: string, fields?: Partial<WatchedStop>) {
  return driver.call('trip.watch', { tripId: 'trip', stops: [createStop(stationId, fields)] });
}

async function listAlerts({ userId }: TestUser) {
  await world().settle();
  return (await world().list(`users/${userId}/alerts`)).filter(
    ({ type }) => type === 'reliability',
  );
}

async function startTrip(fields?: Partial<WatchedStop>) {
  const site = allocateSite();
  const driver = await world().driver();
  await watchStop(driver, site.stationId, fields);
  return { site, driver };
}

async function setStatus(chargers: TestCharger[], status: 'OUTOFORDER' | 'AVAILABLE') {
  for (const { network, locationId, evseUid } of chargers)
    await network.setEvse(locationId, evseUid, status);
}

test('a stop that still has a working charger raises no alert', async () => {
  const { site, driver } = await startTrip();
  await setStatus(site.chargers.slice(1), 'OUTOFORDER');
  expect(await listAlerts(driver)).toEqual([]);
});

test('a stop that breaks without a booking alerts the driver to its backup', async () => {
  const backup = allocateSite();
  const { site, driver } = await startTrip({ backupId: backup.stationId });
  await setStatus(site.chargers, 'OUTOFORDER');
  expect(await listAlerts(driver)).toMatchObject([
    {
      code: 'trip_stop_failed_with_backup',
      tripId: 'trip',
      values: {
        station: 'Dhaba',
        backup: (await world().read(`stations/${backup.stationId}`)).name,
      },
    },
  ]);
});

test('a backup that is broken too is not named', async () => {
  const backup = allocateSite();
  const { site, driver } = await startTrip({ backupId: backup.stationId });
  await setStatus(backup.chargers, 'OUTOFORDER');
  await setStatus(site.chargers, 'OUTOFORDER');
  expect(await listAlerts(driver)).toMatchObject([{ code: 'trip_stop_failed' }]);
});

test('a stop that is mended and breaks again alerts again', async () => {
  const { site, driver } = await startTrip();
  for (const status of ['OUTOFORDER', 'AVAILABLE', 'OUTOFORDER'] as const)
    await setStatus(site.chargers, status);
  expect(await listAlerts(driver)).toHaveLength(2);
});

test('an ended trip leaves no record, and gets no alert', async () => {
  const { site, driver } = await startTrip();
  await driver.call('trip.watch', { tripId: 'trip', stops: [] });
  await setStatus(site.chargers, 'OUTOFORDER');
  expect(await listAlerts(driver)).toEqual([]);
  expect((await world().db.doc(`tripWatches/${driver.userId}`).get()).exists).toBe(false);
});

test('a booked pump that runs out of CNG alerts the driver once', async () => {
  const site = await pump();
  const driver = await site.newDriver({ kind: 'cng' });
  const wanted = { type: 'fuel', fuel: 'cng', amount: { paise: 400_00 } } as const;
  await site.book({ wanted, tripId: 'trip', slotStart: site.slotStart - 2 * HOUR }, driver);
  await watchStop(driver, site.stationId, { gun: null, fuel: 'cng' });
  const attendant = await site.attendant();
  await attendant.call('staff.fuel.setAvailable', {
    stationId: site.stationId,
    fuel: 'cng',
    available: false,
  });
  expect(await listAlerts(driver)).toMatchObject([{ code: 'trip_stop_failed' }]);
});

test('a failed stop with no booking excuses the bookings after it, and not those before', async () => {
  const [earlier, failing, later] = [await pump(), await pump(), await pump()];
  const driver = await failing.newDriver();
  const first = await earlier.book({ tripId: 'trip' }, driver);
  const last = await later.book({ tripId: 'trip', slotStart: later.slotStart + 4 * HOUR }, driver);
  const stops = [earlier, failing, later].map(({ stationId }) =>
    createStop(stationId, { gun: null, fuel: 'petrol' }),
  );
  await driver.call('trip.watch', { tripId: 'trip', stops });
  const attendant = await failing.attendant();
  await attendant.call('staff.fuel.setAvailable', {
    stationId: failing.stationId,
    fuel: 'petrol',
    available: false,
  });
  expect([await first.booking(), await last.booking()]).toMatchObject([
    { excused: false },
    { excused: true },
  ]);
});

async function bookAfterUnbookedStop() {
  const [failing, later] = [await pump(), await pump()];
  const driver = await later.newDriver();
  const { booking } = await later.book({ tripId: 'trip' }, driver);
  const attendant = await failing.attendant();
  const stops = [failing, later].map(({ stationId }) =>
    createStop(stationId, { gun: null, fuel: 'petrol', readyAt: later.slotStart }),
  );
  return {
    booking,
    slotStart: later.slotStart,
    watchStops: () => driver.call('trip.watch', { tripId: 'trip', stops }),
    markSoldOut: (fuel: 'petrol' | 'cng') =>
      attendant.call('staff.fuel.setAvailable', {
        stationId: failing.stationId,
        fuel,
        available: false,
      }),
  };
}

test('a stop that had failed before it was watched excuses no booking', async () => {
  const { booking, watchStops, markSoldOut } = await bookAfterUnbookedStop();
  await markSoldOut('petrol');
  await watchStops();
  await markSoldOut('cng');
  expect((await booking()).excused).toBe(false);
});

test('a stop that is added after free cancellation has ended excuses no booking', async () => {
  const { booking, slotStart, watchStops, markSoldOut } = await bookAfterUnbookedStop();
  world().clock.advance(slotStart - HOUR - world().now());
  await watchStops();
  await markSoldOut('petrol');
  expect((await booking()).excused).toBe(false);
});
