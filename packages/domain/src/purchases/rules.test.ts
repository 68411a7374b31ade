import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../time';
import { amountToKeep, getReceiptTime, nextPaymentPoll, type Purchase } from '.';

test.each([
  [118_00, 118_00],
  [199_00, 199_00],
  [199_01, 199_00],
  [199_99, 199_00],
  [200_00, 200_00],
  [283_20, 200_00],
])('of ₹200, a cost of %i paise keeps %i', (cost, kept) => {
  expect(amountToKeep(200_00, cost, 100)).toBe(kept);
});

test('we never keep more than the cost, and never leave a refund too small to send', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 1000 }), fc.nat(1200), (held, cost) => {
      const kept = amountToKeep(held, cost, 100);
      expect(kept).toBeLessThanOrEqual(Math.min(held, cost));
      expect(kept).toBeGreaterThan(Math.min(held, cost) - 100);
      expect(held === kept || held - kept >= 100).toBe(true);
    }),
    { seed: 82, numRuns: 500 },
  );
});

test('an open payment is polled each minute while it can pay, and last after three days', () => {
  const polls: number[] = [];
  for (let at = nextPaymentPoll(0, 0); at !== null; at = nextPaymentPoll(0, at)) polls.push(at);
  expect(polls.filter((at) => at <= 10 * MINUTE)).toHaveLength(10);
  expect(polls.at(-1)).toBe(3 * DAY);
  expect(polls.length).toBeLessThan(20);
});

test.each([
  ['a charge by its start', { timeline: [{ status: 'charging', at: 3 }], closedAt: 4 }, 3],
  ['a fill by when it was recorded', { closedAt: 4 }, 4],
  ['an open order by its payment', { closedAt: null }, 2],
])('a receipt dates %s, not by its slot', (_name, fields, expected) => {
  const purchase = { createdAt: 1, paidAt: 2, serviceAt: 9, timeline: [], ...fields };
  expect(getReceiptTime(purchase as unknown as Purchase)).toBe(expected);
});
