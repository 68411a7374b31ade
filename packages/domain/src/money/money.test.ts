import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { capBill, flatBill, formatRupees, makeBill, toPaise, withGst } from '.';

const seeded = { seed: 118, numRuns: 300 };

const lines = fc.array(
  fc.record({
    code: fc.constant('energy' as const),
    rupees: fc.integer({ min: 0, max: 50_000_000 }).map((n) => new Big(n).div(10_000)),
    gstPercent: fc.constantFrom(0, 5, 18),
    taxIncluded: fc.boolean(),
  }),
  { minLength: 1, maxLength: 6 },
);

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [2360, '₹23.60'],
  [1_000_00, '₹1,000'],
  [1_23_456_00, '₹1,23,456'],
  [1_23_45_678_90, '₹1,23,45,678.90'],
  [-82_00, '−₹82'],
])('%i paise read %s', (amount, text) => {
  expect(formatRupees(amount)).toBe(text);
});

test('₹100 of energy is billed at ₹118, whether tax is added or included', () => {
  const totals = { netPaise: 100_00, taxPaise: 18_00, totalPaise: 118_00 };
  expect(makeBill([{ code: 'energy', rupees: 100, gstPercent: 18 }])).toMatchObject(totals);
  expect(flatBill('energy', 118_00, 18)).toMatchObject(totals);
});

test('a total is the exact sum, rounded once', () => {
  fc.assert(
    fc.property(lines, (exact) => {
      const sum = exact.reduce(
        (total, line) =>
          total.plus(line.taxIncluded ? line.rupees : withGst(line.rupees, line.gstPercent)),
        new Big(0),
      );
      const bill = makeBill(exact);
      expect(bill.totalPaise).toBe(toPaise(sum));
      expect(bill.lines.filter((line) => line.gstPercent === 0 && line.taxPaise !== 0)).toEqual([]);
    }),
    seeded,
  );
});

test('a capped bill comes to exactly the cap, and keeps what was delivered', () => {
  fc.assert(
    fc.property(lines, fc.nat(5000_00), (exact, limit) => {
      const bill = makeBill(exact);
      const capped = capBill(bill, limit);
      expect(capped.totalPaise).toBe(Math.min(limit, bill.totalPaise));
      expect(capped.lines.slice(0, bill.lines.length)).toEqual(bill.lines);
    }),
    seeded,
  );
});
