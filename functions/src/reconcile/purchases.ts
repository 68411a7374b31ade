import type { Purchase } from '@urjapath/domain/purchases';
import pLimit from 'p-limit';
import type { Discrepancy } from './discrepancy';
import { checkRepayment } from './fleets';
import { checkInvoices } from './invoices';
import { checkLedger } from './ledger';
import { checkPoints } from './points';
import { checkProgress } from './progress';
import { checkProviders } from './providers';
import { loadPurchaseRecords, type PurchaseRecords } from './purchase-records';
import type { Snapshot } from './snapshot';

/** It also bounds the concurrent calls to payment providers. */
const CONCURRENCY = 8;

async function checkPurchase(snapshot: Snapshot, records: PurchaseRecords): Promise<Discrepancy[]> {
  const discrepancies = [
    ...checkLedger(records),
    ...checkInvoices(records),
    ...(await checkPoints(snapshot, records.purchase)),
    ...(await checkRepayment(snapshot, records.purchase)),
    ...(await checkProgress(snapshot, records)),
    ...(await checkProviders(snapshot.server, records)),
  ];
  return discrepancies.map((discrepancy) => ({ ...discrepancy, purchaseId: records.purchase.id }));
}

export async function checkPurchases(snapshot: Snapshot, page: Purchase[]): Promise<Discrepancy[]> {
  const limit = pLimit(CONCURRENCY);
  const pageRecords = await loadPurchaseRecords(snapshot, page);
  const results = pageRecords.map((records) => limit(checkPurchase, snapshot, records));
  return (await Promise.all(results)).flat();
}
