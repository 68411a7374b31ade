import { newOperator, PLATFORM } from '@urjapath/domain/flags';
import {
  draftInvoice,
  draftNote,
  energyOf,
  getLateInvoiceId,
  getSeller,
  type StoredInvoice,
} from '@urjapath/domain/invoices';
import { isSale, type Purchase } from '@urjapath/domain/purchases';
import { inferStateCode } from '@urjapath/domain/station-state';
import type { Work } from '../core/work';
import { purchaseAdopted } from '../purchases/adopt';
import { purchaseCredited, purchaseSettled } from '../purchases/records';
import { operators } from '../settings/flags';
import { goodsOrders } from '../shop/records';
import { recordSpending } from '../spending/months';
import { stations } from '../stations/records';
import { billingDetails, invoices } from './records';

/** Takes no locks, so that a seller's sales do not contend. Calling it early prefetches. */
export async function readInvoiceParties(
  work: Work,
  { operatorId, userId, stationId }: Pick<Purchase, 'operatorId' | 'userId' | 'stationId'>,
) {
  const [operator, billing, station] = await Promise.all([
    work.getUnlocked(operators, operatorId),
    userId ? work.getUnlocked(billingDetails, userId) : null,
    stationId ? work.getUnlocked(stations, stationId) : null,
  ]);
  return { operator, billing, station };
}

export function storeInvoice(work: Work, invoice: StoredInvoice): void {
  recordSpending(work, work.create(invoices, invoice));
}

export const issueInvoice = purchaseSettled.listen(async (work, purchase) => {
  const { id, product, operatorId, title, funding } = purchase;
  if (purchase.bill.totalPaise === 0 || !isSale(purchase)) return;
  const [{ operator, billing, station }, goods] = await Promise.all([
    readInvoiceParties(work, purchase),
    product === 'goods' ? work.get(goodsOrders, id) : null,
  ]);
  const stationStateCode =
    station && (operator?.stationStates?.[station.id] ?? inferStateCode(station));
  const defaultName = operatorId === PLATFORM ? 'Urjapath' : title;
  const sale = {
    purchase,
    seller: getSeller(operator ?? newOperator(operatorId, defaultName), stationStateCode),
    billing: funding?.billing ?? billing?.details ?? null,
    delivery: goods?.address ?? null,
    stationStateCode,
  };
  storeInvoice(work, draftInvoice(sale, work.now));
});

/** The purchase's first document, or the tax invoice that has replaced it. */
async function readCurrentInvoice(work: Work, purchaseId: string) {
  const first = await work.get(invoices, purchaseId);
  const isReplaced = first?.missingGstin === null;
  return isReplaced ? work.get(invoices, getLateInvoiceId(purchaseId)) : first;
}

export const issueNote = purchaseCredited.listen(
  async (work, { purchase, refund, credit, before }) => {
    const invoice = await readCurrentInvoice(work, purchase.id);
    // Paperwork must never hold up a refund.
    if (!invoice) return;
    const energyWh = energyOf(before) - energyOf(purchase.bill ?? before);
    storeInvoice(work, draftNote(invoice, { id: refund.id, bill: credit, energyWh }, work.now));
  },
);

export const adoptInvoices = purchaseAdopted.listen(async (work, { id, userId, state }) => {
  if (state !== 'settled') return;
  for (const invoice of await work.find(invoices, (all) => all.where('purchaseId', '==', id))) {
    recordSpending(work, work.put(invoices, { ...invoice, userId }));
  }
});
