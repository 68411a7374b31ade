import { newOperator } from '@urjapath/domain/flags';
import type { Cursor, InputOf } from '@urjapath/domain/requests';
import { HOUR, MINUTE } from '@urjapath/domain/time';
import { Work } from '@urjapath/functions/core/work';
import { stations } from '@urjapath/functions/stations/records';
import { markStation } from '@urjapath/functions/tiles/changes';
import { afterAll, expect, test } from 'vitest';
import {
  bookFuel,
  bookSwap,
  createCharger,
  createHub,
  getBookingOrder,
} from '../../support/examples/fixtures';
import { reason } from '../../support/examples/staff-example';
import { createFuelStation, createNetworkInput } from '../../support/examples/staff-setup';
import { startExampleWorld } from '../../support/examples/world';
import { stationFacts } from '../../support/stations';

const world = await startExampleWorld();
afterAll(world.close);
const admin = await world.staff('admin');

function updateStation(stationId: string, changes: InputOf<'staff.station.update'>['changes']) {
  return admin.call('staff.station.update', { stationId, changes, reason });
}

test('concurrent edits of different prices both apply', async () => {
  const { stationId } = await createFuelStation(world);
  await Promise.all([
    updateStation(stationId, { fuel: { fuel: 'petrol', pricePaise: 102_86 } }),
    updateStation(stationId, { fuel: { fuel: 'cng', pricePaise: 80_00 } }),
  ]);
  const { station } = await admin.call('staff.station.get', { stationId });
  expect(
    station.fuels.map(({ pricePerUnit, unit }) => `${pricePerUnit}/${unit}`).toSorted(),
  ).toEqual(['102.86/litre', '80.00/kg']);
});

test('an implausible pump price is refused', async () => {
  const { stationId } = await createFuelStation(world);
  await expect(
    updateStation(stationId, { fuel: { fuel: 'petrol', pricePaise: 10_28 } }),
  ).rejects.toMatchObject({ values: { field: 'changes.fuel.pricePaise' } });
});

test('closing a station excuses its bookings', async () => {
  const { stationId, purchaseId } = await bookFuel(world);
  await updateStation(stationId, { closedUntil: world.now() + HOUR });
  expect(await world.read(`bookings/${purchaseId}`)).toMatchObject({
    trouble: 'closed',
    excused: true,
  });
});

test('removing a station excuses its bookings', async () => {
  const { stationId, purchaseId } = await bookFuel(world);
  await admin.call('staff.station.remove', { stationId, reason });
  expect(await world.read(`bookings/${purchaseId}`)).toMatchObject({
    trouble: 'removed',
    excused: true,
  });
});

test('a pack type cannot be withdrawn while a booking holds one', async () => {
  const { stationId } = await bookSwap(world);
  await expect(
    updateStation(stationId, { pack: { packType: 'lfp-48v-2kwh', pricePaise: null } }),
  ).rejects.toThrow('packs_held');
});

test('a hub cannot be removed while it has vehicles', async () => {
  const { hubId: stationId } = await createHub(world);
  await expect(admin.call('staff.station.remove', { stationId, reason })).rejects.toThrow(
    'hub_has_vehicles',
  );
});

test('the hours of a network’s station cannot be edited', async () => {
  const { stationId } = await createCharger(world);
  await expect(updateStation(stationId, { weekly: null })).rejects.toThrow('station_not_editable');
});

test('a printed label scans to its charger', async () => {
  const { stationId, connectorId } = await createCharger(world);
  const { labels } = await admin.call('staff.station.labels', { stationId });
  expect(await world.guest().call('charge.lookUp', { code: labels[0]!.content })).toMatchObject({
    station: { id: stationId },
    offers: [{ connector: { id: connectorId } }],
  });
});

test('a network’s tokens reach neither the console nor the log', async () => {
  const input = await createNetworkInput(world);
  const { id: networkId } = await admin.call('staff.network.connect', input);
  const { token } = await world.read(`networkCredentials/${networkId}`);
  const { acceptedTokens } = await world.read(`networks/${networkId}`);

  const exposed = JSON.stringify([
    await admin.call('staff.network.get', { networkId }),
    await world.list('audit'),
  ]);
  expect(exposed).toContain(input.name);
  for (const secret of [input.token, token, ...acceptedTokens])
    expect(exposed).not.toContain(secret);
});

