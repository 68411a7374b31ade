import {
  createAccount,
  type CdrClaim,
  type OperatorAccount,
  type Payout,
  type PlatformTotals,
  type Statement,
  type StatementEntry,
  type Withholding,
} from '@urjapath/domain/books';
import type { Instant } from '@urjapath/domain/time';
import { collection } from '../core/collection';
import type { Work } from '../core/work';

/** `books/platform`. Only the posting job writes it. */
export interface PlatformBooks {
  id: string;
  openedAt: Instant;
  /** The time and id of the last ledger entry that was posted. */
  cursor: [at: Instant, id: string] | null;
  postedUntil: Instant | null;
  totals: PlatformTotals;
}

export const platformBooks = collection<PlatformBooks>('books');
export const operatorAccounts = collection<OperatorAccount>('operatorAccounts');
export const statements = collection<Statement>('statements');
export const statementEntries = collection<StatementEntry>('statementEntries');
export const payouts = collection<Payout>('payouts');
export const cdrClaims = collection<CdrClaim>('cdrClaims');
export const withholdings = collection<Withholding>('withholdings');

/** The last number issued in each series of commission invoices. */
export const commissionSeries = collection<{ id: string; last: number }>('commissionSeries');

/** An operator has no stored account until its first sale or terms. */
export async function readAccount(work: Work, operatorId: string): Promise<OperatorAccount> {
  return (await work.get(operatorAccounts, operatorId)) ?? createAccount(operatorId);
}
