import {
  calculateIdentity,
  getNetAmount,
  getStatementId,
  type OperatorAccount,
  type Statement,
} from '@urjapath/domain/books';
import type { Paise } from '@urjapath/domain/money';
import type { LedgerEntry } from '@urjapath/domain/purchases';
import { operatorAccounts, payouts, statementEntries, type PlatformBooks } from '../books/records';
import { ledger } from '../purchases/records';
import { sumAmounts } from './discrepancy';
import { reportMismatches } from './ledger';
import type { Snapshot } from './snapshot';

/** Returns a function that sums one kind of ledger entry up to the posting cursor. */
async function createLedgerAggregator(snapshot: Snapshot, { cursor }: PlatformBooks) {
  const [cursorAt, cursorId] = cursor ?? [0, ''];
  const entries = ledger.in(snapshot.db);
  const simultaneous = await snapshot.runQuery(entries.where('at', '==', cursorAt));
  return async (kind: LedgerEntry['kind']) => {
    const earlier = entries.where('kind', '==', kind).where('at', '<', cursorAt);
    const posted = simultaneous.filter((entry) => entry.kind === kind && entry.id <= cursorId);
    return (await snapshot.sumField(earlier, 'amountPaise')) + sumAmounts(posted);
  };
}

/** Proves the platform's identity, and that its totals are the sums of the ledger. */
export async function checkPlatformBooks(snapshot: Snapshot, books: PlatformBooks) {
  const { totals } = books;
  const sumLedger = await createLedgerAggregator(snapshot, books);
  const accounts = operatorAccounts.in(snapshot.db);
  const [paid, refunded, kept, loss, difference, owedToOperatorsPaise, paidOutPaise] =
    await Promise.all([
      sumLedger('paid'),
      sumLedger('refunded'),
      sumLedger('kept'),
      sumLedger('loss'),
      sumLedger('difference'),
      snapshot.sumField(accounts, 'balancePaise'),
      snapshot.sumField(accounts, 'paidOutPaise'),
    ]);
  const identity = calculateIdentity({ ...totals, owedToOperatorsPaise, paidOutPaise });
  return reportMismatches(`books/${books.id}`, [
    ['paid - refunded - paid out', identity.fundsPaise, identity.explainedPaise],
    ['paidPaise + repaidPaise', totals.paidPaise + totals.repaidPaise, paid],
    ['refundedPaise', totals.refundedPaise, refunded],
    ['heldPaise', totals.heldPaise, paid - refunded - kept],
    ['writtenOffPaise', totals.writtenOffPaise, loss],
    ['paidLossPaise', totals.paidLossPaise, difference],
  ]);
}

function sumEntries(snapshot: Snapshot, statementId: string): Promise<Paise> {
  const entries = statementEntries.in(snapshot.db).where('statementId', '==', statementId);
  return snapshot.sumField(entries, 'netPaise');
}

/** An operator's balance is its unpaid statements plus the open one. */
export async function checkAccount(snapshot: Snapshot, account: OperatorAccount) {
  const ownPayouts = payouts.in(snapshot.db).where('operatorId', '==', account.id);
  const [unpaid, paid, open] = await Promise.all([
    snapshot.sumField(ownPayouts.where('status', 'in', ['due', 'sent']), 'amountPaise'),
    snapshot.sumField(ownPayouts.where('status', '==', 'paid'), 'amountPaise'),
    sumEntries(snapshot, getStatementId(account.id, account.sequence)),
  ]);
  return reportMismatches(`operatorAccounts/${account.id}`, [
    ['balancePaise', account.balancePaise, unpaid + account.broughtForwardPaise + open],
    ['paidOutPaise', account.paidOutPaise, paid],
    ['the open statement', account.open ? getNetAmount(account.open.amounts) : 0, open],
  ]);
}

/** A statement is the sum of its entries, and its payouts that have not failed pay it once. */
export async function checkStatement(snapshot: Snapshot, statement: Statement) {
  const { id, netDuePaise } = statement;
  const [entrySum, attempts] = await Promise.all([
    sumEntries(snapshot, id),
    snapshot.runQuery(payouts.in(snapshot.db).where('statementId', '==', id)),
  ]);
  const payablePaise = sumAmounts(attempts.filter(({ status }) => status !== 'failed'));
  return reportMismatches(`statements/${id}`, [
    ['the sum of its lines', getNetAmount(statement.amounts), entrySum],
    ['netDuePaise', netDuePaise, statement.broughtForwardPaise + entrySum],
    ['the sum of its payouts', payablePaise, Math.max(0, netDuePaise)],
  ]);
}
