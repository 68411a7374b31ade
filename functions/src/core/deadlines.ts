import { SECOND, type Instant } from '@urjapath/domain/time';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { attention, clearAttention, raiseAttention } from './attention';
import { readAll, type Collection, type Stored } from './collection';
import { describeError, type Deadline, type Server } from './server';
import { Work } from './work';

const PAGE_SIZE = 100;
const STEPS_AT_ONCE = 16;

export interface Due extends Stored {
  dueAt: Instant | null;
}

export function isDue(record: Due, now: Instant): boolean {
  return record.dueAt !== null && record.dueAt <= now;
}

/**
 * A deadline whose step fits in a transaction. The step must move `dueAt` on, or clear it.
 * Requests read the record through `current`, so they never act on a state that time has ended.
 */
export function deadline<Doc extends Due>(
  records: Collection<Doc>,
  step: (work: Work, record: Doc) => Promise<unknown>,
) {
  async function current(work: Work, id: string): Promise<Doc> {
    let record = await work.need(records, id);
    while (isDue(record, work.now)) {
      const { dueAt } = record;
      await step(work, record);
      record = await work.need(records, id);
      if (record.dueAt === dueAt) throw new Error(`A step left ${records.path}/${id} due`);
    }
    return record;
  }

  async function advance(server: Server, id: string): Promise<void> {
    await Work.run(server, async (work) => (await work.get(records, id)) && current(work, id), id);
  }

  return { path: records.path, current, advance };
}

export interface SweepReport {
  advanced: number;
  failed: number;
  /** False when time ran out. What is left stays due, so the next sweep starts with it. */
  finished: boolean;
}

/** Moves on everything that is due, oldest first. Sweeps may overlap. */
export async function sweep(server: Server, timeLimit = 50 * SECOND): Promise<SweepReport> {
  const stopAt = performance.now() + timeLimit;
  const now = server.clock.now();
  const report: SweepReport = { advanced: 0, failed: 0, finished: true };
  const raised = await readAll(attention.in(server.db).where('kind', '==', 'deadline_failing'));
  const failing = new Set(raised.map((entry) => entry.subjectId));

  async function advanceOne({ path, advance }: Deadline, id: string): Promise<void> {
    if (performance.now() >= stopAt) {
      report.finished = false;
      return;
    }
    const subjectId = `${path}~${id}`;
    try {
      await advance(server, id);
      report.advanced += 1;
      if (!failing.has(subjectId)) return;
      await Work.run(server, async (work) => clearAttention(work, 'deadline_failing', subjectId));
    } catch (error) {
      const detail = describeError(error);
      report.failed += 1;
      server.log.error('A deadline step failed', { path, id, detail });
      await Work.run(server, async (work) =>
        raiseAttention(work, 'deadline_failing', subjectId, { detail }),
      );
    }
  }

  async function drain(deadline: Deadline): Promise<void> {
    const limit = pLimit(STEPS_AT_ONCE);
    const due = server.db
      .collection(deadline.path)
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .select('dueAt')
      .limit(PAGE_SIZE);
    let last: QueryDocumentSnapshot | undefined;
    do {
      const { docs } = await (last ? due.startAfter(last) : due).get();
      await Promise.all(docs.map((doc) => limit(advanceOne, deadline, doc.id)));
      last = docs[PAGE_SIZE - 1];
    } while (last && report.finished);
  }

  await Promise.all(server.registry.deadlines.map(drain));
  return report;
}
