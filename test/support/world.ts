import { inspect } from 'node:util';
import { DevClock } from '@urjapath/dev-server/clock';
import { startHub } from '@urjapath/dev-server/hub/index';
import { listen } from '@urjapath/dev-server/hub/listen';
import { hostNetwork, putOnMap } from '@urjapath/dev-server/hub/networks';
import { timeControls } from '@urjapath/dev-server/hub/time-controls';
import { clearProject } from '@urjapath/dev-server/launch/emulator-admin';
import type { NetworkPlan, SimulatedNetwork } from '@urjapath/dev-server/network/index';
import { sampleNetworks } from '@urjapath/dev-server/sample/index';
import { devServerParts } from '@urjapath/dev-server/server-parts';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import type { Adapters } from '@urjapath/functions/adapters/index';
import { sweep } from '@urjapath/functions/core/sweep';
import { combine, type Feature } from '@urjapath/functions/core/feature';
import { runJobs } from '@urjapath/functions/core/jobs';
import type { Log } from '@urjapath/functions/core/server';
import { createServer } from '@urjapath/functions/create-server';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { Hono } from 'hono';
import { assertBooksBalance } from './books';
import { callersOf } from './callers';
import { documentsIn } from './documents';
import { mountEndpoints } from './endpoints';
import { assertIndexesDeclared } from './indexes';
import { createInstancePool } from './instances';
import { newProjectId } from './project';

/** A Monday morning in India, so that no test depends on when it runs. */
const START = Date.parse('2030-01-07T10:00:00+05:30');

type Version = NetworkPlan['version'];

export interface WorldOptions {
  /** The sample networks to connect and sync, each with only its `showcase` chargers. */
  networks?: Version[];
  now?: Instant;
  /** By default, a new random project. */
  projectId?: string;
  /** Replaces or wraps the stand-ins' adapters. */
  adapters?: Partial<Adapters> | ((standard: Adapters) => Partial<Adapters>);
  /** Added to the product's own: a listener that records events, say, or a made-up product. */
  features?: Feature[];
}

interface LogLine {
  level: keyof Log;
  message: string;
  fields?: Record<string, unknown>;
}

/** The whole backend in this process, on a project of its own, with a clock that stands still. */
export async function startWorld(options: WorldOptions = {}) {
  const { now = START, adapters, features = [], projectId = newProjectId() } = options;
  const clock = new DevClock(() => now);
  const routes = new Hono();
  const front = await listen(routes);
  const hub = await startHub({ clock, publicUrl: front.url });

  const logs: LogLine[] = [];
  const errors: LogLine[] = [];
  const record = (level: keyof Log) => (message: string, fields?: LogLine['fields']) => {
    logs.push({ level, message, fields });
    if (level === 'error') errors.push({ level, message, fields });
    if (level !== 'info' && process.env.VITEST) console[level](message, fields);
  };

  const app = initializeApp({ projectId }, projectId);
  const standard = devServerParts({ hubUrl: hub.url, publicUrl: front.url }, clock);
  const server = createServer({
    ...standard,
    ...(typeof adapters === 'function' ? adapters(standard) : adapters),
    app,
    log: { info: record('info'), warn: record('warn'), error: record('error') },
  });
  server.registry = combine([server.registry, ...features]);
  mountEndpoints(routes, server);
  const instancePool = createInstancePool(server, projectId);
  const { db } = server;
  const documents = documentsIn(db);
  const time = timeControls(hub, clock, {
    sweep: () => sweep(server),
    runJobs: () => runJobs(server),
  });

  /** Serves a network, and connects and syncs it unless told not to. */
  async function addNetwork(plan: NetworkPlan, { connect = true } = {}) {
    const network = hostNetwork(hub, plan);
    if (connect) await putOnMap(server, network);
    return network;
  }

  const networks = {} as Record<Version, SimulatedNetwork>;
  for (const plan of sampleNetworks('showcase')) {
    if (options.networks?.includes(plan.version)) networks[plan.version] = await addNetwork(plan);
  }

  return {
    ...hub.services,
    ...time,
    ...documents,
    ...callersOf({ server, projectId, url: front.url }),
    projectId,
    /** The functions' base address. */
    url: front.url,
    server,
    db,
    hub,
    /** `clock.advance` moves time and nothing else. */
    clock,
    logs,
    networks,
    addNetwork,
    spreadAcrossInstances: instancePool.spreadAcrossInstances,

    /** Acts at the checkout of the purchase's latest attempt. Returns the purchase afterwards. */
    async pay(purchase: Purchase, choice: 'pay' | 'fail' | 'leavePending' = 'pay') {
      const provider = hub.providers.find(({ id }) => id === purchase.payment?.providerId);
      if (!provider || !purchase.payment) throw new Error('The purchase has no payment to make');
      provider[choice](purchase.payment.id);
      await hub.settled();
      return documents.read<Purchase>(`purchases/${purchase.id}`);
    },

    async expectBooksToBalance(): Promise<void> {
      await time.settle();
      await assertBooksBalance({ ...server, paymentProviders: standard.paymentProviders });
    },

    /** The errors that the server has logged. Any that no test takes make `close` fail. */
    takeErrors: () => errors.splice(0),

    async close(): Promise<void> {
      await hub.settled();
      await Promise.all([front.close(), hub.close(), instancePool.close()]);
      await db.terminate();
      await Promise.all([deleteApp(app), clearProject(projectId)]);
      if (errors.length > 0) throw new Error(`The server logged errors: ${inspect(errors)}`);
      await assertIndexesDeclared(projectId);
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