test.each([
  { outcome: 'succeeds', change: {}, isUnfinished: false },
  { outcome: 'is refused', change: { token: 'wrong-token' }, isUnfinished: true },
])('the log shows that connecting a network $outcome', async ({ change, isUnfinished }) => {
  const input = { ...(await createNetworkInput(world)), ...change };
  await Promise.allSettled([admin.call('staff.network.connect', input)]);
  const entries = (await world.list('audit')).filter(({ details }) => details.includes(input.name));
  expect(entries).toMatchObject([{ isUnfinished }]);
});

test('a new station is listed as not bookable until it has a price', async () => {
  const { operatorId } = await createFuelStation(world);
  expect((await admin.call('staff.station.list', { operatorId })).items).toMatchObject([
    { health: 'not_bookable' },
  ]);
});

test('a new station can be booked as soon as it has a price', async () => {
  const { stationId } = await createFuelStation(world);
  await updateStation(stationId, { fuel: { fuel: 'petrol', pricePaise: 102_86 } });
  const driver = await world.driver({ vehicles: [{ kind: 'petrol', connectorTypes: [] }] });
  const order = getBookingOrder(world, stationId, {
    type: 'fuel',
    fuel: 'petrol',
    amount: { paise: 500_00 },
  });
  expect(await driver.call('booking.buy', order)).toMatchObject({ status: 'pending_payment' });
});

test.each(['neem  fuels', 'Neem Fuels Pvt. Ltd.'])(
  'an operator cannot be duplicated as “%s”',
  async (name) => {
    await world.db.doc('operators/neem').set(newOperator('neem', 'Neem Fuels'));
    await expect(admin.call('staff.operator.create', { name, reason })).rejects.toThrow(
      'operator_name_taken',
    );
  },
);

test('renaming an operator renames it on its stations', async () => {
  const { operatorId, stationId } = await createFuelStation(world);
  await admin.call('staff.operator.update', {
    operatorId,
    changes: { name: 'Teak Fuels' },
    reason,
  });
  expect(await world.read(`stations/${stationId}`)).toMatchObject({ operatorName: 'Teak Fuels' });
});

test('an operator cannot rename itself', async () => {
  const { operatorId } = await createFuelStation(world);
  const manager = await world.staff('operator', { operatorId });
  await expect(
    manager.call('staff.operator.update', { operatorId, changes: { name: 'Sal Fuels' }, reason }),
  ).rejects.toThrow('forbidden');
});

test('editing an attendant’s stations applies at once', async () => {
  const { operatorId, stationId } = await createFuelStation(world);
  const location = { name: 'Second', address: 'Ring Road', city: 'Pune', lat: 18.6, lng: 73.9 };
  const { id: secondId } = await admin.call('staff.station.create', {
    operatorId,
    kind: 'fuel',
    location,
    reason,
  });
  const attendant = await world.staff('attendant', { operatorId, stationIds: [stationId] });
  const appointment = { grant: 'attendant' as const, operatorId, stationIds: [secondId] };
  await admin.call('staff.member.update', { userId: attendant.userId, appointment, reason });
  expect((await attendant.call('staff.station.list', {})).items).toMatchObject([{ id: secondId }]);
});

test('a search pages through every match', async () => {
  const { operatorId } = await createFuelStation(world);
  const stationCount = 65;
  await Work.run(world.server, async (work) => {
    for (let index = 0; index < stationCount; index++) {
      const fields = {
        id: `guntur-${index}`,
        operatorId,
        address: 'Guntur',
        lat: 16 + index / 100,
      };
      markStation(work, work.put(stations, stationFacts(fields, []).station));
    }
  });
  for (let step = 0; step < 2; step++) await world.advance(MINUTE, { jobs: true });

  const ids = new Set<string>();
  let after: Cursor | undefined;
  do {
    const page = await admin.call('staff.station.list', { search: 'Guntur', after });
    for (const { id } of page.items) ids.add(id);
    after = page.next ?? undefined;
  } while (after);
  expect(ids.size).toBe(stationCount);
});
