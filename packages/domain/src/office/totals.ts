import type { Session } from '../charging';
import type { LedgerEntry, Refund } from '../purchases';

const zeroTotals = {
  /** What was kept, GST included, less what was given back later. */
  revenuePaise: 0,
  refundedPaise: 0,
  sessionCount: 0,
  energyWh: 0,
  failedStartCount: 0,
  completedRefundCount: 0,
  /** From the decision to the provider's confirmation, summed over `completedRefundCount`. */
  refundDurationMs: 0,
};

export type Totals = typeof zeroTotals;

/** A day in India, as YYYY-MM-DD. */
export type DayTotals = Totals & { date: string };

export function sumTotals(parts: Partial<Totals>[]): Totals {
  const sum = { ...zeroTotals };
  for (const metric of Object.keys(sum) as (keyof Totals)[]) {
    for (const part of parts) sum[metric] += part[metric] ?? 0;
  }
  return sum;
}

export function getLedgerEntryTotals({ kind, amountPaise }: LedgerEntry): Partial<Totals> {
  if (kind === 'kept') return { revenuePaise: amountPaise };
  return kind === 'refunded' ? { refundedPaise: amountPaise } : {};
}

/** A session that nobody paid for never tried to start. */
export function getSessionTotals({ status, failure, energyWh }: Session): Partial<Totals> {
  if (status === 'completed') return { sessionCount: 1, energyWh };
  return failure === 'unpaid' ? {} : { failedStartCount: 1 };
}

export function getRefundTotals({ createdAt, completedAt }: Refund): Partial<Totals> {
  return completedAt === null
    ? {}
    : { completedRefundCount: 1, refundDurationMs: completedAt - createdAt };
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
