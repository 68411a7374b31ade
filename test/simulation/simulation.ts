import { diceFor } from '@urjapath/dev-server/sample/dice';
import type { Purchase } from '@urjapath/domain/purchases';
import { DAY, HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { sweep } from '@urjapath/functions/core/sweep';
import { runJobs } from '@urjapath/functions/core/jobs';
import type { Server } from '@urjapath/functions/core/server';
import { endpoints, type EndpointName } from '@urjapath/functions/endpoints';
import { scheduledSyncs } from '@urjapath/functions/ingest/sync';
import { catchUpJob } from '@urjapath/functions/networks/catch-up';
import { purchaseSettled } from '@urjapath/functions/purchases/records';
import type { Discrepancy, DiscrepancyKind } from '@urjapath/functions/reconcile/discrepancy';
import { reconcilePages } from '@urjapath/functions/reconcile/run';
import { findDiscrepancies } from '../support/books';
import type { World } from '../support/world';
import type { Message, SimulationContext } from './context';
import { FaultInjector } from './fault-injector';
import { createFixtures, type Fixtures } from './fixtures';
import { createFaultyAdapters, interceptSdkCalls, seedIds } from './interceptors';
import { interceptMessages } from './messages';
import { runOracles } from './oracles';
import {
  formatReplayCommand,
  removeDuplicates,
  summarizeLosses,
  summarizePurchases,
  type SimulationOptions,
  type SimulationReport,
} from './report';
import { FunctionRuntime } from './runtime';
import { customerScenarios, staffScenarios } from './scenarios';
import { Scheduler } from './scheduler';

const CUSTOMERS_PER_TICK = 5;
const TICKS_PER_JOB_RUN = 5;
const TICKS_PER_LIVE_CHECK = 20;
const CLOCK_JUMPS = [2, 3, 5, 6, 11, 16, 35, 130, 1500].map((minutes) => minutes * MINUTE);
/** Together they outlast every retry, poll and `reconcilePolicy.maxIdleTime`. */
const SETTLING_STEPS = [MINUTE, 10 * MINUTE, HOUR, 7 * HOUR, DAY, 8 * DAY].flatMap((step) => [
  step,
  step,
]);

/** Expected while messages are in flight and the clock jumps. */
const transientKinds: DiscrepancyKind[] = ['awaiting_poll', 'provider_unavailable', 'overdue'];

/** Drives the real handlers of one world. It patches globals, so a process runs one at a time. */
export class Simulation {
  private readonly context: SimulationContext;
  private readonly runtime: FunctionRuntime;
  private readonly server: Server;
  private readonly liveDiscrepancies: Discrepancy[] = [];
  private readonly serverErrors: string[] = [];
  private customerCount = 0;

  static async create(world: World, options: SimulationOptions): Promise<Simulation> {
    return new Simulation(world, await createFixtures(world, options.purchases), options);
  }

  private constructor(
    private readonly world: World,
    readonly fixtures: Fixtures,
    private readonly options: SimulationOptions,
  ) {
    const random = diceFor(`simulation ${options.seed}`);
    const scheduler = new Scheduler(random, world.clock);
    const faults = new FaultInjector(random);
    this.runtime = new FunctionRuntime(scheduler, faults);
    this.server = this.createServer();
    this.context = {
      world,
      fixtures,
      random,
      scheduler,
      faults,
      remainingPurchases: options.purchases,
      guestSettledIds: new Set(),
      replacedIds: new Set(),
      sendMessage: (message) => this.invokeEndpoint(message),
    };
  }

  /** Makes the purchases under faults, then runs without faults until everything has settled. */
  async run(): Promise<void> {
    const restores = [
      seedIds(diceFor(`ids ${this.options.seed}`)),
      ...interceptMessages(this.context),
      ...interceptSdkCalls(this.world, this.runtime),
    ];
    try {
      await this.runWorkload();
      await this.runUntilSettled();
    } catch (cause) {
      throw new Error(`The simulation threw. ${formatReplayCommand(this.options)}`, { cause });
    } finally {
      for (const restore of restores) restore();
    }
  }

  async createReport(): Promise<SimulationReport> {
    const purchases = await this.world.list<Purchase>('purchases');
    return {
      options: this.options,
      ...summarizePurchases(purchases),
      losses: summarizeLosses(purchases, await this.world.list('attention')),
      faultCounts: this.context.faults.counts,
      discrepancies: removeDuplicates([
        ...this.liveDiscrepancies,
        ...(await findDiscrepancies(this.world.server)),
        ...(await runOracles(this.context, purchases)),
      ]),
      serverErrors: this.serverErrors,
    };
  }

  private createServer(): Server {
    const { server } = this.world;
    const recordError = (message: string, fields?: object) => {
      if (!this.runtime.hasCrashed())
        this.serverErrors.push(`${message} ${JSON.stringify(fields)}`);
    };
    // A transaction may be attempted several times. The last attempt to settle is the one committed.
    const trackSettlement = purchaseSettled.listen((_work, { id, userId }) => {
      if (userId) this.context.guestSettledIds.delete(id);
      else this.context.guestSettledIds.add(id);
    });
    return {
      ...server,
      ...createFaultyAdapters(this.world, this.runtime),
      push: undefined,
      log: { info() {}, warn() {}, error: recordError },
      registry: {
        ...server.registry,
        // The jobs that recover from lost pushes. The others move no money.
        jobs: [catchUpJob, scheduledSyncs],
        listeners: [...server.registry.listeners, trackSettlement],
      },
    };
  }

  private invokeEndpoint({ method, url, headers, body }: Message) {
    const { pathname, searchParams: query } = new URL(url);
    const name = pathname.split('/')[1] as EndpointName;
    const path = pathname.slice(name.length + 1);
    const request = { method, path, query, headers, rawBody: Buffer.from(body), address: '' };
    return this.runtime.invokeHandler(() => endpoints[name](this.server)(request));
  }

  private async runWorkload(): Promise<void> {
    const { context } = this;
    const { scheduler, faults, random } = context;
    for (let tick = 1; context.remainingPurchases > 0 || scheduler.hasTasks(); tick += 1) {
      const isJump = faults.shouldInject('clockJump');
      await this.advanceClock(isJump ? random.pick(CLOCK_JUMPS) : random.between(30, 75) * SECOND);
      this.startScenarios();
      this.startScheduledFunction(sweep);
      if (faults.shouldInject('overlappingSweeps')) this.startScheduledFunction(sweep);
      if (tick % TICKS_PER_JOB_RUN === 0) this.startScheduledFunction(runJobs);
      if (tick % TICKS_PER_LIVE_CHECK === 0) this.startLiveCheck();
      await scheduler.runUntilIdle();
    }
  }

  private async runUntilSettled(): Promise<void> {
    this.context.faults.enabled = false;
    // The last steps deliver the refunds and invoice numbers that the longest one caused.
    for (const duration of [...SETTLING_STEPS, 5 * MINUTE, 5 * MINUTE]) {
      await this.advanceClock(duration);
      this.startScheduledFunction(sweep);
      this.startScheduledFunction(runJobs);
      await this.context.scheduler.runUntilIdle();
    }
  }

  private async advanceClock(duration: number): Promise<void> {
    const { hub, clock } = this.world;
    for (const standIn of hub.hosted.values()) this.context.faults.updateOutages(standIn);
    clock.advance(duration);
    await hub.tick();
  }

  private startScenarios(): void {
    const { context } = this;
    if (context.remainingPurchases === 0) return;
    for (let count = 0; count < CUSTOMERS_PER_TICK; count += 1) {
      const scenario = customerScenarios[this.customerCount % customerScenarios.length]!;
      this.customerCount += 1;
      context.scheduler.spawnTask(() => scenario(context));
    }
    if (context.random.chance(0.5)) {
      context.scheduler.spawnTask(() => context.random.pick(staffScenarios)(context));
    }
  }

  private startScheduledFunction(handler: typeof sweep | typeof runJobs): void {
    // The limit is in real time. It is long enough that machine load cannot change a run.
    const timeLimit = 7 * MINUTE;
    this.context.scheduler.spawnTask(() =>
      this.runtime.invokeHandler<unknown>(() => handler(this.server, timeLimit)),
    );
  }

  /** Reconciles during traffic. A double sale leaves no trace once both orders have closed. */
  private startLiveCheck(): void {
    const now = this.world.now();
    const check = async () => {
      for await (const page of reconcilePages(this.server, { since: now, until: now })) {
        const failures = page.discrepancies.filter(({ kind }) => !transientKinds.includes(kind));
        this.liveDiscrepancies.push(...failures);
      }
    };
    this.context.scheduler.spawnTask(() => this.runtime.invokeHandler(check, { canCrash: false }));
  }
}
