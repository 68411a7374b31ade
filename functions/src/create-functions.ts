import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { initializeApp } from 'firebase-admin/app';
import { onRequest, type HttpsOptions, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { getClientAddress } from './core/client-address';
import type { HttpRequest } from './core/http';
import { runJob } from './core/jobs';
import { registerSecret } from './core/redact';
import type { Job } from './core/server';
import { createServer, type ServerParts } from './create-server';
import { endpoints, type EndpointName } from './endpoints';
import { features } from './features';
import { getJobPeriodMinutes, runScheduledSweep } from './schedule';

/** Cloud Run refuses a deploy above the CPU quota, which in a new project can be 10 instances. */
const DEFAULT_MAX_INSTANCES = 10;

/**
 * Each timeout covers the longest chain of outside calls that time out one after another, such as
 * a check of every payment attempt.
 */
const endpointOptions: Record<EndpointName, HttpsOptions> = {
  driver: { cors: true, timeoutSeconds: 180 },
  // A station list is parsed in memory.
  staff: { cors: true, memory: '2GiB', concurrency: 20, timeoutSeconds: 540, maxInstances: 5 },
  // Trip planning is CPU-bound, so more concurrent requests would only queue.
  atlas: { cors: true, memory: '1GiB', concurrency: 20, timeoutSeconds: 60 },
  payments: { timeoutSeconds: 120 },
  ocpi: { timeoutSeconds: 120 },
};

function lazily<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

function toHttpRequest(request: Request): HttpRequest {
  return {
    method: request.method,
    path: request.path,
    query: new URLSearchParams(request.url.replace(/^[^?]*/, '')),
    headers: Object.fromEntries(
      Object.entries(request.headers).map(([name, value]) => [name, value?.toString()]),
    ),
    rawBody: request.rawBody ?? Buffer.alloc(0),
    address: getClientAddress(request.get('x-forwarded-for')),
  };
}

/**
 * Builds the Cloud Functions. `parts` runs on an instance's first call, when secrets can be read
 * and Google can be reached. `server` is for an entry point that adds functions of its own.
 */
export function createFunctions(
  parts: () => Omit<ServerParts, 'app' | 'log'>,
  {
    secrets = [],
    maxInstances = DEFAULT_MAX_INSTANCES,
  }: Pick<HttpsOptions, 'secrets' | 'maxInstances'> = {},
) {
  const server = lazily(() => {
    for (const secret of secrets) {
      registerSecret(process.env[typeof secret === 'string' ? secret : secret.name]);
    }
    return createServer({ ...parts(), app: initializeApp(), log: logger });
  });
  const shared = { region: FUNCTIONS_REGION, memory: '512MiB', secrets, maxInstances } as const;

  function serve(name: EndpointName) {
    const endpoint = lazily(() => endpoints[name](server()));
    const options: HttpsOptions = { ...shared, invoker: 'public', ...endpointOptions[name] };
    return onRequest(options, async (request, response) => {
      const reply = await endpoint()(toHttpRequest(request));
      response
        .status(reply.status)
        .set(reply.headers ?? {})
        .send(reply.body);
    });
  }

  /** Cloud Scheduler does not overlap a function's runs, so jobs that shared one would queue. */
  function scheduleJob(job: Job) {
    const schedule = `*/${getJobPeriodMinutes(job)} * * * *`;
    const options = { ...shared, schedule, memory: '1GiB', timeoutSeconds: 540 } as const;
    const handler = onSchedule({ ...options, maxInstances: 1 }, () => runJob(server(), job));
    return [job.name.replace(/\W/g, '_'), handler] as const;
  }

  return {
    server,
    functions: {
      driver: serve('driver'),
      staff: serve('staff'),
      atlas: serve('atlas'),
      payments: serve('payments'),
      ocpi: serve('ocpi'),
      sweep: onSchedule(
        { ...shared, schedule: '* * * * *', timeoutSeconds: 120, maxInstances: 1 },
        async () => {
          logger.info('Swept', await runScheduledSweep(server()));
        },
      ),
      jobs: Object.fromEntries(features.flatMap(({ jobs = [] }) => jobs).map(scheduleJob)),
    },
  };
}
