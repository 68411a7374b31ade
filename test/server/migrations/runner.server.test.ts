import { randomUUID } from 'node:crypto';
import { collection } from '@urjapath/functions/core/collection';
import { runMigrations } from '@urjapath/functions/migrations/run';
import type { MigrationStep } from '@urjapath/functions/migrations/step';
import { GrpcStatus } from 'firebase-admin/firestore';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startWorld } from '../../support/world';

interface Item {
  id: string;
  visitCount: number;
}

const world = await startWorld();
afterAll(world.close);
afterEach(() => void vi.restoreAllMocks());

const runSteps = (...steps: MigrationStep<Item>[]) => runMigrations(world.server, { steps });

/** The step is not idempotent, so `visitCount` shows a skipped or repeated document. */
function createStep(path: string): MigrationStep<Item> {
  return {
    id: randomUUID(),
    collection: collection<Item>(path),
    pageSize: 2,
    migrate(work, item, parent) {
      work.put(parent, { ...item, visitCount: item.visitCount + 1 });
    },
  };
}

/** Creates the documents a to e, which make three pages. */
async function createItems(path: string = randomUUID()) {
  await Promise.all(
    [...'abcde'].map((id) => world.db.doc(`${path}/${id}`).set({ id, visitCount: 0 })),
  );
  return { path, step: createStep(path) };
}

async function getVisitCounts(path: string) {
  return (await world.list<Item>(path)).map(({ visitCount }) => visitCount);
}

function failOnceAt(step: MigrationStep<Item>, id: string, error = new Error('connection lost')) {
  let hasFailed = false;
  const migrate: typeof step.migrate = (work, item, parent) => {
    if (item.id !== id || hasFailed) return step.migrate(work, item, parent);
    hasFailed = true;
    throw error;
  };
  return { ...step, migrate };
}

/** Runs `write` after the first page has been listed, and before its transaction begins. */
function writeAfterListing(write: () => Promise<unknown>) {
  const runTransaction = world.db.runTransaction.bind(world.db);
  vi.spyOn(world.db, 'runTransaction').mockImplementationOnce(async (...args) => {
    await write();
    return runTransaction(...args);
  });
}

test('a step visits every document once, across pages', async () => {
  const { path, step } = await createItems();
  expect(await runSteps(step)).toEqual([{ id: step.id, status: 'completed', documentCount: 5 }]);
  expect(await getVisitCounts(path)).toEqual([1, 1, 1, 1, 1]);
});

test('a second run skips a completed step', async () => {
  const { path, step } = await createItems();
  await runSteps(step);
  expect(await runSteps(step)).toEqual([{ id: step.id, status: 'skipped', documentCount: 0 }]);
  expect(await getVisitCounts(path)).toEqual([1, 1, 1, 1, 1]);
});

test('a rescan visits the documents of a completed step again', async () => {
  const { path, step } = await createItems();
  await runSteps(step);
  await runMigrations(world.server, { steps: [step], rescan: true });
  expect(await getVisitCounts(path)).toEqual([2, 2, 2, 2, 2]);
});

test('a failure names the document, and commits nothing of its page', async () => {
  const { path, step } = await createItems();
  await expect(runSteps(failOnceAt(step, 'd'))).rejects.toThrow(
    `Migration ${step.id} failed at ${path}/d: connection lost`,
  );
  expect(await getVisitCounts(path)).toEqual([1, 1, 0, 0, 0]);
});

test('an interrupted step resumes after its last committed page', async () => {
  const { path, step } = await createItems();
  await expect(runSteps(failOnceAt(step, 'd'))).rejects.toThrow();
  expect(await runSteps(step)).toMatchObject([{ documentCount: 3 }]);
  expect(await getVisitCounts(path)).toEqual([1, 1, 1, 1, 1]);
});

test('a failure stops the later steps', async () => {
  const [first, second] = [await createItems(), await createItems()];
  await expect(runSteps(failOnceAt(first.step, 'a'), second.step)).rejects.toThrow();
  expect(await getVisitCounts(second.path)).toEqual([0, 0, 0, 0, 0]);
});

test('a page that is aborted by contention is retried', async () => {
  const { path, step } = await createItems();
  const aborted = Object.assign(new Error('contention'), { code: GrpcStatus.ABORTED });
  await runSteps(failOnceAt(step, 'd', aborted));
  expect(await getVisitCounts(path)).toEqual([1, 1, 1, 1, 1]);
});

test('a live update to a listed document is kept', async () => {
  const { path, step } = await createItems();
  writeAfterListing(() => world.db.doc(`${path}/a`).update({ visitCount: 10 }));
  await runSteps(step);
  expect(await getVisitCounts(path)).toEqual([11, 1, 1, 1, 1]);
});

test('a document that is deleted after it was listed stays deleted', async () => {
  const { path, step } = await createItems();
  writeAfterListing(() => world.db.doc(`${path}/b`).delete());
  await runSteps(step);
  expect(await getVisitCounts(path)).toEqual([1, 1, 1, 1]);
});

test('overlapping runs migrate each document once', async () => {
  const { path, step } = await createItems();
  writeAfterListing(() => expect(runSteps(failOnceAt(step, 'e'))).rejects.toThrow());
  await runSteps(step);
  expect(await getVisitCounts(path)).toEqual([1, 1, 1, 1, 1]);
});

test('a wildcard matches the subcollection of every parent, and no other of its name', async () => {
  const paths = ['owners/1/items', 'owners/2/items', 'items', 'others/1/items'];
  await Promise.all(paths.map((path) => createItems(path)));
  await runSteps(createStep('owners/*/items'));
  expect(await Promise.all(paths.map(getVisitCounts))).toEqual([
    [1, 1, 1, 1, 1],
    [1, 1, 1, 1, 1],
    [0, 0, 0, 0, 0],
    [0, 0, 0, 0, 0],
  ]);
});

test('two steps with one id are rejected', async () => {
  const step = createStep('items');
  await expect(runSteps(step, step)).rejects.toThrow(`Two migration steps have the id ${step.id}`);
});
