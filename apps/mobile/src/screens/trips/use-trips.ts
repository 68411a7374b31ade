import type { SavedTrip } from '@urjapath/domain/trips';
import { useLiveQuery } from '@/hooks/use-live';
import { useTask } from '@/hooks/use-task';
import { useUser } from '@/hooks/use-user';
import { getSavedTripsQuery } from '@/services/queries';
import { findConnectorId, planTrip, setTripSaved } from '@/services/trips';
import { useAppSelector } from '@/store/hooks';

export const useLastPlan = () => useAppSelector((state) => state.trips.lastPlan);

export const usePlanTrip = () => useTask(planTrip);

export const useSaveTrip = () => useTask(setTripSaved);

export const useStopConnector = () => useTask(findConnectorId);

/** Newest first. */
export function useSavedTrips() {
  const user = useUser();
  return useLiveQuery<SavedTrip>(user && getSavedTripsQuery(user.id), { keep: 'personal' });
}
