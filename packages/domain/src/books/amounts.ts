import { sumBy } from '../groups';
import { getTaxableValue, toPaise, toRupees, type Bill, type Paise } from '../money';
import { booksPolicy } from '../policy';
import type { Purchase } from '../purchases';
import type { Instant } from '../time';
import { statementLines, type LineAmounts, type RateSchedule } from './model';

/** The percentage in force at `at`, or 0 before the first. */
export function getRate(schedule: RateSchedule, at: Instant): number {
  return schedule.filter(({ from }) => from <= at).at(-1)?.percent ?? 0;
}

/** Rounds half away from zero, so a full refund reverses its sale exactly. */
function calculateShare(amount: Paise, percent: number): Paise {
  return toPaise(toRupees(amount).times(percent).div(100));
}

/** Adds up `parts` field by field. A missing field counts as 0. */
export function sumFields<Field extends string>(
  fields: readonly Field[],
  parts: Partial<Record<NoInfer<Field>, number>>[],
): Record<Field, number> {
  const sums = fields.map((field) => [field, sumBy(parts, (part) => part[field] ?? 0)]);
  return Object.fromEntries(sums) as Record<Field, number>;
}

export function sumLineAmounts(...parts: Partial<LineAmounts>[]): LineAmounts {
  return sumFields(statementLines, parts);
}

export function getNetAmount(amounts: LineAmounts): Paise {
  return sumBy([...statementLines], (line) => amounts[line]);
}

/** Money that was kept (`sign` 1) or later refunded (`sign` -1), with its invoice's or note's bill. */
export interface Supply {
  purchase: Pick<Purchase, 'status' | 'createdAt' | 'closedAt'>;
  bill: Bill;
  sign: 1 | -1;
}

/** A refund reverses the deductions at the rates of its sale. */
export function calculateLineAmounts(supply: Supply, commissionPercent: number): LineAmounts {
  const { purchase, bill, sign } = supply;
  const getTaxRate = (tax: keyof typeof booksPolicy.taxRates) =>
    getRate(booksPolicy.taxRates[tax], purchase.closedAt ?? purchase.createdAt);
  const incomeLine = purchase.status === 'completed' ? 'sales' : 'fees';
  const commission = calculateShare(-sign * bill.netPaise, commissionPercent);
  return sumLineAmounts({
    [sign > 0 ? incomeLine : 'refunds']: sign * bill.totalPaise,
    commission,
    commissionGst: calculateShare(commission, getTaxRate('commissionGst')),
    tcs: calculateShare(-sign * getTaxableValue(bill), getTaxRate('tcs')),
    tds: calculateShare(-sign * bill.totalPaise, getTaxRate('tds')),
  });
}
