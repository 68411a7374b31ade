import type { CsvCell } from '../csv';
import { sumBy } from '../groups';
import { istClock } from '../time';
import type { StaffOrder } from './views';

/** A purchase's `refundedPaise` includes refunds that failed at the provider, which are still owed. */
export function getRefundAmounts({ refunds, refundedPaise }: StaffOrder) {
  const owedPaise = sumBy(refunds, (refund) =>
    refund.status === 'failed' ? refund.amountPaise : 0,
  );
  return { refundedPaise: refundedPaise - owedPaise, owedPaise };
}

const findSoldLine = ({ bill }: StaffOrder) => bill?.lines.find(({ unit }) => unit);

const CSV_COLUMNS: Record<string, (order: StaffOrder) => CsvCell> = {
  Reference: (order) => order.reference,
  'Ordered (IST)': (order) => istClock(order.createdAt).format('YYYY-MM-DD HH:mm'),
  Kind: (order) => order.kind,
  'Station or item': (order) => order.title,
  Plate: (order) => order.vehicle?.plate,
  Status: (order) => order.status,
  Quantity: (order) => findSoldLine(order)?.quantity,
  Unit: (order) => findSoldLine(order)?.unit,
  'Paid (INR)': (order) => order.paidPaise / 100,
  'Kept (INR)': (order) => order.keptPaise / 100,
  'GST (INR)': (order) => (order.bill?.taxPaise ?? 0) / 100,
  'Refunded (INR)': (order) => getRefundAmounts(order).refundedPaise / 100,
  'Owed to driver (INR)': (order) => getRefundAmounts(order).owedPaise / 100,
};

export const ORDER_CSV_HEADER = Object.keys(CSV_COLUMNS);

export function toOrderCsvRow(order: StaffOrder): CsvCell[] {
  return Object.values(CSV_COLUMNS).map((getCell) => getCell(order) ?? null);
}
