import type { StationTags } from '@urjapath/domain/waiting';
import { useLiveQuery } from '@/hooks/use-live';
import { getOwnStationRecordsQuery } from '@/services/station-queries';

/** The tags that the driver last gave a station. */
export function useVisitTags(userId: string, stationId: string): StationTags['tags'] {
  const query = useLiveQuery<StationTags>(
    getOwnStationRecordsQuery('stationTags', userId, stationId),
  );
  return query.data?.[0]?.tags ?? [];
}
