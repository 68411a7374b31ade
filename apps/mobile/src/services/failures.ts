import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import type { Failure } from '@urjapath/domain/wire';

export type Outcome<Result> = { result: Result } | { error: Failure };

const firebaseCodes: Record<string, ErrorCode> = {
  'permission-denied': 'forbidden',
  unauthenticated: 'sign_in_required',
  'not-found': 'not_found',
  'resource-exhausted': 'server_busy',
  'deadline-exceeded': 'timeout',
  unavailable: 'timeout',
  // Firestore's code for a request that got no HTTP status.
  unknown: 'timeout',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'too_many_requests',
  'auth/user-token-expired': 'sign_in_required',
  'auth/user-disabled': 'sign_in_required',
};

/** Whatever a service threw, as a code that a screen can translate. */
export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return { code: error.code, values: error.values };
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return { code: firebaseCodes[code] ?? 'server_error', values: {} };
}

export async function outcomeOf<Result>(work: Promise<Result>): Promise<Outcome<Result>> {
  try {
    return { result: await work };
  } catch (error) {
    return { error: failureOf(error) };
  }
}

const inconclusive: ErrorCode[] = [
  'offline',
  'timeout',
  'server_busy',
  'server_error',
  'too_many_requests',
];

/** False when this try, or an earlier one, may still have been carried out. */
export function isDefinite(failure: Failure): boolean {
  return !inconclusive.includes(failure.code);
}
