import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import { isOn, PLATFORM } from '@urjapath/domain/flags';
import { requestPolicy } from '@urjapath/domain/policy';
import { requests, type RequestName, type RequestSpec } from '@urjapath/domain/requests';
import { routerOf, type ReplyBody, type RouterName, type Success } from '@urjapath/domain/wire';
import { z } from 'zod';
import { openCall, type Call } from './call';
import { admit, callerKey, identify, verifyToken } from './caller';
import { createReader } from './document-loader';
import { isContentionError, isOutageError } from './firestore-errors';
import { json, jsonBody, type Endpoint, type HttpRequest } from './http';
import { throttle } from './limits';
import { describeError, getStackFrames, type Server } from './server';
import { settings } from './settings';

const envelope = z.object({ id: z.string().regex(/^[A-Za-z0-9-]{16,64}$/), input: z.unknown() });

const httpStatus: Partial<Record<ErrorCode, number>> = {
  invalid_input: 400,
  sign_in_required: 401,
  forbidden: 403,
  feature_off: 403,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  server_error: 500,
  server_busy: 503,
};

type AnyHandler = (call: Call, input: unknown) => Promise<unknown>;

function parse<Shape>(schema: z.ZodType<Shape>, value: unknown): Shape {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const field = parsed.error.issues[0]?.path.join('.').slice(0, 100);
  throw new Refusal('invalid_input', { field: field || 'input' });
}

function isRequestName(name: string): name is RequestName {
  return Object.hasOwn(requests, name);
}

/** Serves its share of the request table. Cheap refusals come first. */
export function requestRouter(server: Server, router: RouterName): Endpoint {
  const limitAddress = throttle(requestPolicy.perAddress);
  const limitCaller = throttle(requestPolicy.perCaller);

  async function answer(request: HttpRequest): Promise<Success> {
    const name = request.path.slice(1);
    if (request.method !== 'POST' || !isRequestName(name) || routerOf(name) !== router) {
      throw new Refusal('not_found');
    }
    const spec: RequestSpec = requests[name];
    const maxBytes = spec.maxBytes ?? requestPolicy.maxBytes;
    if (request.rawBody.length > maxBytes) {
      throw new Refusal('too_large', { maxKb: Math.floor(maxBytes / 1024) });
    }
    if (request.address) limitAddress(request.address, server.clock.now());

    const token = await verifyToken(server, request);
    const read = createReader(server.db);
    const [caller, platform] = await Promise.all([
      identify(request, token, read),
      spec.flag ? read(settings, PLATFORM) : null,
    ]);
    const key = callerKey(caller);
    if (key) limitCaller(key, server.clock.now());
    admit(caller, spec.who);
    if (spec.flag && !isOn(platform, spec.flag)) throw new Refusal('feature_off');

    const body = parse(envelope, jsonBody(request));
    const input = parse(spec.input, body.input);
    const handler = server.registry.handlers[name] as AnyHandler;
    let commit: Success['commit'];
    const call = openCall(server, caller, name, { id: body.id, input }, (status) => {
      commit = status;
    });
    const result = (await handler(call, input)) ?? null;
    return { result, commit };
  }

  function asRefusal(error: unknown, request: HttpRequest): Refusal {
    if (error instanceof Refusal) return error;
    const fields = { request: request.path, detail: describeError(error) };
    // Losing a race is expected under load. The client repeats the request with the same id.
    if (isContentionError(error)) {
      server.log.warn('A request was aborted by contention', fields);
      return new Refusal('server_busy');
    }
    server.log.error('A request failed', { ...fields, stack: getStackFrames(error) });
    return new Refusal(isOutageError(error) ? 'server_busy' : 'server_error');
  }

  return async (request) => {
    try {
      const success = await answer(request);
      return json(200, { ...success, now: server.clock.now() } satisfies ReplyBody);
    } catch (error) {
      const { code, values } = asRefusal(error, request);
      const body: ReplyBody = { error: { code, values }, now: server.clock.now() };
      return json(httpStatus[code] ?? 409, body);
    }
  };
}
