import { seedHistory } from '@urjapath/dev-server/sample/history/index';
import { sumBy } from '@urjapath/domain/groups';
import { getRecentDays } from '@urjapath/domain/office';
import { afterAll, expect, test } from 'vitest';
import { findDiscrepancies } from '../../support/books';
import { startExampleWorld } from '../../support/examples/world';

const world = await startExampleWorld();
afterAll(world.close);
await seedHistory(world.server, { providers: world.hub.providers, dayCount: 15 });
await world.advance(0, { jobs: true });
const admin = await world.staff('admin');

test('the sample history reconciles, with the payment providers too', async () => {
  expect(await findDiscrepancies(world.server)).toEqual([]);
});

test('Overview shows the revenue that the statements pay for', async () => {
  const input = { operatorId: 'palash', range: getRecentDays(30, world.now()) };
  const { days } = await admin.call('staff.totals', input);

  const entries = (await world.list('statementEntries')).filter(
    (entry) => entry.operatorId === 'palash',
  );
  const expectedPaise = sumBy(
    entries,
    ({ amounts }) => amounts.sales + amounts.fees + amounts.refunds,
  );
  expect(expectedPaise).toBeGreaterThan(0);
  expect(sumBy(days, (day) => day.revenuePaise)).toBe(expectedPaise);
});

test('only an operator’s latest statement is unpaid', async () => {
  const { items } = await admin.call('staff.statement.list', { operatorId: 'palash' });
  const [latest, ...earlier] = items.map(({ payouts }) => payouts[0]?.status);
  expect([latest, ...new Set(earlier)]).toEqual(['due', 'paid']);
});

test('every charging station has a reliability score', async () => {
  const stations = (await world.list('stations')).filter(({ kind }) => kind === 'charging');
  expect(new Set(stations.map(({ reliabilityScore }) => typeof reliabilityScore))).toEqual(
    new Set(['number']),
  );
});
