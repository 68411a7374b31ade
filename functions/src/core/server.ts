import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Adapters } from '../adapters';
import type { Config } from './config';
import type { Registry } from './feature';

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
  return (error instanceof Error ? error.message : String(error)).slice(0, 300);
}
