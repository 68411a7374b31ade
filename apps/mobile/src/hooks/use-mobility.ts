import {
  isWorking,
  type CrewPosition,
  type MobilityRequest,
  type OpenMobilityRequest,
} from '@urjapath/domain/mobility';
import { getCrewPositionPath, getMobilityRequestPath } from '@/services/paths';
import { getOpenMobilityRequestQuery } from '@/services/queries';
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
