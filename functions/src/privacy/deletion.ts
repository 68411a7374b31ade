import { noScope } from '@urjapath/domain/access';
import { privacyPolicy } from '@urjapath/domain/policy';
import { isUnfinished, deletionTransitions, type Deletion } from '@urjapath/domain/privacy';
import type { Purchase } from '@urjapath/domain/purchases';
import { move } from '@urjapath/domain/states';
import { clearAttention, raiseAttention } from '../core/attention';
import { access } from '../core/caller';
import { collection } from '../core/collection';
import { isDue } from '../core/deadlines';
import type { Deadline } from '../core/server';
import { Work } from '../core/work';
import { crewPositions } from '../mobility/records';
import { purchases } from '../purchases/records';
import { erase } from './erase';

export const deletions = collection<Deletion>('deletions');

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

/** Puts erasure off while orders or refunds are under way, but never past the promised date. */
async function putOff(work: Work, deletion: Deletion): Promise<boolean> {
  const { id, requestedAt, waitingFor } = deletion;
  const lastMoment = requestedAt + privacyPolicy.waitAtMost;
  if (work.now >= lastMoment) return false;
  const known = await unfinishedAmong(work, waitingFor);
  const unfinished = known.length > 0 ? known : await findUnfinished(work, id);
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
  if (await putOff(work, deletion)) return null;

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
