import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Adapters } from '../adapters';
import type { Config } from './config';
import type { Registry } from './feature';
import { redactSecrets } from './redact';

const MAX_DETAIL_LENGTH = 300;

type LogLine = (message: string, fields?: Record<string, unknown>) => void;

/** Structured logs. Fields hold ids and codes, never secrets or what a user typed. */
export interface Log {
  info: LogLine;
  warn: LogLine;
  error: LogLine;
}

/** Everything that server code may reach. */
export interface Server extends Adapters {
  db: Firestore;
  auth: Auth;
  config: Config;
  log: Log;
  registry: Registry;
}

/** Only the message is kept: HTTP clients hang whole requests, tokens included, on their errors. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  // Redaction sees past the limit, so that truncation cannot hide a secret from its pattern.
  return redactSecrets(message.slice(0, 2 * MAX_DETAIL_LENGTH)).slice(0, MAX_DETAIL_LENGTH);
}

/** The stack without its first lines, which repeat the unredacted message. */
export function getStackFrames(error: unknown): string[] {
  const stack = error instanceof Error ? error.stack : undefined;
  return stack?.match(/(?<=^ {4})at .*/gm) ?? [];
}
