import { sumBy } from '@urjapath/domain/groups';
import type { Paise } from '@urjapath/domain/money';
import { isOnCredit, type LedgerEntry } from '@urjapath/domain/purchases';
import { sumAmounts, type Discrepancy } from './discrepancy';
import type { PurchaseRecords } from './purchase-records';

type Comparison = [name: string, actual: Paise, expected: Paise];

export function reportMismatches(path: string, comparisons: Comparison[]): Discrepancy[] {
  const mismatches = comparisons.filter(([, actual, expected]) => actual !== expected);
  if (mismatches.length === 0) return [];

  // One wrong amount usually breaks several comparisons, so the differences are not added up.
  const differences = mismatches.map(([, actual, expected]) => Math.abs(actual - expected));
  const detail = mismatches
    .map(([name, actual, expected]) => `${name} is ${actual}, expected ${expected}`)
    .join('; ');
  return [{ kind: 'ledger_mismatch', path, detail, amountPaise: Math.max(...differences) }];
}

/** Compares every stored total with the ledger, and checks that paid = kept + refunded. */
export function checkLedger(records: PurchaseRecords): Discrepancy[] {
  const { purchase, ledgerEntries, payments, refunds } = records;
  const sumEntries = (kind: LedgerEntry['kind']) =>
    sumAmounts(ledgerEntries.filter((entry) => entry.kind === kind));
  // Entries without a payment reserve or release a fleet's credit.
  const providerEntries = ledgerEntries.filter(
    ({ paymentId }) => paymentId || !isOnCredit(purchase),
  );
  const sumProviderEntries = (kind: LedgerEntry['kind']) =>
    sumAmounts(providerEntries.filter((entry) => entry.kind === kind));
  const { paidPaise, keptPaise, refundedPaise } = purchase;
  const prepaidPaise = purchase.state === 'paid' ? purchase.quote.totalPaise : 0;
  const succeededRefunds = refunds.filter(({ status }) => status === 'succeeded');

  const comparisons: Comparison[] = [
    ['paid - kept - refunded', paidPaise - keptPaise - refundedPaise, prepaidPaise],
    ['paidPaise', paidPaise, sumEntries('paid')],
    ['keptPaise', keptPaise, sumEntries('kept')],
    ['refundedPaise', refundedPaise, sumEntries('refunded')],
    ['lossPaise', purchase.lossPaise, sumEntries('loss')],
    ['the bill', purchase.bill?.totalPaise ?? 0, sumEntries('kept')],
    [
      'receivedPaise',
      sumBy(payments, (payment) => payment.receivedPaise),
      sumProviderEntries('paid'),
    ],
    ['returnedPaise', sumBy(payments, (payment) => payment.returnedPaise), sumEntries('returned')],
    ['the sum of refunds', sumAmounts(refunds), sumProviderEntries('refunded')],
    ['the sum of succeeded refunds', sumAmounts(succeededRefunds), sumEntries('returned')],
  ];
  return reportMismatches(`purchases/${purchase.id}`, comparisons);
}
