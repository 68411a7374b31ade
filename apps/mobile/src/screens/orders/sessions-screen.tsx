import { useTranslation } from 'react-i18next';
import { useFindStation } from '@/components/orders/use-find-station';
import { Page } from '@/components/page';
import { useOrderList } from '@/hooks/use-orders';
import { OrderCard } from './order-card';
import { PurchaseList } from './purchase-list';

export function SessionsScreen() {
  const { t } = useTranslation();
  const list = useOrderList('sessions');
  const action = useFindStation();
  return (
    <Page scroll={false} title={t('orders.sessions.title')} stale={list.stale}>
      <PurchaseList
        list={list}
        empty={{
          drawing: 'charge',
          title: t('orders.sessions.none'),
          message: t('orders.sessions.empty'),
          action,
        }}
        monthBy={({ serviceAt }) => serviceAt}
        cardOf={(purchase) => <OrderCard purchase={purchase} />}
      />
    </Page>
  );
}
