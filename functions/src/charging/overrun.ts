import { isDriverFailure, withUsage, type Session } from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Work } from '../core/work';
import type { SessionReport } from '../networks/reports';
import { setLoss } from '../purchases/ledger';
import { purchases } from '../purchases/records';
import { getBilledAmount } from '../purchases/settle';
import { repeatStop } from './end';
import { noteLateStart } from './holds';
import { setIncident } from './incidents';
import { sessions } from './records';

// An overrun is a charger that runs after its session has ended here: it started late, or ignored
// Stop. The money stays settled, and the energy is our loss.

/** The network has confirmed the end. */
export function endOverrun(work: Work, session: Session): Session {
  if (!session.isOverrunning) return session;
  const resolved = setIncident(work, session, null);
  return work.put(sessions, { ...resolved, isOverrunning: false, dueAt: null });
}

/** After `overrunStopDuration`, only the item for staff remains. */
export async function stopOverrun(work: Work, session: Session): Promise<Session> {
  const giveUpAt = (session.stopAskedAt ?? work.now) + chargingPolicy.overrunStopDuration;
  return work.now < giveUpAt
    ? work.put(sessions, await repeatStop(work, session))
    : work.put(sessions, { ...session, isOverrunning: false, dueAt: null });
}

/** Readings only raise a loss. Lowering it is left to the CDR. */
async function recordLoss(work: Work, session: Session, { usage }: SessionReport): Promise<void> {
  if (usage.energyWh <= session.energyWh) return;
  const purchase = await work.need(purchases, session.id);
  const billedPaise =
    session.status === 'failed'
      ? 0
      : Math.max(0, getBilledAmount(purchase) - session.extras.totalPaise);
  const lossPaise = withUsage(session, usage).metered.totalPaise - billedPaise;
  if (lossPaise > purchase.lossPaise) await setLoss(work, session.id, lossPaise);
}

export async function applyLateReport(work: Work, ended: Session, report: SessionReport) {
  let session = ended;
  const isActive = report.status === 'active';
  if (session.startedAt === null && (isActive || report.usage.energyWh > 0)) {
    session = work.put(sessions, { ...session, startedAt: work.now });
    // Otherwise any driver could take a charger off sale by plugging in late.
    if (!isDriverFailure(session.failure)) await noteLateStart(work, session);
  }
  if (!isActive) endOverrun(work, session);
  else if (!session.isOverrunning) {
    await stopOverrun(work, { ...session, isOverrunning: true, stopAskedAt: work.now });
  }
  await recordLoss(work, session, report);
}
