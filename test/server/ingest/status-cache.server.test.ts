import { MINUTE } from '@urjapath/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { measureStatusChange } from '../../support/bill';
import { aLocation, anEvse } from '../../support/locations';
import { startWorld } from '../../support/world';
import { startIngest } from './partner';

async function startSite() {
  const { world, connect, events, stamp } = await startIngest();
  const location = aLocation('1', { evses: [anEvse('E1'), anEvse('E2')] });
  const partner = await connect([location]);
  await partner.pull();
  const createdAt = world.now();

  function patchEvse(uid: string, fields: object) {
    world.clock.advance(MINUTE);
    return partner.push('PATCH', `locations/IN/ABC/1/${uid}`, { ...fields, last_updated: stamp() });
  }
  return { world, partner, location, events, createdAt, patchEvse };
}

test('a status change at a site of 32 EVSEs costs at most 8 reads', async () => {
  const world = await startWorld({ networks: ['2.2.1'] });
  onTestFinished(world.close);
  const { statusChangeReads } = await measureStatusChange(world);
  expect(statusChangeReads).toBeGreaterThan(0);
  expect(statusChangeReads).toBeLessThanOrEqual(8);
});

test('a change to another field is stored with the cached status and its time', async () => {
  const { partner, createdAt, patchEvse } = await startSite();
  await patchEvse('E1', { status: 'CHARGING' });
  await patchEvse('E2', { status: 'RESERVED' });
  await patchEvse('E1', { physical_reference: 'Bay 7' });
  expect(await partner.connectors('1')).toMatchObject([
    { label: 'Bay 7', status: 'charging', statusAt: createdAt + MINUTE },
    { status: 'reserved', statusAt: createdAt + 2 * MINUTE },
  ]);
});

test('a record with no cache still reports the previous status', async () => {
  const { world, partner, events, patchEvse } = await startSite();
  await world.db
    .doc(`locationSources/${partner.stationId('1')}`)
    .update({ statusCache: FieldValue.delete() });
  await patchEvse('E1', { status: 'CHARGING' });
  expect(events).toMatchObject([{ from: 'available', to: 'charging' }]);
});

test('statuses that a faulty feed made unknown are restored when it recovers', async () => {
  const { partner, location } = await startSite();
  const { coordinates } = location;
  location.coordinates = {};
  await partner.pull();
  expect(await partner.statuses('1')).toEqual(['unknown', 'unknown']);

  location.coordinates = coordinates;
  await partner.pull();
  expect(await partner.statuses('1')).toEqual(['available', 'available']);
});
