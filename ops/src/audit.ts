import { userInfo } from 'node:os';
import { newId } from '@urjapath/functions/core/ids';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';
import { logChange, markFinished } from '@urjapath/functions/office/audit';

type LoggedCommand = 'grant' | 'revoke' | 'import-stations' | 'import-roads';

function getSystemUsername(): string {
  try {
    return userInfo().username;
  } catch {
    // `userInfo` throws for a uid with no passwd entry, which is common in containers.
    return `uid-${process.getuid?.()}`;
  }
}

/** Adds an audit entry to the transaction that makes the change. `input` may hold a `reason`. */
export function logCommand(
  work: Work,
  command: LoggedCommand,
  input: object,
  result: object | null = null,
): Promise<void> {
  const actorId = `ops:${getSystemUsername()}`;
  return logChange(
    work,
    { request: `ops.${command}`, actorId, roles: [], operatorId: null },
    input,
    result,
  );
}

/** Logs a change that spans several transactions as unfinished, until it has succeeded. */
export async function runLoggedCommand<Result>(
  server: Server,
  command: LoggedCommand,
  input: object,
  change: () => Promise<Result>,
): Promise<Result> {
  const attempt = { auditEntryId: newId() };
  await Work.run(server, (work) => logCommand(work, command, input, attempt));
  const result = await change();
  await markFinished(server, attempt);
  return result;
}
