import { queuePolicy, tagPolicy } from '../policy';
import type { OrderKind, Purchase } from '../purchases';
import type { VisitTag } from '../stations';
import type { Instant } from '../time';

/** `stationTags/{id}`: one driver's latest tags for one station. */
export interface StationTags {
  id: string;
  userId: string;
  stationId: string;
  tags: VisitTag[];
  taggedAt: Instant;
}

type Visit = Pick<Purchase, 'kind' | 'status' | 'paidAt' | 'closedAt'>;

const onSiteKinds: OrderKind[] = ['charge', 'charge_booking', 'fuel', 'parking', 'swap'];

function wasServedAfter({ kind, status, paidAt, closedAt }: Visit, after: Instant): boolean {
  const isPaidVisit = onSiteKinds.includes(kind) && status === 'completed' && paidAt !== null;
  return isPaidVisit && closedAt !== null && closedAt > after;
}

export function canTagVisit(visit: Visit, now: Instant): boolean {
  return wasServedAfter(visit, now - tagPolicy.window);
}

export function wasJustServed(visit: Visit, now: Instant): boolean {
  return wasServedAfter(visit, now - queuePolicy.servedWindow);
}
