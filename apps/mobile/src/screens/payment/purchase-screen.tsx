import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Spinner } from '@/components/spinner';
import { purchaseScreen } from '@/hooks/use-open-purchase';
import { usePurchase } from '@/hooks/use-purchase';
import type { ScreenProps } from '@/types/navigation';

export function PurchaseScreen({ navigation, route }: ScreenProps<'Purchase'>) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const purchase = usePurchase(purchaseId);
  const screen =
    purchase.data && (purchase.fresh || purchase.stale) && purchaseScreen(purchase.data);
  useEffect(() => {
    if (screen) navigation.replace(screen, { purchaseId });
  }, [navigation, screen, purchaseId]);

  return (
    <Page title={t('purchase.title')}>
      <QueryView query={purchase}>{() => <Spinner />}</QueryView>
    </Page>
  );
}
