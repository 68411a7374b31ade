import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Spinner } from '@/components/spinner';
import { useRequest } from '@/hooks/use-request';
import type { ScreenProps } from '@/types/navigation';
import { AmountPage } from './amount-page';
import { ChargerCard } from './charger-card';

export function ChargeAmountScreen({ navigation, route }: ScreenProps<'ChargeAmount'>) {
  const { t } = useTranslation();
  const query = useRequest('charge.offer', route.params);
  const station = query.data?.station;
  const offer = query.data?.offers[0];

  const ownPurchaseId = offer?.ownSessionId ?? offer?.bookingId;
  const purchaseId = query.fresh ? ownPurchaseId : null;
  useEffect(() => {
    if (purchaseId) navigation.replace('Purchase', { purchaseId });
  }, [navigation, purchaseId]);

  if (!station || !offer || ownPurchaseId) {
    return (
      <Page title={t('charge.title')}>
        <QueryView query={query} skeletons={3}>
          {() => <Spinner />}
        </QueryView>
      </Page>
    );
  }
  if (offer.tariff)
    return (
      <AmountPage station={station} offer={offer} tariff={offer.tariff} onRecheck={query.retry} />
    );
  return (
    <Page
      title={t('charge.title')}
      footer={
        <Footer>
          <Button label={t('charge.chooseAnother')} onPress={navigation.goBack} />
        </Footer>
      }
    >
      <ChargerCard station={station} offer={offer} />
      <Note tone="red" message={t(`errors.${offer.problem ?? 'charger_unpriced'}`)} />
    </Page>
  );
}
