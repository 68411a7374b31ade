import { setTimeout as sleep } from 'node:timers/promises';
import type { Child } from './child';

const PARENT_POLL_INTERVAL_MS = 500;

const describe = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** The launcher's own life: what it has started ends in reverse order, whatever ends it. */
export class Lifetime {
  private readonly cleanUps: (() => unknown)[] = [];
  private ending = false;

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void this.end());
    process.on('uncaughtException', (error) => void this.end(error.stack));
    this.endWithParent();
  }

  /** A parent that gets SIGKILL, such as npm, forwards no signal. Its children are reparented. */
  private endWithParent(): void {
    const parentId = process.ppid;
    setInterval(
      () => process.ppid !== parentId && void this.end(),
      PARENT_POLL_INTERVAL_MS,
    ).unref();
  }

  onEnd(cleanUp: () => unknown): void {
    this.cleanUps.unshift(cleanUp);
  }

  /** Waits until a program is serving. Everything ends if it later stops by itself. */
  async keep(child: Child): Promise<void> {
    this.onEnd(child.stop);
    await child.ready;
    void child.ended.then((sentence) => this.end(sentence));
  }

  /** Runs a step of the start-up, and shows when it begins and ends. */
  async step<Result>(label: string, run: () => Promise<Result>): Promise<Result> {
    if (this.ending) throw new Error('Stopped');
    const startedAt = performance.now();
    console.log(`… ${label}`);
    const result = await run();
    console.log(`✓ ${label} (${Math.round((performance.now() - startedAt) / 1000)} s)`);
    return result;
  }

  /** Runs `chore` with a pause between runs. A failure that repeats is shown once. */
  async repeat(pause: number, chore: () => Promise<unknown>): Promise<void> {
    let lastFailure = '';
    while (!this.ending) {
      const failure = await chore().then(() => '', describe);
      if (failure && failure !== lastFailure && !this.ending) console.error(failure);
      lastFailure = failure;
      await sleep(pause);
    }
  }

  async end(failure?: unknown): Promise<void> {
    if (this.ending) return;
    this.ending = true;
    if (failure) console.error(`Error: ${describe(failure)}`);
    else console.log('\nStopping…');
    for (let cleanUp; (cleanUp = this.cleanUps.shift());) {
      try {
        await cleanUp();
      } catch (error) {
        console.error(describe(error));
      }
    }
    process.exit(failure ? 1 : 0);
  }
}
