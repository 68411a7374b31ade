import { reliabilityPolicy as policy } from '../policy';
import type { Connector } from '../stations';
import type { Instant } from '../time';

/** A site's recent past, as sums that fade with age. So it needs no history. */
export interface Tally {
  at: Instant;
  /** The share of its chargers that has been out of order since `at`. Null when none is in sight. */
  brokenShare: number | null;
  watchedMs: number;
  brokenMs: number;
  starts: number;
  failedStarts: number;
  reports: number;
}

export function newTally(at: Instant): Tally {
  return {
    at,
    brokenShare: null,
    watchedMs: 0,
    brokenMs: 0,
    starts: 0,
    failedStarts: 0,
    reports: 0,
  };
}

/** Counted per EVSE. One whose status is unknown says nothing either way. */
export function brokenShareOf(connectors: Pick<Connector, 'evseKey' | 'status'>[]): number | null {
  const evses = (keep: (status: Connector['status']) => boolean) =>
    new Set(connectors.filter(({ status }) => keep(status)).map(({ evseKey }) => evseKey)).size;
  const inSight = evses((status) => status !== 'unknown');
  return inSight === 0 ? null : evses((status) => status === 'outoforder') / inSight;
}

export function tallyAt(tally: Tally, now: Instant): Tally {
  if (now <= tally.at) return tally;
  const left = 0.5 ** ((now - tally.at) / policy.halfLife);
  // The time just passed has faded too: this is its integral.
  const passedMs = tally.brokenShare === null ? 0 : ((1 - left) * policy.halfLife) / Math.LN2;
  return {
    at: now,
    brokenShare: tally.brokenShare,
    watchedMs: tally.watchedMs * left + passedMs,
    brokenMs: tally.brokenMs * left + passedMs * (tally.brokenShare ?? 0),
    starts: tally.starts * left,
    failedStarts: tally.failedStarts * left,
    reports: tally.reports * left,
  };
}

/** The chance, from 0 to 100, that a charger is in order and starts. Null with too little data. */
export function scoreOf({
  watchedMs,
  brokenMs,
  starts,
  failedStarts,
  reports,
}: Tally): number | null {
  if (starts + failedStarts < policy.enoughStarts && watchedMs < policy.enoughWatched) return null;
  // A short fault in a site's first hours is not its whole record.
  const uptime = 1 - brokenMs / Math.max(watchedMs, policy.enoughWatched);
  const good = starts + policy.assumedStarts;
  const bad = failedStarts + Math.min(reports * policy.reportWeight, policy.mostReportWeight);
  return Math.round((100 * Math.max(0, uptime) * good) / (good + bad));
}
