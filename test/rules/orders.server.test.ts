import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { accountPolicy } from '@urjapath/domain/policy';
import { orderGroups } from '@urjapath/domain/purchases';
import { HOUR } from '@urjapath/domain/time';
import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { afterAll, expect, test } from 'vitest';
import { ordersQuery, type OrderListName } from '../../apps/mobile/src/services/order-queries';
import { constraintsOf } from '../../apps/mobile/src/services/query-spec';
import { startRules } from '../support/rules';
import { startWorld } from '../support/world';

const world = await startWorld();
const rules = await startRules(world.projectId);
afterAll(async () => {
  await rules.close();
  await world.close();
});

const [me, other, guest] = [rules.user('me'), rules.user('other'), rules.guest()];
await rules.seed({
  'purchases/mine': { userId: 'me' },
  'purchases/guests': { userId: null, guestKey: 'key' },
  'sessions/mine': { userId: 'me', guestViewUntil: null },
  'sessions/guests': { userId: null, guestViewUntil: Date.now() + HOUR },
  'sessions/lapsed': { userId: null, guestViewUntil: Date.now() - 1 },
});

test.each(['purchases', 'sessions'])(
  '%s are listed only by their owner, and written by no client',
  async (path) => {
    await assertSucceeds(me.doc(`${path}/mine`).get());
    await assertSucceeds(me.collection(path).where('userId', '==', 'me').get());
    for (const db of [other, guest]) {
      await assertFails(db.doc(`${path}/mine`).get());
      await assertFails(db.collection(path).where('userId', '==', 'me').get());
    }
    for (const db of [me, guest]) {
      await assertFails(db.collection(path).get());
      await assertFails(db.collection(path).where('userId', '==', null).get());
      await assertFails(db.doc(`${path}/new`).set({ userId: 'me' }));
      await assertFails(db.doc(`${path}/guests`).update({ userId: 'me' }));
      await assertFails(db.doc(`${path}/mine`).update({ paidPaise: 1 }));
      await assertFails(db.doc(`${path}/mine`).delete());
    }
  },
);

test('a guest gets their session by its id, for a limited time, and nothing else', async () => {
  await assertSucceeds(guest.doc('sessions/guests').get());
  await assertFails(guest.doc('sessions/lapsed').get());
  await assertFails(
    guest
      .collection('sessions')
      .where('guestViewUntil', '>', Date.now() + HOUR / 2)
      .get(),
  );
  await assertFails(guest.doc('purchases/guests').get());
});

test('opening Orders reads as many documents with 50 past orders as with 5,000', async () => {
  const db = rules.user('regular');

  async function addPastOrders(from: number, until: number) {
    for (let first = from; first < until; first += 500) {
      const batch = world.db.batch();
      for (let at = first + 1; at <= Math.min(first + 500, until); at += 1) {
        const order = {
          userId: 'regular',
          group: 'past',
          hasSession: true,
          serviceAt: at,
          paidAt: at,
        };
        batch.set(world.db.doc(`purchases/past-${at}`), order);
      }
      await batch.commit();
    }
  }

  async function open(list: OrderListName) {
    const spec = ordersQuery('regular', list);
    const constraints = constraintsOf<QueryConstraint>(spec, { where, orderBy, limit });
    return (await getDocs(query(collection(db, spec.path), ...constraints))).docs.map(
      ({ id }) => id,
    );
  }
  const openTab = async () => (await Promise.all(orderGroups.map(open))).flat();

  await addPastOrders(0, 50);
  expect(await openTab()).toHaveLength(accountPolicy.ordersPerPage);
  await addPastOrders(50, 5000);
  const read = await openTab();
  expect(read).toHaveLength(accountPolicy.ordersPerPage);
  expect(read[0]).toBe('past-5000');
  expect([await open('sessions'), await open('payments')]).toEqual([read, read]);
});
