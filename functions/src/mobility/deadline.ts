import { awaitsSetOff, type MobilityRequest } from '@urjapath/domain/mobility';
import { mobilityPolicy } from '@urjapath/domain/policy';
import { raiseAttention } from '../core/attention';
import { deadline } from '../core/deadlines';
import { failJob, offerJob, standDown, tellDriver } from './progress';
import { mobilityRequests } from './records';

export const jobDeadline = deadline<MobilityRequest>(mobilityRequests, async (work, job) => {
  if (job.status === 'requested') return failJob(work, job, 'no_crew');
  if (job.overdue || awaitsSetOff(job)) {
    await standDown(work, job);
    return job.overdue ? failJob(work, job, 'unfinished') : offerJob(work, job, 'unfinished');
  }
  const { id, operatorId, hub, status } = job;
  const dueAt = work.now + mobilityPolicy.abandonAfter;
  work.put(mobilityRequests, { ...job, overdue: true, dueAt });
  const detail = `${hub.name}, ${status}`;
  raiseAttention(work, 'job_stuck', id, { purchaseId: id, operatorId, detail });
  // A slow charge can take this long, and the driver is there to see it.
  if (status !== 'charging') await tellDriver(work, job, 'mobility_overdue');
});
