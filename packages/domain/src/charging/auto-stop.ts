import { chargingPolicy } from '../policy';
import { whenCostReaches, type Usage } from '../tariffs';
import { MINUTE, type Instant } from '../time';
import type { Session } from './model';

/** Between readings only the sweep can act, and it runs this often. */
const SWEEP_PERIOD = MINUTE;

export interface MeterReading {
  usage: Usage;
  /** When the reading was taken, on our clock. */
  at: Instant;
  /** The time since the reading before it. */
  gap: number;
  /** The power flowing now, where it is known. */
  powerKw: number | null;
}

/**
 * When to send Stop so that the bill ends near the prepaid amount: one reading before the money
 * runs out at the present pace or, if the meter falls silent, before full power would use it up.
 * Null when the money cannot run out.
 */
export function autoStopAt(
  session: Pick<Session, 'tariff' | 'timeZone' | 'prepaidPaise' | 'connector'>,
  { usage, at, powerKw, gap }: MeterReading,
): Instant | null {
  const { tariff, timeZone, prepaidPaise, connector } = session;
  const runsOutAt = (power: number) =>
    (whenCostReaches(tariff, usage, power, prepaidPaise, timeZone) ?? Infinity) - usage.endAt + at;

  const expectedGap = Math.max(gap, chargingPolicy.assumedReadingGap);
  const overdueAt = at + Math.min(2 * expectedGap, chargingPolicy.silentAfter);
  const atThisPace = runsOutAt(powerKw ?? connector.powerKw) - Math.min(expectedGap, SWEEP_PERIOD);
  const ifSilent = Math.max(runsOutAt(connector.powerKw) - SWEEP_PERIOD, overdueAt);
  const stopAt = Math.min(atThisPace, ifSilent);
  return Number.isFinite(stopAt) ? Math.round(stopAt) : null;
}
