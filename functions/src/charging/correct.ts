import { isDeepStrictEqual } from 'node:util';
import type { Session } from '@urjapath/domain/charging';
import { emptyBill, joinBills } from '@urjapath/domain/money';
import type { Work } from '../core/work';
import { correctBill } from '../purchases/settle';
import { sessions } from './records';

/** Stores the network's final word on an ended session. Less is refunded; more is our loss. */
export async function correctSession(work: Work, session: Session): Promise<void> {
  const extras = session.status === 'completed' ? session.extras : emptyBill;
  const { keptPaise } = await correctBill(work, session.id, joinBills(session.metered, extras));
  const costPaise = Math.max(0, keptPaise - extras.totalPaise);
  const corrected = { ...session, costPaise, dueAt: null };
  const stored = await work.need(sessions, session.id);
  if (!isDeepStrictEqual(corrected, stored)) work.put(sessions, corrected);
}
