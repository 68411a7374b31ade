import { useNavigation } from '@react-navigation/native';
import type { SavedTrip, TripPlan } from '@urjapath/domain/trips';
import { listAttempts, type TripChange } from '@/components/trips/replan';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { useAdapters } from '@/hooks/use-adapters';
import { useLiveQuery } from '@/hooks/use-live';
import { useLocation } from '@/hooks/use-location';
import { useTask } from '@/hooks/use-task';
import { useUser } from '@/hooks/use-user';
import { getSavedTripsQuery } from '@/services/queries';
import { endTrip, finishStop, startTrip } from '@/services/trip-progress';
import {
  adoptPlan,
  findReplan,
  moveBookings,
  planTrip,
  removeSavedTrip,
  saveTrip,
} from '@/services/trips';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { planChosen } from '@/store/trips';

export { endTrip, finishStop };

export const useLastPlan = () => useAppSelector((state) => state.trips.lastPlan);

export const useStoredTanks = () => useAppSelector((state) => state.trips.tanks);

export const usePlanTrip = () => useTask(planTrip);

export const useSaveTrip = () => useTask(saveTrip);

export const useRemoveSavedTrip = () => useTask(removeSavedTrip);

export const useMoveBookings = () => useTask(moveBookings);

/** Newest first. */
export function useSavedTrips() {
  const user = useUser();
  return useLiveQuery<SavedTrip>(user && getSavedTripsQuery(user.id), { keep: 'personal' });
}

export function usePlanChoices() {
  const dispatch = useAppDispatch();
  const choices = useAppSelector((state) => state.trips.choices);
  return { choices, choose: (plan: TripPlan) => dispatch(planChosen(plan)) };
}

/** The trip starts whatever the driver says to the two permission prompts. */
export function useStartTrip() {
  const { notifications } = useAdapters();
  const { permission, locate } = useLocation();
  return async () => {
    startTrip();
    await notifications.askPermission();
    if (permission === 'undetermined') await locate();
  };
}

/** `run` resolves to whether the plan changed. If no plan is possible, it opens the reason. */
export function useChangePlan(trip: CurrentTrip) {
  const navigation = useNavigation();
  return useTask(async (change: TripChange) => {
    const answer = await findReplan(listAttempts(trip, change));
    if ('gap' in answer) navigation.navigate('TripGap', { ...answer.gap, mode: trip.mode });
    else adoptPlan(answer);
    return 'plan' in answer;
  });
}
