import { useTranslation } from 'react-i18next';
import { formatRupees, sumTaxByRate, type Bill } from '@urjapath/domain/money';
import { formatLocalText } from '@/i18n';
import { formatQuantity } from '@/i18n/bill-lines';
import { Divider } from './divider';
import { FactRows } from './fact-rows';
import { Row, Stack } from './stack';
import { Text } from './text';

/** Prints a bill: its lines before tax, GST at each rate, a rule and the total. */
export function BillView({ bill, totalLabel }: { bill: Bill; totalLabel?: string }) {
  const { t } = useTranslation();

  const lines = bill.lines.map((line) => ({
    label: line.label ? formatLocalText(line.label) : t(`components.bill.lines.${line.code}`),
    detail: formatQuantity(line),
    value: formatRupees(line.netPaise),
  }));
  const taxes = sumTaxByRate(bill).map(([percent, paise]) => ({
    label: t('components.bill.gst', { percent }),
    value: formatRupees(paise),
  }));
  return (
    <Stack gap="md">
      {lines.length > 0 && (
        <>
          <FactRows facts={[...lines, ...taxes]} />
          <Divider />
        </>
      )}
      <Row spread testID="bill-total">
        <Text variant="lead" bold grow>
          {totalLabel ?? t('components.bill.total')}
        </Text>
        <Text variant="title">{formatRupees(bill.totalPaise)}</Text>
      </Row>
    </Stack>
  );
}
