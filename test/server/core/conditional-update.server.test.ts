import { updateIfUnchanged } from '@urjapath/functions/core/conditional-update';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

test('an unchanged document is updated', async () => {
  const reference = await world.db.collection('items').add({ key: 'first', accepted: false });
  const snapshot = await reference.get();

  expect(await updateIfUnchanged(snapshot, { accepted: true })).toBe(true);
  expect((await reference.get()).data()).toEqual({ key: 'first', accepted: true });
});

test('a document that changed after the snapshot is not updated', async () => {
  const reference = await world.db.collection('items').add({ key: 'first', accepted: false });
  const snapshot = await reference.get();
  await reference.update({ key: 'second' });

  expect(await updateIfUnchanged(snapshot, { accepted: true })).toBe(false);
  expect((await reference.get()).data()).toEqual({ key: 'second', accepted: false });
});
