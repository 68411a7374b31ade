import { tripPolicy } from '@urjapath/domain/policy';
import type { SavedTrip } from '@urjapath/domain/trips';
import { findConnectorId, planTrip, setTripSaved } from '@/services/trips';
import { useAppSelector } from '@/store/hooks';
import { useLiveQuery } from './use-live';
import { useTask } from './use-task';
import { useUser } from './use-user';

export const useLastPlan = () => useAppSelector((state) => state.trips.lastPlan);

export const usePlanTrip = () => useTask(planTrip);

export const useSaveTrip = () => useTask(setTripSaved);

export const useStopConnector = () => useTask(findConnectorId);

/** Newest first. */
export function useSavedTrips() {
  const user = useUser();
  return useLiveQuery<SavedTrip>(
    user && {
      path: `users/${user.id}/trips`,
      orderBy: [['savedAt', 'desc']],
      limit: tripPolicy.mostSaved,
    },
    { keep: 'personal' },
  );
}
