import { DAY } from '@urjapath/domain/time';
import { expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { hubWorld } from '../../support/hubs';

const { world, newHub, pay } = hubWorld();

const van = { label: 'Van', plugs: ['ccs2' as const], packTypes: [], inService: true };
const bike = {
  kind: 'bike',
  label: 'Bike',
  ratePaise: 2_00,
  depositPaise: 100_00,
  inService: true,
} as const;

test('only its operator or an admin reads and changes a hub', async () => {
  const { hubId, ...hub } = await newHub();
  const prices = { callOutPaise: 99_00, perKwhPaise: 25_00, packs: [] };
  for (const outsider of [await (await newHub()).manager(), await hub.crew()]) {
    expect(await refusalOf(outsider.call('staff.hub.get', { hubId }))).toBe('forbidden');
    expect(
      await refusalOf(outsider.call('staff.hub.setPrices', { hubId, prices, reason: 'Test' })),
    ).toBe('forbidden');
  }
  await (await hub.manager()).call('staff.hub.setPrices', { hubId, prices, reason: 'Test' });
  expect(await (await world().staff('admin')).call('staff.hub.get', { hubId })).toMatchObject({
    prices,
  });
});

test('a plate that is in use cannot be added at any of the operator’s hubs', async () => {
  const hub = await newHub();
  const [manager, secondHub] = [await hub.manager(), await newHub({ operatorId: hub.operatorId })];
  const addVan = (hubId: string, plate: string) =>
    manager.call('staff.hub.saveSupportVehicle', {
      hubId,
      vehicle: { ...van, plate },
      reason: 'Test',
    });
  await addVan(hub.hubId, 'ka 05 mv-1234');
  expect(await refusalOf(addVan(hub.hubId, 'KA05MV1234'))).toBe('hub_vehicle_exists');
  expect(await refusalOf(addVan(secondHub.hubId, 'KA05MV1234'))).toBe('hub_vehicle_exists');
});

test('a code that is in use cannot be added at any of the operator’s hubs', async () => {
  const hub = await newHub();
  const [manager, secondHub] = [await hub.manager(), await newHub({ operatorId: hub.operatorId })];
  const vehicle = { ...bike, code: hub.bikes[0].toLowerCase() };
  for (const { hubId } of [hub, secondHub]) {
    const request = manager.call('staff.hub.saveSharedVehicle', { hubId, vehicle, reason: 'Test' });
    expect(await refusalOf(request)).toBe('hub_vehicle_exists');
  }
});

test('a shared vehicle moves only between its own operator’s hubs', async () => {
  const hub = await newHub();
  const [ownHub, otherHub] = [await newHub({ operatorId: hub.operatorId }), await newHub()];
  const vehicle = { ...bike, code: hub.bikes[0] };
  const moveTo = async ({ hubId, manager }: typeof hub) =>
    (await manager()).call('staff.hub.saveSharedVehicle', {
      hubId,
      vehicle,
      intent: 'move',
      reason: 'Test',
    });
  expect(await refusalOf(moveTo(otherHub))).toBe('hub_code_taken');
  await moveTo(ownHub);
  expect((await hub.read()).sharedIds).toEqual([hub.bikes[1]]);
  expect((await ownHub.read()).sharedIds).toContain(hub.bikes[0]);
});

test('a hub’s status follows its vehicles, and one that is out cannot be removed', async () => {
  const { hubId, ...hub } = await newHub({ unseen: true, updatedAt: world().now() - 2 * DAY });
  const [manager, rider] = [await hub.manager(), await world().driver()];
  const remove = (vehicleId: string) =>
    manager.call('staff.hub.removeVehicle', {
      hubId,
      fleet: 'sharedVehicles',
      vehicleId,
      reason: 'Test',
    });
  const prices = { callOutPaise: 0, perKwhPaise: null, packs: [] };
  await manager.call('staff.hub.setPrices', { hubId, prices, reason: 'Test' });
  await remove(hub.bikes[1]);
  expect(await hub.station()).toMatchObject({ fleet: 'available', unseen: false });

  const { id: purchaseId } = await rider.call('ride.buy', { code: hub.bikes[0], pay: pay() });
  expect((await hub.station()).fleet).toBe('busy');
  expect(await refusalOf(remove(hub.bikes[0]))).toBe('hub_vehicle_out');
  await rider.call('purchase.abandon', { purchaseId });
  await remove(hub.bikes[0]);
  expect((await hub.station()).fleet).toBe('offline');
});

test('among more hubs than one page holds, the nearest is still found', async () => {
  const hub = await newHub();
  const station = await hub.station();
  const batch = world().db.batch();
  for (let index = 0; index < 45; index += 1) {
    const id = `southern-${index}`;
    batch.set(world().db.doc(`stations/${id}`), { ...station, id, ...hub.north(-20 + index / 10) });
  }
  await batch.commit();
  const { stations } = await world()
    .guest()
    .call('ride.hubs', { near: hub.north(1) });
  expect(stations).toHaveLength(40);
  expect(stations[0]?.id).toBe(hub.hubId);
});
