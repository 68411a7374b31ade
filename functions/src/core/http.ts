/** HTTP without a framework, so that an endpoint runs the same in a function and in a test. */
export interface HttpRequest {
  method: string;
  /** Below the function's own name, still percent-encoded, starting with a slash. */
  path: string;
  query: URLSearchParams;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  rawBody: Buffer;
  /** The caller's network address, or empty where it is not known. */
  address: string;
}

export interface HttpReply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

export type Endpoint = (request: HttpRequest) => Promise<HttpReply>;

export function json(status: number, body: unknown, headers?: Record<string, string>): HttpReply {
  return {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8', ...headers },
    body: JSON.stringify(body),
  };
}

/** Undefined when the body is not JSON. */
export function jsonBody(request: HttpRequest): unknown {
  try {
    return JSON.parse(request.rawBody.toString());
  } catch {
    return undefined;
  }
}
