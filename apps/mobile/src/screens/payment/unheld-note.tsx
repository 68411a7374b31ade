import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import { useCountdown } from '@/hooks/use-now';

/** Says that the first payer wins, when an order was given no hold or its hold has run out. */
export function UnheldNote({ purchase: { hold, isUnheld, funding } }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const holdRemaining = useCountdown(hold?.until);
  const hasHoldLapsed = hold !== undefined && holdRemaining <= 0;
  if (!isUnheld && !hasHoldLapsed) return null;
  return (
    <Note
      tone="amber"
      icon="people-outline"
      message={t(funding ? 'payment.unheldForManager' : 'payment.unheld')}
    />
  );
}
