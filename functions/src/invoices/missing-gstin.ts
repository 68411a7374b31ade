import type { LegalDetails } from '@urjapath/domain/flags';
import { gstStates } from '@urjapath/domain/input';
import { draftReplacement, getSeller, type StoredInvoice } from '@urjapath/domain/invoices';
import { invoicePolicy } from '@urjapath/domain/policy';
import { attention, clearAttention, raiseAttention } from '../core/attention';
import { readAll } from '../core/collection';
import type { Job, Server } from '../core/server';
import { Work } from '../core/work';
import { purchases } from '../purchases/records';
import { operators } from '../settings/flags';
import { storeInvoice } from './issue';
import { invoices } from './records';

const KEY_FIELD = 'missingGstin.key';

type MissingGstin = NonNullable<StoredInvoice['missingGstin']> & { operatorId: string };

/** Costs one read for each operator and state, however many receipts are waiting. */
async function* listMissingGstins({ db }: Server): AsyncGenerator<MissingGstin> {
  let lastKey = '';
  for (;;) {
    const query = invoices.in(db).where(KEY_FIELD, '>', lastKey).orderBy(KEY_FIELD).limit(1);
    const [receipt] = await readAll(query);
    if (!receipt?.missingGstin) return;
    yield { ...receipt.missingGstin, operatorId: receipt.operatorId };
    lastKey = receipt.missingGstin.key;
  }
}

async function replaceReceipt(work: Work, purchaseId: string, seller: LegalDetails) {
  const [receipt, { bill }] = await Promise.all([
    work.need(invoices, purchaseId),
    work.need(purchases, purchaseId),
  ]);
  if (!receipt.missingGstin) return;
  work.put(invoices, { ...receipt, missingGstin: null });
  if (!bill || bill.totalPaise === 0) return;
  for (const draft of draftReplacement(receipt, seller, bill, work.now)) storeInvoice(work, draft);
}

/** Returns whether more receipts are waiting for the same GSTIN. */
async function replaceReceiptPage(server: Server, key: string, seller: LegalDetails) {
  const { replacementPageSize } = invoicePolicy;
  const receipts = await readAll(
    invoices.in(server.db).where(KEY_FIELD, '==', key).limit(replacementPageSize),
  );
  await Work.run(server, async (work) => {
    await Promise.all(receipts.map(({ id }) => replaceReceipt(work, id, seller)));
    clearAttention(work, 'gstin_missing', key);
  });
  return receipts.length === replacementPageSize;
}

async function reportMissingGstin(server: Server, missing: MissingGstin, sellerName?: string) {
  const { key, operatorId, stateCode } = missing;
  if (await attention.read(server.db, `gstin_missing~${key}`)) return;
  const detail = [sellerName, stateCode && gstStates[stateCode]].filter(Boolean).join(', ');
  await Work.run(server, async (work) =>
    raiseAttention(work, 'gstin_missing', key, { operatorId, detail }),
  );
}

/** Tells staff of each GSTIN that receipts are waiting for, and issues the invoices once it is entered. */
export const lateInvoicing: Job = {
  name: 'lateInvoices',
  every: invoicePolicy.lateInvoiceInterval,
  async run(server, hasTime) {
    for await (const missing of listMissingGstins(server)) {
      const operator = await operators.read(server.db, missing.operatorId);
      const seller = operator && getSeller(operator, missing.stateCode);
      if (!seller?.gstin) {
        await reportMissingGstin(server, missing, operator?.name);
        continue;
      }
      while (await replaceReceiptPage(server, missing.key, seller)) if (!hasTime()) return 'later';
    }
    return 'done';
  },
};
