import { sumBy } from '@urjapath/domain/groups';
import type { Purchase } from '@urjapath/domain/purchases';
import { pointsEarned } from '@urjapath/domain/rewards';
import { users } from '../accounts/records';
import { rewardsOf } from '../rewards';
import { type Discrepancy } from './discrepancy';
import type { Snapshot } from './snapshot';

/** It is reported at the purchase's `path`, so that no attention item keeps a user id after erasure. */
async function checkBalance(
  snapshot: Snapshot,
  userId: string,
  path: string,
): Promise<Discrepancy[]> {
  const [profile, expected] = await Promise.all([
    snapshot.getDocument(users, userId),
    snapshot.sumField(rewardsOf(userId).in(snapshot.db), 'points'),
  ]);
  const balance = profile?.rewardPoints ?? 0;
  if (balance === expected) return [];
  const detail = `its driver's rewardPoints is ${balance}, and the entries add up to ${expected}`;
  return [{ kind: 'points_mismatch', path, detail }];
}

/** A purchase with no entries passes, because rewards may have been disabled when it settled. */
export async function checkPoints(snapshot: Snapshot, purchase: Purchase): Promise<Discrepancy[]> {
  const { id, userId } = purchase;
  if (!userId || purchase.state !== 'settled') return [];
  const entries = await snapshot.runQuery(
    rewardsOf(userId).in(snapshot.db).where('purchaseId', '==', id),
  );
  if (entries.length === 0) return [];
  const issued = sumBy(entries, ({ points }) => points);
  const expected = pointsEarned(purchase);
  const path = `purchases/${id}`;
  if (issued === expected) return checkBalance(snapshot, userId, path);
  const detail = `${issued} points were issued, expected ${expected}`;
  return [{ kind: 'points_mismatch', path, detail }];
}
