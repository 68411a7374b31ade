import type { SiteService } from '@urjapath/domain/flags';
import { expect, test } from 'vitest';
import { reason } from '../../support/examples/staff-example';
import { aLocation } from '../../support/locations';
import { startIngest } from '../ingest/partner';

/** An operator with one priced charging station. */
async function startOperator() {
  const { world, connect, pins } = await startIngest();
  const partner = await connect([aLocation('1')]);
  await partner.pull();
  const { operatorId } = await partner.station('1');
  const admin = await world.staff('admin');

  async function setService(service: SiteService, on: boolean) {
    await admin.call('staff.operator.update', {
      operatorId,
      changes: { service: { service, on } },
      reason,
    });
  }

  async function createSwapStation() {
    const location = { name: 'Swap', address: '1 MG Road', city: 'Pune', lat: 18.5, lng: 73.8 };
    const station = { operatorId, kind: 'swap', location, reason } as const;
    const { id: stationId } = await admin.call('staff.station.create', station);
    await admin.call('staff.station.update', { stationId, changes: { slotCapacity: 2 }, reason });
  }

  async function listBookableNames() {
    return (await pins()).filter(({ bookable }) => bookable).map(({ name }) => name);
  }

  return { partner, setService, createSwapStation, listBookableNames };
}

test('pins are not bookable while their operator has booking off', async () => {
  const { setService, listBookableNames } = await startOperator();
  await setService('booking', false);
  expect(await listBookableNames()).toEqual([]);
  await setService('booking', true);
  expect(await listBookableNames()).toEqual(['Site 1']);
});

test('the swap switch applies only to swap stations', async () => {
  const { setService, createSwapStation, listBookableNames } = await startOperator();
  await createSwapStation();
  await setService('swap', false);
  expect(await listBookableNames()).toEqual(['Site 1']);
});

test('stations added while a service is off are not bookable', async () => {
  const { partner, setService, createSwapStation, listBookableNames } = await startOperator();
  await setService('booking', false);
  await setService('swap', false);
  await partner.push('PUT', 'locations/IN/ABC/2', aLocation('2'));
  await createSwapStation();
  expect(await listBookableNames()).toEqual([]);
});
