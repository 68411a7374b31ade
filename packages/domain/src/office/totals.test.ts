import { expect, test } from 'vitest';
import type { Session } from '../charging';
import { getSessionTotals, sumTotals } from './totals';

test.each([
  ['timeout', 1],
  ['rejected', 1],
  ['unpaid', 0],
  ['cancelled', 0],
  ['not_plugged_in', 0],
])('a session that failed as %s counts as %i failed starts', (failure, expectedCount) => {
  const totals = sumTotals([getSessionTotals({ status: 'failed', failure } as Session)]);
  expect(totals.failedStartCount).toBe(expectedCount);
});
