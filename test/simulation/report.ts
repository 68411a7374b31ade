import type { Attention } from '@urjapath/domain/attention';
import { sumBy } from '@urjapath/domain/groups';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import { digest } from '@urjapath/functions/core/ids';
import { formatDiscrepancy, type Discrepancy } from '@urjapath/functions/reconcile/discrepancy';

export interface SimulationOptions {
  seed: number;
  purchases: number;
}

export interface SimulationReport {
  options: SimulationOptions;
  purchaseCount: number;
  fleetPurchaseCount: number;
  /** Counts by `kind:status`. */
  outcomes: Record<string, number>;
  faultCounts: Record<string, number>;
  discrepancies: Discrepancy[];
  losses: ReturnType<typeof summarizeLosses>;
  /** Errors that the server logged, other than injected crashes. */
  serverErrors: string[];
  /** A hash of every purchase's history. A replay has the same one. */
  checksum: string;
}

export function summarizePurchases(purchases: Purchase[]) {
  const outcomes: Record<string, number> = {};
  for (const key of purchases.map(({ kind, status }) => `${kind}:${status}`).sort()) {
    outcomes[key] = (outcomes[key] ?? 0) + 1;
  }
  const checksum = digest(purchases.map(({ id, timeline, refunds }) => [id, timeline, refunds]));
  const fleetPurchaseCount = purchases.filter(({ funding }) => funding).length;
  return { purchaseCount: purchases.length, fleetPurchaseCount, outcomes, checksum };
}

/** What the platform wrote off, and what it left for staff, once everything has settled. */
export function summarizeLosses(purchases: Purchase[], attention: Attention[]) {
  const reportedIds = new Set(attention.map(({ purchaseId }) => purchaseId));
  const unreported = purchases.filter(
    ({ id, lossPaise }) => lossPaise > chargingPolicy.reportedLossPaise && !reportedIds.has(id),
  );
  return {
    paidPaise: sumBy(purchases, ({ paidPaise }) => paidPaise),
    writtenOffPaise: sumBy(purchases, ({ lossPaise }) => lossPaise),
    unreportedLossPaise: sumBy(unreported, ({ lossPaise }) => lossPaise),
    leftForStaff: attention.length,
  };
}

/** A lasting discrepancy is found by every check after it arose. */
export function removeDuplicates(discrepancies: Discrepancy[]): Discrepancy[] {
  const byText = new Map(discrepancies.map((item) => [formatDiscrepancy(item), item]));
  return [...byText.values()];
}

export function formatReplayCommand({ seed, purchases }: SimulationOptions): string {
  return `Replay with: npm run bench -- faults --seed ${seed} --purchases ${purchases}`;
}

/** Null if the run passed. */
export function formatFailure(report: SimulationReport): string | null {
  const failures = [...report.discrepancies.map(formatDiscrepancy), ...report.serverErrors];
  const { unreportedLossPaise } = report.losses;
  if (unreportedLossPaise > 0) failures.push(`unreportedLossPaise is ${unreportedLossPaise}`);
  return failures.length === 0
    ? null
    : [...failures, formatReplayCommand(report.options)].join('\n');
}
