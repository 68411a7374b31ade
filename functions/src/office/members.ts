import { mayAppoint, noScope, roles, type Access } from '@urjapath/domain/access';
import { Refusal } from '@urjapath/domain/errors';
import type { memberRequests } from '@urjapath/domain/requests';
import { changeRole } from '../access/roles';
import { requireManaged, resolveOperatorId } from '../access/scope';
import { requireVerifiedContact } from '../access/verified-contact';
import { findUser } from '../accounts/logins';
import type { Handlers } from '../core/call';
import { access } from '../core/caller';
import { readPage } from '../core/paging';
import type { Server } from '../core/server';
import { operators } from '../settings/flags';
import { stations } from '../stations/records';
import { attachLogins } from './logins';

async function attachWorkplaceNames({ db }: Server, member: Access) {
  const [operator, hub, workplaces] = await Promise.all([
    member.operatorId ? operators.read(db, member.operatorId) : null,
    member.hubId ? stations.read(db, member.hubId) : null,
    Promise.all(member.stationIds.map((stationId) => stations.read(db, stationId))),
  ]);
  return {
    ...member,
    operatorName: operator?.name ?? null,
    hubName: hub?.name ?? null,
    stations: workplaces
      .filter((station) => station !== null)
      .map(({ id, name }) => ({ id, name })),
  };
}

export const memberHandlers: Handlers<keyof typeof memberRequests | 'staff.me'> = {
  async 'staff.me'({ server, caller }) {
    const employer = caller.operatorId ? await operators.read(server.db, caller.operatorId) : null;
    return { roles: caller.roles, operator: employer && { id: employer.id, name: employer.name } };
  },

  async 'staff.member.list'({ server, caller }, input) {
    const operatorId = resolveOperatorId(caller, input.operatorId);
    const all = access.in(server.db);
    const members = operatorId
      ? all.where('operatorId', '==', operatorId)
      : all.where('roles', 'array-contains-any', roles);
    const { items, next } = await readPage(members, 'id', 'asc', input.after);
    const rows = await Promise.all(items.map((member) => attachWorkplaceNames(server, member)));
    return { items: await attachLogins(server, rows, ({ id }) => id), next };
  },

  async 'staff.member.grant'({ server, caller, commit }, { contact, appointment }) {
    // Checked before the look-up, whose answer tells whether someone has an account.
    if (!mayAppoint(caller, appointment, noScope)) throw new Refusal('forbidden');
    const user = await findUser(server.auth, contact);
    if (!user) throw new Refusal('member_unknown');
    await requireVerifiedContact(server, user, contact);
    return commit(async (work) => {
      const { id } = await changeRole(work, caller, user.uid, appointment);
      return { id };
    });
  },

  'staff.member.update': ({ caller, commit }, { userId, appointment }) =>
    commit(async (work) => {
      const member = requireManaged(caller, await work.get(access, userId));
      // A new role is granted only through a verified contact.
      if (!member.roles.includes(appointment.grant)) throw new Refusal('not_found');
      await changeRole(work, caller, userId, appointment);
      return null;
    }),

  'staff.member.revoke': ({ caller, commit }, { userId, role }) =>
    commit(async (work) => {
      await changeRole(work, caller, userId, { revoke: role });
      return null;
    }),
};
