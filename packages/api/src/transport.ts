import { Refusal } from '@urjapath/domain/errors';
import type { RequestName, ResultOf } from '@urjapath/domain/requests';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import {
  GUEST_SECRET_HEADER,
  requestPath,
  type ReplyBody,
  type RequestBody,
  type Success,
} from '@urjapath/domain/wire';
import axios from 'axios';

const DEFAULT_TIMEOUT = 30 * SECOND;
/** Matches the staff function's own timeout. */
const LONG_TIMEOUT = 9 * MINUTE;
const LONG_REQUEST = /^staff\.(list\.|network\.(connect|sync|rotate|disconnect))/;

interface Caller {
  user: { uid: string; getIdToken(): Promise<string> } | null;
  guestSecret: string;
}

export interface TransportOptions {
  /** The base URL of the Cloud Functions. */
  getBaseUrl(): string;
  getCaller(): Promise<Caller>;
  isOnline(): boolean;
  /** Receives the server's time minus the device's, in milliseconds, after every response. */
  onClockOffset(offset: number): void;
}

/** False for the response of a proxy or a captive portal. */
function isReplyBody<Result>(body: unknown): body is ReplyBody<Result> {
  return typeof body === 'object' && body !== null && 'now' in body;
}

/** Throws the server's `Refusal`, `offline` if nothing was sent, or `timeout` if no reply came. */
export async function postRequest<Name extends RequestName>(
  options: TransportOptions,
  name: Name,
  request: RequestBody,
): Promise<Success<ResultOf<Name>>> {
  if (!options.isOnline()) throw new Refusal('offline');
  const { user, guestSecret } = await options.getCaller();
  const token = await user?.getIdToken();
  const response = await axios
    .post<unknown>(requestPath(name), request, {
      baseURL: options.getBaseUrl(),
      headers: {
        [GUEST_SECRET_HEADER]: guestSecret,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      timeout: LONG_REQUEST.test(name) ? LONG_TIMEOUT : DEFAULT_TIMEOUT,
      validateStatus: null,
    })
    .catch(() => null);
  const body = response?.data;
  if (!isReplyBody<ResultOf<Name>>(body)) throw new Refusal('timeout');

  // Latency leaves the corrected clock slightly behind the server's, so no countdown ends early.
  options.onClockOffset(body.now - Date.now());
  if ('error' in body) throw new Refusal(body.error.code, body.error.values);
  return body;
}
