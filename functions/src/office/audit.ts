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

/** The result that is logged for a change that has not run yet. */
interface Attempt {
  auditEntryId: string;
}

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
  const attemptId = (result as Partial<Attempt> | null)?.auditEntryId;
  for (const description of descriptions) {
    work.create(audit, {
      ...(attemptId ? { id: attemptId, isUnfinished: true } : { id: newId() }),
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

export async function markFinished({ db }: Server, { auditEntryId }: Partial<Attempt>) {
  if (auditEntryId) await audit.in(db).doc(auditEntryId).update({ isUnfinished: false });
}

/**
 * Runs a request that spans several transactions. It is logged as unfinished before it starts, so
 * a crash leaves no change unlogged. `isRepeat` is true if the request id was committed before.
 */
export async function runLogged<Result>(
  { server, commit }: Call,
  change: (isRepeat: boolean) => Promise<Result>,
  subjectId?: string,
): Promise<Result> {
  const auditEntryId = newId();
  const attempt = await commit(async () => ({ id: subjectId, auditEntryId }));
  const result = await change(attempt.auditEntryId !== auditEntryId);
  await markFinished(server, attempt);
  return result;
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
