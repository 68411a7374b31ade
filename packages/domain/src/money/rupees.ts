import { groupDigits } from '../languages';

/** A whole number of paise. */
export type Paise = number;

/** An exact decimal number as text, such as a unit price of "18.475" rupees. */
export type Decimal = string;

/** ₹1,23,456 or ₹23.60. Written here because Intl drops lakh grouping for Kannada and Marathi. */
export function formatRupees(amount: Paise): string {
  const size = Math.abs(Math.round(amount));
  const rupees = groupDigits(Math.floor(size / 100));
  const paise = size % 100 === 0 ? '' : `.${String(size % 100).padStart(2, '0')}`;
  return `${amount < 0 ? '−' : ''}₹${rupees}${paise}`;
}

/** Always prints two decimals, so that a column of amounts aligns. */
export function formatAmount(amount: Paise): string {
  return amount % 100 === 0 ? `${formatRupees(amount)}.00` : formatRupees(amount);
}
