import { SECOND } from '@urjapath/domain/time';
import type { Deadline } from '@urjapath/functions/core/server';
import { sweep, sweepWindow } from '@urjapath/functions/core/sweep';
import { createFunctions } from '@urjapath/functions/create-functions';
import { afterAll, expect, test, vi } from 'vitest';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

const runningServer = { ...world.server, clock: { now: Date.now } };

async function storeRecords(path: string, records: Record<string, object>) {
  const batch = world.db.batch();
  for (const [id, record] of Object.entries(records))
    batch.set(world.db.doc(`${path}/${id}`), record);
  await batch.commit();
}

test('a partner that hangs with 200 records due delays no other partner', async () => {
  const backlog = Array.from({ length: 200 }, (_, index) => [index, { partnerId: 'a', dueAt: 1 }]);
  await storeRecords('calls', {
    ...Object.fromEntries(backlog),
    other: { partnerId: 'b', dueAt: 2 },
  });
  let release!: () => void;
  const otherAdvanced = new Promise<void>((resolve) => (release = resolve));
  const advance: Deadline['advance'] = async (_server, id) =>
    id === 'other' ? release() : otherAdvanced;

  const report = await sweep(world.server, undefined, [{ path: 'calls', advance }]);
  expect(report.advanced).toBe(201);
});

test('a scheduled sweep returns while a step still hangs', async () => {
  await storeRecords('hanging', { record: { dueAt: 1 } });
  const polled = [{ path: 'hanging', advance: () => new Promise<void>(() => {}) }];
  const until = Date.now() + SECOND;
  const report = await sweepWindow(runningServer, { polled, timed: [], until, returnBy: until });
  expect(report.finished).toBe(false);
});

test('a scheduled sweep waits for a timed record that is stored after it began', async () => {
  const advance = vi.fn(async () => Date.now());
  const timed = [{ path: 'timed', advance: async () => void (await advance()) }];
  const until = Date.now() + 5 * SECOND;
  const sweeping = sweepWindow(runningServer, { polled: [], timed, until, returnBy: until });
  const dueAt = Date.now() + SECOND;
  await storeRecords('timed', { soon: { dueAt }, later: { dueAt: until + SECOND } });
  await sweeping;
  expect(advance).toHaveBeenCalledOnce();
  expect(await advance.mock.results[0]!.value).toBeGreaterThanOrEqual(dueAt);
});

test('each job has a scheduled function of its own', () => {
  const { jobs } = createFunctions(() => world.server).functions;
  expect(Object.keys(jobs)).toHaveLength(world.server.registry.jobs.length);
});
