import { formatRupees } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { useCountdown } from '@/hooks/use-now';
import { formatPurchaseTitle, formatTimer } from '@/i18n';

export function PaymentSummary({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const left = useCountdown(purchase.dueAt);
  return (
    <Card>
      <FactRows
        facts={[
          { label: t(`purchase.kinds.${purchase.kind}`), value: formatPurchaseTitle(purchase) },
          { label: t('payment.amount'), value: formatRupees(purchase.quote.totalPaise) },
          { label: t('payment.provider'), value: purchase.payment?.providerName },
          { label: t('purchase.reference'), value: purchase.reference },
          {
            label: t('payment.timeLeft'),
            value: left > 0 ? formatTimer(left) : null,
            color: 'blue',
          },
        ]}
      />
    </Card>
  );
}
