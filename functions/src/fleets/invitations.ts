import { Refusal } from '@urjapath/domain/errors';
import {
  canManageRole,
  isManager,
  type FleetMember,
  type FleetMembership,
} from '@urjapath/domain/fleets';
import { fleetPolicy } from '@urjapath/domain/policy';
import { findUser } from '../accounts/logins';
import { sendAlert } from '../alerts/send';
import type { Handlers } from '../core/call';
import { newId } from '../core/ids';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import { getMembership, requireManager } from '../roster/access';
import { getMembershipId, memberships } from '../roster/records';
import { getCurrentMember, listMembers, saveMember } from './members';
import { invitations } from './records';

function requireWithinLimit(count: number, maxCount: number): void {
  if (count > maxCount) throw new Refusal('fleet_too_many', { maxCount });
}

export async function addMembership(
  work: Work,
  membership: Pick<FleetMembership, 'fleetId' | 'fleetName' | 'userId'>,
  { id: memberId, role }: FleetMember,
): Promise<void> {
  const { fleetId, userId } = membership;
  const userMemberships = await work.find(memberships, (all) => all.where('userId', '==', userId));
  const activeMemberships = userMemberships.filter((other) => other.role !== null);
  if (activeMemberships.some((other) => other.fleetId === fleetId)) {
    throw new Refusal('fleet_already_member');
  }
  requireWithinLimit(activeMemberships.length + 1, fleetPolicy.maxFleetsPerUser);
  work.put(memberships, { ...membership, id: getMembershipId(fleetId, userId), memberId, role });
}

/** A former member keeps their id, so leaving and rejoining resets neither limits nor usage. */
async function saveInvitedMember(
  work: Work,
  fleetId: string,
  details: Pick<FleetMember, 'name' | 'phone' | 'role'>,
): Promise<FleetMember> {
  const existing = (await listMembers(work, fleetId)).find(({ phone }) => phone === details.phone);
  if (existing && existing.status !== 'former') throw new Refusal('fleet_already_member');
  const member: FleetMember = {
    id: newId(),
    limits: {},
    ...existing,
    ...details,
    status: 'invited',
  };
  await saveMember(work, fleetId, member);

  const members = await listMembers(work, fleetId);
  const managers = members.filter(({ role, status }) => isManager(role) && status !== 'former');
  requireWithinLimit(members.length, fleetPolicy.maxMembers);
  requireWithinLimit(managers.length, fleetPolicy.maxManagers);
  return member;
}

export const invitationHandlers: Handlers<'fleet.invite' | 'fleet.respond'> = {
  async 'fleet.invite'({ server, caller, commit }, { fleetId, ...details }) {
    const { phone, role } = details;
    const invitee = await findUser(server.auth, { phoneNumber: phone });
    return commit(async (work) => {
      const manager = requireManager(await getMembership(work, fleetId, caller.userId));
      if (!canManageRole(manager.role, role)) throw new Refusal('forbidden');
      const [member] = await Promise.all([
        saveInvitedMember(work, fleetId, details),
        spend(work, `invitations ${caller.userId}`, fleetPolicy.invitationsPerUser),
        spend(work, `invitations ${fleetId} ${phone}`, fleetPolicy.invitationsPerPhone),
      ]);
      const { fleetName } = manager;
      work.put(invitations, { id: member.id, fleetId, fleetName, phone, role });
      await sendAlert(work, invitee?.uid ?? null, {
        type: 'booking',
        code: 'fleet_invited',
        values: { firm: fleetName },
        fleetId,
      });
      return { memberId: member.id };
    }, fleetId);
  },

  'fleet.respond': ({ caller: { userId, phone }, commit }, { invitationId, accepts }) =>
    commit(async (work) => {
      const invitation = await work.need(invitations, invitationId);
      if (invitation.phone !== phone) throw new Refusal('not_found');
      const { fleetId, fleetName } = invitation;
      const member = await getCurrentMember(work, fleetId, invitationId);
      work.remove(invitations, invitationId);
      await saveMember(work, fleetId, { ...member, status: accepts ? 'active' : 'former' });
      if (accepts) await addMembership(work, { fleetId, fleetName, userId }, member);
      return null;
    }),
};
