import { useNavigation } from '@react-navigation/native';
import { orderGroups, type OrderGroup } from '@urjapath/domain/purchases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chips';
import { useFindStation } from '@/components/orders/use-find-station';
import { Page } from '@/components/page';
import { Segments } from '@/components/segments';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useOrders } from '@/hooks/use-orders';
import { useUser } from '@/hooks/use-user';
import { NextSlotCard } from './next-slot-card';
import { OrderCard } from './order-card';
import { PurchaseList } from './purchase-list';

function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useUser()) {
    return (
      <Row gap="md">
        <Text variant="note" color="quiet" grow>
          {t('orders.guest')}
        </Text>
        <Button
          kind="outline"
          small
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Row>
    );
  }
  return (
    <ChipRow>
      <Chip
        icon="flash-outline"
        label={t('orders.sessions.title')}
        onPress={() => navigation.navigate('Sessions')}
      />
      <Chip
        icon="card-outline"
        label={t('orders.payments.title')}
        onPress={() => navigation.navigate('PaymentHistory')}
      />
    </ChipRow>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation();
  const lists = useOrders();
  const findStation = useFindStation();
  const [chosen, choose] = useState<OrderGroup>();
  // A list that is still loading counts as filled, so the tab does not open on Past and jump back.
  const firstFilled = orderGroups.find((name) => lists[name].data?.length !== 0);
  const group = chosen ?? firstFilled ?? 'upcoming';
  const list = lists[group];
  const nextSlot = list.data?.find(({ status }) => status === 'confirmed');
  const others = list.data?.filter((purchase) => purchase !== nextSlot) ?? [];

  const segments = orderGroups.map((value) => ({
    value,
    label: t(`orders.groups.${value}`),
    count: value === 'past' || lists[value].hasMore ? undefined : lists[value].data?.length,
  }));

  return (
    <Page
      tab
      scroll={false}
      title={t('tabs.Orders')}
      subtitle={t('orders.subtitle')}
      stale={list.stale}
    >
      <PurchaseList
        list={nextSlot ? { ...list, data: [nextSlot, ...others] } : list}
        header={
          <Stack gap="sm">
            <Segments label={t('orders.show')} options={segments} value={group} onChange={choose} />
            <Shortcuts />
          </Stack>
        }
        empty={{
          drawing: 'orders',
          title: t(`orders.empty.${firstFilled ? group : 'all'}.title`),
          message: t(`orders.empty.${firstFilled ? group : 'all'}.message`),
          action: findStation,
        }}
        monthBy={group === 'past' ? ({ serviceAt }) => serviceAt : undefined}
        cardOf={(purchase) =>
          purchase === nextSlot ? (
            <NextSlotCard purchase={purchase} />
          ) : (
            <OrderCard purchase={purchase} />
          )
        }
      />
    </Page>
  );
}
