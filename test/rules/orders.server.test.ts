import { assertFails } from '@firebase/rules-unit-testing';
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

test('guest sessions cannot be listed by their expiry time', async () => {
  const sessions = rules.guest().collection('sessions');
  await assertFails(sessions.where('guestViewUntil', '>', Date.now() + HOUR).get());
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
