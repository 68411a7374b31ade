import { formatRupees } from '@urjapath/domain/money';
import type { RefundProgress } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { formatFullDateTime } from '@/i18n';
import { Card } from './card';
import { FactRows } from './fact-rows';
import { RefundPill } from './refund-pill';
import { Row, Stack } from './stack';
import { Text } from './text';

interface Props {
  refunds: RefundProgress[];
  /** A fleet's manager sees the fleet's refunds, and the buyer sees the others. */
  isForManager?: boolean;
}

/** A card for each refund of a purchase: how much, why, and how far it has come. */
export function RefundList({ refunds, isForManager = false }: Props) {
  const { t } = useTranslation();
  const visibleRefunds = refunds.filter(({ isForFleet = false }) => isForFleet === isForManager);
  return visibleRefunds.map(
    ({ id, amountPaise, reason, status, bankReference, createdAt, completedAt }) => (
      <Card key={id} flat>
        <Stack gap="sm" role="group" aria-label={t('refund.title')}>
          <Row spread wrap>
            <Text variant="title">{formatRupees(amountPaise)}</Text>
            <RefundPill status={status} />
          </Row>
          <FactRows
            facts={[
              { label: t('refund.reason'), value: t(`refund.reasons.${reason}`) },
              {
                label: t(completedAt ? 'refund.sentOn' : 'refund.startedOn'),
                value: formatFullDateTime(completedAt ?? createdAt),
              },
              { label: t('refund.bankReference'), value: bankReference },
            ]}
          />
          <Text variant="note" color="quiet">
            {t(`refund.${status}.note`)}
          </Text>
        </Stack>
      </Card>
    ),
  );
}
