import assert from 'node:assert/strict';
import type { Gateway } from '@urjapath/dev-server/stand-ins/payments/gateway';
import type { LedgerEntry, Purchase } from '@urjapath/domain/purchases';
import { collection, readAll } from '@urjapath/functions/core/collection';
import type { Firestore } from 'firebase-admin/firestore';

function total(entries: LedgerEntry[], kind: LedgerEntry['kind']): number {
  return entries.reduce((sum, entry) => sum + (entry.kind === kind ? entry.amountPaise : 0), 0);
}

/** Fails unless the purchases, the ledger and the providers' own books tell the same story. */
export async function assertBooksBalance(
  db: Firestore,
  books: ReturnType<Gateway['books']>[],
): Promise<void> {
  const [purchases, ledger] = await Promise.all([
    readAll(collection<Purchase>('purchases').in(db)),
    readAll(collection<LedgerEntry>('ledger').in(db)),
  ]);

  for (const { id, state, paidPaise, keptPaise, refundedPaise } of purchases) {
    const own = ledger.filter((entry) => entry.purchaseId === id);
    const figures = `paid ${paidPaise}, kept ${keptPaise}, refunded ${refundedPaise}`;
    const entered = `paid ${total(own, 'paid')}, kept ${total(own, 'kept')}, refunded ${total(own, 'refunded')}`;
    assert.equal(entered, figures, `Purchase ${id} says ${figures}; its ledger says ${entered}`);
    if (state === 'settled' || state === 'void') {
      assert.equal(keptPaise + refundedPaise, paidPaise, `Closed purchase ${id} has ${figures}`);
    }
  }

  for (const [kind, column] of [
    ['paid', 'receivedPaise'],
    ['returned', 'returnedPaise'],
  ] as const) {
    const ours = total(ledger, kind);
    const theirs = books.reduce((sum, book) => sum + book[column], 0);
    assert.equal(
      ours,
      theirs,
      `The ledger has ${ours} paise ${kind}; the providers have ${theirs}`,
    );
  }
}
