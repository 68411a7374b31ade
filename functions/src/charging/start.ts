import {
  createSession,
  isCharging,
  planStop,
  sessionTransitions,
  type Session,
  type SessionTerms,
} from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import { move } from '@urjapath/domain/states';
import type { Work } from '../core/work';
import { requestStart } from '../networks/commands';
import { purchases } from '../purchases/records';
import { setOrderStatus } from '../purchases/status';
import { alertDriver } from './alerts';
import { failSession } from './end';
import { freeCharger, holdOf, holdWhileCharging } from './holds';
import { sessions } from './records';

/**
 * Stores a session under its purchase's id. It exists before payment, so it can be watched.
 * It replaces the session of an abandoned start.
 */
export function openSession(work: Work, terms: SessionTerms): Session {
  return work.put(sessions, createSession(terms, work.now));
}

/** For a paid session whose driver may no longer be at the charger. It holds no charger. */
export async function requestConfirmation(work: Work, session: Session): Promise<void> {
  const startBy = work.now + chargingPolicy.confirmationTimeout;
  const status = move(sessionTransitions, session.status, 'awaiting_confirmation');
  work.put(sessions, { ...session, status, startBy, dueAt: startBy });
  await work.patch(purchases, session.id, { hasSession: true });
  await setOrderStatus(work, session.id, 'confirmed');
  await freeCharger(work, session);
  await alertDriver(work, session, 'session_confirm_start', { refundAt: startBy });
}

/** Sends the start command for a paid session, and gives the network a minute. */
export async function startSession(work: Work, session: Session): Promise<Session> {
  const { id, connector, userId } = session;
  await work.patch(purchases, id, { hasSession: true });
  const hold = await holdOf(work, connector.evseKey);
  if (hold.offSale) return failSession(work, session, 'inoperative');
  if (isCharging(hold)) return failSession(work, session, 'occupied');

  holdWhileCharging(work, hold, id);
  await setOrderStatus(work, id, 'starting');
  const noUsage = { startAt: work.now, endAt: work.now, energyWh: 0, periods: [] };
  work.put(sessions, {
    ...session,
    status: move(sessionTransitions, session.status, 'starting'),
    startSentAt: work.now,
    startBy: work.now + chargingPolicy.startTimeout,
    expectedEndAt: planStop(session, noUsage, work.now).expectedEndAt,
    dueAt: work.now + chargingPolicy.startPollInterval,
  });
  await requestStart(work, { purchaseId: id, connector, userId });
  return work.need(sessions, id);
}
