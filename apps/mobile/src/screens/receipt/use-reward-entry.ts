import type { RewardEntry } from '@urjapath/domain/rewards';
import { useLiveDoc } from '@/hooks/use-live';
import { getRewardEntryPath } from '@/services/paths';

/** The rewards ledger's entry for a purchase. A null `userId` follows nothing. */
export function useRewardEntry(userId: string | null, purchaseId: string) {
  return useLiveDoc<RewardEntry>(userId && getRewardEntryPath(userId, purchaseId));
}
