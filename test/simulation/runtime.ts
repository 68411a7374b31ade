import { AsyncLocalStorage } from 'node:async_hooks';
import { SECOND } from '@urjapath/domain/time';
import type { FaultInjector } from './fault-injector';
import type { Scheduler } from './scheduler';

const STALL_DURATION = 30 * SECOND;

export type Operation<Result> = () => Promise<Result>;

interface Invocation {
  canCrash: boolean;
  crashed: boolean;
}

/** Plays Cloud Functions: it runs invocations, and injects faults into their I/O. */
export class FunctionRuntime {
  private readonly invocations = new AsyncLocalStorage<Invocation>();

  constructor(
    private readonly scheduler: Scheduler,
    private readonly faults: FaultInjector,
  ) {}

  /** Resolves to null if the invocation crashed. */
  async invokeHandler<Result>(handler: Operation<Result>, { canCrash = true } = {}) {
    const invocation = { canCrash, crashed: false };
    try {
      const result = await this.invocations.run(invocation, handler);
      return invocation.crashed ? null : result;
    } catch (error) {
      if (invocation.crashed) return null;
      throw error;
    }
  }

  /** False inside a scheduled operation, so that a transaction and its reads are a single step. */
  isInInvocation(): boolean {
    return this.invocations.getStore() !== undefined;
  }

  hasCrashed(): boolean {
    return this.invocations.getStore()?.crashed ?? false;
  }

  runRead<Result>(read: Operation<Result>): Promise<Result> {
    return this.runOperation(read);
  }

  async runWrite<Result>(write: Operation<Result>): Promise<Result> {
    const result = await this.runOperation(write, 'crashAfterWrite');
    if (this.faults.shouldInject('stallAfterWrite')) await this.scheduler.sleep(STALL_DURATION);
    return result;
  }

  async runTransaction<Result>(transaction: Operation<Result>): Promise<Result> {
    if (this.faults.shouldInject('commitResponseLost')) await this.runOperation(transaction);
    return this.runWrite(transaction);
  }

  async runExternalCall<Result>(call: Operation<Result>): Promise<Result> {
    if (this.faults.shouldInject('timeoutBeforeActing')) throw new Error('Injected timeout');
    const result = await this.runOperation(call, 'crashAfterCall');
    if (this.faults.shouldInject('timeoutAfterActing')) throw new Error('Injected timeout');
    return result;
  }

  /** After a crash every operation fails, so `catch` and `finally` blocks have no effect either. */
  private runOperation<Result>(
    operation: Operation<Result>,
    crashFault?: 'crashAfterWrite' | 'crashAfterCall',
  ): Promise<Result> {
    const invocation = this.invocations.getStore();
    if (!invocation) throw new Error('An outside call was made inside a transaction');
    return this.scheduler.scheduleOperation(async () => {
      if (invocation.crashed) throw new Error('Injected crash');
      const result = await operation();
      if (crashFault && invocation.canCrash && this.faults.shouldInject(crashFault)) {
        invocation.crashed = true;
        throw new Error('Injected crash');
      }
      return result;
    });
  }
}
