import { HOUR, MINUTE } from '@urjapath/domain/time';
import { runJobs } from '@urjapath/functions/core/jobs';
import { disconnectNetwork } from '@urjapath/functions/networks/connection';
import { evseChanged } from '@urjapath/functions/stations/events';
import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { aLocation } from '../../support/locations';
import { startIngest } from './partner';

test('a failing network raises attention, turns unseen after a day, and comes back', async () => {
  const { world, connect, pins, stamp } = await startIngest();
  const failing = await connect([aLocation('1'), aLocation('2')]);
  const healthy = await connect([aLocation('3')], { id: 'beta' });
  await world.advance(MINUTE, { jobs: true });
  failing.cpo.setFaults({ badPage: true });

  await world.advance(HOUR, { jobs: true });
  await world.advance(22 * HOUR, { jobs: true });
  expect(await world.read(`attention/network_failing~${failing.id}~locations`)).toBeDefined();
  expect(await failing.statuses('1')).toEqual(['available']);

  await failing.push('PATCH', 'locations/IN/ABC/2/E2', {
    status: 'CHARGING',
    last_updated: stamp(),
  });
  await world.advance(HOUR, { jobs: true });
  expect((await failing.station('1')).unseen).toBe(true);
  expect((await healthy.station('3')).unseen).toBe(false);
  expect((await pins()).map((pin) => pin.chargers[0]!.guns[0]!.status)).toEqual([
    'unknown',
    'busy',
    'available',
  ]);

  failing.cpo.setFaults({});
  await world.advance(5 * MINUTE, { jobs: true });
  expect((await failing.station('1')).unseen).toBe(false);
  expect(await failing.statuses('1')).toEqual(['available']);
  expect(await world.list('attention')).toEqual([]);
});

test('a network that does not answer holds up no other', async () => {
  const { world, connect, names } = await startIngest();
  await connect([aLocation('1')], { id: 'silent' });
  await connect([aLocation('2')], { id: 'prompt' });
  let answer = () => {};
  const silence = new Promise<void>((resolve) => (answer = resolve));
  const app = new Hono().all('*', (c) => silence.then(() => c.text('Gateway Timeout', 504)));
  world.hub.host('silent', () => ({ app }));

  const jobs = runJobs(world.server);
  await expect.poll(names, { timeout: 60_000 }).toEqual(['Site 2']);
  answer();
  await jobs;
});

test('one location that cannot be stored costs only itself, and is tried again', async () => {
  const { world, connect } = await startIngest();
  const list = [aLocation('1'), aLocation('2')];
  const partner = await connect(list);
  await partner.pull();
  world.server.registry.listeners.push(
    evseChanged.listen((_work, { stationId }) => {
      if (stationId === partner.stationId('1')) throw new Error('A listener broke');
    }),
  );
  for (const location of list) location.evses[0].status = 'CHARGING';

  expect(await partner.pull()).toMatchObject({
    changed: 1,
    skipped: [{ sourceId: '1', reason: 'not_stored' }],
  });
  expect(world.takeErrors()).toHaveLength(1);
  world.server.registry.listeners.pop();
  await partner.pull();
  expect(await partner.statuses('1')).toEqual(['charging']);
});

test('a disconnected network’s statuses turn unknown without waiting a day', async () => {
  const { world, connect } = await startIngest();
  const partner = await connect([aLocation('1')]);
  await partner.pull();
  await disconnectNetwork(world.server, partner.id);

  await world.advance(5 * MINUTE, { jobs: true });
  expect(await partner.statuses('1')).toEqual(['unknown']);
  await expect(partner.pull()).rejects.toMatchObject({ code: 'wrong_state' });
});

test('a staff-run station is unseen a day after its last update, until the next', async () => {
  const { world, connect } = await startIngest();
  const partner = await connect([aLocation('1')]);
  await partner.pull();
  const pump = world.db.doc('stations/pump');
  await pump.set({
    ...(await partner.station('1')),
    id: 'pump',
    kind: 'fuel',
    source: 'staff',
    networkId: null,
  });

  await world.advance(23 * HOUR, { jobs: true });
  expect((await world.read(pump.path)).unseen).toBe(false);
  await world.advance(HOUR, { jobs: true });
  expect((await world.read(pump.path)).unseen).toBe(true);
  await pump.update({ updatedAt: world.clock.now() });
  await world.advance(10 * MINUTE, { jobs: true });
  expect((await world.read(pump.path)).unseen).toBe(false);
});
