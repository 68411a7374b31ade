import { collection } from '@urjapath/functions/core/collection';
import { runOptimistically } from '@urjapath/functions/core/optimistic-work';
import type { Work } from '@urjapath/functions/core/work';
import { afterAll, expect, test } from 'vitest';
import { metered } from '../../support/meter';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

const counters = collection<{ id: string; count: number }>('counters');

const setCount = (id: string, count: number) => counters.in(world.db).doc(id).set({ id, count });
const getCount = async (id: string) => (await counters.read(world.db, id))?.count;

function incrementCounters(id: string, ...otherIds: string[]) {
  async function incrementEachCounter(work: Work) {
    for (const counterId of [id, ...otherIds]) {
      work.put(counters, {
        id: counterId,
        count: (await work.need(counters, counterId)).count + 1,
      });
    }
  }
  return runOptimistically(world.server, `counters/${id}`, incrementEachCounter, id);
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
