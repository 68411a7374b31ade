import { noScope } from '@urjapath/domain/access';
import { emptyBill } from '@urjapath/domain/money';
import { privacyPolicy } from '@urjapath/domain/policy';
import { isUnfinished, deletionTransitions, type Deletion } from '@urjapath/domain/privacy';
import type { Purchase } from '@urjapath/domain/purchases';
import { move } from '@urjapath/domain/states';
import { users } from '../accounts/records';
import { sendAlert } from '../alerts/send';
import { clearAttention, raiseAttention } from '../core/attention';
import { access } from '../core/caller';
import { collection } from '../core/collection';
import { isDue } from '../core/deadlines';
import type { Deadline } from '../core/server';
import { Work } from '../core/work';
import { crewPositions } from '../mobility/records';
import { purchases } from '../purchases/records';
import { settle } from '../purchases/settle';
import { voidPurchase } from '../purchases/unpaid';
import { writeOffDebt } from '../rides/debts';
import { erase } from './erase';

export const deletions = collection<Deletion>('deletions');

/** Whether the user is an admin, and every other admin has requested deletion. */
export async function isLastAdmin(work: Work, userId: string): Promise<boolean> {
  if (!(await work.get(access, userId))?.roles.includes('admin')) return false;
  const admins = await work.find(access, (all) => all.where('roles', 'array-contains', 'admin'));
  const others = admins.filter(({ id }) => id !== userId);
  const requests = await Promise.all(others.map(({ id }) => work.get(deletions, id)));
  return requests.every((request) => request !== null);
}

export async function cancelDeletion(work: Work, userId: string): Promise<void> {
  work.remove(deletions, userId);
  work.merge(users, userId, { deletionRequestedAt: null });
  clearAttention(work, 'deletion_waiting', userId);
  await sendAlert(work, userId, { type: 'booking', code: 'deletion_undone', values: {} });
}

async function unfinishedAmong(work: Work, ids: string[]): Promise<Purchase[]> {
  return (await Promise.all(ids.map((id) => work.need(purchases, id)))).filter(isUnfinished);
}

/** The user's own orders, and the job that they are out on as crew. It reads their whole history. */
async function findUnfinished(work: Work, userId: string): Promise<Purchase[]> {
  const { db } = work.server;
  const own = purchases.in(db).where('userId', '==', userId).select('state', 'refunds');
  const open = (await own.get()).docs.filter((doc) => isUnfinished(doc.data() as Purchase));
  const job = await crewPositions.read(db, userId);
  return unfinishedAmong(work, [...open.map(({ id }) => id), ...(job ? [job.jobId] : [])]);
}

/** Cancels the user's orders that have not begun, with a full refund. */
async function cancelUndelivered(work: Work, userId: string, orders: Purchase[], isFinal: boolean) {
  for (const { id, state, group, status } of orders.filter((order) => order.userId === userId)) {
    // A shipped parcel has until the last moment to arrive.
    const isUndelivered = group === 'upcoming' || (isFinal && status === 'shipped');
    if (state === 'unpaid') await voidPurchase(work, id, 'cancelled');
    else if (state === 'paid' && isUndelivered) {
      await settle(work, id, { bill: emptyBill, status: 'cancelled', reason: 'cancelled' });
    }
  }
}

/** Puts erasure off while orders or refunds are under way, but never past the promised date. */
async function putOff(work: Work, deletion: Deletion): Promise<boolean> {
  const { id, requestedAt, waitingFor } = deletion;
  const lastMoment = requestedAt + privacyPolicy.waitAtMost;
  const isFinal = work.now >= lastMoment;
  const known = isFinal ? [] : await unfinishedAmong(work, waitingFor);
  const orders = known.length > 0 ? known : await findUnfinished(work, id);
  await cancelUndelivered(work, id, orders, isFinal);
  if (isFinal) return false;

  const orderIds = orders.map((order) => order.id);
  const unfinished = await unfinishedAmong(work, orderIds);
  const [first] = unfinished;
  if (!first) return false;

  if (work.now >= requestedAt + privacyPolicy.askStaffAfter) {
    const detail = unfinished.map(({ reference }) => reference).join(', ');
    raiseAttention(work, 'deletion_waiting', id, { purchaseId: first.id, detail });
  }
  work.put(deletions, {
    ...deletion,
    waitingFor: unfinished.map((purchase) => purchase.id),
    dueAt: Math.min(work.now + privacyPolicy.lookAgainAfter, lastMoment),
  });
  return true;
}

/** Locks the account. The new `dueAt` keeps other sweeps off, and brings back a pass that dies. */
async function beginPass(work: Work, id: string): Promise<Deletion | null> {
  const deletion = await work.get(deletions, id);
  if (!deletion || !isDue(deletion, work.now)) return null;
  const dueAt = work.now + privacyPolicy.lastPassAfter;
  if (deletion.stage !== 'waiting') return work.put(deletions, { ...deletion, dueAt });
  // The other admins may have been dismissed since the request.
  if (await isLastAdmin(work, id)) {
    await cancelDeletion(work, id);
    return null;
  }
  if (await putOff(work, deletion)) return null;

  await writeOffDebt(work, id);
  clearAttention(work, 'deletion_waiting', id);
  work.put(access, { ...noScope, id, erased: true });
  const stage = move(deletionTransitions, deletion.stage, 'erasing');
  return work.put(deletions, { ...deletion, stage, waitingFor: [], dueAt });
}

async function endPass(work: Work, deletion: Deletion): Promise<void> {
  if (deletion.stage === 'checking') return work.remove(deletions, deletion.id);
  work.put(deletions, {
    ...deletion,
    stage: move(deletionTransitions, deletion.stage, 'checking'),
  });
}

export const erasure: Deadline = {
  path: deletions.path,
  async advance(server, id) {
    const deletion = await Work.run(server, (work) => beginPass(work, id), id);
    if (!deletion) return;
    await erase(server, id);
    await Work.run(server, (work) => endPass(work, deletion), id);
  },
};
