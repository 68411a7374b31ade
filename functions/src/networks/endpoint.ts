import { randomUUID } from 'node:crypto';
import { Refusal } from '@urjapath/domain/errors';
import { ocpiVersions, writeDateTime } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import { json, jsonBody, type Endpoint, type HttpRequest } from '../core/http';
import { throttle } from '../core/limits';
import { describeError, type Server } from '../core/server';
import { createAuthenticator, type NetworkCaller } from './authenticate';
import { answerCredentials } from './credentials';
import { hashOfToken, ourUrl, ourVersionDetails } from './identity';
import { nestsTooDeep } from './json';
import {
  accepted,
  notAllowed,
  turnedAway,
  unknownToken,
  type Answer,
  type Push,
  type Receivers,
} from './receiver';
import { modules } from './records';
import { createRefusalRecorder } from './refused-pushes';

const unknownPath = turnedAway(404, 'Unknown path');

function segmentsOf(path: string): string[] {
  try {
    return path.split('/').filter(Boolean).map(decodeURIComponent);
  } catch {
    return [];
  }
}

function answerVersions({ server, network, method, ids: [asked] }: Push): Answer {
  if (method !== 'GET') return notAllowed;
  if (!asked) {
    return accepted(
      network.shownVersions.map((version) => ({
        version,
        url: ourUrl(server, 'versions', version),
      })),
    );
  }
  const version = ocpiVersions.find((known) => known === asked);
  return version ? accepted(ourVersionDetails(server, version)) : unknownPath;
}

async function route(
  server: Server,
  receivers: Receivers,
  request: HttpRequest,
  caller: NetworkCaller,
): Promise<Answer> {
  const { method, query } = request;
  const body = ['POST', 'PUT', 'PATCH'].includes(method) ? jsonBody(request) : null;
  if (body === undefined && request.rawBody.length > 0) {
    return turnedAway(400, 'The body is not JSON');
  }
  if (nestsTooDeep(body)) {
    return turnedAway(400, `The body nests over ${networkPolicy.maxNesting} levels`);
  }

  const [area, ...ids] = segmentsOf(request.path);
  const tokenHash = hashOfToken(caller.token);
  const push: Push = { server, network: caller.network, tokenHash, method, ids, query, body };
  if (area === 'versions') return answerVersions(push);
  if (area === 'credentials') return answerCredentials(push, caller.token);
  if (caller.network.status !== 'connected') return unknownToken;
  const module = modules.find((known) => area === 'receiver' && known === ids[0]);
  const receiver = module && receivers[module];
  return receiver ? receiver({ ...push, ids: ids.slice(1) }) : unknownPath;
}

/** Tracing ids come back as they were sent, and the routing pairs swap places. */
function replyHeaders({ path, headers }: HttpRequest): Record<string, string> {
  const sent = (name: string) => /^[ -~]{1,255}$/.exec(headers[name] ?? '')?.[0];
  const reply: Record<string, string> = {
    'x-request-id': sent('x-request-id') ?? randomUUID(),
    'x-correlation-id': sent('x-correlation-id') ?? randomUUID(),
  };
  for (const part of path.startsWith('/receiver/') ? ['country-code', 'party-id'] : []) {
    const [from, to] = [sent(`ocpi-from-${part}`), sent(`ocpi-to-${part}`)];
    if (from) reply[`ocpi-to-${part}`] = from;
    if (to) reply[`ocpi-from-${part}`] = to;
  }
  return reply;
}

/** Everything that networks call: versions, credentials and the receivers. */
export function ocpiEndpoint(server: Server, receivers: Receivers): Endpoint {
  const limitAddress = throttle(networkPolicy.pushesPerAddress);
  const authenticate = createAuthenticator(server);
  const recordRefusal = createRefusalRecorder(server);

  async function answer(request: HttpRequest): Promise<Answer> {
    try {
      if (request.address) limitAddress(request.address, server.clock.now());
      if (request.rawBody.length > networkPolicy.maxPushBytes) {
        return turnedAway(413, `The body is over ${networkPolicy.maxPushBytes} bytes`);
      }
      const caller = await authenticate(request);
      const response = caller ? await route(server, receivers, request, caller) : unknownToken;
      await recordRefusal(request, response, caller?.network);
      return response;
    } catch (error) {
      if (error instanceof Refusal && error.code === 'too_many_requests') {
        return turnedAway(429, 'Too many requests');
      }
      const detail = describeError(error);
      // Later segments hold token uids and authorization references.
      const path = segmentsOf(request.path).slice(0, 2).join('/').slice(0, 200);
      server.log.error('An OCPI call failed', { path, detail });
      return { httpStatus: 500, statusCode: 3000, message: 'Server error' };
    }
  }

  return async (request) => {
    const { httpStatus, statusCode, message, data, headers } = await answer(request);
    const timestamp = writeDateTime(server.clock.now());
    const body = { data, status_code: statusCode, status_message: message, timestamp };
    return json(httpStatus, body, { ...replyHeaders(request), ...headers });
  };
}
