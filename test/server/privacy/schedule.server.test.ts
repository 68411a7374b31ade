import { privacyPolicy } from '@urjapath/domain/policy';
import { DAY } from '@urjapath/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { TestUser } from '../../support/callers';
import { PHOTO } from '../../support/photos';
import { stockProduct } from '../../support/shop';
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

async function shipOrder(driver: TestUser): Promise<string> {
  const purchaseId = await placeOrder(driver);
  const tracking = { courier: 'Test courier', number: 'T1', url: null };
  await admin.call('staff.goods.dispatch', { purchaseId, tracking });
  return purchaseId;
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

test('erasure waits for a shipped order', async () => {
  const driver = await createDriverAwaitingDeletion();
  const purchaseId = await shipOrder(driver);
  await world.advance(undoWindow);
  expect(await hasProfile(driver)).toBe(true);

  await admin.call('staff.goods.deliver', { purchaseId });
  await world.advance(lookAgainAfter);

  expect(await hasProfile(driver)).toBe(false);
});

test('staff are told about an order that keeps blocking erasure', async () => {
  const purchaseId = await shipOrder(await createDriverAwaitingDeletion());
  await world.advance(askStaffAfter);
  expect(await world.list('attention')).toContainEqual(
    expect.objectContaining({ kind: 'deletion_waiting', purchaseId }),
  );
});

test('an order that never ends cannot delay erasure past 30 days', async () => {
  const driver = await createDriverAwaitingDeletion();
  await shipOrder(driver);
  await world.advance(undoWindow);
  await world.advance(29 * DAY - undoWindow);
  expect(await hasProfile(driver)).toBe(false);
});

test('an undispatched order is cancelled and refunded before erasure', async () => {
  const driver = await createDriverAwaitingDeletion();
  const purchaseId = await placeOrder(driver);

  await world.advance(undoWindow);
  await world.settle();

  expect(await world.read(`purchases/${purchaseId}`)).toMatchObject({
    userId: driver.userId,
    status: 'cancelled',
    refunds: [{ amountPaise: 1180_00, status: 'succeeded' }],
  });
  await world.advance(lookAgainAfter);
  expect(await hasProfile(driver)).toBe(false);
});

test('a parcel that has not arrived by the last day is refunded', async () => {
  const purchaseId = await shipOrder(await createDriverAwaitingDeletion());

  await world.advance(waitAtMost);
  await world.settle();

  expect(await world.read(`purchases/${purchaseId}`)).toMatchObject({
    userId: null,
    refunds: [{ amountPaise: 1180_00, status: 'succeeded' }],
  });
});

test('the last admin cannot request deletion', async () => {
  await expect(admin.call('privacy.requestDeletion', {})).rejects.toThrow('last_admin');
});

test('an admin who awaits deletion does not count as a successor', async () => {
  const colleague = await world.staff('admin');
  onTestFinished(async () => {
    await admin.call('staff.member.revoke', {
      userId: colleague.userId,
      role: 'admin',
      reason: 'Left',
    });
  });
  await colleague.call('privacy.requestDeletion', {});
  await expect(admin.call('privacy.requestDeletion', {})).rejects.toThrow('last_admin');
});

test('a deletion is cancelled if its user has since become the last admin', async () => {
  const { userId } = await world.staff('admin');
  await admin.call('privacy.requestDeletion', {});
  await admin.call('staff.member.revoke', { userId, role: 'admin', reason: 'Left' });
  await world.advance(undoWindow);
  expect(await admin.call('privacy.status', {})).toMatchObject({ deletion: null });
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
