import {
  isClosingReadingReliable,
  sessionTransitions,
  withReading,
  withUsage,
  type Session,
  type SessionFailure,
} from '@urjapath/domain/charging';
import { emptyBill } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { isFinal, move } from '@urjapath/domain/states';
import type { Work } from '../core/work';
import { requestStop } from '../networks/commands';
import {
  chargeRecorded,
  sessionReported,
  startRefused,
  type SessionReport,
} from '../networks/reports';
import { setOrderStatus } from '../purchases/status';
import { alertDriver } from './alerts';
import { correctSession } from './correct';
import { completeSession, failSession } from './end';
import { freeCharger } from './holds';
import { setIncident } from './incidents';
import { applyLateReport, endOverrun } from './overrun';
import { sessions } from './records';
import { superviseSession } from './supervise';

const hasEnded = ({ status }: Session) => isFinal(sessionTransitions, status);

/** Null unless a start has been sent for the purchase. */
async function readStartedSession(work: Work, id: string): Promise<Session | null> {
  const session = await work.get(sessions, id);
  const isWaiting = ['awaiting_payment', 'awaiting_confirmation'].includes(session?.status ?? '');
  return isWaiting ? null : session;
}

async function activateSession(work: Work, session: Session): Promise<Session> {
  if (session.status !== 'starting') return session;
  const active = work.put(sessions, {
    ...session,
    status: move(sessionTransitions, session.status, 'active'),
    awaitingPlug: false,
    startedAt: work.now,
  });
  await setOrderStatus(work, session.id, 'charging');
  await alertDriver(work, active, 'session_started');
  return active;
}

async function applyPendingReport(work: Work, session: Session): Promise<void> {
  if (hasEnded(session)) return requestStop(work, { purchaseId: session.id });
  if (session.status !== 'starting' || session.awaitingPlug) return;
  const startBy = (session.startSentAt ?? work.now) + chargingPolicy.plugInTimeout;
  work.put(sessions, { ...session, awaitingPlug: true, startBy });
}

async function applyReading(work: Work, before: Session, report: SessionReport): Promise<unknown> {
  const session = withReading(before, report, work.now);
  if (session === before) return;
  if (session.awaitingRecord && !session.settleAt && session.energyWh > 0) {
    return completeSession(work, { ...session, isOverrunning: true });
  }
  if (session.status === 'stopping') return work.put(sessions, session);
  if (session.idle && !before.idle) await alertDriver(work, session, 'session_idle');
  return superviseSession(work, session);
}

/** A refund cannot be taken back, so an unreliable closing reading waits for the CDR. */
async function applyClosingReading(work: Work, before: Session, report: SessionReport) {
  const { usage } = report;
  const session = {
    ...(usage.energyWh < before.floorWh ? before : withUsage(before, usage)),
    batteryPercent: report.batteryPercent || before.batteryPercent,
  };
  if (isClosingReadingReliable(before, report, work.now)) return completeSession(work, session);

  await freeCharger(work, session);
  await setOrderStatus(work, session.id, 'stopping');
  const settleAt = session.settleAt ?? work.now + chargingPolicy.closingRecordTimeout;
  return work.put(sessions, {
    ...setIncident(work, session, null),
    status: 'stopping',
    awaitingRecord: true,
    stopAskedAt: session.stopAskedAt ?? work.now,
    expectedEndAt: null,
    settleAt,
    dueAt: Math.min(work.now + chargingPolicy.meterPollInterval, settleAt),
  });
}

/** A start that fails while the charger waits for a vehicle, or holds another's, is no fault of it. */
function refineFailure({ awaitingPlug, connector }: Session, failure: SessionFailure) {
  if (failure === 'inoperative') return failure;
  if (awaitingPlug) return 'not_plugged_in';
  return failure === 'rejected' && connector.status === 'charging' ? 'occupied' : failure;
}

/** An invalid session gets no CDR, so one that was settled on its last reading is refunded here. */
async function invalidateSession(work: Work, session: Session): Promise<unknown> {
  if (!hasEnded(session)) return failSession(work, session, refineFailure(session, 'invalid'));
  const stopped = endOverrun(work, session);
  if (session.status !== 'completed') return;
  return correctSession(work, { ...stopped, metered: emptyBill, energyWh: 0 });
}

async function applyReport(work: Work, report: SessionReport): Promise<unknown> {
  const session = await readStartedSession(work, report.purchaseId);
  // A reservation's token was used at the charger, and nothing meters that charge.
  if (!session) return report.status === 'active' && requestStop(work, report);
  if (report.status === 'pending') return applyPendingReport(work, session);
  if (report.status === 'invalid') return invalidateSession(work, session);
  if (hasEnded(session)) return applyLateReport(work, session, report);
  const apply = report.status === 'completed' ? applyClosingReading : applyReading;
  return apply(work, await activateSession(work, session), report);
}

export const reportListeners = [
  sessionReported.listen(async (work, report) => void (await applyReport(work, report))),

  startRefused.listen(async (work, { purchaseId, failure }) => {
    const session = await work.get(sessions, purchaseId);
    if (session?.status !== 'starting') return;
    await failSession(work, session, refineFailure(session, failure));
  }),

  chargeRecorded.listen(async (work, { purchaseId, usage }) => {
    const stored = await readStartedSession(work, purchaseId);
    if (!stored) return;
    const session = endOverrun(work, stored);
    if (usage && hasEnded(session)) {
      await correctSession(work, withUsage(session, usage));
    } else if (usage) {
      await completeSession(work, withUsage(await activateSession(work, session), usage));
    } else if (hasEnded(session)) {
      // A refund cannot be taken back, so wait for the record that usually replaces a credited one.
      work.put(sessions, { ...session, dueAt: work.now + chargingPolicy.replacementRecordWait });
    }
  }),
];
