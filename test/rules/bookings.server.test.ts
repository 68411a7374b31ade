import { assertFails } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startRules, type Rules } from '../support/rules';

const SLOTS = 'stations/plaza/slots';
let rules: Rules;

beforeAll(async () => {
  rules = await startRules();
  await rules.seed({
    'bookings/one': { userId: 'owner', stationId: 'plaza' },
    'swaps/one': { userId: 'owner', stationId: 'plaza' },
    [`${SLOTS}/2030-01-07`]: { taken: {} },
  });
});

afterAll(() => rules.close());

test.each(['bookings', 'swaps'])(
  '%s are read by their driver, and written by nobody',
  async (path) => {
    const owner = rules.user('owner');
    expect((await owner.doc(`${path}/one`).get()).exists).toBe(true);
    expect((await owner.collection(path).where('userId', '==', 'owner').get()).size).toBe(1);
    await assertFails(owner.collection(path).get());
    await assertFails(owner.doc(`${path}/one`).update({ excused: true }));
    await assertFails(owner.doc(`${path}/one`).delete());
    await assertFails(owner.doc(`${path}/two`).set({ userId: 'owner' }));

    const attendant = await rules.staff('attendant', 'attendant', { stationIds: ['plaza'] });
    for (const other of [rules.guest(), rules.user('other'), attendant]) {
      await assertFails(other.doc(`${path}/one`).get());
      await assertFails(other.collection(path).where('stationId', '==', 'plaza').get());
    }
  },
);

test('a driver can wait for a swap record that does not exist yet', async () => {
  expect((await rules.user('owner').doc('swaps/later').get()).exists).toBe(false);
});

test("anyone can read a day's availability, and nobody can list or change it", async () => {
  expect((await rules.guest().doc(`${SLOTS}/2030-01-07`).get()).exists).toBe(true);
  expect((await rules.guest().doc(`${SLOTS}/2030-01-08`).get()).exists).toBe(false);
  await assertFails(rules.guest().collection(SLOTS).get());
  await assertFails(rules.user('owner').doc(`${SLOTS}/2030-01-07`).set({ taken: {} }));
});
