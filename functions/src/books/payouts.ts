import { maskBankAccount, type Payout } from '@urjapath/domain/books';
import { Refusal } from '@urjapath/domain/errors';
import { booksPolicy } from '@urjapath/domain/policy';
import type { payoutRequests } from '@urjapath/domain/requests';
import { istDate } from '@urjapath/domain/time';
import { scopeQuery } from '../access/scope';
import type { Call, Handlers } from '../core/call';
import { readAll } from '../core/collection';
import { newReadableCode } from '../core/ids';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import { describePayoutResult } from './audit';
import { readById } from './read-by-id';
import { operatorAccounts, payouts } from './records';

/** Short enough for the customer reference of banks' bulk-transfer formats. */
const REFERENCE_LENGTH = 15;

type PayoutOrder = Pick<
  Payout,
  | 'attempt'
  | 'statementId'
  | 'statementNumber'
  | 'operatorId'
  | 'operatorName'
  | 'amountPaise'
  | 'needsConfirmation'
>;

const getPayoutId = (statementId: string, attempt: number) => `${statementId}~${attempt}`;

/** The id is deterministic, so the transaction fails rather than create an attempt twice. */
export function createPayout(work: Work, order: PayoutOrder): void {
  work.create(payouts, {
    ...order,
    id: getPayoutId(order.statementId, order.attempt),
    reference: newReadableCode(REFERENCE_LENGTH),
    status: 'due',
    fileId: null,
    bank: null,
    bankReference: null,
    failureReason: null,
    updatedAt: work.now,
  });
}

/** Payable ones first. Listed without locks: `createBankFile` checks each again. */
async function listDuePayoutIds({ server: { db }, caller }: Call, operatorId?: string) {
  const due = await readAll(
    scopeQuery(payouts.in(db), caller, operatorId).where('status', '==', 'due'),
  );
  const operatorIds = due.map((payout) => payout.operatorId);
  const accounts = await readById(db, operatorAccounts, operatorIds);
  const getRank = (payout: Payout) =>
    accounts.get(payout.operatorId)?.bank && !payout.needsConfirmation ? 0 : 1;
  return due
    .sort((a, b) => getRank(a) - getRank(b) || a.updatedAt - b.updatedAt)
    .slice(0, booksPolicy.maxTransfersPerFile)
    .map(({ id }) => id);
}

/** A payout enters one file only. Its bank details are frozen there. Returns the file's id. */
export async function createBankFile(work: Work, payoutIds: string[]): Promise<string> {
  const latest = await Promise.all(payoutIds.map((id) => work.get(payouts, id)));
  const due = latest.flatMap((payout) => (payout?.status === 'due' ? [payout] : []));
  if (due.length === 0) throw new Refusal('no_payouts_due');
  const confirmed = due.filter(({ needsConfirmation }) => !needsConfirmation);
  if (confirmed.length === 0) throw new Refusal('payout_unconfirmed');
  const transfers = await Promise.all(
    confirmed.map(async (payout) => {
      const { bank } = await work.need(operatorAccounts, payout.operatorId);
      return { ...payout, bank };
    }),
  );
  const payable = transfers.filter(({ bank }) => bank);
  if (payable.length === 0) throw new Refusal('bank_details_missing');

  const fileId = `${istDate(work.now)}-${newReadableCode(6)}`;
  for (const payout of payable) {
    work.put(payouts, { ...payout, status: 'sent', fileId, updatedAt: work.now });
  }
  return fileId;
}

export async function markPayoutPaid(work: Work, payout: Payout, bankReference: string) {
  const account = await work.need(operatorAccounts, payout.operatorId);
  work.put(operatorAccounts, {
    ...account,
    balancePaise: account.balancePaise - payout.amountPaise,
    paidOutPaise: account.paidOutPaise + payout.amountPaise,
  });
  const result = { status: 'paid', bankReference, failureReason: null } as const;
  work.put(payouts, { ...payout, ...result, updatedAt: work.now });
}

