import { formatRupees, toPaise, type BillLine, type Decimal } from '@urjapath/domain/money';
import { i18n } from './instance';

/** A price finer than a paisa is printed whole, so that the line can be checked by hand. */
function formatUnitPrice(price: Decimal): string {
  return /\.\d\d+[1-9]/.test(price)
    ? `₹${Number(Number(price).toFixed(4))}`
    : formatRupees(toPaise(price));
}

/** Returns text such as "5 kWh × ₹20", or undefined for a line with no quantity. */
export function formatQuantity(line: BillLine): string | undefined {
  const { quantity, unit, unitPrice, taxIncluded, gstPercent } = line;
  if (quantity === undefined || !unit) return undefined;
  const amount = i18n.t(`components.bill.units.${unit}`, { count: Number(quantity.toFixed(3)) });
  if (!unitPrice) return amount;
  const price = formatUnitPrice(unitPrice);
  // The line's amount excludes GST, so a tax-inclusive price must be marked as such.
  if (taxIncluded && gstPercent > 0)
    return i18n.t('components.bill.quantityWithGst', { amount, price });
  return `${amount} × ${price}`;
}
