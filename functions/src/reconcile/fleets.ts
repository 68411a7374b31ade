import type { Fleet } from '@urjapath/domain/fleets';
import { sumBy } from '@urjapath/domain/groups';
import { isSale, type Purchase } from '@urjapath/domain/purchases';
import { fleetPayments } from '../fleets/records';
import { purchases } from '../purchases/records';
import type { Discrepancy } from './discrepancy';
import { reportMismatches } from './ledger';
import type { Snapshot } from './snapshot';

/** Compares a fleet's balances with its purchases, which `checkLedger` ties to the ledger. */
export async function checkFleet(snapshot: Snapshot, fleet: Fleet): Promise<Discrepancy[]> {
  const creditPurchases = purchases
    .in(snapshot.db)
    .where('funding.fleetId', '==', fleet.id)
    .where('funding.source', '==', 'credit');
  const [openPurchases, chargedPaise, paidPaise] = await Promise.all([
    snapshot.runQuery(creditPurchases.where('state', '==', 'paid')),
    snapshot.sumField(creditPurchases, 'keptPaise'),
    snapshot.sumField(
      fleetPayments.in(snapshot.db).where('fleetId', '==', fleet.id),
      'amountPaise',
    ),
  ]);
  const months = Object.values(fleet.months);
  return reportMismatches(`fleets/${fleet.id}`, [
    ['reservedPaise', fleet.reservedPaise, sumBy(openPurchases, ({ quote }) => quote.totalPaise)],
    ['owedPaise', fleet.owedPaise, chargedPaise - paidPaise],
    ['the sum of chargedPaise', sumBy(months, (month) => month.chargedPaise ?? 0), chargedPaise],
    ['the sum of paidPaise', sumBy(months, (month) => month.paidPaise ?? 0), paidPaise],
  ]);
}

/** What a repayment kept must have been applied to its fleet. */
export async function checkRepayment(
  snapshot: Snapshot,
  purchase: Purchase,
): Promise<Discrepancy[]> {
  if (isSale(purchase)) return [];
  const payment = await snapshot.getDocument(fleetPayments, purchase.id);
  return reportMismatches(`${fleetPayments.path}/${purchase.id}`, [
    ['amountPaise', payment?.amountPaise ?? 0, purchase.keptPaise],
  ]);
}
