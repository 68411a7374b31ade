import { Refusal } from '@urjapath/domain/errors';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { MINUTE, SECOND, type Instant } from '@urjapath/domain/time';
import { GUEST_SECRET_HEADER, requestPath, type ReplyBody } from '@urjapath/domain/wire';
import axios from 'axios';
import { getBackend } from './backend';
import { isTransient } from './failures';

const DEFAULT_TIMEOUT = 30 * SECOND;
/** Matches the staff function's own timeout. */
const LONG_TIMEOUT = 9 * MINUTE;
const LONG_REQUEST = /^staff\.(list\.|network\.(connect|sync|rotate|disconnect))/;

/** Identifies this page to the rate limiter of sign-in codes. */
const guestSecret = crypto.randomUUID();
/** The latest mutation, if it ended without a definite result. */
let retryableMutation: { key: string; id: string } | null = null;
let clockOffset = 0;

export function getServerTime(): Instant {
  return Date.now() + clockOffset;
}

/** False for the response of a proxy or a captive portal. */
function isReplyBody<Result>(body: unknown): body is ReplyBody<Result> {
  return typeof body === 'object' && body !== null && 'now' in body;
}

/** Throws the server's `Refusal`, `offline` if nothing was sent, or `timeout` if no reply came. */
export async function sendRequest<Name extends RequestName>(
  name: Name,
  input: InputOf<Name>,
  id: string = crypto.randomUUID(),
): Promise<ResultOf<Name>> {
  if (!navigator.onLine) throw new Refusal('offline');
  const { auth, functionsUrl } = getBackend();
  const token = await auth.currentUser?.getIdToken();
  const response = await axios
    .post<unknown>(
      requestPath(name),
      { id, input },
      {
        baseURL: functionsUrl,
        headers: token
          ? { authorization: `Bearer ${token}` }
          : { [GUEST_SECRET_HEADER]: guestSecret },
        timeout: LONG_REQUEST.test(name) ? LONG_TIMEOUT : DEFAULT_TIMEOUT,
        validateStatus: null,
      },
    )
    .catch(() => null);
  const body = response?.data;
  if (!isReplyBody<ResultOf<Name>>(body)) throw new Refusal('timeout');
  clockOffset = body.now - Date.now();
  if ('error' in body) throw new Refusal(body.error.code, body.error.values);
  return body.result;
}

/** Reuses the request id after a transient failure, so that a retried refund is applied once. */
export async function sendMutation<Name extends RequestName>(
  name: Name,
  input: InputOf<Name>,
): Promise<ResultOf<Name>> {
  // A retry with a reworded `reason` is still the same change.
  const key = JSON.stringify([name, { ...input, reason: undefined }]);
  const id = retryableMutation?.key === key ? retryableMutation.id : crypto.randomUUID();
  retryableMutation = null;
  try {
    return await sendRequest(name, input, id);
  } catch (error) {
    if (isTransient(error)) retryableMutation = { key, id };
    throw error;
  }
}
