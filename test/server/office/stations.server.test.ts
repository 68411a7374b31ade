import type { InputOf } from '@urjapath/domain/requests';
import { HOUR } from '@urjapath/domain/time';
import { afterAll, expect, test } from 'vitest';
import { bookFuel, bookSwap, createCharger, createHub } from '../../support/examples/fixtures';
import { reason } from '../../support/examples/staff-example';
import { createFuelStation, createNetworkInput } from '../../support/examples/staff-setup';
import { startExampleWorld } from '../../support/examples/world';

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
