import type { CounterSale } from '../bookings';
import { groupBy, sumBy } from '../groups';

export type ShiftRow = Omit<CounterSale, 'id' | 'stationId' | 'at'> & { saleCount: number };

/** One row for each attendant and product. */
export function sumShiftSales(sales: CounterSale[]): ShiftRow[] {
  const groups = groupBy(sales, ({ attendantId, product }) => `${attendantId} ${product}`);
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map(({ attendantId, product, unit }) => ({
      attendantId,
      product,
      unit,
      saleCount: group.length,
      quantity: sumBy(group, (sale) => Math.round(sale.quantity * 1000)) / 1000,
      totalPaise: sumBy(group, (sale) => sale.totalPaise),
      duePaise: sumBy(group, (sale) => sale.duePaise),
      refundPaise: sumBy(group, (sale) => sale.refundPaise),
    })),
  );
}
