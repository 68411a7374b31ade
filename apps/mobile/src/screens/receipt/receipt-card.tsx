import { formatRupees } from '@urjapath/domain/money';
import { getReceiptTime, type Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { formatPaidBy } from '@/components/fleet-payer-text';
import { Logo } from '@/components/logo';
import { OrderStatusPill } from '@/components/order-status-pill';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { vehicleName } from '@/components/vehicle-words';
import { formatFullDateTime, formatPurchaseTitle } from '@/i18n';
import { receiptFacts } from './extras';

export function ReceiptCard({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { bill, quote, state, vehicle, paidPaise, keptPaise, refundedPaise } = purchase;
  const paidBy = formatPaidBy(purchase);
  return (
    <Card flat>
      <Row gap="md">
        <Logo size={40} />
        <Stack gap="none" grow>
          <Text variant="lead" bold>
            {formatPurchaseTitle(purchase)}
          </Text>
          <Text variant="note" color="quiet">
            {formatFullDateTime(getReceiptTime(purchase))}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Stack gap="sm">
        <Row spread>
          <Text>{t(`purchase.kinds.${purchase.kind}`)}</Text>
          <OrderStatusPill status={purchase.status} />
        </Row>
        <FactRows
          facts={[
            { label: t('purchase.reference'), value: purchase.reference },
            {
              label: t('receipt.vehicle'),
              value: vehicle && vehicleName(vehicle),
            },
          ]}
        />
        {receiptFacts.map((Facts, index) => (
          <Facts key={index} purchase={purchase} />
        ))}
      </Stack>
      <Divider />
      {bill ? (
        <BillView bill={bill} />
      ) : (
        <BillView
          bill={quote}
          totalLabel={t(state === 'paid' ? 'receipt.prepaid' : 'receipt.quoted')}
        />
      )}
      <Divider />
      {paidBy ? (
        <Text bold>{paidBy}</Text>
      ) : (
        <FactRows
          facts={[
            {
              label: t('receipt.paid'),
              detail: paidPaise > 0 ? purchase.payment?.providerName : undefined,
              value: formatRupees(paidPaise),
            },
            { label: t('receipt.kept'), value: bill && formatRupees(keptPaise) },
            {
              label: t('refund.title'),
              value: refundedPaise > 0 ? formatRupees(refundedPaise) : null,
              color: 'green',
            },
          ]}
        />
      )}
    </Card>
  );
}
