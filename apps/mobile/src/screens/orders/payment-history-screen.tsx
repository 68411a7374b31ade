import { formatRupees } from '@urjapath/domain/money';
import type { Purchase, RefundProgress } from '@urjapath/domain/purchases';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { formatPaidBy } from '@/components/fleet-payer-text';
import { ItemRow } from '@/components/item-row';
import { orderIcons } from '@/components/orders/order-icons';
import { useFindStation } from '@/components/orders/use-find-station';
import { Page } from '@/components/page';
import { RefundPill } from '@/components/refund-pill';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useOrderList } from '@/hooks/use-orders';
import { formatDateTime, formatPurchaseTitle, joinFacts, sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { PurchaseList } from './purchase-list';

const paidAtOf = ({ paidAt, createdAt }: Purchase) => paidAt ?? createdAt;

function RefundLine({ refund }: { refund: RefundProgress }) {
  const { t } = useTranslation();
  const { amountPaise, reason, status, bankReference, createdAt, completedAt } = refund;
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Text bold color="green">
          {sentence('orders.back', { refundedPaise: amountPaise })}
        </Text>
        <RefundPill status={status} />
      </Row>
      <Text variant="note" color="quiet">
        {joinFacts([t(`refund.reasons.${reason}`), formatDateTime(completedAt ?? createdAt)])}
      </Text>
      <Text variant="note" color="quiet">
        {bankReference
          ? t('orders.payments.bankReference', { bankReference })
          : t(`refund.${status}.note`)}
      </Text>
    </Stack>
  );
}

function PaymentCard({ purchase, onPress }: { purchase: Purchase; onPress: () => void }) {
  const { kind, payment, paidPaise, refunds } = purchase;
  return (
    <Card onPress={onPress}>
      <ItemRow
        icon={orderIcons[kind]}
        title={formatPurchaseTitle(purchase)}
        detail={joinFacts([
          formatDateTime(paidAtOf(purchase)),
          formatPaidBy(purchase) ?? payment?.providerName,
        ])}
      >
        <Text variant="section">{formatRupees(paidPaise)}</Text>
      </ItemRow>
      {refunds
        .filter(({ isForFleet }) => !isForFleet)
        .map((refund) => (
          <Fragment key={refund.id}>
            <Divider />
            <RefundLine refund={refund} />
          </Fragment>
        ))}
    </Card>
  );
}

export function PaymentHistoryScreen({ navigation }: ScreenProps<'PaymentHistory'>) {
  const { t } = useTranslation();
  const list = useOrderList('payments');
  const action = useFindStation();
  return (
    <Page scroll={false} title={t('orders.payments.title')} stale={list.stale}>
      <PurchaseList
        list={list}
        empty={{
          drawing: 'pay',
          title: t('orders.payments.none'),
          message: t('orders.payments.empty'),
          action,
        }}
        monthBy={paidAtOf}
        cardOf={(purchase) => (
          <PaymentCard
            purchase={purchase}
            onPress={() => navigation.navigate('Receipt', { purchaseId: purchase.id })}
          />
        )}
      />
    </Page>
  );
}
