import type { Attention } from '@urjapath/domain/attention';
import { Refusal } from '@urjapath/domain/errors';
import { remedyByKind, type AttentionItem, type Remedy } from '@urjapath/domain/office';
import { scopeQuery, requireManaged } from '../access/scope';
import { putBackOnSale } from '../charging/holds';
import { attention, clearAttention } from '../core/attention';
import type { Handlers } from '../core/call';
import { outbox, outboxRetries } from '../core/outbox';
import { readPage } from '../core/paging';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { purchases } from '../purchases/records';
import { retryRefund } from '../purchases/refunds';

async function dismissItem(work: Work, { kind, subjectId }: Attention): Promise<void> {
  clearAttention(work, kind, subjectId);
}

const remedyHandlers: Record<Remedy, (work: Work, item: Attention) => Promise<unknown>> = {
  dismiss: dismissItem,
  retry_refund: (work, { subjectId }) => retryRefund(work, subjectId),
  resume_sales: (work, { subjectId }) => putBackOnSale(work, subjectId),

  // The item stays until the task has succeeded.
  async retry_task(work, item) {
    const entry = await work.get(outbox, item.subjectId);
    if (!entry) return dismissItem(work, item);
    work.put(outbox, { ...entry, dueAt: work.now });
    work.afterCommit(() => outboxRetries.advance(work.server, entry.id));
  },

  async settle_order(work, item) {
    const purchase = item.purchaseId ? await work.get(purchases, item.purchaseId) : null;
    if (purchase?.state === 'paid') throw new Refusal('order_still_open');
    return dismissItem(work, item);
  },
};

async function attachOrder({ db }: Server, item: Attention): Promise<AttentionItem> {
  const purchase = item.purchaseId ? await purchases.read(db, item.purchaseId) : null;
  if (!purchase) return { ...item, order: null };
  const { reference, title, refunds, quote } = purchase;
  const refund = refunds.find(({ id }) => id === item.subjectId);
  return {
    ...item,
    order: { reference, title, amountPaise: refund?.amountPaise ?? quote.totalPaise },
  };
}

export const attentionHandlers: Handlers<'staff.attention.list' | 'staff.attention.resolve'> = {
  async 'staff.attention.list'({ server, caller }, { operatorId, after }) {
    const query = scopeQuery(attention.in(server.db), caller, operatorId);
    const { items, next } = await readPage(query, 'raisedAt', 'desc', after);
    return { items: await Promise.all(items.map((item) => attachOrder(server, item))), next };
  },

  async 'staff.attention.resolve'({ caller, commit }, { attentionId }) {
    await commit(async (work) => {
      const item = requireManaged(caller, await work.get(attention, attentionId));
      await remedyHandlers[remedyByKind[item.kind]](work, item);
      // `id` becomes the audit entry's `subjectId`, by which account erasure finds the entry.
      return { id: item.purchaseId ?? attentionId };
    });
    return null;
  },
};
