import { MINUTE, SECOND } from '@urjapath/domain/time';
import { clearAttention, raiseAttention } from './attention';
import { collection } from './collection';
import { isDue, type Due } from './deadlines';
import { describeError, type Job, type Server } from './server';
import { Work } from './work';

/** Schedulers jitter, and a job that missed its minute by a second would wait another. */
const SLACK = 10 * SECOND;

const jobRuns = collection<Due & { failing: boolean }>('jobRuns');

/** Runs each job that is due, side by side, so that a slow one holds up no other. */
export async function runJobs(server: Server, timeLimit = 7 * MINUTE): Promise<void> {
  const stopAt = performance.now() + timeLimit;

  async function runIfDue({ name, every, run }: Job): Promise<void> {
    const startedAt = server.clock.now();
    const lease = await Work.run(server, async (work) => {
      const last = await work.get(jobRuns, name);
      if (last && !isDue(last, work.now)) return null;
      const dueAt = work.now + timeLimit + 2 * MINUTE;
      return work.put(jobRuns, { id: name, failing: last?.failing ?? false, dueAt });
    });
    if (!lease) return;
    try {
      const outcome = await run(server, () => performance.now() < stopAt);
      const dueAt = outcome === 'done' ? startedAt + every - SLACK : startedAt;
      await Work.run(server, async (work) => {
        work.put(jobRuns, { id: name, failing: false, dueAt });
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

  await Promise.all(server.registry.jobs.map(runIfDue));
}
