import { closeStatement, draftCommissionInvoice, type Statement } from '@urjapath/domain/books';
import { newOperator, PLATFORM } from '@urjapath/domain/flags';
import {
  financialYear,
  formatDocumentNumber,
  getSeller,
  isNote,
  type TaxDocument,
} from '@urjapath/domain/invoices';
import type { Instant } from '@urjapath/domain/time';
import { readAll } from '../core/collection';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { operators } from '../settings/flags';
import { createPayout } from './payouts';
import { commissionSeries, operatorAccounts, statements } from './records';

async function readLegalDetails(work: Work, operatorId: string) {
  const defaultName = operatorId === PLATFORM ? 'Urjapath' : operatorId;
  const operator = await work.getUnlocked(operators, operatorId);
  return getSeller(operator ?? newOperator(operatorId, defaultName), null);
}

async function issueCommissionInvoice(
  work: Work,
  statement: Statement,
): Promise<TaxDocument | null> {
  const draft = draftCommissionInvoice(statement);
  if (!draft) return null;
  const prefix = isNote(draft) ? 'UQ' : 'UP';
  const id = [draft.seller.gstin ?? PLATFORM, prefix, financialYear(work.now)].join('~');
  const last = ((await work.get(commissionSeries, id))?.last ?? 0) + 1;
  work.put(commissionSeries, { id, last });
  return { ...draft, number: formatDocumentNumber(prefix, work.now, last) };
}

/** The statement, its commission invoice, its payout and the account commit together. */
async function closeAccountPeriod(work: Work, operatorId: string, postedUntil: Instant) {
  const [before, platform, operator] = await Promise.all([
    work.need(operatorAccounts, operatorId),
    readLegalDetails(work, PLATFORM),
    readLegalDetails(work, operatorId),
  ]);
  if (!before.open || before.open.closesAt > postedUntil) return;
  const { account, statement } = closeStatement(before, { platform, operator }, work.now);
  const commissionInvoice = await issueCommissionInvoice(work, statement);
  work.create(statements, { ...statement, commissionInvoice });
  work.put(operatorAccounts, account);
  if (statement.netDuePaise <= 0) return;
  createPayout(work, {
    attempt: 1,
    statementId: statement.id,
    statementNumber: statement.number,
    operatorId,
    operatorName: operator.name,
    amountPaise: statement.netDuePaise,
    needsConfirmation: before.open.predatesBooks,
  });
}

/** Every ledger entry from before `postedUntil` must have been posted. */
export async function closeEndedStatements(server: Server, postedUntil: Instant): Promise<void> {
  const query = operatorAccounts.in(server.db).where('open.closesAt', '<=', postedUntil);
  // Sequential, because the transactions share the counter of commission invoices.
  for (const { id } of await readAll(query)) {
    await Work.run(server, (work) => closeAccountPeriod(work, id, postedUntil));
  }
}
