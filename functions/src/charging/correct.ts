import { isDeepStrictEqual } from 'node:util';
import type { Session } from '@urjapath/domain/charging';
import { joinBills, type Paise } from '@urjapath/domain/money';
import type { Work } from '../core/work';
import { setLoss } from '../purchases/ledger';
import { correctBill } from '../purchases/settle';
import { sessions } from './records';

/** Returns what the driver then pays for the session. */
async function correctCost(work: Work, { id, status, metered, extras }: Session): Promise<Paise> {
  // A failed session was never billed. What its purchase kept is a booking's fee, which stands.
  if (status === 'failed') {
    await setLoss(work, id, metered.totalPaise);
    return 0;
  }
  const { keptPaise } = await correctBill(work, id, joinBills(metered, extras));
  return Math.max(0, keptPaise - extras.totalPaise);
}

/** Stores the network's final word on an ended session. Less is refunded; more is our loss. */
export async function correctSession(work: Work, session: Session): Promise<void> {
  const costPaise = await correctCost(work, session);
  const corrected = { ...session, costPaise, dueAt: null };
  const stored = await work.need(sessions, session.id);
  if (!isDeepStrictEqual(corrected, stored)) work.put(sessions, corrected);
}
