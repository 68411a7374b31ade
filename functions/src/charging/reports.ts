import {
  nextMeterCheck,
  sessionTransitions,
  withReading,
  withUsage,
  type Session,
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
import { setLoss } from '../purchases/ledger';
import { setOrderStatus } from '../purchases/status';
import { alertDriver } from './alerts';
import { correctSession } from './correct';
import { sessionDeadline } from './deadline';
import { askStop, completeSession, failSession } from './end';
import { noteLateStart } from './holds';
import { sessions } from './records';

const hasEnded = ({ status }: Session) => isFinal(sessionTransitions, status);

/** Only the start's minute can pass a report by. Later, fresh news beats a guess made on silence. */
async function reportedSession(work: Work, id: string): Promise<Session | null> {
  const session = await work.get(sessions, id);
  if (session?.status === 'awaiting_payment') return null;
  return session?.status === 'starting' ? sessionDeadline.current(work, id) : session;
}

async function running(work: Work, session: Session): Promise<Session> {
  if (session.status !== 'starting') return session;
  const status = move(sessionTransitions, session.status, 'active');
  const active = work.put(sessions, { ...session, status, startedAt: work.now });
  await setOrderStatus(work, session.id, 'charging');
  await alertDriver(work, active, 'session_started');
  return active;
}

/** The money is settled and stays so. A charger that is still running is stopped, at our cost. */
async function afterTheEnd(work: Work, ended: Session, report: SessionReport): Promise<void> {
  let session = ended;
  if (session.startedAt === null) {
    session = work.put(sessions, { ...session, startedAt: work.now });
    await noteLateStart(work, session);
  }
  const stopIsDue = work.now >= (session.stopAskedAt ?? 0) + chargingPolicy.resendStopAfter;
  if (report.status === 'active' && stopIsDue) {
    work.put(sessions, { ...session, stopAskedAt: work.now });
    await requestStop(work, { purchaseId: session.id });
  }
  if (report.usage.energyWh > session.energyWh) {
    const { metered } = withUsage(session, report.usage);
    await setLoss(work, session.id, metered.totalPaise - session.costPaise);
  }
}

async function takeReading(work: Work, before: Session, report: SessionReport): Promise<unknown> {
  const session = withReading(before, report, work.now);
  if (report.status === 'completed' || (session.awaitingRecord && session.energyWh > 0)) {
    return completeSession(work, session);
  }
  if (session.status === 'stopping') return work.put(sessions, session);
  if (session.stopAt !== null && session.stopAt <= work.now) {
    return askStop(work, session, 'prepaid_used');
  }
  if (session.idle && !before.idle) await alertDriver(work, session, 'session_idle');
  return work.put(sessions, { ...session, dueAt: nextMeterCheck(session, work.now) });
}

/** An invalid session gets no CDR, so one that was settled on its last reading is refunded here. */
async function invalidateSession(work: Work, session: Session): Promise<void> {
  if (!hasEnded(session)) {
    await failSession(work, session, 'invalid');
  } else if (session.status === 'completed') {
    await correctSession(work, { ...session, metered: emptyBill, energyWh: 0 });
  }
}

export const reportListeners = [
  sessionReported.listen(async (work, report) => {
    const session = await reportedSession(work, report.purchaseId);
    if (report.status === 'pending') return;
    if (!session) {
      // A reservation's token was used at the charger, and nothing meters that charge.
      if (report.status === 'active') await requestStop(work, report);
    } else if (report.status === 'invalid') {
      await invalidateSession(work, session);
    } else if (hasEnded(session)) {
      await afterTheEnd(work, session, report);
    } else {
      await takeReading(work, await running(work, session), report);
    }
  }),

  startRefused.listen(async (work, { purchaseId, failure }) => {
    const session = await work.get(sessions, purchaseId);
    if (session?.status === 'starting') await failSession(work, session, failure);
  }),

  chargeRecorded.listen(async (work, { purchaseId, usage }) => {
    const session = await reportedSession(work, purchaseId);
    if (!session) return;
    if (usage && hasEnded(session)) {
      await correctSession(work, withUsage(session, usage));
    } else if (usage) {
      await completeSession(work, withUsage(await running(work, session), usage));
    } else if (hasEnded(session)) {
      // A refund cannot be taken back, so wait for the record that usually replaces a credited one.
      work.put(sessions, { ...session, dueAt: work.now + chargingPolicy.replacementRecordWait });
    }
  }),
];
