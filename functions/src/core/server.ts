import type { ProductName } from '@urjapath/domain/purchases';
import type { RequestName } from '@urjapath/domain/requests';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Adapters } from '../adapters';
import type { Config } from './config';
import type { ReadDocument } from './document-loader';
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

/** A collection whose records carry `dueAt`, and the idempotent step that moves one on. */
export interface Deadline {
  path: string;
  /** Does nothing unless the record is due. */
  advance(server: Server, id: string): Promise<void>;
}

/** `later` means not finished, though nothing went wrong. A thrown error counts as a failure. */
export type TaskOutcome = 'done' | 'later';

export interface TaskRunner<Payload = never> {
  name: string;
  /** A task that is unsafe to repeat is tried once, and its record's deadline covers a loss. */
  retry: boolean;
  /** On the first try, `read` returns documents as the transaction that queued it left them. */
  run(server: Server, payload: Payload, read: ReadDocument): Promise<TaskOutcome>;
}

/** Work that repeats on a period and belongs to no one record. */
export interface Job {
  name: string;
  every: number;
  /** Stops when `hasTime` turns false, and returns `later` to carry on at the next run. */
  run(server: Server, hasTime: () => boolean): Promise<'done' | 'later'>;
}

export interface Listener {
  topic: string;
  hear(work: unknown, event: never): Promise<void> | void;
}

/**
 * What the subjects add to the server. The types of handlers, listeners and products depend on
 * `Server`, so they are erased here. `Handlers`, `Topic` and `Product` check them at registration.
 */
export interface Registry {
  handlers: Partial<Record<RequestName, unknown>>;
  products: Record<ProductName, unknown>;
  deadlines: Deadline[];
  tasks: TaskRunner[];
  jobs: Job[];
  listeners: Listener[];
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
