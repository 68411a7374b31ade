import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import type { Failure } from '@urjapath/domain/wire';

export type Outcome<Result> = { result: Result } | { error: Failure };

const FIREBASE_ERROR_CODES: Record<string, ErrorCode> = {
  'permission-denied': 'forbidden',
  unauthenticated: 'sign_in_required',
  'not-found': 'not_found',
  'resource-exhausted': 'server_busy',
  'deadline-exceeded': 'timeout',
  unavailable: 'timeout',
  // Firestore's code for a request that got no HTTP status.
  unknown: 'timeout',
  'auth/invalid-credential': 'wrong_password',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/user-disabled': 'account_disabled',
  'auth/user-token-expired': 'sign_in_required',
  'auth/too-many-requests': 'too_many_requests',
  'auth/network-request-failed': 'offline',
};

const TRANSIENT_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'server_busy',
  'server_error',
  'too_many_requests',
];

/** Converts any thrown value to a serializable code that an interface can translate. */
export function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) return { code: error.code, values: error.values };
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return { code: FIREBASE_ERROR_CODES[code] ?? 'server_error', values: {} };
}

export async function toOutcome<Result>(promise: Promise<Result>): Promise<Outcome<Result>> {
  try {
    return { result: await promise };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

/** False if a retry may succeed. This attempt, or an earlier one, may then have been applied. */
export function isDefinite(failure: Failure): boolean {
  return !TRANSIENT_CODES.includes(failure.code);
}
