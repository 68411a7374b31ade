import type { Server } from '@urjapath/functions/core/server';
import { formatDiscrepancy, type Discrepancy } from '@urjapath/functions/reconcile/discrepancy';
import { reconcilePages } from '@urjapath/functions/reconcile/run';

export const BANK_ACCOUNT = {
  holderName: 'Sample Energy Private Limited',
  accountNumber: '000123456789',
  ifsc: 'ZZZZ0000001',
};

/** Runs the product's reconciliation over the whole history. */
export async function findDiscrepancies(server: Server): Promise<Discrepancy[]> {
  const discrepancies: Discrepancy[] = [];
  for await (const page of reconcilePages(server, { since: null, until: server.clock.now() })) {
    discrepancies.push(...page.discrepancies);
  }
  return discrepancies;
}

/** Overdue deadlines are ignored, because tests advance the clock without sweeping. */
export async function assertBooksBalance(server: Server): Promise<void> {
  const failures = (await findDiscrepancies(server)).filter(({ kind }) => kind !== 'overdue');
  if (failures.length > 0) throw new Error(failures.map(formatDiscrepancy).join('\n'));
}