/** A transfer that was recorded as failed went through after all. */
async function cancelNextAttempt(work: Work, { statementId, attempt }: Payout): Promise<void> {
  const next = await work.need(payouts, getPayoutId(statementId, attempt + 1));
  if (next.status !== 'due') throw new Refusal('payout_changed');
  work.remove(payouts, next.id);
}

async function requireUnusedReference(work: Work, bankReference: string): Promise<void> {
  const [duplicate] = await work.find(payouts, (all) =>
    all.where('bankReference', '==', bankReference).limit(1),
  );
  if (!duplicate) return;
  const { operatorName, statementNumber } = duplicate;
  throw new Refusal('bank_reference_used', { operatorName, statementNumber });
}

export const payoutHandlers: Handlers<keyof typeof payoutRequests> = {
  async 'staff.payout.list'({ server: { db }, caller }, { operatorId, status, after }) {
    const query = scopeQuery(payouts.in(db), caller, operatorId).where('status', '==', status);
    const { items, next } = await readPage(query, 'updatedAt', 'desc', after);
    if (status !== 'due') return { items: items.map(maskBankAccount), next };

    // A due payout shows the account that a file would send it to.
    const operatorIds = items.map((payout) => payout.operatorId);
    const accounts = await readById(db, operatorAccounts, operatorIds);
    const addBank = (payout: Payout) =>
      maskBankAccount({ ...payout, bank: accounts.get(payout.operatorId)?.bank ?? null });
    return { items: items.map(addBank), next };
  },

  async 'staff.payout.createFile'(call, { operatorId }) {
    const payoutIds = await listDuePayoutIds(call, operatorId);
    return call.commit(
      async (work) => ({ fileId: await createBankFile(work, payoutIds) }),
      payouts.path,
    );
  },

  'staff.payout.getFile': ({ server }, { fileId }) =>
    readAll(payouts.in(server.db).where('fileId', '==', fileId).where('status', '==', 'sent')),

  'staff.payout.recordTransfer': ({ commit }, { payoutId, bankReference }) =>
    commit(async (work) => {
      const payout = await work.need(payouts, payoutId);
      if (payout.status === 'failed') await cancelNextAttempt(work, payout);
      else if (payout.status !== 'sent') throw new Refusal('payout_changed');
      await requireUnusedReference(work, bankReference);
      await markPayoutPaid(work, payout, bankReference);
      describePayoutResult(work, payout, { status: 'paid', bankReference });
      return null;
    }, payouts.path),

  'staff.payout.recordExternal': ({ commit }, { payoutId, amountPaise, bankReference }) =>
    commit(async (work) => {
      const payout = await work.patch(payouts, payoutId, { needsConfirmation: false });
      if (payout.status !== 'due') throw new Refusal('payout_changed');
      const remainingPaise = payout.amountPaise - amountPaise;
      if (remainingPaise < 0)
        throw new Refusal('payout_exceeded', { maxPaise: payout.amountPaise });

      const paidPart = { ...payout, amountPaise };
      describePayoutResult(work, paidPart, {
        status: amountPaise > 0 ? 'paid' : 'due',
        bankReference,
      });
      if (amountPaise === 0 || !bankReference) return null;
      await requireUnusedReference(work, bankReference);
      await markPayoutPaid(work, paidPart, bankReference);
      if (remainingPaise > 0) {
        createPayout(work, { ...payout, attempt: payout.attempt + 1, amountPaise: remainingPaise });
      }
      return null;
    }, payouts.path),

  'staff.payout.recordFailure': ({ commit }, { payoutId, reason: failureReason }) =>
    commit(async (work) => {
      const payout = await work.need(payouts, payoutId);
      if (payout.status !== 'sent') throw new Refusal('payout_changed');
      work.put(payouts, { ...payout, status: 'failed', failureReason, updatedAt: work.now });
      createPayout(work, { ...payout, attempt: payout.attempt + 1 });
      describePayoutResult(work, payout, { status: 'failed' });
      return null;
    }, payouts.path),
};
