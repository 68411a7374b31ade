import { GrpcStatus } from 'firebase-admin/firestore';

const outageCodes: unknown[] = [
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

/** Whether a transaction was aborted, or expired while it waited for another's locks. */
export function isContentionError(error: unknown): boolean {
  const { code, message = '' } = error as { code?: unknown; message?: string };
  if (code === GrpcStatus.ABORTED) return true;
  // Firestore reports the id of an ended transaction as an invalid argument.
  return (
    code === GrpcStatus.INVALID_ARGUMENT && /transaction (has expired|is invalid)/i.test(message)
  );
}

export function isOutageError(error: unknown): boolean {
  return outageCodes.includes((error as { code?: unknown }).code);
}
