import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { initializeApp } from 'firebase-admin/app';
import { onRequest, type HttpsOptions, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { sweep } from './core/deadlines';
import type { HttpRequest } from './core/http';
import { runJobs } from './core/jobs';
import { createServer, type ServerParts } from './create-server';
import { endpoints, type EndpointName } from './endpoints';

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
    // Google's front end appends the real address. Anything before it is the caller's own claim.
    address: request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '',
  };
}

/**
 * Builds the Cloud Functions. `parts` runs on an instance's first call, when secrets can be read
 * and Google can be reached. `server` is for an entry point that adds functions of its own.
 */
export function createFunctions(
  parts: () => Omit<ServerParts, 'app' | 'log'>,
  { secrets = [] }: Pick<HttpsOptions, 'secrets'> = {},
) {
  const server = lazily(() => createServer({ ...parts(), app: initializeApp(), log: logger }));
  const shared = { region: FUNCTIONS_REGION, memory: '512MiB', secrets } as const;
  const everyMinute = { ...shared, schedule: 'every 1 minutes' };

  function serve(name: EndpointName, options: HttpsOptions = {}) {
    const endpoint = lazily(() => endpoints[name](server()));
    return onRequest({ ...shared, invoker: 'public', ...options }, async (request, response) => {
      const reply = await endpoint()(toHttpRequest(request));
      response
        .status(reply.status)
        .set(reply.headers ?? {})
        .send(reply.body);
    });
  }

  return {
    server,
    functions: {
      driver: serve('driver', { cors: true }),
      staff: serve('staff', { cors: true, memory: '1GiB', timeoutSeconds: 540 }),
      atlas: serve('atlas', { cors: true }),
      payments: serve('payments'),
      ocpi: serve('ocpi'),
      sweep: onSchedule({ ...everyMinute, timeoutSeconds: 120 }, async () => {
        logger.info('Swept', await sweep(server()));
      }),
      jobs: onSchedule({ ...everyMinute, memory: '1GiB', timeoutSeconds: 540 }, () =>
        runJobs(server()),
      ),
    },
  };
}
