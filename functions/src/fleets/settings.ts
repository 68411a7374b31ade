import { Refusal } from '@urjapath/domain/errors';
import { getNextReviewAt, type FleetMember } from '@urjapath/domain/fleets';
import { fleetPolicy } from '@urjapath/domain/policy';
import { addMonths, monthOf } from '@urjapath/domain/spending';
import { profileOf } from '../accounts/records';
import type { Handlers } from '../core/call';
import { newId } from '../core/ids';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import { getMembership, requireManager } from '../roster/access';
import { memberRosters, memberships, vehicleRosters } from '../roster/records';
import { addMembership } from './invitations';
import { fleets, invitations } from './records';

async function renameCopies(work: Work, fleetId: string, fleetName: string): Promise<void> {
  const [fleetMemberships, fleetInvitations] = await Promise.all([
    work.find(memberships, (all) => all.where('fleetId', '==', fleetId)),
    work.find(invitations, (all) => all.where('fleetId', '==', fleetId)),
  ]);
  for (const membership of fleetMemberships) work.put(memberships, { ...membership, fleetName });
  for (const invitation of fleetInvitations) work.put(invitations, { ...invitation, fleetName });
}

export const settingsHandlers: Handlers<'fleet.create' | 'fleet.update'> = {
  'fleet.create': ({ caller: { userId, phone }, commit }, settings) =>
    commit(async (work) => {
      if (!phone) throw new Refusal('fleet_needs_phone');
      const [{ name }] = await Promise.all([
        profileOf(work, userId),
        spend(work, `fleets ${userId}`, fleetPolicy.fleetsPerUser),
      ]);
      const fleet = work.create(fleets, {
        ...settings,
        id: newId(),
        creditLimitPaise: 0,
        isSuspended: false,
        reservedPaise: 0,
        owedPaise: 0,
        months: {},
        announcedMonth: addMonths(monthOf(work.now), -1),
        isCreditStopAnnounced: false,
        createdAt: work.now,
        dueAt: getNextReviewAt(work.now),
      });
      const owner: FleetMember = {
        id: newId(),
        name,
        phone,
        role: 'owner',
        status: 'active',
        limits: {},
      };
      work.create(memberRosters, { id: fleet.id, members: { [owner.id]: owner } });
      work.create(vehicleRosters, { id: fleet.id, vehicles: {} });
      await addMembership(
        work,
        { fleetId: fleet.id, fleetName: fleet.billing.name, userId },
        owner,
      );
      return { fleetId: fleet.id };
    }),

  'fleet.update': ({ caller, commit }, { fleetId, ...settings }) =>
    commit(async (work) => {
      const { role, fleetName } = requireManager(await getMembership(work, fleetId, caller.userId));
      if (role !== 'owner') throw new Refusal('forbidden');
      const { billing } = await work.patch(fleets, fleetId, settings);
      if (billing.name !== fleetName) await renameCopies(work, fleetId, billing.name);
      return null;
    }, fleetId),
};
