import { randomUUID } from 'node:crypto';
import { readFields, readNumber, readText } from '@urjapath/domain/ocpi';
import { networkPolicy } from '@urjapath/domain/policy';
import axios from 'axios';
import { describeError } from '../core/server';
import { NetworkError } from './errors';

export interface Login {
  token: string;
  plainToken: boolean;
}

export interface OcpiCall {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  body?: unknown;
  headers?: Record<string, string>;
  timeout?: number;
}

export interface OcpiReply {
  data: unknown;
  /** Names are in lower case. */
  headers: Record<string, unknown>;
}

/** One OCPI call. Anything but an OCPI success throws, so an error never reads as an empty list. */
export async function exchange({ token, plainToken }: Login, call: OcpiCall): Promise<OcpiReply> {
  const { host, pathname } = new URL(call.url);
  const what = `${call.method} ${host}${pathname}`;
  const response = await axios
    .request<unknown>({
      method: call.method,
      url: call.url,
      data: call.body,
      headers: {
        Authorization: `Token ${plainToken ? token : Buffer.from(token).toString('base64')}`,
        'X-Request-ID': randomUUID(),
        'X-Correlation-ID': randomUUID(),
        ...call.headers,
      },
      // Unlike axios's own time-out, a signal also ends a reply that trickles in.
      signal: AbortSignal.timeout(call.timeout ?? networkPolicy.callTimeout),
      maxContentLength: networkPolicy.maxReplyBytes,
      maxRedirects: 0,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      const cause = axios.isCancel(error) ? 'no answer in time' : describeError(error);
      throw new NetworkError('unreachable', `${what}: ${cause}`);
    });

  const { status, headers } = response;
  const { data, status_code, status_message } = readFields(response.data);
  const code = readNumber(status_code);
  const family = Math.floor((code ?? 0) / 1000);
  if (status < 300 && family === 1) return { data, headers };

  const passing = status === 408 || status === 429 || status >= 500;
  const refused = !passing && (status >= 400 || family === 2);
  const said = readText(status_message, 1000)?.replaceAll(token, '…').slice(0, 150);
  throw new NetworkError(
    refused ? 'refused' : 'bad_reply',
    `${what}: HTTP ${status}, OCPI status ${code ?? 'missing'}${said ? ` (${said})` : ''}`,
  );
}
