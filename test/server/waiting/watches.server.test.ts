import { bayIds } from '@urjapath/dev-server/sample/locations';
import { showcase } from '@urjapath/dev-server/sample/showcase';
import { HOUR, istClock, istDate, MINUTE } from '@urjapath/domain/time';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import { describe, expect, it } from 'vitest';
import { bookingWorld, PACK, refusalOf } from '../../support/bookings';
import { startCharge } from '../../support/examples/fixtures';

const sites = bookingWorld({ networks: ['2.2.1'] });

const CHARGER = { type: 'charger', plug: 'ccs2', minPowerKw: 30 } as const;

async function startWatch(stationId: string, target) {
  const driver = await sites.world().driver();
  await driver.call('station.watch', { stationId, target });
  return {
    cancel: () => driver.call('station.unwatch', { stationId, target }),
    listAlerts: () => sites.world().list(`users/${driver.userId}/alerts`),
  };
}

async function watchEmptyPump() {
  const pump = await sites.pump();
  const attendant = await pump.attendant();
  const setAvailable = (fuel, available) =>
    attendant.call('staff.fuel.setAvailable', { stationId: pump.stationId, fuel, available });
  await setAvailable('cng', false);
  return {
    pump,
    setAvailable,
    ...(await startWatch(pump.stationId, { type: 'fuel', fuel: 'cng' })),
  };
}

describe('a watch', () => {
  it('alerts every watcher when the charger becomes free', async () => {
    const { driver, purchaseId, stationId } = await startCharge(sites.world());
    const watches = [await startWatch(stationId, CHARGER), await startWatch(stationId, CHARGER)];
    await driver.call('charge.stop', { purchaseId });
    await sites.world().settle();
    for (const { listAlerts } of watches) {
      expect(await listAlerts()).toMatchObject([{ code: 'charger_available', stationId }]);
    }
  });

  it('alerts once, although the fuel comes back twice', async () => {
    const { setAvailable, listAlerts } = await watchEmptyPump();
    for (const available of [true, false, true]) await setAvailable('cng', available);
    expect(await listAlerts()).toMatchObject([{ code: 'fuel_available' }]);
  });

  it('alerts when a pack is restocked', async () => {
    const { stationId } = await sites.swapSite(0);
    const { listAlerts } = await startWatch(stationId, { type: 'pack', packType: PACK });
    const admin = await sites.world().staff('admin');
    const changes = { stock: { packType: PACK, ready: 2 } };
    await admin.call('staff.station.update', { stationId, changes, reason: 'Restocked' });
    expect(await listAlerts()).toMatchObject([{ code: 'pack_available' }]);
  });

  it('ignores a change to another fuel', async () => {
    const { setAvailable, listAlerts } = await watchEmptyPump();
    for (const available of [false, true]) await setAvailable('petrol', available);
    expect(await listAlerts()).toEqual([]);
  });

  it('lapses after two hours, while a later watch there does not', async () => {
    const { pump, setAvailable, listAlerts } = await watchEmptyPump();
    sites.world().clock.advance(2 * HOUR);
    const later = await startWatch(pump.stationId, { type: 'fuel', fuel: 'cng' });
    await setAvailable('cng', true);
    expect(await listAlerts()).toEqual([]);
    expect(await later.listAlerts()).toHaveLength(1);
  });

  it('sends nothing once cancelled', async () => {
    const { setAvailable, listAlerts, cancel } = await watchEmptyPump();
    await cancel();
    await setAvailable('cng', true);
    expect(await listAlerts()).toEqual([]);
  });

  it("clears the station's marker with the last alert, so later changes cost no query", async () => {
    const { pump, setAvailable } = await watchEmptyPump();
    await setAvailable('cng', true);
    expect((await pump.station()).watchedUntil).toBeNull();
  });

  it.each([
    ['cng', 'already_available'],
    ['h2', 'invalid_input'],
  ])('on %s at a stocked CNG pump is refused with %s', async (fuel, code) => {
    const { stationId } = await sites.pump();
    expect(await refusalOf(startWatch(stationId, { type: 'fuel', fuel }))).toBe(code);
  });
});

describe("a busy charger's outlook", () => {
  it('has the expected end of our own charge and the nearest free match', async () => {
    const world = sites.world();
    const { stationId, connectorId, purchaseId, driver } = await startCharge(world);
    await writeTiles(world.server);
    const { expectedEndAt } = await world.read(`sessions/${purchaseId}`);

    const outlook = await world.guest().call('station.outlook', { stationId, connectorId });

    expect(expectedEndAt).toBeGreaterThan(world.now());
    expect(outlook).toMatchObject({
      expectedEndAt,
      busyHours: null,
      nearestMatch: { standing: { status: 'available' } },
    });
    expect(outlook.nearestMatch!.pin.id).not.toBe(stationId);
    await driver.call('charge.stop', { purchaseId });
    await world.settle();
  });

  it("counts another app's charge towards the busy hours", async () => {
    const world = sites.world();
    const { locationId, evseUid } = bayIds(showcase['2.2.1'].sketches[0]!, 1);
    await world.networks['2.2.1'].setEvse(locationId, evseUid, 'CHARGING');
    world.clock.advance(25 * MINUTE);
    await world.networks['2.2.1'].setEvse(locationId, evseUid, 'AVAILABLE');

    const { days } = await world.read(`stationOccupancy/${showcase['2.2.1'].stationId}~2030-01`);
    expect(days).toEqual({ [istDate(world.now())]: { [istClock(world.now()).hour()]: 25 } });
  });
});
