import type { Session } from '@urjapath/domain/charging';
import { emptyBill } from '@urjapath/domain/money';
import { chargingPolicy, networkPolicy } from '@urjapath/domain/policy';
import { deadline, isDue } from '../core/deadlines';
import type { Server } from '../core/server';
import { answerWithin } from '../core/timeout';
import type { Work } from '../core/work';
import { pullSession, requestStop } from '../networks/commands';
import { alertDriver } from './alerts';
import { correctSession } from './correct';
import { completeSession, failSession, repeatStop } from './end';
import { freeCharger } from './holds';
import { setIncident } from './incidents';
import { stopOverrun } from './overrun';
import { sessions } from './records';
import { superviseSession } from './supervise';

/** With no reading at all, neither a bill nor a refund would be honest. */
async function awaitRecord(work: Work, session: Session): Promise<void> {
  if (!session.awaitingRecord) {
    await freeCharger(work, session);
    await alertDriver(work, session, 'session_awaiting_record');
  }
  await requestStop(work, { purchaseId: session.id });
  work.put(sessions, {
    ...setIncident(work, session, 'session_silent'),
    awaitingRecord: true,
    dueAt: work.now + chargingPolicy.heldPollGap,
  });
}

async function advanceStopping(work: Work, session: Session): Promise<unknown> {
  const { settleAt, stopAskedAt, energyWh, powerKw } = session;
  if (settleAt) {
    if (work.now >= settleAt) return completeSession(work, session);
    const dueAt = Math.min(work.now + chargingPolicy.meterPollInterval, settleAt);
    return work.put(sessions, { ...session, dueAt });
  }
  const giveUpAt = (stopAskedAt ?? work.now) + chargingPolicy.settleAfterStop;
  if (work.now < giveUpAt) {
    const repeated = await repeatStop(work, session);
    return work.put(sessions, { ...repeated, dueAt: Math.min(repeated.dueAt, giveUpAt) });
  }
  const hasReading = energyWh > 0 || powerKw !== null;
  if (!hasReading) return awaitRecord(work, session);
  const unanswered = setIncident(work, session, 'stop_unanswered');
  return completeSession(work, { ...unanswered, isOverrunning: true });
}

async function advanceStarting(work: Work, session: Session): Promise<Session> {
  const startBy = session.startBy ?? work.now;
  if (work.now >= startBy) {
    return failSession(work, session, session.awaitingPlug ? 'not_plugged_in' : 'timeout');
  }
  const dueAt = Math.min(work.now + chargingPolicy.startPollInterval, startBy);
  return work.put(sessions, { ...session, dueAt });
}

const steps = deadline<Session>(sessions, (work, session) => {
  switch (session.status) {
    case 'awaiting_confirmation':
      return failSession(work, session, 'unconfirmed');
    case 'starting':
      return advanceStarting(work, session);
    case 'active':
      return superviseSession(work, session);
    case 'stopping':
      return advanceStopping(work, session);
    default:
      if (session.isOverrunning) return stopOverrun(work, session);
      // The network took its record of an ended charge back, and sent no other.
      return correctSession(work, { ...session, metered: emptyBill, energyWh: 0 });
  }
});

/** Pushes are optional and get lost, so every step that depends on the network pulls first. */
export const sessionDeadline = {
  path: sessions.path,

  /** A transaction cannot pull, so this applies only the timeout that needs no pull. */
  async current(work: Work, id: string): Promise<Session> {
    const session = await work.need(sessions, id);
    return session.status === 'awaiting_confirmation' ? steps.current(work, id) : session;
  },

  async advance(server: Server, id: string): Promise<void> {
    const session = await sessions.read(server.db, id);
    if (!session || !isDue(session, server.clock.now())) return;
    if (session.status === 'awaiting_confirmation') return steps.advance(server, id);

    const pull = pullSession(server, { purchaseId: id, freshSince: session.dueAt });
    // Energy flows while a Stop waits, so after the timeout the step goes ahead on its estimate.
    const timeout =
      session.status === 'active' ? networkPolicy.pullBeforeStopTimeout : networkPolicy.pageTimeout;
    await answerWithin(timeout, 'Session pull', pull).catch(() => undefined);
    await Promise.all([steps.advance(server, id), pull]);
  },
};
