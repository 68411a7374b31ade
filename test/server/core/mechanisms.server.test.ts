import { DAY, MINUTE } from '@urjapath/domain/time';
import { collection } from '@urjapath/functions/core/collection';
import { deadline } from '@urjapath/functions/core/deadlines';
import { sweep } from '@urjapath/functions/core/sweep';
import { task } from '@urjapath/functions/core/outbox';
import { Work } from '@urjapath/functions/core/work';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../support/world';

const timers = collection<{ id: string; rings: number; dueAt: number | null }>('timers');
let brokenTimer = '';
const ringing = deadline(timers, async (work, timer) => {
  if (timer.id === brokenTimer) throw new Error('broken');
  work.put(timers, { ...timer, rings: timer.rings + 1, dueAt: null });
});

const tries = { repeatable: 0, single: 0 };
let working = false;
const [repeatable, single] = (['repeatable', 'single'] as const).map((name) =>
  task<null>({
    name,
    retry: name === 'repeatable',
    async run() {
      tries[name] += 1;
      if (!working) throw new Error('down');
      return 'done';
    },
  }),
);

const world = await startWorld({
  features: [{ deadlines: [ringing], tasks: [repeatable!, single!] }],
});
afterAll(world.close);

const setTimers = (...ids: string[]) =>
  Work.run(world.server, async (work) => {
    for (const id of ids) work.put(timers, { id, rings: 0, dueAt: work.now });
  });
const rings = async (id: string) => (await world.read(`timers/${id}`)).rings;
const attentionKinds = async () => (await world.list('attention')).map(({ kind }) => kind);

test('a transaction that throws writes nothing and sends nothing', async () => {
  const doomed = Work.run(world.server, async (work) => {
    work.put(timers, { id: 'never', rings: 0, dueAt: null });
    repeatable!.enqueue(work, null);
    throw new Error('no');
  });
  await expect(doomed).rejects.toThrow('no');
  expect(await timers.read(world.db, 'never')).toBeNull();
  expect(tries.repeatable).toBe(0);
});

test('a sweep that runs out of time leaves the rest to the next', async () => {
  await setTimers('late');
  expect(await sweep(world.server, 0)).toMatchObject({ advanced: 0, finished: false });
  expect(await sweep(world.server)).toMatchObject({ advanced: 1, finished: true });
});

test('overlapping sweeps take a step once', async () => {
  await setTimers('shared');
  await Promise.all([sweep(world.server), sweep(world.server)]);
  expect(await rings('shared')).toBe(1);
});

test('a record whose step fails holds up no other, and shows until it passes', async () => {
  brokenTimer = 'bad';
  await setTimers('bad', 'good');
  await world.advance(0);
  expect(await rings('good')).toBe(1);
  expect(await attentionKinds()).toEqual(['deadline_failing']);
  expect(world.takeErrors()).toHaveLength(1);
  brokenTimer = '';
  await world.advance(0);
  expect(await attentionKinds()).toEqual([]);
});

test('the outbox retries only what is safe, and shows what keeps failing', async () => {
  await Work.run(world.server, async (work) => {
    repeatable!.enqueue(work, null);
    single!.enqueue(work, null);
  });
  for (let round = 0; round < 3; round += 1) await world.advance(10 * MINUTE);
  expect(tries).toEqual({ repeatable: 4, single: 1 });
  expect(await attentionKinds()).toEqual(['task_failing']);
  working = true;
  await world.advance(DAY);
  expect(await world.list('outbox')).toEqual([]);
  expect(await attentionKinds()).toEqual([]);
});
