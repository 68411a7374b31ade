import { holdPolicy } from '@urjapath/domain/policy';
import {
  canGrantHold,
  isOverlapping,
  isRecentHold,
  type HoldEntry,
  type Purchase,
  type PurchaseHold,
  type Resource,
} from '@urjapath/domain/purchases';
import { FieldValue } from 'firebase-admin/firestore';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import type { Work } from '../core/work';

interface HoldHistory {
  /** The digest of a resource's key. */
  id: string;
  /** By purchase id. */
  entries: Record<string, HoldEntry>;
  /** For Firestore's time-to-live policy. */
  deleteAt: Date;
}

const holdHistories = collection<HoldHistory>('holdHistories');

export function readHoldHistory(work: Work, { key }: Resource) {
  return work.get(holdHistories, digest(key));
}

async function readRecentEntries(work: Work, resource: Resource) {
  const history = await readHoldHistory(work, resource);
  const entries = Object.entries(history?.entries ?? {});
  return Object.fromEntries(entries.filter(([, entry]) => isRecentHold(entry, work.now)));
}

function saveEntries(work: Work, { key }: Resource, entries: HoldHistory['entries']): void {
  const deleteAt = new Date(work.now + holdPolicy.maxTotalDuration + holdPolicy.lapses.per);
  work.put(holdHistories, { id: digest(key), entries, deleteAt });
}

/** Records `hold` if every one of its resources may be held. Otherwise returns false. */
export async function tryRecordHold(work: Work, purchaseId: string, hold: PurchaseHold) {
  const requests = await Promise.all(
    hold.resources.map(async (resource) => ({
      resource,
      entries: await readRecentEntries(work, resource),
      entry: { from: work.now, until: hold.until, span: resource.span, isReplaced: false },
    })),
  );
  if (!requests.every(({ entries, entry }) => canGrantHold(Object.values(entries), entry))) {
    return false;
  }
  for (const { resource, entries, entry } of requests) {
    saveEntries(work, resource, { ...entries, [purchaseId]: entry });
  }
  return true;
}

/** Ends a hold early. One that has run out already counts as a lapse, with no write. */
export async function recordHoldEnd(work: Work, { id, hold, voidReason }: Purchase) {
  if (!hold || hold.until <= work.now) return;
  const ending = { until: work.now, isReplaced: voidReason === 'replaced' };
  await Promise.all(
    hold.resources.map(async (resource) => {
      const entries = await readRecentEntries(work, resource);
      const entry = entries[id];
      if (entry) saveEntries(work, resource, { ...entries, [id]: { ...entry, ...ending } });
    }),
  );
}

/** Needs no read, so that simultaneous payments for one resource do not contend. */
export function deletePaidHold(work: Work, { id, hold }: Purchase): void {
  for (const { key } of hold?.resources ?? []) {
    work.merge(holdHistories, digest(key), { entries: { [id]: FieldValue.delete() } });
  }
}

/** The purchases whose holds on `resources` have lapsed, whether or not the sweep has seen it. */
export async function findLapsedHolderIds(work: Work, resources: Resource[]): Promise<string[]> {
  const idsByResource = await Promise.all(
    resources.map(async (resource) =>
      Object.entries(await readRecentEntries(work, resource))
        .filter(([, { until, isReplaced }]) => until <= work.now && !isReplaced)
        .filter(([, { span }]) => isOverlapping(span, resource.span))
        .map(([purchaseId]) => purchaseId),
    ),
  );
  return [...new Set(idsByResource.flat())];
}
