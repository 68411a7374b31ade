import type { Access } from '@urjapath/domain/access';
import type { JobContact, MobilityRequest } from '@urjapath/domain/mobility';
import { useEffect } from 'react';
import { useLiveDoc, useLiveQuery } from '@/hooks/use-live';
import { useActiveJob, useCrewId } from '@/hooks/use-mobility';
import { startPositionSharing } from '@/services/crew-position';
import { getAccessPath, getJobContactPath } from '@/services/paths';
import { getJobOffersQuery, getRecentJobsQuery } from '@/services/queries';
import { useAppSelector } from '@/store/hooks';

function useOwnAccess() {
  const crewId = useCrewId();
  return useLiveDoc<Access>(crewId && getAccessPath(crewId));
}

/** Undefined until it is known. */
export function useIsOnDuty(): boolean | undefined {
  const { data: access } = useOwnAccess();
  return access ? !access.offDuty : undefined;
}

/** The unassigned jobs of the crew member's hub, oldest first, without their own requests. */
export function useJobOffers() {
  const crewId = useCrewId();
  const access = useOwnAccess();
  const hubId = access.data?.hubId;
  const offers = useLiveQuery<MobilityRequest>(hubId ? getJobOffersQuery(hubId) : null);
  const { error, retry, stale } = hubId ? offers : access;
  return { data: offers.data?.filter((job) => job.userId !== crewId), error, retry, stale };
}

/** The crew member's latest jobs, newest first, including the active one. */
export function useRecentJobs(): MobilityRequest[] {
  const crewId = useCrewId();
  const { data } = useLiveQuery<MobilityRequest>(crewId ? getRecentJobsQuery(crewId) : null);
  return data ?? [];
}

export function useJobContact(jobId: string | null) {
  return useLiveDoc<JobContact>(jobId && getJobContactPath(jobId));
}

/** Shares the device's position while the crew member has an active job. */
export function usePositionSharing(): void {
  const job = useActiveJob();
  const isPermitted = useAppSelector((state) => state.location.permission === 'granted');
  const crewId = job?.crewId;
  const jobId = job?.id;
  useEffect(() => {
    if (crewId && isPermitted) return startPositionSharing(crewId);
  }, [crewId, jobId, isPermitted]);
}
