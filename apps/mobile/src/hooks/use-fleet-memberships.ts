import type { FleetInvitation, FleetMembership } from '@urjapath/domain/fleets';
import { getInvitationsQuery, getMembershipsQuery } from '@/services/fleets';
import { useLiveQuery } from './use-live';
import { useUser } from './use-user';

/** The fleets that the user currently belongs to. */
export function useFleetMemberships() {
  const user = useUser();
  const query = user && getMembershipsQuery(user.id);
  const live = useLiveQuery<FleetMembership>(query, { keep: 'personal' });
  return { ...live, data: live.data?.filter(({ role }) => role !== null) };
}

export function useFleetInvitations(): FleetInvitation[] {
  const phone = useUser()?.phone;
  return useLiveQuery<FleetInvitation>(phone ? getInvitationsQuery(phone) : null).data ?? [];
}
