import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import type { Dice } from '@urjapath/dev-server/sample/dice';
import type { Instant } from '@urjapath/domain/time';
import type { Clock } from '@urjapath/functions/adapters/index';

/**
 * Runs the I/O of concurrent tasks one operation at a time, in an order that `random` chooses.
 * Code between operations is deterministic, so a seed reproduces the same interleaving.
 */
export class Scheduler {
  private readonly readySteps: (() => unknown)[] = [];
  private timers: { dueAt: Instant; resume(): void }[] = [];
  private readonly taskErrors: unknown[] = [];
  private taskCount = 0;

  constructor(
    private readonly random: Dice,
    private readonly clock: Clock,
  ) {}

  /** Starts a task in the background. If it throws, `runUntilIdle` rethrows the error. */
  spawnTask(task: () => Promise<unknown>): void {
    this.taskCount += 1;
    task()
      .catch((error: unknown) => this.taskErrors.push(error))
      .finally(() => (this.taskCount -= 1));
  }

  hasTasks(): boolean {
    return this.taskCount > 0;
  }

  /** The result is delivered in a later step, so other tasks can run while it is in transit. */
  scheduleOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve) => {
      this.readySteps.push(async () => {
        const result = operation();
        await Promise.allSettled([result]);
        this.readySteps.push(() => resolve(result));
      });
    });
  }

  /** Resolves once the simulated clock has advanced by `duration`. */
  sleep(duration: number): Promise<void> {
    return new Promise((resume) =>
      this.timers.push({ dueAt: this.clock.now() + duration, resume }),
    );
  }

  /** Returns when every task has finished or is sleeping. */
  async runUntilIdle(): Promise<void> {
    const now = this.clock.now();
    for (const { dueAt, resume } of this.timers) if (dueAt <= now) this.readySteps.push(resume);
    this.timers = this.timers.filter(({ dueAt }) => dueAt > now);
    for (;;) {
      await flushMicrotasks();
      if (this.taskErrors.length > 0) throw this.taskErrors[0];
      const [step] = this.readySteps.splice(this.random.between(0, this.readySteps.length - 1), 1);
      if (!step) return;
      await step();
    }
  }
}
