import { Refusal } from '../errors';
import { mayManage, roles, type Role, type Scope } from './scope';

export type RoleChange =
  | { grant: 'admin' }
  | { grant: 'operator'; operatorId: string }
  | { grant: 'attendant'; operatorId: string; stationIds: string[] }
  | { grant: 'crew'; operatorId: string; hubId: string }
  | { revoke: Role };

/** A plain driver's. */
export const noScope: Scope = { roles: [], operatorId: null, stationIds: [], hubId: null };

/** Admins appoint anyone. An operator appoints and dismisses only its own attendants and crew. */
export function mayAppoint(by: Scope, change: RoleChange, holder: Scope): boolean {
  if (by.roles.includes('admin')) return true;
  const role = 'grant' in change ? change.grant : change.revoke;
  if (role !== 'attendant' && role !== 'crew') return false;
  const employer = 'operatorId' in change ? change.operatorId : holder.operatorId;
  return (
    employer !== null && mayManage(by, employer) && (holder.operatorId ?? employer) === employer
  );
}

function without(scope: Scope, role: Role): Scope {
  const left = scope.roles.filter((held) => held !== role);
  return {
    roles: left,
    operatorId: left.some((held) => held !== 'admin') ? scope.operatorId : null,
    stationIds: left.includes('attendant') ? scope.stationIds : [],
    hubId: left.includes('crew') ? scope.hubId : null,
  };
}

/** Granting a role again replaces its stations or hub. A person works for one operator at a time. */
export function scopeAfter(scope: Scope, change: RoleChange): Scope {
  if ('revoke' in change) return without(scope, change.revoke);
  const rest = without(scope, change.grant);
  const operatorId = change.grant === 'admin' ? rest.operatorId : change.operatorId;
  if ((rest.operatorId ?? operatorId) !== operatorId) throw new Refusal('works_elsewhere');
  return {
    roles: roles.filter((role) => role === change.grant || rest.roles.includes(role)),
    operatorId,
    stationIds: change.grant === 'attendant' ? [...new Set(change.stationIds)] : rest.stationIds,
    hubId: change.grant === 'crew' ? change.hubId : rest.hubId,
  };
}
