import { extractAuditFields, type AuditEntry } from '@urjapath/domain/office';
import { routerOf } from '@urjapath/domain/wire';
import { scopeQuery, isAdmin } from '../access/scope';
import { requestCommitted, type Call, type Handlers } from '../core/call';
import { collection } from '../core/collection';
import { newId } from '../core/ids';
import { readPage } from '../core/paging';
import { attachLogins } from './logins';

export const audit = collection<AuditEntry>('audit');

export const logStaffRequests = requestCommitted.listen((work, { name, caller, input, result }) => {
  if (routerOf(name) !== 'staff' || !caller.userId) return;
  work.create(audit, {
    id: newId(),
    at: work.now,
    request: name,
    actorId: caller.userId,
    roles: caller.roles,
    operatorId: isAdmin(caller) ? null : caller.operatorId,
    ...extractAuditFields(input, result),
  });
});

/**
 * Logs a request that spans several transactions before it starts, so a crash leaves no change
 * unlogged. Returns false when the request id has already been committed.
 */
export async function logAttempt({ commit }: Call, subjectId?: string): Promise<boolean> {
  const attempt = newId();
  return (await commit(async () => ({ id: subjectId, attempt }))).attempt === attempt;
}

export const auditHandlers: Handlers<'staff.audit.list'> = {
  async 'staff.audit.list'({ server, caller }, { operatorId, subjectId, after }) {
    const visible = scopeQuery(audit.in(server.db), caller, operatorId);
    const query = subjectId ? visible.where('subjectId', '==', subjectId) : visible;
    const { items, next } = await readPage(query, 'at', 'desc', after);
    return { items: await attachLogins(server, items, ({ actorId }) => actorId), next };
  },
};
