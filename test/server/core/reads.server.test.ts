import { collection } from '@urjapath/functions/core/collection';
import { Work } from '@urjapath/functions/core/work';
import { Transaction } from 'firebase-admin/firestore';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { metered } from '../../support/meter';
import { startWorld } from '../../support/world';

const items = collection<{ id: string }>('items');

const world = await startWorld();
afterAll(world.close);
afterEach(() => void vi.restoreAllMocks());
await Promise.all(['a', 'b'].map((id) => world.db.doc(`items/${id}`).set({ id })));

test('concurrent reads in a transaction share one round trip', async () => {
  const getAll = vi.spyOn(Transaction.prototype, 'getAll');
  const documents = await Work.run(world.server, (work) =>
    Promise.all(['b', 'missing', 'a'].map((id) => work.get(items, id))),
  );
  expect(documents).toEqual([{ id: 'b' }, null, { id: 'a' }]);
  expect(getAll).toHaveBeenCalledTimes(1);
});

test('an unlocked document is read once per transaction', async () => {
  const { reads } = await metered(() =>
    Work.run(world.server, async (work) => {
      await work.getUnlocked(items, 'a');
      await work.getUnlocked(items, 'a');
    }),
  );
  expect(reads).toBe(1);
});

test('a read after the transaction has ended is rejected', async () => {
  const endedWork = await Work.run(world.server, async (work) => work);
  await expect(endedWork.get(items, 'a')).rejects.toThrow('the transaction has ended');
});
