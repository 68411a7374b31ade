import type { Instant } from '../time';

export interface Skip {
  /** The network's own id, or null where it gave none. */
  sourceId: string | null;
  /** A code such as `no_position`, or for a tariff, the field that could not be read. */
  reason: string;
}

/** What one pull of a network's locations or tariffs did. */
export interface SyncReport {
  full: boolean;
  startedAt: Instant;
  outcome: 'done' | 'paused' | 'failed';
  error: string | null;
  pages: number;
  received: number;
  changed: number;
  retired: number;
  skippedCount: number;
  /** Only the first of them, where there are hundreds. */
  skipped: Skip[];
}

export function newSyncReport(full: boolean, startedAt: Instant): SyncReport {
  const counts = { pages: 0, received: 0, changed: 0, retired: 0, skippedCount: 0 };
  return { full, startedAt, outcome: 'paused', error: null, ...counts, skipped: [] };
}

/**
 * `feeds/{networkId}`, readable by everyone. An unchanged connector is not rewritten, so unless its
 * station is unseen, its status is as fresh as the later of `heardAt` and its own `statusAt`.
 */
export interface Feed {
  id: string;
  heardAt: Instant;
}
