import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  calculateLineAmounts,
  closeStatement,
  createAccount,
  draftCommissionInvoice,
  postToAccount,
  readCdrCost,
  sumLineAmounts,
} from '.';
import { KARNATAKA_SELLER, MAHARASHTRA_BUSINESS } from '../../../../test/support/invoices';
import { taxesOf } from '../invoices';
import { flatBill } from '../money';
import { istMidnight } from '../time';

const NOW = istMidnight('2030-01-09');

const buildPurchase = (at = NOW) => ({ status: 'completed', createdAt: at, closedAt: at }) as const;

test('a full refund reverses every deduction of its sale', () => {
  const percent = fc.integer({ min: 0, max: 5000 }).map((basisPoints) => basisPoints / 100);
  const property = fc.property(fc.integer({ min: 1, max: 5000_00 }), percent, (paise, rate) => {
    const supply = { purchase: buildPurchase(), bill: flatBill('energy', paise, 18) };
    const total = sumLineAmounts(
      calculateLineAmounts({ ...supply, sign: 1 }, rate),
      calculateLineAmounts({ ...supply, sign: -1 }, rate),
    );
    expect(total).toEqual(sumLineAmounts({ sales: paise, refunds: -paise }));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['2024-07-09', -10_00],
  ['2024-07-10', -5_00],
])('a sale on %s takes that day’s rate of TCS', (date, expected) => {
  const supply = {
    purchase: buildPurchase(istMidnight(date)),
    bill: flatBill('energy', 1180_00, 18),
  };
  expect(calculateLineAmounts({ ...supply, sign: 1 }, 0).tcs).toBe(expected);
});

describe('a statement’s period', () => {
  const amounts = sumLineAmounts({ sales: 1 });

  test('reaches back to sales from before the books opened', () => {
    const { open } = postToAccount(createAccount('a'), amounts, istMidnight('2029-11-07'), NOW);
    expect(open?.period).toEqual({ from: '2029-11-05', to: '2030-01-13' });
  });

  test('starts after the previous one when the cycle changes', () => {
    const account = { ...createAccount('a'), cycle: 'month', closedThrough: '2030-01-06' } as const;
    const { open } = postToAccount(account, amounts, NOW, 0);
    expect(open?.period).toEqual({ from: '2030-01-07', to: '2030-01-31' });
  });
});

test('returned commission gets a credit note, with IGST for an operator in another state', () => {
  const amounts = sumLineAmounts({ commission: 100_00, commissionGst: 18_00 });
  const parties = { platform: KARNATAKA_SELLER, operator: MAHARASHTRA_BUSINESS };
  const { statement } = closeStatement(
    postToAccount(createAccount('a'), amounts, NOW, 0),
    parties,
    NOW,
  );

  const note = draftCommissionInvoice(statement)!;

  expect(note.form).toBe('credit_note');
  expect(taxesOf(note)).toEqual([{ name: 'IGST', percent: 18, amountPaise: 18_00 }]);
});

test.each([
  [{ excl_vat: 100, incl_vat: 112 }, 112_00],
  [{ excl_vat: '100' }, 118_00],
  [{ before_taxes: 100, taxes: [{ amount: 2.5 }, { amount: 2.5 }] }, 105_00],
  [undefined, undefined],
])('a CDR with the total_cost %j claims %s paise', (totalCost, expected) => {
  const cdr = {
    id: 'cdr-1',
    start_date_time: '2030-01-07T04:30:00Z',
    end_date_time: '2030-01-07T05:00:00Z',
    total_energy: 5,
    total_cost: totalCost,
  };
  expect(readCdrCost(cdr)?.costPaise).toBe(expected);
});
