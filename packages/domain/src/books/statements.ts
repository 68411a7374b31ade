import type { LegalDetails } from '../flags';
import { gstinStateCode } from '../input';
import type { TaxDocument } from '../invoices';
import { getMonthRange, getRangeBounds, getWeekRange, addDays, type DateRange } from '../periods';
import { booksPolicy } from '../policy';
import { istDate, type Instant } from '../time';
import { getNetAmount, getRate, sumLineAmounts } from './amounts';
import type { LineAmounts, OperatorAccount, Statement } from './model';

export function createAccount(operatorId: string): OperatorAccount {
  return {
    id: operatorId,
    cycle: booksPolicy.defaultCycle,
    commissionRates: [],
    bank: null,
    balancePaise: 0,
    paidOutPaise: 0,
    sequence: 1,
    broughtForwardPaise: 0,
    closedThrough: null,
    open: null,
  };
}

export const getStatementId = (operatorId: string, sequence: number) => `${operatorId}~${sequence}`;

export const formatStatementNumber = (sequence: number) =>
  `ST-${String(sequence).padStart(4, '0')}`;

/** Everything from before the books opened goes into the statement of their opening day. */
function getNextPeriod(account: OperatorAccount, at: Instant, booksOpenedAt: Instant): DateRange {
  const getCycleRange = account.cycle === 'week' ? getWeekRange : getMonthRange;
  const { from } = getCycleRange(istDate(at));
  const { to } = getCycleRange(istDate(Math.max(at, booksOpenedAt)));
  // After a change of cycle, the previous statement can have ended inside this week or month.
  const { closedThrough } = account;
  return { from: closedThrough && closedThrough >= from ? addDays(closedThrough, 1) : from, to };
}

/** Adds `amounts` to the open statement, opening one for the period of `at` if there is none. */
export function postToAccount(
  account: OperatorAccount,
  amounts: LineAmounts,
  at: Instant,
  booksOpenedAt: Instant,
): OperatorAccount {
  const period = account.open?.period ?? getNextPeriod(account, at, booksOpenedAt);
  return {
    ...account,
    balancePaise: account.balancePaise + getNetAmount(amounts),
    open: {
      period,
      predatesBooks: account.open?.predatesBooks ?? at < booksOpenedAt,
      closesAt: getRangeBounds(period).endAt,
      amounts: sumLineAmounts(account.open?.amounts ?? {}, amounts),
    },
  };
}

/** Turns the open statement into a closed one, which has no commission invoice yet. */
export function closeStatement(
  account: OperatorAccount,
  parties: { platform: LegalDetails; operator: LegalDetails },
  now: Instant,
): { account: OperatorAccount; statement: Statement } {
  const { id: operatorId, sequence, broughtForwardPaise, open } = account;
  if (!open) throw new Error(`Account ${operatorId} has no open statement`);
  const netDuePaise = broughtForwardPaise + getNetAmount(open.amounts);
  return {
    account: {
      ...account,
      sequence: sequence + 1,
      broughtForwardPaise: Math.min(0, netDuePaise),
      closedThrough: open.period.to,
      open: null,
    },
    statement: {
      id: getStatementId(operatorId, sequence),
      operatorId,
      sequence,
      number: formatStatementNumber(sequence),
      period: open.period,
      closedAt: now,
      ...parties,
      broughtForwardPaise,
      amounts: open.amounts,
      netDuePaise,
      commissionInvoice: null,
    },
  };
}

/** Null if the statement deducts no commission. */
export function draftCommissionInvoice(statement: Statement): Omit<TaxDocument, 'number'> | null {
  const { amounts, platform, operator, closedAt } = statement;
  const sign = -Math.sign(amounts.commission + amounts.commissionGst);
  if (sign === 0) return null;
  const line = {
    hsn: booksPolicy.commissionServiceCode,
    gstPercent: getRate(
      booksPolicy.taxRates.commissionGst,
      getRangeBounds(statement.period).endAt - 1,
    ),
    netPaise: 0 - sign * amounts.commission,
    taxPaise: 0 - sign * amounts.commissionGst,
  };
  // A service is supplied where a registered buyer is, and otherwise where the supplier is.
  const supplyGstin = operator.gstin ?? platform.gstin;
  return {
    form: sign > 0 ? 'tax_invoice' : 'credit_note',
    issuedAt: closedAt,
    reference: statement.number,
    seller: platform,
    buyer: operator,
    placeOfSupply: supplyGstin && gstinStateCode(supplyGstin),
    bill: {
      lines: [line],
      netPaise: line.netPaise,
      taxPaise: line.taxPaise,
      totalPaise: line.netPaise + line.taxPaise,
    },
  };
}
