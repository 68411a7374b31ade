import { useTranslation } from 'react-i18next';
import { ActivityBar } from '@/components/activity-bar';
import { useOpenPurchase } from '@/hooks/use-open-purchase';
import { useUnseenFailure } from '@/hooks/use-purchase';
import { sentence } from '@/i18n';

/** Stands in for a guest's alert. It stays above the tab bar until they open the order. */
export function FailedStartBar() {
  const { t } = useTranslation();
  const openPurchase = useOpenPurchase();
  const purchase = useUnseenFailure();
  if (!purchase) return null;
  return (
    <ActivityBar
      tone="red"
      title={t('alertTitles.session_failed')}
      detail={sentence('orders.back', { refundedPaise: purchase.refundedPaise })}
      onPress={() => openPurchase(purchase)}
    />
  );
}
