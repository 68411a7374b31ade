import {
  getLossCause,
  summarizeOrder,
  sumPlatformTotals,
  type LossRow,
  type Withholding,
} from '@urjapath/domain/books';
import { PLATFORM } from '@urjapath/domain/flags';
import { getSeller } from '@urjapath/domain/invoices';
import type { platformBooksRequests } from '@urjapath/domain/requests';
import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';
import { scopeQuery } from '../access/scope';
import type { Handlers } from '../core/call';
import { readAll, type Stored } from '../core/collection';
import { readPage } from '../core/paging';
import { fleetPayments } from '../fleets/records';
import { ledger, purchases } from '../purchases/records';
import { operators } from '../settings/flags';
import { readById } from './read-by-id';
import { operatorAccounts, platformBooks, withholdings } from './records';

async function sumField(transaction: Transaction, query: Query<Stored>, field: string) {
  const aggregation = query.aggregate({ total: AggregateField.sum(field) });
  return (await transaction.get(aggregation)).data().total;
}

export const platformBooksHandlers: Handlers<keyof typeof platformBooksRequests> = {
  // One snapshot, so that a posting in between cannot unbalance the figures.
  'staff.books.get': ({ server: { db } }) =>
    db.runTransaction(
      async (transaction) => {
        const books = (await transaction.get(platformBooks.in(db).doc(PLATFORM))).data();
        const fleetTransfers = fleetPayments.in(db).where('method', '==', 'transfer');
        const [owedToOperatorsPaise, paidOutPaise, transferredPaise] = await Promise.all([
          sumField(transaction, operatorAccounts.in(db), 'balancePaise'),
          sumField(transaction, operatorAccounts.in(db), 'paidOutPaise'),
          sumField(transaction, fleetTransfers, 'amountPaise'),
        ]);
        const totals = books?.totals ?? sumPlatformTotals();
        return {
          ...totals,
          owedToOperatorsPaise,
          paidOutPaise,
          owedByFleetsPaise: totals.creditPaise - totals.repaidPaise - transferredPaise,
          postedUntil: books?.postedUntil ?? null,
        };
      },
      { readOnly: true },
    ),

  async 'staff.books.losses'({ server: { db }, caller }, { operatorId, after, pageSize }) {
    const visible = scopeQuery(ledger.in(db), caller, operatorId);
    const query = visible.where('kind', 'in', ['loss', 'difference']);
    const { items, next } = await readPage(query, 'at', 'desc', after, pageSize);
    const purchaseIds = items.map(({ purchaseId }) => purchaseId);
    const purchasesById = await readById(db, purchases, purchaseIds);
    const rows = items.flatMap((entry): LossRow[] => {
      const purchase = purchasesById.get(entry.purchaseId);
      if (!purchase) return [];
      const { id, at, amountPaise } = entry;
      const cause = getLossCause(entry, purchase);
      return [{ id, at, amountPaise, cause, ...summarizeOrder(purchase) }];
    });
    return { items: rows, next };
  },

  async 'staff.books.withholdings'({ server: { db }, caller }, { operatorId, month }) {
    const rows = await readAll(
      scopeQuery(withholdings.in(db), caller, operatorId).where('month', '==', month),
    );
    const incompleteIds = rows.filter(({ gstin }) => !gstin).map((row) => row.operatorId);
    const operatorsById = await readById(db, operators, incompleteIds);
    return rows.map((row): Withholding => {
      const operator = operatorsById.get(row.operatorId);
      if (row.gstin || !operator) return row;
      return { ...row, gstin: getSeller(operator, row.placeOfSupply).gstin };
    });
  },
};
