import {
  getDueStopReason,
  getNextCheckAt,
  getSilenceReportAt,
  listPendingWarnings,
  type Session,
} from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Work } from '../core/work';
import { alertDriver } from './alerts';
import { askStop } from './end';
import { setIncident } from './incidents';
import { sessions } from './records';

async function sendDueWarnings(work: Work, session: Session): Promise<Session> {
  const due = listPendingWarnings(session).filter(({ at }) => at <= work.now);
  for (const { code, at } of due) {
    await alertDriver(work, session, code, { endAt: at + chargingPolicy.warningLead });
  }
  const { sentWarnings = [] } = session;
  return { ...session, sentWarnings: [...sentWarnings, ...due.map(({ code }) => code)] };
}

/** Stores an active session after a reading or at its deadline, and does whatever is due. */
export async function superviseSession(work: Work, active: Session): Promise<Session> {
  const isSilent = work.now >= getSilenceReportAt(active);
  const session = setIncident(work, active, isSilent ? 'meter_silent' : null);
  const stopReason = getDueStopReason(session, work.now);
  if (stopReason) return askStop(work, session, stopReason);
  const warned = await sendDueWarnings(work, session);
  return work.put(sessions, { ...warned, dueAt: getNextCheckAt(warned, work.now) });
}
