import { mayManage, mayServe, type Scope } from '@urjapath/domain/access';
import { Refusal } from '@urjapath/domain/errors';
import type { Station } from '@urjapath/domain/stations';
import type { Query } from 'firebase-admin/firestore';
import type { Call } from '../core/call';
import type { Collection, Stored } from '../core/collection';

export const isAdmin = ({ roles }: Scope) => roles.includes('admin');

/** Null stands for every operator, which only an admin may see. */
export function requireManager(caller: Scope, operatorId: string | null): void {
  const allowed = operatorId === null ? isAdmin(caller) : mayManage(caller, operatorId);
  if (!allowed) throw new Refusal('forbidden');
}

export function requireManaged<Doc extends { operatorId: string | null }>(
  caller: Scope,
  doc: Doc | null,
): Doc {
  if (!doc) throw new Refusal('not_found');
  requireManager(caller, doc.operatorId);
  return doc;
}

/** Reads a record outside any transaction, and refuses unless the caller manages its operator. */
export async function readManagedRecord<Doc extends Stored & { operatorId: string }>(
  { server, caller }: Pick<Call, 'server' | 'caller'>,
  records: Collection<Doc>,
  id: string,
): Promise<Doc> {
  return requireManaged(caller, await records.read(server.db, id));
}

export function requireServed(caller: Scope, station: Station | null): Station {
  if (!station) throw new Refusal('not_found');
  if (!mayServe(caller, station)) throw new Refusal('forbidden');
  return station;
}

/** The operator whose records a list returns. Null means all operators. */
export function resolveOperatorId(caller: Scope, requestedId: string | undefined): string | null {
  const operatorId = requestedId ?? (isAdmin(caller) ? null : caller.operatorId);
  requireManager(caller, operatorId);
  return operatorId;
}

export function scopeQuery<Doc>(
  query: Query<Doc>,
  caller: Scope,
  requestedId: string | undefined,
): Query<Doc> {
  const operatorId = resolveOperatorId(caller, requestedId);
  return operatorId === null ? query : query.where('operatorId', '==', operatorId);
}
