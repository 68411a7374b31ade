import {
  isWorking,
  type CrewPosition,
  type MobilityRequest,
  type OpenMobilityRequest,
} from '@urjapath/domain/mobility';
import { getCrewPositionPath, getMobilityRequestPath } from '@/services/paths';
import { getActiveJobQuery, getOpenMobilityRequestQuery } from '@/services/queries';
import { useLiveDoc, useLiveQuery } from './use-live';
import { useUser } from './use-user';

export function useMobilityRequest(purchaseId: string | null) {
  const path = purchaseId && getMobilityRequestPath(purchaseId);
  return useLiveDoc<MobilityRequest>(path, { keep: 'personal' });
}

/** One of the signed-in driver's paid requests that has not ended. Orders lists them all. */
export function useOpenMobilityRequest(): OpenMobilityRequest | undefined {
  const user = useUser();
  const { data } = useLiveQuery<OpenMobilityRequest>(user && getOpenMobilityRequestQuery(user.id), {
    keep: 'personal',
  });
  return data?.[0];
}

/** The position of the crew assigned to `request`. It is never stored on the phone. */
export function useCrewPosition(request: MobilityRequest): CrewPosition | null {
  const crewId = isWorking(request) ? request.crewId : null;
  return useLiveDoc<CrewPosition>(crewId && getCrewPositionPath(crewId)).data ?? null;
}

export function useCrewId(): string | null {
  const user = useUser();
  return user?.roles.includes('crew') ? user.id : null;
}

/** The job that the signed-in crew member is working on. */
export function useActiveJob(): MobilityRequest | undefined {
  const crewId = useCrewId();
  const query = crewId ? getActiveJobQuery(crewId) : null;
  return useLiveQuery<MobilityRequest>(query, { keep: 'personal' }).data?.[0];
}
