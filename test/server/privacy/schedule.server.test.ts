import { privacyPolicy } from '@urjapath/domain/policy';
import { DAY } from '@urjapath/domain/time';
import { expect, test, vi } from 'vitest';
import type { TestUser } from '../../support/callers';
import { PHOTO } from '../../support/photos';
import { deliverGoods, stockProduct } from '../../support/shop';
import { admin, openShop, world } from '../shop/world';
import { fetchExportParts } from './export-pages';

const { undoWindow, lookAgainAfter, askStaffAfter, waitAtMost, lastPassAfter } = privacyPolicy;

openShop();

async function hasProfile({ userId }: TestUser): Promise<boolean> {
  return (await world.db.doc(`users/${userId}`).get()).exists;
}

async function createDriverAwaitingDeletion(): Promise<TestUser> {
  const driver = await world.driver();
  await driver.call('privacy.requestDeletion', {});
  return driver;
}

async function placeOrder(driver: TestUser): Promise<string> {
  const product = await stockProduct(world.db);
  return (await world.pay(await product.buy(driver))).id;
}

test('erasure starts exactly when the undo window ends', async () => {
  const driver = await createDriverAwaitingDeletion();
  await world.advance(undoWindow - 1);
  expect(await hasProfile(driver)).toBe(true);
  await world.advance(1);
  expect(await hasProfile(driver)).toBe(false);
});

test('a repeated request keeps the first date', async () => {
  const driver = await world.driver();
  const expectedStatus = await driver.call('privacy.requestDeletion', {});
  await world.advance(DAY);
  expect(await driver.call('privacy.requestDeletion', {})).toEqual(expectedStatus);
});

test('an undone deletion erases nothing', async () => {
  const driver = await createDriverAwaitingDeletion();
  await driver.call('privacy.undoDeletion', {});
  await world.advance(30 * DAY);
  expect(await hasProfile(driver)).toBe(true);
});

test('erasure waits for an open order', async () => {
  const driver = await createDriverAwaitingDeletion();
  const purchaseId = await placeOrder(driver);
  await world.advance(undoWindow);
  expect(await hasProfile(driver)).toBe(true);

  await deliverGoods(admin, purchaseId);
  await world.advance(lookAgainAfter);

  expect(await hasProfile(driver)).toBe(false);
});

test('staff are told about an order that keeps blocking erasure', async () => {
  const purchaseId = await placeOrder(await createDriverAwaitingDeletion());
  await world.advance(askStaffAfter);
  expect(await world.list('attention')).toContainEqual(
    expect.objectContaining({ kind: 'deletion_waiting', purchaseId }),
  );
});

test('an order that never ends cannot delay erasure past 30 days', async () => {
  const driver = await createDriverAwaitingDeletion();
  await placeOrder(driver);
  await world.advance(undoWindow);
  await world.advance(29 * DAY - undoWindow);
  expect(await hasProfile(driver)).toBe(false);
});

test('an order that outlives the account is still refunded', async () => {
  const driver = await createDriverAwaitingDeletion();
  const purchaseId = await placeOrder(driver);
  await world.advance(waitAtMost);

  await admin.call('staff.goods.cancel', { purchaseId, restock: true, reason: 'No address' });
  await world.settle();

  expect(await world.read(`purchases/${purchaseId}`)).toMatchObject({
    userId: null,
    refunds: [{ amountPaise: 1180_00, status: 'succeeded' }],
  });
});

test('an interrupted erasure is retried', async () => {
  const driver = await createDriverAwaitingDeletion();
  vi.spyOn(world.server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await world.advance(undoWindow);
  expect(world.takeErrors()).toHaveLength(1);

  await world.advance(lastPassAfter);

  expect(await hasProfile(driver)).toBe(false);
});

test('a ticket opened as a guest is erased with the account that adopted it', async () => {
  const guest = world.guest();
  await guest.call('ticket.open', { category: 'other', text: 'Call me back', photos: [PHOTO] });
  const driver = await world.driver({ guestSecret: guest.secret });
  await driver.call('purchase.adopt', {});
  await driver.call('privacy.requestDeletion', {});

  await world.advance(undoWindow);

  expect(await world.list('tickets')).toEqual([]);
  expect(await world.list('photos')).toEqual([]);
});

test('an export that spans pages returns each record once', async () => {
  const driver = await world.driver();
  const length = privacyPolicy.exportPageRecords + 1;
  const expectedIds = Array.from({ length }, (_, index) => `trip-${index}`).sort();
  await Promise.all(
    expectedIds.map((id) => world.db.doc(`users/${driver.userId}/trips/${id}`).set({ id })),
  );

  const trips = (await fetchExportParts(driver))
    .filter(({ section }) => section === 'profile.trips')
    .flatMap(({ records }) => records as { id: string }[]);
  expect(trips.map(({ id }) => id)).toEqual(expectedIds);
});
