import type { Paise } from '../money';
import { rewardPolicy } from '../policy';
import type { OrderKind, Purchase } from '../purchases';
import type { Instant } from '../time';

/** `users/{userId}/rewards/{id}`. Its id is the purchase's, or for points taken back the refund's. */
export interface RewardEntry {
  id: string;
  userId: string;
  points: number;
  reason: 'completed' | 'refunded';
  purchaseId: string;
  kind: OrderKind;
  title: string;
  createdAt: Instant;
}

export function pointsFor(kept: Paise): number {
  return Math.floor(kept / rewardPolicy.paisePerPoint);
}

/** What is kept of a cancelled or missed order is a penalty, and earns nothing. Nor do fleet orders. */
export function pointsEarned({
  status,
  keptPaise,
  funding,
  product,
}: Pick<Purchase, 'status' | 'keptPaise' | 'funding' | 'product'>): number {
  const isFleetMoney = funding !== undefined || product === 'fleet_payment';
  return status === 'completed' && !isFleetMoney ? pointsFor(keptPaise) : 0;
}
