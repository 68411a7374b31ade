import { isMeterSilent, nextMeterCheck, type Session } from '@urjapath/domain/charging';
import { emptyBill } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { raiseAttention } from '../core/attention';
import { deadline } from '../core/deadlines';
import type { Work } from '../core/work';
import { requestSessionPull, requestStop } from '../networks/commands';
import { alertDriver } from './alerts';
import { correctSession } from './correct';
import { askStop, completeSession, failSession } from './end';
import { freeCharger } from './holds';
import { sessions } from './records';

/** Any listing fetched since the deadline is as fresh as a punctual sweep's own would have been. */
function pullSession(work: Work, { id, dueAt }: Session): Promise<void> {
  return requestSessionPull(work, { purchaseId: id, freshSince: dueAt });
}

async function startTimedOut(work: Work, session: Session): Promise<void> {
  await failSession(work, session, 'timeout');
  // If only the network's push was lost, the charger is running and must be found and stopped.
  await pullSession(work, session);
}

async function noFreshReading(work: Work, session: Session): Promise<unknown> {
  if (session.stopAt !== null && work.now >= session.stopAt) {
    return askStop(
      work,
      session,
      isMeterSilent(session, work.now) ? 'meter_silent' : 'prepaid_used',
    );
  }
  await pullSession(work, session);
  return work.put(sessions, { ...session, dueAt: nextMeterCheck(session, work.now) });
}

/** With no reading at all, neither a bill nor a refund would be honest. */
async function awaitRecord(work: Work, session: Session): Promise<void> {
  const { id, operatorId, stationName } = session;
  if (!session.awaitingRecord) {
    raiseAttention(work, 'session_silent', id, { purchaseId: id, operatorId, detail: stationName });
    await freeCharger(work, session);
    await alertDriver(work, session, 'session_awaiting_record');
  }
  await pullSession(work, session);
  const dueAt = work.now + chargingPolicy.heldPollGap;
  work.put(sessions, { ...session, awaitingRecord: true, dueAt });
}

async function stopUnanswered(work: Work, session: Session): Promise<unknown> {
  const askedAt = session.stopAskedAt ?? work.now;
  const giveUpAt = askedAt + chargingPolicy.settleAfterStop;
  if (work.now >= giveUpAt) {
    return session.energyWh > 0 ? completeSession(work, session) : awaitRecord(work, session);
  }
  await requestStop(work, { purchaseId: session.id });
  await pullSession(work, session);
  const wait = Math.max(work.now - askedAt, chargingPolicy.resendStopAfter);
  return work.put(sessions, { ...session, dueAt: Math.min(work.now + wait, giveUpAt) });
}

export const sessionDeadline = deadline<Session>(sessions, (work, session) => {
  switch (session.status) {
    case 'starting':
      return startTimedOut(work, session);
    case 'active':
      return noFreshReading(work, session);
    case 'stopping':
      return stopUnanswered(work, session);
    default:
      // The network took its record of an ended charge back, and sent no other.
      return correctSession(work, { ...session, metered: emptyBill, energyWh: 0 });
  }
});
