import { DAY, HOUR, SECOND } from '../time';

export const reliabilityPolicy = {
  /** What happened this long ago counts half. */
  halfLife: 7 * DAY,
  /** A site gets a score after this many recent starts, or this much recent time in sight. */
  enoughStarts: 4.5,
  enoughWatched: 3 * DAY,
  /** Good starts that every site is credited with, so that one failure does not condemn it. */
  assumedStarts: 2,
  /** What a driver's report weighs against a start. */
  reportWeight: 0.5,
  /** Low enough that reports alone cannot make a site poor, which would make cancelling free. */
  mostReportWeight: 1.5,
  reportsPerCaller: { count: 10, per: DAY },
  guestReportsPerAddress: { count: 30, per: HOUR },
  /** One driver's reports on one charger count once in this time. */
  sameReportGap: DAY,
  rescoreHealthy: DAY,
  rescoreFaulty: HOUR,
  alternatives: { count: 3, withinKm: 25, initialTileCount: 4 },
} as const;

export const pushPolicy = {
  phonesPerUser: 10,
  registrationsPerUser: { count: 50, per: DAY },
  /** Older news is left to the inbox. */
  staleAfter: HOUR,
  sendTimeout: 10 * SECOND,
} as const;
