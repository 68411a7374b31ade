import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Server } from '@urjapath/functions/core/server';
import { Command } from 'commander';
import { onTestFinished } from 'vitest';
import { commands } from '../../ops/src/commands';
import type { Context } from '../../ops/src/context';

/** Writes a file that is deleted when the test finishes, and returns its path. */
export function writeTemporaryFile(name: string, content: string): string {
  const directory = mkdtempSync(join(tmpdir(), 'urjapath-ops-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, name);
  writeFileSync(path, content);
  return path;
}

/** Runs an `ops` command in this process against `server`, and returns its JSON output. */
export async function runOpsCommand(server: Server, ...args: string[]) {
  let output: object | undefined;
  const context: Context = {
    print: (json) => (output = json),
    withServer: (work) => work(server),
  };
  const program = new Command().exitOverride().configureOutput({ outputError: () => undefined });
  for (const addCommand of commands) addCommand(program, context);
  await program.parseAsync(args, { from: 'user' });
  return output;
}
