import { Refusal } from '@urjapath/domain/errors';
import { canManageRole, type FleetMember, type FleetMembership } from '@urjapath/domain/fleets';
import { readPushTokens } from '../alerts/push-tokens';
import { sendAlert } from '../alerts/send';
import { cancelBooking, termsNow } from '../bookings/cancel';
import { bookingDeadline } from '../bookings/deadline';
import { raiseAttention } from '../core/attention';
import type { Handlers } from '../core/call';
import { readAll } from '../core/collection';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { purchases } from '../purchases/records';
import { voidPurchase } from '../purchases/unpaid';
import { getMembership, requireManager, requireMember } from '../roster/access';
import { memberships } from '../roster/records';
import { getCurrentMember, listMembers, saveMember } from './members';
import { fleets, invitations } from './records';

async function findMembership(work: Work, memberId: string): Promise<FleetMembership | undefined> {
  return (await work.find(memberships, (all) => all.where('memberId', '==', memberId)))[0];
}

/** Cancels requests to pay, and bookings on their usual terms. What has begun is left to finish. */
async function cancelUpcomingOrders(work: Work, { memberId }: FleetMembership): Promise<void> {
  const upcoming = await work.find(purchases, (all) =>
    all.where('funding.memberId', '==', memberId).where('group', '==', 'upcoming'),
  );
  for (const { id, state, product } of upcoming) {
    if (state === 'unpaid') {
      await voidPurchase(work, id, 'cancelled');
    } else if (product === 'booking') {
      const booking = await bookingDeadline.current(work, id);
      if (booking.state !== 'confirmed') continue;
      await cancelBooking(work, booking, (await termsNow(work, booking)).refundPaise);
    }
  }
}

/** Their vehicles stay assigned to them, so that no other driver gains one unintentionally. */
async function removeMember(work: Work, fleetId: string, member: FleetMember, actorId: string) {
  await saveMember(work, fleetId, { ...member, status: 'former' });
  work.remove(invitations, member.id);
  const membership = await findMembership(work, member.id);
  if (!membership?.role) return;

  work.put(memberships, { ...membership, role: null });
  const needsAlert = membership.userId !== actorId;
  await Promise.all([
    cancelUpcomingOrders(work, membership),
    needsAlert && readPushTokens(work, membership.userId),
  ]);
  if (!needsAlert) return;
  const values = { firm: membership.fleetName };
  await sendAlert(work, membership.userId, { type: 'booking', code: 'fleet_removed', values });
}

async function closeFleet(work: Work, fleetId: string, actorId: string): Promise<void> {
  for (const member of await listMembers(work, fleetId)) {
    if (member.status !== 'former') await removeMember(work, fleetId, member, actorId);
  }
  const fleet = await work.patch(fleets, fleetId, { isSuspended: true });
  if (fleet.owedPaise + fleet.reservedPaise > 0) {
    raiseAttention(work, 'fleet_abandoned', fleetId, { detail: fleet.billing.name });
  }
}

async function leaveFleet(work: Work, { fleetId, memberId, userId, role }: FleetMembership) {
  await removeMember(work, fleetId, await getCurrentMember(work, fleetId, memberId), userId);
  if (role !== 'owner') return;

  const successor = (await listMembers(work, fleetId)).find(
    (member) => member.role === 'manager' && member.status === 'active',
  );
  const successorMembership = successor && (await findMembership(work, successor.id));
  if (!successorMembership) return closeFleet(work, fleetId, userId);
  await saveMember(work, fleetId, { ...successor, role: 'owner' });
  work.put(memberships, { ...successorMembership, role: 'owner' });
}

/** For account deletion. It must run while the user's memberships still exist. */
export async function eraseFleetMember(server: Server, userId: string): Promise<void> {
  for (const { id } of await readAll(memberships.in(server.db).where('userId', '==', userId))) {
    await Work.run(server, async (work) => {
      const membership = await work.need(memberships, id);
      const { fleetId, memberId } = membership;
      if (membership.role) await leaveFleet(work, membership);
      const member = (await listMembers(work, fleetId)).find((other) => other.id === memberId);
      if (!member) return;
      work.remove(invitations, memberId);
      await saveMember(work, fleetId, { ...member, name: '', phone: '', status: 'former' });
    });
  }
}

export const removalHandlers: Handlers<'fleet.removeMember' | 'fleet.leave'> = {
  'fleet.removeMember': ({ caller, commit }, { fleetId, memberId }) =>
    commit(async (work) => {
      const manager = requireManager(await getMembership(work, fleetId, caller.userId));
      const member = await getCurrentMember(work, fleetId, memberId);
      if (member.role === 'owner' || !canManageRole(manager.role, member.role)) {
        throw new Refusal('forbidden');
      }
      await removeMember(work, fleetId, member, caller.userId);
      return null;
    }, fleetId),

  'fleet.leave': ({ caller, commit }, { fleetId }) =>
    commit(async (work) => {
      const membership = requireMember(await getMembership(work, fleetId, caller.userId));
      if (membership.role === 'owner') {
        const { owedPaise, reservedPaise } = await work.need(fleets, fleetId);
        if (owedPaise + reservedPaise > 0) throw new Refusal('fleet_has_balance');
      }
      await leaveFleet(work, membership);
      return null;
    }, fleetId),
};
