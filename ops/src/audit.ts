import { userInfo } from 'node:os';
import { extractAuditFields } from '@urjapath/domain/office';
import { newId } from '@urjapath/functions/core/ids';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';
import { audit } from '@urjapath/functions/office/audit';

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
export function logCommand(work: Work, command: LoggedCommand, input: object): void {
  work.create(audit, {
    id: newId(),
    at: work.now,
    request: `ops.${command}`,
    actorId: `ops:${getSystemUsername()}`,
    roles: [],
    operatorId: null,
    ...extractAuditFields(input, null),
  });
}

/** Call before a change that spans several transactions, so that a crash leaves none unlogged. */
export function logCommandAttempt(server: Server, command: LoggedCommand, input: object) {
  return Work.run(server, async (work) => logCommand(work, command, input));
}
