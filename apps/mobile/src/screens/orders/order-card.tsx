import { formatRupees } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { OrderVehicleLine } from '@/components/booking/order-vehicle-line';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { formatPaidBy } from '@/components/fleet-payer-text';
import { Icon } from '@/components/icon';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { OrderStatusPill } from '@/components/order-status-pill';
import { orderIcons } from '@/components/orders/order-icons';
import { RefundPill } from '@/components/refund-pill';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useOpenPurchase } from '@/hooks/use-open-purchase';
import { formatDateTime, formatPurchaseTitle, joinFacts, sentence } from '@/i18n';

const leastAdvancedFirst = ['failed', 'started', 'succeeded'] as const;

function amountOf({ state, quote, keptPaise }: Purchase) {
  return state === 'unpaid' || state === 'paid' ? quote.totalPaise : keptPaise;
}

export function OrderCard({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const open = useOpenPurchase();
  const { kind, state, refunds, refundedPaise } = purchase;
  const paidBy = formatPaidBy(purchase);
  const refundStatus = leastAdvancedFirst.find((status) =>
    refunds.some((refund) => refund.status === status && !refund.isForFleet),
  );

  return (
    <Card onPress={() => open(purchase)}>
      <ItemRow
        icon={orderIcons[kind]}
        title={formatPurchaseTitle(purchase)}
        detail={joinFacts([t(`purchase.kinds.${kind}`), purchase.reference])}
      />
      <Stack gap="xs">
        <Row spread wrap>
          <IconLine icon="calendar-outline" text={formatDateTime(purchase.serviceAt)} />
          <OrderStatusPill status={purchase.status} />
        </Row>
        <OrderVehicleLine purchase={purchase} />
        {!!paidBy && <IconLine icon="business-outline" text={paidBy} />}
        {refundStatus && (
          <Row spread wrap>
            <IconLine
              icon="return-down-back-outline"
              text={sentence('orders.back', { refundedPaise })}
            />
            <RefundPill status={refundStatus} />
          </Row>
        )}
      </Stack>
      <Divider />
      <Row spread wrap>
        <Row>
          <Text variant="section">{formatRupees(amountOf(purchase))}</Text>
          <Text variant="note" color="quiet">
            {t(`orders.amounts.${state}`)}
          </Text>
        </Row>
        <Row gap="xs">
          <Text bold color="green">
            {t(state === 'unpaid' ? 'orders.actions.pay' : `orders.actions.${purchase.group}`)}
          </Text>
          <Icon name="chevron-forward" size={16} color="green" />
        </Row>
      </Row>
    </Card>
  );
}
