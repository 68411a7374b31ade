import { PLATFORM, type LegalDetails, type Operator } from '@urjapath/domain/flags';
import { draftInvoice, draftNote, energyOf } from '@urjapath/domain/invoices';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Work } from '../core/work';
import { purchaseAdopted } from '../purchases/adopt';
import { purchaseCredited, purchaseSettled } from '../purchases/records';
import { operators } from '../settings/flags';
import { goodsOrders } from '../shop/records';
import { recordSpending } from '../spending/months';
import { billingDetails, invoices } from './records';

/** Takes no locks, so that a seller's sales do not contend. Calling it early prefetches. */
export async function readInvoiceParties(
  work: Work,
  { operatorId, userId }: Pick<Purchase, 'operatorId' | 'userId'>,
) {
  const [operator, billing] = await Promise.all([
    work.getUnlocked(operators, operatorId),
    userId ? work.getUnlocked(billingDetails, userId) : null,
  ]);
  return { operator, billing };
}

function getSeller(operator: Operator | null, { operatorId, title }: Purchase): LegalDetails {
  const name = operator?.name ?? (operatorId === PLATFORM ? 'Urjapath' : title);
  return operator?.legal ?? { name, address: '', gstin: null };
}

export const issueInvoice = purchaseSettled.listen(async (work, purchase) => {
  const { id, product, paidPaise } = purchase;
  if (paidPaise === 0) return;
  const [{ operator, billing }, goods] = await Promise.all([
    readInvoiceParties(work, purchase),
    product === 'goods' ? work.get(goodsOrders, id) : null,
  ]);
  const sale = {
    purchase,
    seller: getSeller(operator, purchase),
    billing: billing?.details ?? null,
    delivery: goods?.address ?? null,
  };
  recordSpending(work, work.create(invoices, draftInvoice(sale, work.now)));
});

export const issueNote = purchaseCredited.listen(
  async (work, { purchase, refund, credit, before }) => {
    const invoice = await work.get(invoices, purchase.id);
    // Paperwork must never hold up a refund.
    if (!invoice) return;
    const energyWh = energyOf(before) - energyOf(purchase.bill ?? before);
    const note = draftNote(invoice, { id: refund.id, bill: credit, energyWh }, work.now);
    recordSpending(work, work.create(invoices, note));
  },
);

export const adoptInvoices = purchaseAdopted.listen(async (work, { id, userId, state }) => {
  if (state !== 'settled') return;
  for (const invoice of await work.find(invoices, (all) => all.where('purchaseId', '==', id))) {
    recordSpending(work, work.put(invoices, { ...invoice, userId }));
  }
});
