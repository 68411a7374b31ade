import { chargingPolicy } from '../policy';
import type { Instant } from '../time';
import type { Session, SessionWarning, StopReason } from './model';
import { getSilentAt } from './pace';

// What an active session needs, and when, unless a reading arrives first.

function getNoEnergyStopAt({ energyIncreasedAt, startedAt }: Session): Instant {
  return (energyIncreasedAt ?? startedAt ?? Infinity) + chargingPolicy.noEnergyTimeout;
}

export function getDueStopReason(session: Session, now: Instant): StopReason | null {
  if (now >= (session.stopAt ?? Infinity)) return session.plannedStopReason ?? 'prepaid_used';
  return now >= getNoEnergyStopAt(session) ? 'no_energy' : null;
}

/** The warnings that have not been sent. Guests have no inbox, and see them on the screen. */
export function listPendingWarnings(session: Session): { code: SessionWarning; at: Instant }[] {
  const { userId, expectedEndAt, bookedFrom, startedAt, sentWarnings = [] } = session;
  if (!userId) return [];
  const endingAt = (expectedEndAt ?? Infinity) - chargingPolicy.warningLead;
  const warnings = [
    // A charge that is shorter than the lead has only just announced its start.
    { code: 'session_ending', at: endingAt > (startedAt ?? 0) ? endingAt : Infinity },
    { code: 'session_booked_next', at: (bookedFrom ?? Infinity) - chargingPolicy.warningLead },
  ] as const;
  return warnings.filter(({ code }) => !sentWarnings.includes(code));
}

/** A network that does not push is polled from when its next reading is expected. */
function getNextPullAt({ isPolled, readingAt, readingInterval }: Session, now: Instant): Instant {
  const latest = now + chargingPolicy.lostPushPollInterval;
  if (!isPolled) return latest;
  const nextReadingAt = (readingAt ?? now) + (readingInterval ?? 0);
  return Math.min(latest, Math.max(nextReadingAt, now + chargingPolicy.meterPollInterval));
}

export function getSilenceReportAt(session: Session): Instant {
  return getSilentAt(session) + chargingPolicy.reportToStaffAfter;
}

export function getNextCheckAt(session: Session, now: Instant): Instant {
  const times = [
    session.stopAt ?? Infinity,
    getNoEnergyStopAt(session),
    getNextPullAt(session, now),
    getSilenceReportAt(session),
    ...listPendingWarnings(session).map(({ at }) => at),
  ];
  return Math.min(...times.filter((at) => at > now));
}
