import { queuePolicy } from '../policy';
import type { Instant } from '../time';
import type { Fuel, FuelReports, Report } from './model';

export const pressureLevels = ['good', 'low'] as const;

export const isGas = (fuel: Fuel) => fuel === 'cng' || fuel === 'h2';

function isCurrent({ reportedAt }: Report<unknown>, now: Instant): boolean {
  return now < reportedAt + queuePolicy.reportLifetime;
}

/** The reports that have not lapsed. */
export function getCurrentReports({ queue, pressure }: FuelReports, now: Instant): FuelReports {
  return {
    ...(queue && isCurrent(queue, now) && { queue }),
    ...(pressure && isCurrent(pressure, now) && { pressure }),
  };
}

/** A newer report replaces an older one, except that a driver's never replaces a current staff report. */
export function canReplaceReport(
  stored: Report<unknown> | undefined,
  { source, reportedAt }: Report<unknown>,
): boolean {
  return source === 'staff' || stored?.source !== 'staff' || !isCurrent(stored, reportedAt);
}
