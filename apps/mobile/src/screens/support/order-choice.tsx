import { orderGroups, type Purchase } from '@urjapath/domain/purchases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { FieldFrame } from '@/components/field-frame';
import { MenuRow } from '@/components/menu-row';
import { orderIcons } from '@/components/orders/order-icons';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { Stack } from '@/components/stack';
import { useOrders } from '@/hooks/use-orders';
import { formatDateTime, joinFacts } from '@/i18n';
import { useTheme } from '@/theme';

interface Props {
  orderId: string | null;
  /** Undefined while the chosen order is being read. */
  order: Purchase | null | undefined;
  onChoose: (order: Purchase | null) => void;
}

const faceOf = ({ kind, title, reference, serviceAt }: Purchase) => ({
  icon: orderIcons[kind],
  title,
  detail: joinFacts([formatDateTime(serviceAt), reference]),
});

function OrderRows({ orderId, onChoose }: Omit<Props, 'order'>) {
  const { t } = useTranslation();
  const lists = useOrders();
  const { past } = lists;
  const orders = orderGroups
    .flatMap((group) => lists[group].data ?? [])
    .sort((a, b) => b.createdAt - a.createdAt);
  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={t('support.order.label')}>
        <ChoiceRow
          title={t('support.order.none')}
          selected={orderId === null}
          onPress={() => onChoose(null)}
        />
        {orders.map((order) => (
          <ChoiceRow
            key={order.id}
            {...faceOf(order)}
            selected={order.id === orderId}
            onPress={() => onChoose(order)}
          />
        ))}
      </Stack>
      <QueryView query={past} skeletons={1} />
      {(past.hasMore || past.loadingMore) && (
        <Button
          kind="outline"
          label={t('orders.more')}
          busy={past.loadingMore}
          onPress={past.loadMore}
        />
      )}
    </>
  );
}

/** The order that a ticket is about. */
export function OrderChoice({ orderId, order, onChoose }: Props) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const [open, setOpen] = useState(false);
  const title = t(orderId ? 'support.order.linked' : 'support.order.choose');

  function choose(chosen: Purchase | null) {
    setOpen(false);
    onChoose(chosen);
  }

  return (
    <FieldFrame label={t('support.order.label')}>
      <Card flat style={{ padding: space.sm }}>
        <MenuRow
          icon="receipt-outline"
          title={title}
          {...(order && faceOf(order))}
          onPress={() => setOpen(true)}
        />
      </Card>
      <Sheet open={open} title={t('support.order.choose')} onClose={() => setOpen(false)}>
        <OrderRows orderId={orderId} onChoose={choose} />
      </Sheet>
    </FieldFrame>
  );
}
