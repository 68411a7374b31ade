import { MINUTE, SECOND, type Instant } from '@urjapath/domain/time';
import { GrpcStatus } from 'firebase-admin/firestore';
import { clearAttention, raiseAttention } from './attention';
import { collection } from './collection';
import { isDue, type Due } from './deadlines';
import { describeError, type Job, type Server } from './server';
import { Work } from './work';

/** Schedulers jitter, and a job that missed its period by a second would wait another. */
const SLACK = 20 * SECOND;
const DEFAULT_TIME_LIMIT = 7 * MINUTE;

/** A job is due if it has no record. */
type JobRun = Due & { failing: boolean };

const jobRuns = collection<JobRun>('jobRuns');

/** Returns false if the job has a record. It costs no read. */
async function tryCreateRun({ db }: Server, run: JobRun): Promise<boolean> {
  try {
    await jobRuns.in(db).doc(run.id).create(run);
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/** Null if the job is not due, or another run holds the lease. */
async function acquireLease(server: Server, job: Job, until: Instant): Promise<JobRun | null> {
  const lease = { id: job.name, failing: false, dueAt: until };
  if (job.every <= MINUTE && (await tryCreateRun(server, lease))) return lease;
  return Work.run(server, async (work) => {
    const last = await work.get(jobRuns, job.name);
    if (last && !isDue(last, work.now)) return null;
    return work.put(jobRuns, { ...lease, failing: last?.failing ?? false });
  });
}

export async function runJob(server: Server, job: Job, timeLimit = DEFAULT_TIME_LIMIT) {
  const { name, every, run } = job;
  const stopAt = performance.now() + timeLimit;
  const startedAt = server.clock.now();
  const lease = await acquireLease(server, job, startedAt + timeLimit + 2 * MINUTE);
  if (!lease) return;
  try {
    const outcome = await run(server, () => performance.now() < stopAt);
    await Work.run(server, async (work) => {
      if (outcome === 'later' || every <= MINUTE) work.remove(jobRuns, name);
      else work.put(jobRuns, { id: name, failing: false, dueAt: startedAt + every - SLACK });
      if (lease.failing) clearAttention(work, 'job_failing', name);
    });
  } catch (error) {
    const detail = describeError(error);
    server.log.error('A job failed', { name, detail });
    await Work.run(server, async (work) => {
      const dueAt = work.now + Math.min(every, 5 * MINUTE) - SLACK;
      work.put(jobRuns, { id: name, failing: true, dueAt });
      raiseAttention(work, 'job_failing', name, { detail });
    });
  }
}

/** Runs every job that is due. Production schedules each job separately instead. */
export async function runJobs(server: Server, timeLimit?: number): Promise<void> {
  await Promise.all(server.registry.jobs.map((job) => runJob(server, job, timeLimit)));
}
