import { assertFails } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startRules, type Rules } from '../support/rules';

const ownersOnly = ['goodsOrders', 'careRequests', 'tickets', 'users/owner/rewards'];
const serverOnly = ['photos', 'products'];
const all = [...ownersOnly, ...serverOnly];
let rules: Rules;

beforeAll(async () => {
  rules = await startRules();
  await rules.seed({
    ...Object.fromEntries(all.map((path) => [`${path}/one`, { userId: 'owner' }])),
    'tickets/of-guest': { userId: null, guestKey: 'key' },
    'users/owner': { id: 'owner', rewardPoints: 11 },
  });
});

afterAll(() => rules.close());

test.each(all)('%s are private, and only the server writes them', async (path) => {
  const owner = rules.user('owner');
  const others = [rules.guest(), rules.user('other'), await rules.staff('admin', 'admin')];
  if (ownersOnly.includes(path)) expect((await owner.doc(`${path}/one`).get()).exists).toBe(true);
  else await assertFails(owner.doc(`${path}/one`).get());

  for (const other of others) await assertFails(other.doc(`${path}/one`).get());
  for (const anyone of [owner, ...others]) {
    await assertFails(anyone.collection(path).get());
    await assertFails(anyone.doc(`${path}/two`).set({ userId: 'owner' }));
  }
  await assertFails(owner.doc(`${path}/one`).update({ state: 'completed' }));
  await assertFails(owner.doc(`${path}/one`).delete());
});

test("knowing the id of a guest's ticket is not enough", async () => {
  await assertFails(rules.guest().doc('tickets/of-guest').get());
  await assertFails(rules.user('other').doc('tickets/of-guest').get());
});

test('nobody sets their own points or the flags', async () => {
  await assertFails(rules.user('owner').doc('users/owner').update({ rewardPoints: 9999 }));
  const admin = await rules.staff('admin', 'admin');
  await assertFails(admin.doc('settings/platform').set({ flags: { rewards: true } }));
});
