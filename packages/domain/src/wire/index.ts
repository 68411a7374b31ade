import type { ErrorCode, Values } from '../errors';
import type { Instant } from '../time';

// How requests travel. Kept apart from their schemas so that a client can send one without zod.

export const FUNCTIONS_REGION = 'asia-south1';

export const GUEST_SECRET_HEADER = 'x-guest-secret';

export type RouterName = 'driver' | 'staff' | 'atlas';

/** Trips and search keep large data in memory, and staff work is slow: each has its own function. */
export function routerOf(requestName: string): RouterName {
  if (requestName.startsWith('staff.')) return 'staff';
  return /^(trip|search)\./.test(requestName) ? 'atlas' : 'driver';
}

/** POST a `RequestBody` here, below the functions' base address. */
export function requestPath(requestName: string): string {
  return `/${routerOf(requestName)}/${requestName}`;
}

export interface RequestBody<Input = unknown> {
  /** 16–64 letters, digits or hyphens. Sending it again gets the first result. */
  id: string;
  input: Input;
}

export interface Failure {
  code: ErrorCode;
  values: Values;
}

export interface Success<Result = unknown> {
  result: Result;
  /** Absent if the request committed nothing. `replayed` marks the stored result of a repeated id. */
  commit?: 'applied' | 'replayed';
}

/** `now` is the server's clock, which decides every deadline. */
export type ReplyBody<Result = unknown> = { now: Instant } & (Success<Result> | { error: Failure });
