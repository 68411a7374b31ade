import { Refusal } from '@urjapath/domain/errors';
import type { FleetMember } from '@urjapath/domain/fleets';
import type { Work } from '../core/work';
import { memberRosters } from '../roster/records';

export async function listMembers(work: Work, fleetId: string): Promise<FleetMember[]> {
  return Object.values((await work.need(memberRosters, fleetId)).members);
}

/** An invited or active member. */
export async function getCurrentMember(work: Work, fleetId: string, memberId: string) {
  const member = (await listMembers(work, fleetId)).find(({ id }) => id === memberId);
  if (!member || member.status === 'former') throw new Refusal('not_found');
  return member;
}

export async function saveMember(work: Work, fleetId: string, member: FleetMember): Promise<void> {
  const { members } = await work.need(memberRosters, fleetId);
  work.put(memberRosters, { id: fleetId, members: { ...members, [member.id]: member } });
}
