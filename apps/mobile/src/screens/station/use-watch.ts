import { getTargetKey, type StationWatch, type WatchTarget } from '@urjapath/domain/waiting';
import { useLiveQuery } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-user';
import { getOwnStationRecordsQuery } from '@/services/station-queries';

/** The driver's unexpired watch on `target`, if there is one. */
export function useWatch(stationId: string, target: WatchTarget): StationWatch | undefined {
  const user = useUser();
  const now = useNow();
  const watches = useLiveQuery<StationWatch>(
    user && getOwnStationRecordsQuery('stationWatches', user.id, stationId),
  );
  return watches.data?.find(
    (watch) => watch.expiresAt > now && getTargetKey(watch.target) === getTargetKey(target),
  );
}
