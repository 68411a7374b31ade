import type { OpenRide, Ride, RideDebt } from '@urjapath/domain/rides';
import { getRidePath } from '@/services/paths';
import { getOpenRideQuery, getRideDebtQuery } from '@/services/queries';
import { useLiveDoc, useLiveQuery } from './use-live';
import { useUser } from './use-user';

export function useRide(purchaseId: string | null) {
  return useLiveDoc<Ride>(purchaseId && getRidePath(purchaseId), { keep: 'personal' });
}

export function useOpenRide(): OpenRide | undefined {
  const user = useUser();
  const { data } = useLiveQuery<OpenRide>(user && getOpenRideQuery(user.id), { keep: 'personal' });
  return data?.[0];
}

/** `data` is null when nothing is owed. A debt blocks the next ride, so there is at most one. */
export function useRideDebt() {
  const user = useUser();
  const debts = useLiveQuery<RideDebt>(user && getRideDebtQuery(user.id));
  return { ...debts, data: debts.empty ? null : debts.data?.[0] };
}
