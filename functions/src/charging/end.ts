import {
  isDriverFailure,
  isFailureRefunded,
  sessionTransitions,
  type Session,
  type SessionFailure,
  type StopReason,
} from '@urjapath/domain/charging';
import { emptyBill, joinBills } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { move } from '@urjapath/domain/states';
import type { Work } from '../core/work';
import { blockToken, requestStop } from '../networks/commands';
import { settle } from '../purchases/settle';
import { setOrderStatus } from '../purchases/status';
import { alertDriver } from './alerts';
import { freeCharger } from './holds';
import { setIncident } from './incidents';
import { sessionEnded, sessions, startAbandoned } from './records';

export async function askStop(work: Work, session: Session, reason: StopReason): Promise<Session> {
  // Only a pull can show that a network which does not push has stopped.
  const wait = session.isPolled ? chargingPolicy.startPollInterval : chargingPolicy.resendStopAfter;
  const stopping = work.put(sessions, {
    ...session,
    status: move(sessionTransitions, session.status, 'stopping'),
    stopReason: reason,
    stopAskedAt: work.now,
    expectedEndAt: work.now,
    dueAt: work.now + wait,
  });
  await requestStop(work, { purchaseId: session.id, retry: false });
  await setOrderStatus(work, session.id, 'stopping');
  return stopping;
}

/** Sends Stop again, and tells staff once that is overdue. The caller stores the result. */
export async function repeatStop(work: Work, session: Session) {
  const { resendStopAfter, reportToStaffAfter } = chargingPolicy;
  const elapsed = work.now - (session.stopAskedAt ?? work.now);
  await requestStop(work, { purchaseId: session.id, retry: false });
  const incident = elapsed >= reportToStaffAfter ? 'stop_unanswered' : session.incident;
  // Every minute until staff have been told, and then less and less often.
  const wait = Math.round(resendStopAfter * Math.max(1, elapsed / reportToStaffAfter));
  return { ...setIncident(work, session, incident), dueAt: work.now + wait };
}

async function close(work: Work, session: Session, status: 'completed' | 'failed') {
  const { isOverrunning } = session;
  const closed = work.put(sessions, {
    ...setIncident(work, session, isOverrunning && session.incident ? 'stop_unanswered' : null),
    status: move(sessionTransitions, session.status, status),
    awaitingPlug: false,
    awaitingRecord: false,
    powerKw: null,
    expectedEndAt: null,
    endedAt: work.now,
    dueAt: isOverrunning ? work.now + chargingPolicy.resendStopAfter : null,
  });
  if (session.status !== 'awaiting_payment') await blockToken(work, session.id);
  await freeCharger(work, session);
  return closed;
}

/** Bills the session's last reading, and refunds the rest. */
export async function completeSession(work: Work, running: Session): Promise<Session> {
  const stopReason = running.stopReason ?? 'charger';
  const { id, metered, extras } = await close(work, { ...running, stopReason }, 'completed');
  const bill = joinBills(metered, extras);
  const { keptPaise, quote, funding } = await settle(work, id, {
    bill,
    status: 'completed',
    reason: 'unused',
  });
  const costPaise = Math.max(0, keptPaise - extras.totalPaise);
  const session = await work.patch(sessions, id, { costPaise });
  await alertDriver(work, session, 'session_completed', {
    costPaise: keptPaise,
    refundPaise: funding ? 0 : quote.totalPaise - keptPaise,
  });
  await work.emit(sessionEnded, session);
  return session;
}

/** Nothing was delivered, so everything goes back, extras too, unless `refundOn` allows a retry. */
export async function failSession(work: Work, paid: Session, failure: SessionFailure) {
  const session = await close(work, { ...paid, failure, costPaise: 0 }, 'failed');
  // A PENDING session would otherwise start for the next vehicle that is plugged in.
  if (paid.awaitingPlug) await requestStop(work, { purchaseId: session.id });
  if (paid.startedAt === null && !isFailureRefunded(session, failure)) {
    await work.emit(startAbandoned, session);
    return session;
  }
  const isCancelled = isDriverFailure(failure) && failure !== 'not_plugged_in';
  const { quote, funding } = await settle(work, session.id, {
    bill: emptyBill,
    status: isCancelled ? 'cancelled' : 'failed',
    reason: 'not_delivered',
  });
  await alertDriver(work, session, 'session_failed', {
    refundPaise: funding ? 0 : quote.totalPaise,
  });
  await work.emit(sessionEnded, session);
  return session;
}

/** For a purchase that was settled without its session, as account deletion does. */
export async function dropUnconfirmedSession(work: Work, id: string): Promise<void> {
  const session = await work.need(sessions, id);
  if (session.status !== 'awaiting_confirmation') return;
  await close(work, { ...session, failure: 'cancelled' }, 'failed');
}

export async function dropUnpaidSession(work: Work, id: string): Promise<void> {
  await close(work, { ...(await work.need(sessions, id)), failure: 'unpaid' }, 'failed');
}
