import type { Purchase } from '@urjapath/domain/purchases';
import { pointsEarned } from '@urjapath/domain/rewards';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import { useFlags } from '@/hooks/use-flags';
import { useRewardEntry } from './use-reward-entry';

/** Under a receipt. Only the ledger knows whether this order earned, so it is asked. */
export function PointsEarned({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { id, userId } = purchase;
  const count = pointsEarned(purchase);
  const possible = useFlags().isOn('rewards') && count > 0;
  const entry = useRewardEntry(possible ? userId : null, id);
  if (!entry.data) return null;
  return <Note tone="green" icon="gift-outline" message={t('rewards.earned', { count })} />;
}
