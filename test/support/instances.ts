import { randomUUID } from 'node:crypto';
import { listen } from '@urjapath/dev-server/hub/listen';
import { Refusal } from '@urjapath/domain/errors';
import type { Server } from '@urjapath/functions/core/server';
import { createServer } from '@urjapath/functions/create-server';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { Hono } from 'hono';
import { createCaller, type TestCaller } from './callers';
import { mountEndpoints } from './endpoints';

/** The emulator ends a deadlock only by a lock timeout, so more instances only add waiting. */
const DEFAULT_INSTANCE_COUNT = 4;
const MAX_ATTEMPTS = 5;

/** A server with the project, adapters and log of `primary`, and its own queues and caches. */
async function startInstance(primary: Server, projectId: string) {
  const app = initializeApp({ projectId }, randomUUID());
  const server = createServer({ ...primary, app });
  server.registry = primary.registry;
  const routes = new Hono();
  mountEndpoints(routes, server);
  const listener = await listen(routes);
  // Opens the Firestore connection, which would otherwise delay this instance in its first race.
  await server.db.doc('settings/platform').get();
  return {
    url: listener.url,
    async close(): Promise<void> {
      await listener.close();
      await server.db.terminate();
      await deleteApp(app);
    },
  };
}

/** Repeats a request under the same id after `server_busy`, as a client must. */
function retryWhenBusy(caller: TestCaller): TestCaller['call'] {
  return async (name, input, { id = randomUUID() } = {}) => {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await caller.call(name, input, { id });
      } catch (error) {
        const isBusy = error instanceof Refusal && error.code === 'server_busy';
        if (!isBusy || attempt === MAX_ATTEMPTS) throw error;
      }
    }
  };
}

/** Further instances of `primary`, each started on first use. */
export function createInstancePool(primary: Server, projectId: string) {
  const instances: ReturnType<typeof startInstance>[] = [];
  const getInstance = (index: number) => (instances[index] ??= startInstance(primary, projectId));

  return {
    /**
     * Returns copies of `callers`, assigned round-robin to separate server instances, so that only
     * Firestore can order their requests. List a caller twice to race it against itself.
     */
    spreadAcrossInstances<Caller extends TestCaller>(
      callers: Caller[],
      instanceCount = DEFAULT_INSTANCE_COUNT,
    ): Promise<Caller[]> {
      return Promise.all(
        callers.map(async (caller, index) => {
          const { url } = await getInstance(index % instanceCount);
          return { ...caller, call: retryWhenBusy(createCaller(url, caller.headers)) };
        }),
      );
    },

    async close(): Promise<void> {
      await Promise.all(instances.map(async (instance) => (await instance).close()));
    },
  };
}
