import type { SyncReport } from '@urjapath/domain/locations';
import { MINUTE, type Instant } from '@urjapath/domain/time';
import { collection } from '../core/collection';
import { newId } from '../core/ids';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import type { Pull } from './pull';

/** Longer than a turn, with a last page that times out. */
const LEASE = 3 * MINUTE;

/** `syncs/{networkId}~{module}`: where the pulls of one module of one network stand. */
export interface Sync {
  id: string;
  dueAt: Instant;
  fullDueAt: Instant;
  /** When the last successful pull began. */
  coveredAt: Instant | null;
  /** Set until a full pull has succeeded, since a delta would leave out unchanged objects. */
  needsFull: boolean;
  /** Null when the inventory may not match the records. */
  inventoryAt: Instant | null;
  pull: Pull | null;
  lastFull: SyncReport | null;
  lastDelta: SyncReport | null;
  lease: { id: string; until: Instant } | null;
}

export const syncs = collection<Sync>('syncs');

export const syncIdOf = (networkId: string, module: string) => `${networkId}~${module}`;

export const NEVER_SYNCED: Omit<Sync, 'id'> = {
  dueAt: 0,
  fullDueAt: 0,
  coveredAt: null,
  needsFull: true,
  inventoryAt: null,
  pull: null,
  lastFull: null,
  lastDelta: null,
  lease: null,
};

/** Gives one caller at a time a sync to change, and stores it afterwards. */
export async function withLease<Result>(
  server: Server,
  id: string,
  isWanted: (sync: Sync, now: Instant) => boolean,
  steps: (sync: Sync) => Promise<Result>,
): Promise<Result | null> {
  const leaseId = newId();
  const sync = await Work.run(server, async (work) => {
    const found = (await work.get(syncs, id)) ?? { ...NEVER_SYNCED, id };
    if ((found.lease && found.lease.until > work.now) || !isWanted(found, work.now)) return null;
    // Should this turn be cut off, the next finds no inventory to trust, and starts afresh.
    const lease = { id: leaseId, until: work.now + LEASE };
    work.put(syncs, { ...found, inventoryAt: null, pull: null, lease });
    return found;
  });
  if (!sync) return null;
  const result = await steps(sync);
  await Work.run(server, async (work) => {
    const { lease } = await work.need(syncs, id);
    if (lease?.id === leaseId) work.put(syncs, { ...sync, lease: null });
  });
  return result;
}
