import { collection } from '@urjapath/functions/core/collection';
import { deleteInOrder } from '@urjapath/functions/core/delete-in-order';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorld } from '../../support/world';

test('documents that exceed the commit size are deleted in several commits', async () => {
  const { db, list, close } = await startWorld();
  onTestFinished(close);
  const documents = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id, content: 'x'.repeat(900_000) }));
  for (const document of documents) await db.doc(`queue/${document.id}`).set(document);
  const createBatch = vi.spyOn(db, 'batch');

  await deleteInOrder(db, collection('queue'), documents);

  expect(createBatch).toHaveBeenCalledTimes(2);
  expect(await list('queue')).toEqual([]);
});
