import { Refusal } from '@urjapath/domain/errors';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { SECOND } from '@urjapath/domain/time';
import {
  GUEST_SECRET_HEADER,
  requestPath,
  type ReplyBody,
  type RequestBody,
} from '@urjapath/domain/wire';
import axios from 'axios';
import { store } from '@/store';
import { clockCompared } from '@/store/connection';
import { backend } from './backend';
import { requireConnection } from './connection';
import { guestSecret } from './guest-secret';
import { newRequestId } from './ids';

const REPLY_WAIT = 30 * SECOND;

async function credentials(): Promise<Record<string, string>> {
  const { auth } = backend();
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdToken();
  return {
    [GUEST_SECRET_HEADER]: await guestSecret(),
    ...(token && { authorization: `Bearer ${token}` }),
  };
}

/** A gateway or a Wi-Fi sign-in page can answer in the server's place. */
function isReply<Result>(body: unknown): body is ReplyBody<Result> {
  return typeof body === 'object' && body !== null && 'now' in body;
}

/** Throws a `Refusal`: the server's, `offline` if nothing was sent, or `timeout` if no reply came. */
export async function send<Name extends RequestName>(
  name: Name,
  input: InputOf<Name>,
  id: string = newRequestId(),
): Promise<ResultOf<Name>> {
  requireConnection();
  const response = await axios
    .post<unknown>(requestPath(name), { id, input } satisfies RequestBody, {
      baseURL: backend().functionsUrl,
      headers: await credentials(),
      timeout: REPLY_WAIT,
      validateStatus: null,
    })
    .catch(() => null);
  const reply = response?.data;
  if (!isReply<ResultOf<Name>>(reply)) throw new Refusal('timeout');

  // The reply's travel time leaves our clock a little behind, so no countdown ends early.
  store.dispatch(clockCompared(reply.now - Date.now()));
  if ('error' in reply) throw new Refusal(reply.error.code, reply.error.values);
  return reply.result;
}
