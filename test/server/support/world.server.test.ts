import { snapshotDocuments } from '@urjapath/dev-server/launch/emulator-admin';
import { showcase } from '@urjapath/dev-server/sample/index';
import { expect, onTestFinished, test } from 'vitest';
import { startWorld } from '../../support/world';

test('the check of the books passes after a charge, and notices money that is not entered', async () => {
  const world = await startWorld({ networks: ['2.2.1'] });
  onTestFinished(world.close);
  const network = world.networks['2.2.1'];
  const guest = world.guest();
  const { stationId, connectorId } = showcase['2.2.1'];
  const order = {
    stationId,
    connectorId,
    amount: { paise: 20_000 },
    pay: { providerId: world.upi.id },
  };

  const { id } = await world.pay(await guest.call('charge.buy', order));
  await network.deliver(network.sessions()[0].id, 5);
  await guest.call('charge.stop', { purchaseId: id });
  await world.expectBooksToBalance();
  expect(world.upi.books()).toMatchObject({ receivedPaise: 20_000, returnedPaise: 8200 });

  world.upi.faults.dropWebhooks = true;
  await world.pay(await guest.call('charge.buy', order));
  await expect(world.expectBooksToBalance()).rejects.toThrow('the provider captured 20000 paise');
});

test('an error that the server logs fails the test', async () => {
  const world = await startWorld();
  world.server.log.error('Something broke');
  await expect(world.close()).rejects.toThrow('Something broke');
});

test('a snapshot undoes additions, changes and deletions at any depth, each time', async () => {
  const { db, projectId, list, close } = await startWorld();
  onTestFinished(close);
  await db.doc('sites/a').set({ size: 1 });
  await db.doc('sites/a/bays/1').set({ size: 2 });
  const restore = await snapshotDocuments(projectId);

  for (const size of [3, 4]) {
    await db.doc('sites/a').update({ size, extra: true });
    await db.doc('sites/a/bays/1').delete();
    await db.doc('sites/a/bays/2').set({ size });
    await restore();
    expect([await list('sites'), await list('sites/a/bays')]).toEqual([
      [{ size: 1 }],
      [{ size: 2 }],
    ]);
  }
});
