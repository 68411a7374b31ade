import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import type { Failure } from '@urjapath/domain/wire';
import { FirebaseError } from 'firebase/app';

const AUTH_ERROR_CODES: Record<string, ErrorCode> = {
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

export function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) return error;
  const code = error instanceof FirebaseError ? AUTH_ERROR_CODES[error.code] : undefined;
  return { code: code ?? 'server_error', values: {} };
}

/** True if a retry may succeed. The failed attempt may also have been applied. */
export function isTransient(error: unknown): boolean {
  return TRANSIENT_CODES.includes(toFailure(error).code);
}
