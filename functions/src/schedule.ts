import { MINUTE, SECOND, type Instant } from '@urjapath/domain/time';
import { sessionDeadline } from './charging/deadline';
import { offSaleExpiry } from './charging/holds';
import type { Deadline, Job, Server } from './core/server';
import { sweepWindow, type SweepReport } from './core/sweep';
import { fleetReview } from './fleets/deadline';
import { lateInvoicing } from './invoices/missing-gstin';
import { stationLists } from './lists';
import { siteDownDeadline } from './office/outages';
import { erasure } from './privacy/deletion';
import { invoiceRetention } from './privacy/retention';
import { rescoring } from './reliability/score';
import { stationSearch } from './search';
import { stuckOrders } from './shop/orders';

// Production's timing. Cloud Scheduler starts the sweep on each minute of the clock.

/** A query costs a read even if it is empty, so these deadlines of hours or days are polled less. */
const infrequentDeadlines: Deadline[] = [
  erasure,
  fleetReview,
  offSaleExpiry,
  rescoring,
  siteDownDeadline,
  stuckOrders,
];
const INFREQUENT_PERIOD_MINUTES = 10;

/** A job with a longer period still runs this often, to retry or to resume its work. */
const MAX_JOB_PERIOD_MINUTES = 5;

/** Nobody waits for these, so they run at the longest period. */
const infrequentJobs: Job[] = [
  lateInvoicing,
  ...(stationLists.jobs ?? []),
  ...(stationSearch.jobs ?? []),
];

/** Its work falls due once a year, so a late retry is harmless. */
const RETENTION_PERIOD_MINUTES = 30;

export function getJobPeriodMinutes(job: Job): number {
  if (job === invoiceRetention) return RETENTION_PERIOD_MINUTES;
  if (infrequentJobs.includes(job)) return MAX_JOB_PERIOD_MINUTES;
  return Math.min(Math.ceil(job.every / MINUTE), MAX_JOB_PERIOD_MINUTES);
}

/** A run that outlasted its minute would make Cloud Scheduler skip the next one. */
export function getSweepWindow(startedAt: Instant) {
  const minute = Math.floor((startedAt + SECOND) / MINUTE);
  return { minute, until: minute * MINUTE + 57 * SECOND, returnBy: minute * MINUTE + 59 * SECOND };
}

export function selectDeadlines({ registry }: Server, minute: number): Deadline[] {
  if (minute % INFREQUENT_PERIOD_MINUTES === 0) return registry.deadlines;
  return registry.deadlines.filter((deadline) => !infrequentDeadlines.includes(deadline));
}

/** Sessions are timed to the second, because a fast charger delivers ₹40 of energy in a minute. */
export function runScheduledSweep(server: Server): Promise<SweepReport> {
  const { minute, ...window } = getSweepWindow(server.clock.now());
  const polled = selectDeadlines(server, minute).filter((deadline) => deadline !== sessionDeadline);
  return sweepWindow(server, { ...window, polled, timed: [sessionDeadline] });
}
