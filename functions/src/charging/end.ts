import {
  sessionTransitions,
  type Session,
  type SessionFailure,
  type StopReason,
} from '@urjapath/domain/charging';
import { emptyBill, joinBills } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { move } from '@urjapath/domain/states';
import { clearAttention } from '../core/attention';
import type { Work } from '../core/work';
import { blockToken, requestStop } from '../networks/commands';
import { settle } from '../purchases/settle';
import { setOrderStatus } from '../purchases/status';
import { alertDriver } from './alerts';
import { freeCharger } from './holds';
import { sessionEnded, sessions } from './records';

export async function askStop(work: Work, session: Session, reason: StopReason): Promise<Session> {
  const stopping = work.put(sessions, {
    ...session,
    status: move(sessionTransitions, session.status, 'stopping'),
    stopReason: reason,
    stopAskedAt: work.now,
    dueAt: work.now + chargingPolicy.resendStopAfter,
  });
  await requestStop(work, { purchaseId: session.id });
  await setOrderStatus(work, session.id, 'stopping');
  return stopping;
}

async function close(work: Work, session: Session, status: 'completed' | 'failed') {
  const closed = work.put(sessions, {
    ...session,
    status: move(sessionTransitions, session.status, status),
    awaitingRecord: false,
    powerKw: null,
    endedAt: work.now,
    dueAt: null,
  });
  if (session.awaitingRecord) clearAttention(work, 'session_silent', session.id);
  if (session.status !== 'awaiting_payment') await blockToken(work, session.id);
  await freeCharger(work, session);
  return closed;
}

/** Bills the session's last reading, and refunds the rest. */
export async function completeSession(work: Work, running: Session): Promise<Session> {
  const stopReason = running.stopReason ?? 'charger';
  const { id, metered, extras } = await close(work, { ...running, stopReason }, 'completed');
  const bill = joinBills(metered, extras);
  const { keptPaise, quote } = await settle(work, id, {
    bill,
    status: 'completed',
    reason: 'unused',
  });
  const costPaise = Math.max(0, keptPaise - extras.totalPaise);
  const session = await work.patch(sessions, id, { costPaise });
  await alertDriver(work, session, 'session_completed', {
    costPaise: keptPaise,
    refundPaise: quote.totalPaise - keptPaise,
  });
  await work.emit(sessionEnded, session);
  return session;
}

/** The charger failed the driver, so everything goes back, extras too. */
export async function failSession(work: Work, paid: Session, failure: SessionFailure) {
  const session = await close(work, { ...paid, failure, costPaise: 0 }, 'failed');
  const { quote } = await settle(work, session.id, {
    bill: emptyBill,
    status: 'failed',
    reason: 'not_delivered',
  });
  await alertDriver(work, session, 'session_failed', { refundPaise: quote.totalPaise });
  await work.emit(sessionEnded, session);
  return session;
}

export async function dropUnpaidSession(work: Work, id: string): Promise<void> {
  await close(work, { ...(await work.need(sessions, id)), failure: 'unpaid' }, 'failed');
}
