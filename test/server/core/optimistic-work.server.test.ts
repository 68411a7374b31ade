import { collection } from '@urjapath/functions/core/collection';
import {
  readVersions,
  runOnVersions,
  runOptimistically,
} from '@urjapath/functions/core/optimistic-work';
import type { Work } from '@urjapath/functions/core/work';
import { afterAll, expect, test } from 'vitest';
import { metered } from '../../support/meter';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

const counters = collection<{ id: string; count: number }>('counters');

const setCount = (id: string, count: number) => counters.in(world.db).doc(id).set({ id, count });
const getCount = async (id: string) => (await counters.read(world.db, id))?.count;

async function incrementEachCounter(work: Work, ids: string[]) {
  for (const id of ids)
    work.put(counters, { id, count: (await work.need(counters, id)).count + 1 });
}

function incrementCounters(id: string, ...otherIds: string[]) {
  const steps = (work: Work) => incrementEachCounter(work, [id, ...otherIds]);
  return runOptimistically(world.server, `counters/${id}`, steps, id);
}

/** Reads the counters at 0, and returns a function that increments those versions. */
async function prepareIncrement(ids: string[]) {
  await Promise.all(ids.map((id) => setCount(id, 0)));
  const versions = await readVersions(
    world.server,
    ids.map((id) => `counters/${id}`),
  );
  return () =>
    runOnVersions(world.server, versions, (work) => incrementEachCounter(work, ids), 'key');
}

test('rewriting the document that this instance wrote last costs no read', async () => {
  await setCount('own', 0);
  await incrementCounters('own');
  expect(await metered(() => incrementCounters('own'))).toMatchObject({ reads: 0, writes: 1 });
  expect(await getCount('own')).toBe(2);
});

test('another writer’s change is not lost', async () => {
  await setCount('shared', 0);
  await incrementCounters('shared');
  await setCount('shared', 10);
  await incrementCounters('shared');
  expect(await getCount('shared')).toBe(11);
});

test('steps that touch a second document commit once', async () => {
  await Promise.all([setCount('first', 0), setCount('second', 0)]);
  await incrementCounters('first', 'second');
  expect([await getCount('first'), await getCount('second')]).toEqual([1, 1]);
});

test('current versions are rewritten without another read', async () => {
  const increment = await prepareIncrement(['left', 'right']);
  expect(await metered(increment)).toMatchObject({ reads: 0, writes: 2 });
});

test('one stale version makes all the steps run once on the latest documents', async () => {
  const increment = await prepareIncrement(['current', 'stale']);
  await setCount('stale', 10);
  await increment();
  expect([await getCount('current'), await getCount('stale')]).toEqual([1, 11]);
});
