import type { Access } from '@urjapath/domain/access';
import { workingStatuses, type MobilityRequest } from '@urjapath/domain/mobility';
import { mobilityPolicy } from '@urjapath/domain/policy';
import { useEffect } from 'react';
import { startPositionSharing } from '@/services/crew-position';
import { useAppSelector } from '@/store/hooks';
import { useLiveDoc, useLiveQuery } from './use-live';
import { useUser } from './use-user';

const JOBS_PATH = 'mobilityRequests';
const KEEP_OFFLINE = { keep: 'personal' } as const;

function useCrewId(): string | null {
  const user = useUser();
  return user?.roles.includes('crew') ? user.id : null;
}

export function useActiveJob(): MobilityRequest | undefined {
  const crewId = useCrewId();
  const where = [
    ['crewId', '==', crewId],
    ['status', 'in', workingStatuses],
  ] as const;
  const query = crewId ? { path: JOBS_PATH, where, limit: 1 } : null;
  return useLiveQuery<MobilityRequest>(query, KEEP_OFFLINE).data?.[0];
}

/** The unassigned jobs of the crew member's hub, oldest first, without their own requests. */
export function useJobOffers() {
  const crewId = useCrewId();
  const access = useLiveDoc<Access>(crewId && `access/${crewId}`);
  const hubId = access.data?.hubId;
  const offers = useLiveQuery<MobilityRequest>(
    hubId
      ? {
          path: JOBS_PATH,
          where: [
            ['hubId', '==', hubId],
            ['status', '==', 'requested'],
          ],
          orderBy: [['createdAt', 'asc']],
          limit: mobilityPolicy.crewListSize,
        }
      : null,
  );
  const { error, retry, stale } = hubId ? offers : access;
  return { data: offers.data?.filter((job) => job.userId !== crewId), error, retry, stale };
}

/** The crew member's latest jobs, newest first, including the active one. */
export function useRecentJobs(): MobilityRequest[] {
  const crewId = useCrewId();
  const { data } = useLiveQuery<MobilityRequest>(
    crewId
      ? {
          path: JOBS_PATH,
          where: [['crewId', '==', crewId]],
          orderBy: [['createdAt', 'desc']],
          limit: mobilityPolicy.crewListSize,
        }
      : null,
  );
  return data ?? [];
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
