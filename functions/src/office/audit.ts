import { extractAuditFields, type AuditEntry } from '@urjapath/domain/office';
import { routerOf } from '@urjapath/domain/wire';
import { scopeQuery, isAdmin } from '../access/scope';
import { getDescribedChanges } from '../core/audit';
import { requestCommitted, type Call, type Handlers } from '../core/call';
import { collection } from '../core/collection';
import { newId } from '../core/ids';
import { readPage } from '../core/paging';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { describeSubject } from './audit-subjects';
import { attachLogins } from './logins';

export const audit = collection<AuditEntry>('audit');

/** Adds a request to the log, in the transaction that made its change. */
export async function logChange(
  work: Work,
  action: Pick<AuditEntry, 'request' | 'actorId' | 'roles' | 'operatorId'>,
  input: unknown,
  result: unknown,
): Promise<void> {
  const fields = extractAuditFields(input, result);
  const descriptions = getDescribedChanges(work) ?? [
    await describeSubject(work, action.request, fields.subjectId ?? action.operatorId),
  ];
  for (const description of descriptions) {
    work.create(audit, {
      id: newId(),
      at: work.now,
      ...action,
      ...fields,
      subjectType: null,
      subjectName: null,
      changes: [],
      ...description,
    });
  }
}

export const logStaffRequests = requestCommitted.listen(async (work, committed) => {
  const { name: request, caller, input, result } = committed;
  if (routerOf(request) !== 'staff' || !caller.userId) return;
  // The default, for a request whose record has no reader in `audit-subjects.ts`.
  const named: { operatorId?: string } = Object.assign({}, result, input);
  const operatorId = isAdmin(caller) ? (named.operatorId ?? null) : caller.operatorId;
  const action = { request, actorId: caller.userId, roles: caller.roles, operatorId };
  await logChange(work, action, input, result);
});

/**
 * Logs a request that spans several transactions before it starts, so a crash leaves no change
 * unlogged. Returns false when the request id has already been committed.
 */
export async function logAttempt({ commit }: Call, subjectId?: string): Promise<boolean> {
  const attempt = newId();
  return (await commit(async () => ({ id: subjectId, attempt }))).attempt === attempt;
}

async function attachMemberNames(server: Server, entries: AuditEntry[]): Promise<AuditEntry[]> {
  const members = entries.flatMap(({ subjectType, subjectId }) =>
    subjectType === 'member' && subjectId ? { id: subjectId } : [],
  );
  const accounts = await attachLogins(server, members, ({ id }) => id);
  return entries.map((entry) => ({
    ...entry,
    subjectName: accounts.find(({ id }) => id === entry.subjectId)?.logins[0] ?? entry.subjectName,
  }));
}

export const auditHandlers: Handlers<'staff.audit.list'> = {
  async 'staff.audit.list'({ server, caller }, { operatorId, subjectId, after }) {
    const visible = scopeQuery(audit.in(server.db), caller, operatorId);
    const query = subjectId ? visible.where('subjectId', '==', subjectId) : visible;
    const { items, next } = await readPage(query, 'at', 'desc', after);
    const named = await attachMemberNames(server, items);
    return { items: await attachLogins(server, named, ({ actorId }) => actorId), next };
  },
};
