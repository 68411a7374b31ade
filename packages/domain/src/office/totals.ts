import type { Session } from '../charging';
import { sumBy } from '../groups';
import type { BillLine } from '../money';
import { listDates } from '../periods';
import type { Purchase, Refund } from '../purchases';
import { DAY, istDate, istMidnight, type Instant } from '../time';

const zeroTotals = {
  /** What was kept, GST included, less what was given back later. */
  revenuePaise: 0,
  /** Only refunds that the provider has confirmed. */
  refundedPaise: 0,
  completedRefundCount: 0,
  /** From the decision to the provider's confirmation, summed over `completedRefundCount`. */
  refundDurationMs: 0,
  orderCount: 0,
  /** Paid orders that were not served, other than charging sessions. */
  failedOrderCount: 0,
  fuelMillilitres: 0,
  fuelGrams: 0,
  packCount: 0,
  sessionCount: 0,
  energyWh: 0,
  chargingMs: 0,
  failedStartCount: 0,
  /** Summed over EVSEs. */
  downtimeMs: 0,
};

export type Totals = typeof zeroTotals;

/** A day in India, as YYYY-MM-DD. */
export type DayTotals = Totals & { date: string };

/** The totals of a station or an EVSE over a date range. */
export interface TotalsRow extends Totals {
  id: string;
  name: string;
  /** Null where there are no chargers. */
  utilisationPercent: number | null;
}

export function sumTotals(parts: Partial<Totals>[]): Totals {
  const sum = { ...zeroTotals };
  for (const metric of Object.keys(sum) as (keyof Totals)[]) {
    for (const part of parts) sum[metric] += part[metric] ?? 0;
  }
  return sum;
}

export function getOrderTotals({ status, hasSession, bill }: Purchase): Partial<Totals> {
  if (!bill) return {};
  if (status === 'failed' && !hasSession) return { failedOrderCount: 1 };
  if (status !== 'completed') return {};
  const sumQuantities = (unit: BillLine['unit']) =>
    sumBy(bill.lines, (line) => (line.unit === unit ? (line.quantity ?? 0) : 0));
  return {
    orderCount: 1,
    fuelMillilitres: Math.round(sumQuantities('litre') * 1000),
    fuelGrams: Math.round(sumQuantities('kg') * 1000),
    packCount: sumQuantities('pack'),
  };
}

/** These say nothing about the charger, so they are not failed starts. */
const DRIVER_FAILURES: Session['failure'][] = [
  'unpaid',
  'not_plugged_in',
  'cancelled',
  'unconfirmed',
];

export function getSessionTotals(session: Session): Partial<Totals> {
  const { status, failure, energyWh, startedAt, endedAt } = session;
  if (status !== 'completed')
    return DRIVER_FAILURES.includes(failure) ? {} : { failedStartCount: 1 };
  const chargingMs = startedAt && endedAt ? Math.max(0, endedAt - startedAt) : 0;
  return { sessionCount: 1, energyWh, chargingMs };
}

export function getRefundTotals({ amountPaise, createdAt, completedAt }: Refund): Partial<Totals> {
  if (completedAt === null) return {};
  const refundDurationMs = completedAt - createdAt;
  return { refundedPaise: amountPaise, completedRefundCount: 1, refundDurationMs };
}

export function splitDowntimeByDay(startedAt: Instant, endedAt: Instant) {
  return listDates({ from: istDate(startedAt), to: istDate(endedAt) }).map((date) => {
    const midnight = istMidnight(date);
    return { date, downtimeMs: Math.min(endedAt, midnight + DAY) - Math.max(startedAt, midnight) };
  });
}

export function countFailures({ failedStartCount, failedOrderCount }: Totals): number {
  return failedStartCount + failedOrderCount;
}

/** A session counts on the day that it ends, so a short range could otherwise exceed 100. */
export function getUtilisationPercent({ chargingMs }: Totals, capacityMs: number): number | null {
  return capacityMs > 0 ? Math.min(100, (100 * chargingMs) / capacityMs) : null;
}

export function getStartSuccessPercent({ sessionCount, failedStartCount }: Totals): number | null {
  return sessionCount + failedStartCount > 0
    ? (100 * sessionCount) / (sessionCount + failedStartCount)
    : null;
}

export function getMeanRefundDurationMs({
  completedRefundCount,
  refundDurationMs,
}: Totals): number | null {
  return completedRefundCount > 0 ? refundDurationMs / completedRefundCount : null;
}

/** Most downtime, then most failures, then least revenue. */
export function compareWorstFirst(a: TotalsRow, b: TotalsRow): number {
  return (
    b.downtimeMs - a.downtimeMs ||
    countFailures(b) - countFailures(a) ||
    a.revenuePaise - b.revenuePaise ||
    a.name.localeCompare(b.name, 'en', { numeric: true })
  );
}
