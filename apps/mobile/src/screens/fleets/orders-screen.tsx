import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { Segments } from '@/components/segments';
import type { ScreenProps } from '@/types/navigation';
import { FleetOrderCard } from './order-card';
import { useFleetOrders, useMembers } from './use-fleet';

const listNames = ['open', 'settled', 'flagged'] as const;

export function FleetOrdersScreen({ route: { params } }: ScreenProps<'FleetOrders'>) {
  const { t } = useTranslation();
  const [listName, setListName] = useState(params.list ?? 'settled');
  const orders = useFleetOrders(params.fleetId, listName);
  const members = useMembers(params.fleetId);
  return (
    <Page inset scroll={false} title={t('fleets.orders.title')} stale={orders.stale}>
      <PagedList
        list={orders}
        header={
          <Segments
            label={t('fleets.orders.title')}
            options={listNames.map((value) => ({ value, label: t(`fleets.orders.${value}`) }))}
            value={listName}
            onChange={setListName}
          />
        }
        empty={{
          drawing: 'orders',
          message: t(listName === 'flagged' ? 'fleets.orders.noneFlagged' : 'fleets.orders.empty'),
        }}
        cardOf={(order) => <FleetOrderCard order={order} members={members} />}
      />
    </Page>
  );
}
