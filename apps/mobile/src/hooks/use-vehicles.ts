import { getVehicleFleetId } from '@urjapath/domain/fleets';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { getVehiclesQuery } from '@/services/queries';
import { vehicleChosen } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useFleetMemberships } from './use-fleet-memberships';
import { useLiveQuery } from './use-live';
import { useRequest } from './use-request';
import { useUser } from './use-user';

const NONE: Vehicle[] = [];

/** The vehicles that the driver added and can edit, which for a guest are none. */
export function useOwnVehicles() {
  const user = useUser();
  const live = useLiveQuery<Vehicle>(user && getVehiclesQuery(user.id), { keep: 'personal' });
  return { ...live, ...(!user && { data: NONE, empty: true }) };
}

/** The fleet vehicles that the driver may use. If they cannot be loaded, there are none. */
export function useFleetVehicles() {
  const memberships = useFleetMemberships();
  const request = useRequest('fleet.myVehicles', memberships.data?.length ? {} : null);
  const getFleetName = ({ id }: Vehicle) =>
    memberships.data?.find(({ fleetId }) => fleetId === getVehicleFleetId(id))?.fleetName;
  return {
    vehicles: request.data?.filter(getFleetName) ?? NONE,
    isLoading: memberships.loading || request.loading,
    getFleetName,
  };
}

/**
 * All that the driver can buy for, fleet vehicles first. `chosen` is the last one used if it
 * `fits`, or else the first that does.
 */
export function useVehicles(fits: (vehicle: Vehicle) => boolean = () => true) {
  const dispatch = useAppDispatch();
  const lastId = useAppSelector((state) => state.account.lastVehicleId);
  const own = useOwnVehicles();
  const fleet = useFleetVehicles();
  const data = own.data && !fleet.isLoading ? [...fleet.vehicles, ...own.data] : undefined;
  const fitting = data?.filter(fits) ?? NONE;

  return {
    ...own,
    data,
    loading: own.loading || fleet.isLoading,
    empty: data?.length === 0,
    fits,
    getFleetName: fleet.getFleetName,
    chosen: fitting.find(({ id }) => id === lastId) ?? fitting[0] ?? null,
    choose(vehicleId: string) {
      dispatch(vehicleChosen(vehicleId));
    },
  };
}

export type Vehicles = ReturnType<typeof useVehicles>;
