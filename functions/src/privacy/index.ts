import { Refusal } from '@urjapath/domain/errors';
import { deletionDates, type DeletionStatus } from '@urjapath/domain/privacy';
import type { privacyRequests } from '@urjapath/domain/requests';
import { users } from '../accounts/records';
import { sendAlert } from '../alerts/send';
import type { Handlers, SignedInCall } from '../core/call';
import { readAll } from '../core/collection';
import type { Feature } from '../core/feature';
import type { Work } from '../core/work';
import { purchases } from '../purchases/records';
import { filterOwedBy } from '../rides/debts';
import { rideDebts } from '../rides/records';
import { cancelDeletion, deletions, erasure, isLastAdmin } from './deletion';
import { exportPage } from './export';
import { invoiceRetention } from './retention';

async function status({ server: { db }, caller }: SignedInCall): Promise<DeletionStatus> {
  const own = purchases.in(db).where('userId', '==', caller.userId);
  const [deletion, open, [debt]] = await Promise.all([
    deletions.read(db, caller.userId),
    own.where('state', 'in', ['unpaid', 'paid']).count().get(),
    readAll(filterOwedBy(rideDebts.in(db), caller.userId)),
  ]);
  return {
    deletion: deletion && deletionDates(deletion.requestedAt),
    openOrders: open.data().count,
    debtPaise: debt?.amountPaise ?? 0,
  };
}

async function request(work: Work, id: string): Promise<void> {
  if (await work.get(deletions, id)) return;
  if (await isLastAdmin(work, id)) throw new Refusal('last_admin');
  const { requestedAt, eraseAt } = deletionDates(work.now);
  work.put(deletions, { id, requestedAt, stage: 'waiting', waitingFor: [], dueAt: eraseAt });
  work.merge(users, id, { deletionRequestedAt: requestedAt });
  await sendAlert(work, id, { type: 'booking', code: 'deletion_requested', values: { eraseAt } });
}

async function undo(work: Work, id: string): Promise<void> {
  const deletion = await work.get(deletions, id);
  if (!deletion) return;
  if (deletion.stage !== 'waiting') throw new Refusal('sign_in_required');
  await cancelDeletion(work, id);
}

const changing = (step: typeof request) => async (call: SignedInCall) => {
  const { userId } = call.caller;
  await call.commit((work) => step(work, userId), userId);
  return status(call);
};

const handlers: Handlers<keyof typeof privacyRequests> = {
  'privacy.export': ({ server, caller }, { after }) => exportPage(server, caller.userId, after),
  'privacy.status': status,
  'privacy.requestDeletion': changing(request),
  'privacy.undoDeletion': changing(undo),
};

export const privacy: Feature = { handlers, deadlines: [erasure], jobs: [invoiceRetention] };
