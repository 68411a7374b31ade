import { useTranslation } from 'react-i18next';
import {
  formatRupees,
  toPaise,
  type Bill,
  type BillLine,
  type Decimal,
} from '@urjapath/domain/money';
import { Divider } from './divider';
import { FactRows } from './fact-rows';
import { Row, Stack } from './stack';
import { Text } from './text';

/** A price finer than a paisa is printed whole, so that the line can be checked by hand. */
function formatUnitPrice(price: Decimal): string {
  return /\.\d\d+[1-9]/.test(price)
    ? `₹${Number(Number(price).toFixed(4))}`
    : formatRupees(toPaise(price));
}

function taxByRate(lines: BillLine[]) {
  const rates = new Map<number, number>();
  for (const { gstPercent, taxPaise } of lines) {
    if (gstPercent > 0) rates.set(gstPercent, (rates.get(gstPercent) ?? 0) + taxPaise);
  }
  return [...rates];
}

/** Prints a bill: its lines before tax, GST at each rate, a rule and the total. */
export function BillView({ bill, totalLabel }: { bill: Bill; totalLabel?: string }) {
  const { t } = useTranslation();

  function measure({ quantity, unit, unitPrice }: BillLine) {
    if (quantity === undefined || !unit) return undefined;
    const amount = t(`components.bill.units.${unit}`, { count: Number(quantity.toFixed(3)) });
    return unitPrice ? `${amount} × ${formatUnitPrice(unitPrice)}` : amount;
  }

  const lines = bill.lines.map((line) => ({
    label: line.label ?? t(`components.bill.lines.${line.code}`),
    detail: measure(line),
    value: formatRupees(line.netPaise),
  }));
  const taxes = taxByRate(bill.lines).map(([percent, paise]) => ({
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
