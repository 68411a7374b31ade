import { assertFails } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, test } from 'vitest';
import { startRules, type Rules } from '../support/rules';

const SERVER_ONLY_PATHS = [
  'invoices/purchase-1',
  'invoiceSeries/series-1',
  'billingDetails/owner',
  'users/owner/months/2030-01',
  'deletions/owner',
];

let rules: Rules;
let clients: ReturnType<Rules['user']>[];

beforeAll(async () => {
  rules = await startRules();
  await rules.seed({
    ...Object.fromEntries(SERVER_ONLY_PATHS.map((path) => [path, { userId: 'owner' }])),
    'users/owner': { id: 'owner', deletionRequestedAt: 1 },
  });
  clients = [rules.guest(), rules.user('owner'), await rules.staff('admin', 'admin')];
});

afterAll(() => rules.close());

test.each(SERVER_ONLY_PATHS)('no client reads %s', async (path) => {
  for (const client of clients) {
    await assertFails(client.doc(path).get());
    await assertFails(client.doc(path).parent.where('userId', '==', 'owner').get());
  }
});

test.each(SERVER_ONLY_PATHS)('no client writes %s', async (path) => {
  for (const client of clients) {
    await assertFails(client.doc(path).parent.add({ userId: 'owner' }));
    await assertFails(client.doc(path).update({ number: 'UT/2930/000001' }));
    await assertFails(client.doc(path).delete());
  }
});

test('a user cannot write their own deletionRequestedAt', async () => {
  await assertFails(rules.user('owner').doc('users/owner').update({ deletionRequestedAt: null }));
});
