import { useNavigation } from '@react-navigation/native';
import { bookingFor, getReadyTime, type TripStop } from '@urjapath/domain/trips';
import { useTask } from '@/hooks/use-task';
import { findConnectorId } from '@/services/trips';
import type { StoredPlan } from '@/store/trips';
import { roundCost } from './words';

/** Opens the slot picker with everything that the plan knows of a stop. */
export function useBookStop({ id, trip }: StoredPlan) {
  const navigation = useNavigation();
  return useTask(async (stop: TripStop) => {
    navigation.navigate('SlotPicker', {
      ...bookingFor(stop),
      vehicleId: trip.vehicleId,
      connectorId: await findConnectorId(stop.station),
      trip: {
        id,
        arriveAt: getReadyTime(stop),
        costPaise: stop.costPaise && roundCost(stop.costPaise),
      },
    });
  });
}
