import { HOUR, MINUTE, SECOND, type Instant } from '@urjapath/domain/time';
import { clearAttention, raiseAttention, type AttentionFacts } from './attention';
import { collection } from './collection';
import { isDue, type Due } from './deadlines';
import { createReader } from './document-loader';
import { newId } from './ids';
import {
  describeError,
  type Deadline,
  type Server,
  type TaskOutcome,
  type TaskRunner,
} from './server';
import { Work } from './work';

const FIRST_RETRY = 45 * SECOND;
const LONGEST_WAIT = 6 * HOUR;
const FAILURES_BEFORE_ATTENTION = 4;

interface OutboxEntry extends Due {
  task: string;
  payload: unknown;
  about: AttentionFacts;
  /** The network or provider that the task calls, else the task's name. */
  partnerId: string;
  attempts: number;
  failures: number;
  createdAt: Instant;
}

type TaskContext = AttentionFacts & {
  /** The sweep runs each partner's tasks separately, so that one that hangs delays no other. */
  partnerId?: string;
  /** A unique id for `finishTask`. By default, a random one. */
  entryId?: string;
};

export const outbox = collection<OutboxEntry>('outbox');

/** An effect on the outside: stored with the decision, tried at once, and retried by the sweep. */
export function task<Payload>(runner: TaskRunner<Payload>) {
  function store(work: Work, payload: Payload, context: TaskContext, attempts: number) {
    const { partnerId = runner.name, entryId = newId(), ...about } = context;
    return work.create(outbox, {
      id: entryId,
      task: runner.name,
      payload,
      about,
      partnerId,
      attempts,
      failures: 0,
      createdAt: work.now,
      dueAt: work.now + attempts * FIRST_RETRY,
    });
  }

  return {
    ...runner,
    enqueue(work: Work, payload: Payload, about: TaskContext = {}): void {
      // The sweep would never run it, so an entry would only cost two writes.
      if (!runner.retry)
        return work.afterCommit(() => runOnce(work.server, runner, payload, work.readCommitted));
      const entry = store(work, payload, about, 1);
      // The decision stands whatever happens here, so its caller must not see an error.
      work.afterCommit(() =>
        attempt(work.server, runner, entry, work.readCommitted).catch((error: unknown) =>
          work.server.log.error('The outbox was not updated', { detail: describeError(error) }),
        ),
      );
    },
    /** Leaves even the first try to the sweep, for work that no caller should wait for. */
    defer(work: Work, payload: Payload, about: TaskContext = {}): void {
      store(work, payload, about, 0);
    },
  };
}

async function runOnce<Payload>(
  server: Server,
  runner: TaskRunner<Payload>,
  payload: Payload,
  read = createReader(server.db),
) {
  try {
    await runner.run(server, payload, read);
  } catch (error) {
    server.log.warn('A task failed', { detail: `${runner.name}: ${describeError(error)}` });
  }
}

async function attempt(
  server: Server,
  runner: TaskRunner,
  entry: OutboxEntry,
  read = createReader(server.db),
): Promise<void> {
  let outcome: TaskOutcome;
  try {
    outcome = await runner.run(server, entry.payload as never, read);
  } catch (error) {
    const detail = `${entry.task}: ${describeError(error)}`;
    server.log.warn('A task failed', { id: entry.id, detail });
    return noteFailure(server, entry, detail);
  }
  if (outcome === 'done') await Work.run(server, async (work) => removeEntry(work, entry));
}

async function noteFailure(server: Server, { id }: OutboxEntry, detail: string): Promise<void> {
  await Work.run(server, async (work) => {
    const entry = await work.get(outbox, id);
    if (!entry) return;
    const { failures } = work.put(outbox, { ...entry, failures: entry.failures + 1 });
    if (failures >= FAILURES_BEFORE_ATTENTION) {
      raiseAttention(work, 'task_failing', id, { ...entry.about, detail });
    }
  });
}

function removeEntry(work: Work, entry: OutboxEntry): void {
  work.remove(outbox, entry.id);
  if (entry.failures >= FAILURES_BEFORE_ATTENTION) clearAttention(work, 'task_failing', entry.id);
}

/** Removes a task that was completed outside the outbox, so that the sweep need not lease it. */
export async function finishTask(server: Server, entryId: string): Promise<void> {
  async function removeIfPresent(work: Work): Promise<void> {
    const entry = await work.get(outbox, entryId);
    if (entry) removeEntry(work, entry);
  }
  await Work.run(server, removeIfPresent, entryId);
}

function findRunner({ registry }: Server, entry: OutboxEntry): TaskRunner {
  const runner = registry.tasks.find(({ name }) => name === entry.task);
  if (!runner) throw new Error(`No task is called ${entry.task}`);
  return runner;
}

export const outboxRetries: Deadline = {
  path: outbox.path,
  async advance(server, id) {
    // Setting the next try first is the lease that keeps an overlapping sweep off this entry.
    const entry = await Work.run(
      server,
      async (work) => {
        const found = await work.get(outbox, id);
        if (!found || !isDue(found, work.now)) return null;
        if (!findRunner(server, found).retry) {
          work.remove(outbox, id);
          return found.attempts === 0 ? found : null;
        }
        const wait = Math.min(MINUTE * 2 ** found.attempts, LONGEST_WAIT);
        return work.put(outbox, { ...found, attempts: found.attempts + 1, dueAt: work.now + wait });
      },
      id,
    );
    if (!entry) return;
    const runner = findRunner(server, entry);
    await (runner.retry
      ? attempt(server, runner, entry)
      : runOnce(server, runner, entry.payload as never));
  },
};
