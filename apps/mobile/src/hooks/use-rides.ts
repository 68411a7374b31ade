import { openRideStatuses, type OpenRide, type Ride, type RideDebt } from '@urjapath/domain/rides';
import { useLiveDoc, useLiveQuery } from './use-live';
import { useUser } from './use-user';

export function useRide(purchaseId: string | null) {
  return useLiveDoc<Ride>(purchaseId && `rides/${purchaseId}`, { keep: 'personal' });
}

export function useOpenRide(): OpenRide | undefined {
  const user = useUser();
  const { data } = useLiveQuery<OpenRide>(
    user && {
      path: 'rides',
      where: [
        ['userId', '==', user.id],
        ['status', 'in', openRideStatuses],
      ],
      limit: 1,
    },
    { keep: 'personal' },
  );
  return data?.[0];
}

/** `data` is null when nothing is owed. A debt blocks the next ride, so there is at most one. */
export function useRideDebt() {
  const user = useUser();
  const debts = useLiveQuery<RideDebt>(
    user && {
      path: 'rideDebts',
      where: [
        ['userId', '==', user.id],
        ['owed', '==', true],
      ],
      limit: 1,
    },
  );
  return { ...debts, data: debts.empty ? null : debts.data?.[0] };
}
