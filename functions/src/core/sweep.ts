import { setTimeout as sleep } from 'node:timers/promises';
import type { Attention } from '@urjapath/domain/attention';
import { SECOND, type Instant } from '@urjapath/domain/time';
import type { DocumentChange, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit, { type LimitFunction } from 'p-limit';
import { attention, clearAttention, raiseAttention } from './attention';
import { readAll } from './collection';
import { describeError, type Deadline, type Server } from './server';
import { Work } from './work';

const PAGE_SIZE = 500;
const MAX_STEPS_PER_PARTNER = 16;
/** A timer can fire slightly early, and a step does nothing before its record is due. */
const TIMER_MARGIN = 20;

export interface SweepReport {
  advanced: number;
  failed: number;
  /** False when time ran out. What is left stays due, so the next sweep starts with it. */
  finished: boolean;
}

/** A record names the network or provider that its step calls in one of these fields. */
const PARTNER_FIELDS = [
  'partnerId',
  'providerId',
  'payment.providerId',
  'connector.ocpi.networkId',
];

/** Runs steps in a separate queue for each collection and partner, so that none delays another. */
function createStepRunner(server: Server, timeLimit: number) {
  const stopAt = performance.now() + timeLimit;
  const report: SweepReport = { advanced: 0, failed: 0, finished: true };
  const queues = new Map<string, LimitFunction>();
  const steps: Promise<void>[] = [];
  let failingItems: Promise<Attention[]> | undefined;

  async function clearFailure(subjectId: string): Promise<void> {
    failingItems ??= readAll(attention.in(server.db).where('kind', '==', 'deadline_failing'));
    if (!(await failingItems).some((item) => item.subjectId === subjectId)) return;
    await Work.run(server, async (work) => clearAttention(work, 'deadline_failing', subjectId));
  }

  async function runStep({ path, advance }: Deadline, id: string): Promise<void> {
    if (performance.now() >= stopAt) {
      report.finished = false;
      return;
    }
    const subjectId = `${path}~${id}`;
    try {
      await advance(server, id);
      report.advanced += 1;
      await clearFailure(subjectId);
    } catch (error) {
      const detail = describeError(error);
      report.failed += 1;
      server.log.error('A deadline step failed', { path, id, detail });
      await Work.run(server, async (work) =>
        raiseAttention(work, 'deadline_failing', subjectId, { detail }),
      );
    }
  }

  return {
    report,
    enqueue(deadline: Deadline, record: QueryDocumentSnapshot): void {
      const key = [
        deadline.path,
        ...PARTNER_FIELDS.map((field): unknown => record.get(field)),
      ].join();
      const queue = queues.get(key) ?? pLimit(MAX_STEPS_PER_PARTNER);
      queues.set(key, queue);
      const step = queue(runStep, deadline, record.id);
      // `drain` rethrows the failure. Until then it must not count as an unhandled rejection.
      step.catch(() => undefined);
      steps.push(step);
    },
    drain: () => Promise.all(steps),
  };
}

type StepRunner = ReturnType<typeof createStepRunner>;

function queryDue({ db }: Server, { path }: Deadline, until: Instant) {
  return db.collection(path).where('dueAt', '<=', until).orderBy('dueAt');
}

/** It does not wait between pages, so that one partner's backlog hides no other's records. */
async function enqueueDue(server: Server, deadline: Deadline, runner: StepRunner): Promise<void> {
  const due = queryDue(server, deadline, server.clock.now())
    .select('dueAt', ...PARTNER_FIELDS)
    .limit(PAGE_SIZE);
  let last: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (last ? due.startAfter(last) : due).get();
    for (const record of docs) runner.enqueue(deadline, record);
    last = docs[PAGE_SIZE - 1];
  } while (last && runner.report.finished);
}

/** Enqueues each record at its `dueAt`, even one that is set meanwhile. Resolves at `until`. */
async function enqueueOnTime(
  server: Server,
  deadline: Deadline,
  runner: StepRunner,
  until: Instant,
) {
  const scheduled = new Map<string, { dueAt: Instant; timer: NodeJS.Timeout }>();

  function schedule({ type, doc }: DocumentChange): void {
    const dueAt = type === 'removed' ? null : (doc.get('dueAt') as Instant);
    if (scheduled.get(doc.id)?.dueAt === dueAt) return;
    clearTimeout(scheduled.get(doc.id)?.timer);
    scheduled.delete(doc.id);
    if (dueAt === null) return;
    const delay = Math.max(0, dueAt + TIMER_MARGIN - server.clock.now());
    scheduled.set(doc.id, { dueAt, timer: setTimeout(() => runner.enqueue(deadline, doc), delay) });
  }

  let unsubscribe = () => {};
  const failure = new Promise<Error>((resolve) => {
    unsubscribe = queryDue(server, deadline, until).onSnapshot(
      (snapshot) => snapshot.docChanges().forEach(schedule),
      resolve,
    );
  });
  const error = await Promise.race([failure, sleepUntil(server, until)]);
  unsubscribe();
  for (const { timer } of scheduled.values()) clearTimeout(timer);
  if (!error) return;
  server.log.warn('A deadline listener failed', {
    path: deadline.path,
    detail: describeError(error),
  });
  await enqueueDue(server, deadline, runner);
}

function sleepUntil({ clock }: Server, until: Instant): Promise<undefined> {
  return sleep(Math.max(0, until - clock.now()), undefined, { ref: false });
}

/** Moves on everything that is due, oldest first. Sweeps may overlap. */
export async function sweep(
  server: Server,
  timeLimit = 50 * SECOND,
  deadlines = server.registry.deadlines,
): Promise<SweepReport> {
  const runner = createStepRunner(server, timeLimit);
  await Promise.all(deadlines.map((each) => enqueueDue(server, each, runner))).finally(
    runner.drain,
  );
  return runner.report;
}

interface SweepWindow {
  /** Queried once, at the start. */
  polled: Deadline[];
  /** Advanced at the second when each record falls due. */
  timed: Deadline[];
  /** No step starts after this. */
  until: Instant;
  /** Steps that still run then are not awaited. They are idempotent, so a later sweep may repeat them. */
  returnBy: Instant;
}

/** A sweep that stays open, and that no hanging partner can keep from returning on time. */
export async function sweepWindow(
  server: Server,
  { polled, timed, until, returnBy }: SweepWindow,
): Promise<SweepReport> {
  const runner = createStepRunner(server, until - server.clock.now());
  const finished = Promise.all([
    ...polled.map((each) => enqueueDue(server, each, runner)),
    ...timed.map((each) => enqueueOnTime(server, each, runner, until)),
  ]).then(runner.drain);
  const hasDrained = (await Promise.race([finished, sleepUntil(server, returnBy)])) !== undefined;
  return { ...runner.report, finished: runner.report.finished && hasDrained };
}
