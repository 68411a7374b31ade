import type { Server } from '@urjapath/functions/core/server';
import type { Command } from 'commander';

export interface Context {
  /** Prints the command's result, once: the object with `--json`, and otherwise the text. */
  print(json: object, text: string): void;
  /** Runs work on the project that `--project` names, and then disconnects. */
  withServer<Result>(work: (server: Server) => Promise<Result>): Promise<Result>;
}

/**
 * Adds one command. Its action imports what it needs, so that other commands start quickly. It
 * fails by throwing an error whose message tells the operator what is wrong.
 */
export type OpsCommand = (program: Command, context: Context) => void;
