import type { Vehicle } from '@urjapath/domain/vehicles';
import { getVehiclesQuery } from '@/services/queries';
import { vehicleChosen } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useLiveQuery } from './use-live';
import { useUser } from './use-user';

const NONE: Vehicle[] = [];

/**
 * The driver's vehicles, which for a guest are none. `chosen` is the last one used if it `fits`,
 * or else the first that does.
 */
export function useVehicles(fits: (vehicle: Vehicle) => boolean = () => true) {
  const user = useUser();
  const dispatch = useAppDispatch();
  const lastId = useAppSelector((state) => state.account.lastVehicleId);
  const live = useLiveQuery<Vehicle>(user && getVehiclesQuery(user.id), { keep: 'personal' });
  const fitting = live.data?.filter(fits) ?? NONE;

  return {
    ...live,
    ...(!user && { data: NONE, empty: true }),
    fits,
    chosen: fitting.find(({ id }) => id === lastId) ?? fitting[0] ?? null,
    choose(vehicleId: string) {
      dispatch(vehicleChosen(vehicleId));
    },
  };
}

export type Vehicles = ReturnType<typeof useVehicles>;
