import type { Instant } from '../time';

/** Part of a charge. It lasts until the next period starts, or the charge ends. */
export interface UsagePeriod {
  startAt: Instant;
  energyWh: number;
  chargingSeconds: number;
  idleSeconds: number;
  /** How long the charger was held before the charge. */
  reservedSeconds?: number;
  minPowerKw?: number;
  maxPowerKw?: number;
  minAmps?: number;
  maxAmps?: number;
}

/** What a network says was used. Networks may send the total alone, with no periods. */
export interface Usage {
  startAt: Instant;
  /** The end of the charge, or the time of the reading while it runs. */
  endAt: Instant;
  energyWh: number;
  periods: UsagePeriod[];
}

/** A charge that has not happened yet. */
export interface ChargePlan {
  startAt: Instant;
  powerKw: number;
}
