import { assertFails } from '@firebase/rules-unit-testing';
import { settingsOf } from '@urjapath/domain/trips';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startRules, type Rules } from '../support/rules';
import { tripTo } from '../trips/builders';

const PATH = 'users/owner/trips/one';
const trip = { ...settingsOf(tripTo([300, 0])), id: 'one', savedAt: 1 };
let rules: Rules;

beforeAll(async () => {
  rules = await startRules();
  await rules.seed({
    'roads/current': { partIds: ['a'] },
    'roadParts/a': { id: 'a' },
    'access/gone': { erased: true },
  });
});

afterAll(() => rules.close());

test('a saved trip is read and written only by its owner', async () => {
  const owner = rules.user('owner');
  await owner.doc(PATH).set(trip);
  await owner.doc(PATH).update({ minPercent: 10 });
  expect((await owner.collection('users/owner/trips').get()).size).toBe(1);

  for (const other of [rules.guest(), rules.user('other'), await rules.staff('admin', 'admin')]) {
    await assertFails(other.doc(PATH).get());
    await assertFails(other.collection('users/owner/trips').get());
    await assertFails(other.doc(PATH).set(trip));
    await assertFails(other.doc(PATH).delete());
  }
  await owner.doc(PATH).delete();
  await assertFails(rules.user('gone').doc('users/gone/trips/one').set(trip));
});

test.each([
  { id: 'two' },
  { extra: true },
  { startPercent: 101 },
  { vehicleId: 7 },
  { origin: 'Pune' },
  { origin: { ...trip.origin, note: 'more' } },
  { destination: { ...trip.destination, name: 'x'.repeat(101) } },
])('a saved trip with flaw %# is refused', async (flaw) => {
  await assertFails(
    rules
      .user('owner')
      .doc(PATH)
      .set({ ...trip, ...flaw }),
  );
});

test.each(['roads/current', 'roadParts/a'])('%s belongs to the server alone', async (path) => {
  for (const client of [rules.guest(), rules.user('owner'), await rules.staff('admin', 'admin')]) {
    await assertFails(client.doc(path).get());
    await assertFails(client.doc(path).set({}));
    await assertFails(client.doc(path).delete());
  }
});
