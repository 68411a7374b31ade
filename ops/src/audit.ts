import { userInfo } from 'node:os';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';
import { logChange } from '@urjapath/functions/office/audit';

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
export function logCommand(work: Work, command: LoggedCommand, input: object): Promise<void> {
  const actorId = `ops:${getSystemUsername()}`;
  return logChange(
    work,
    { request: `ops.${command}`, actorId, roles: [], operatorId: null },
    input,
    null,
  );
}

/** Call before a change that spans several transactions, so that a crash leaves none unlogged. */
export function logCommandAttempt(server: Server, command: LoggedCommand, input: object) {
  return Work.run(server, (work) => logCommand(work, command, input));
}
