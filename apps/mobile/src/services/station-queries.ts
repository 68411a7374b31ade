import type { QuerySpec } from './query-spec';

/** A driver's own watches or tags at one station. */
export function getOwnStationRecordsQuery(
  path: 'stationWatches' | 'stationTags',
  userId: string,
  stationId: string,
): QuerySpec {
  return {
    path,
    where: [
      ['userId', '==', userId],
      ['stationId', '==', stationId],
    ],
  };
}
