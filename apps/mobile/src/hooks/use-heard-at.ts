import type { Feed } from '@urjapath/domain/locations';
import type { Pin } from '@urjapath/domain/pins';
import type { Instant } from '@urjapath/domain/time';
import { getFeedPath } from '@/services/paths';
import { useLiveDoc } from './use-live';

/**
 * When a station's network last confirmed its statuses, or 0. A charger that has been free for days
 * is not days out of date. Offline it is 0, since what was saved may be older than that word.
 */
export function useHeardAt({ feedId }: Pin): Instant {
  const feed = useLiveDoc<Feed>(feedId ? getFeedPath(feedId) : null);
  return (feed.fresh && feed.data?.heardAt) || 0;
}
