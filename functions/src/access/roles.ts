import {
  mayAppoint,
  noScope,
  scopeAfter,
  type Access,
  type RoleChange,
  type Scope,
} from '@urjapath/domain/access';
import { Refusal } from '@urjapath/domain/errors';
import { findUser } from '../accounts/logins';
import { access } from '../core/caller';
import { task } from '../core/outbox';
import { topic } from '../core/topic';
import type { Work } from '../core/work';
import { operators } from '../settings/flags';
import { stations } from '../stations/records';

/** Copies the access document's roles into the claim that the user's next token carries. */
export const updateClaims = task<{ userId: string }>({
  name: 'access.claims',
  retry: true,
  async run({ auth, db }, { userId }) {
    const heldRoles = async () => (await access.read(db, userId))?.roles ?? [];
    const user = await findUser(auth, { uid: userId });
    if (!user) return 'done';
    const roles = await heldRoles();
    await auth.setCustomUserClaims(userId, { ...user.customClaims, roles });
    // A rival change may have set newer claims in between, which these have just replaced.
    return (await heldRoles()).join() === roles.join() ? 'done' : 'later';
  },
});

/** Published in the transaction that changes a user's roles or workplace. */
export const accessChanged = topic<Access>('access.changed');

/** The one writer of roles. A role counts only in both places, so removing one works at once. */
export async function setScope(work: Work, userId: string, scope: Scope): Promise<Access> {
  const previous = await work.get(access, userId);
  if (previous?.erased) throw new Refusal('not_found');
  updateClaims.enqueue(work, { userId });
  const duty = previous?.offDuty && scope.roles.includes('crew') ? { offDuty: true } : {};
  const updated = work.put(access, { ...scope, ...duty, id: userId, erased: false });
  await work.emit(accessChanged, updated);
  return updated;
}

async function checkWorkplace(work: Work, change: RoleChange): Promise<void> {
  if (!('operatorId' in change)) return;
  const { operatorId } = change;
  const invalid = (field: string) => new Refusal('invalid_input', { field });
  if (!(await work.get(operators, operatorId))) throw invalid('operatorId');
  if (change.grant === 'crew') {
    const hub = await work.get(stations, change.hubId);
    if (hub?.operatorId !== operatorId || hub.kind !== 'hub') throw invalid('hubId');
  }
  if (change.grant === 'attendant') {
    const sites = await Promise.all(change.stationIds.map((id) => work.get(stations, id)));
    const theirs = sites.length > 0 && sites.every((site) => site?.operatorId === operatorId);
    if (!theirs) throw invalid('stationIds');
  }
}

/** Grants or revokes one role, if `by` may. */
export async function changeRole(
  work: Work,
  by: Scope & { userId: string | null },
  userId: string,
  change: RoleChange,
): Promise<Access> {
  const held = (await work.get(access, userId)) ?? noScope;
  // Otherwise the last admin could lock everyone out of the back office.
  const resigning = by.userId === userId && 'revoke' in change && change.revoke === 'admin';
  if (resigning || !mayAppoint(by, change, held)) throw new Refusal('forbidden');
  await checkWorkplace(work, change);
  return setScope(work, userId, scopeAfter(held, change));
}
