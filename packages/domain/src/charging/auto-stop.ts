import { chargingPolicy } from '../policy';
import { whenCostReaches, type Usage } from '../tariffs';
import { HOUR, type Instant } from '../time';
import type { Session, StopReason } from './model';
import { getExpectedKw, getMaxKw, getSilentAt } from './pace';
import { calculateEnergyWh } from './prepaid';

interface Limit {
  at: Instant;
  reason: StopReason;
}

type StopPlan = Pick<Session, 'stopAt' | 'plannedStopReason' | 'expectedEndAt'>;

function getEarlierLimit(a: Limit, b: Limit): Limit {
  return b.at < a.at ? b : a;
}

function toInstant(time: number): Instant | null {
  return Number.isFinite(time) ? Math.round(time) : null;
}

function calculateDuration(energyWh: number, powerKw: number): number {
  return energyWh <= 0 ? 0 : (energyWh / 1000 / powerKw) * HOUR;
}

/** An upper bound, unless both the battery's size and its level are known. */
function estimateRemainingCapacityWh({ batteryKwh, batteryPercent, energyWh }: Session): number {
  const capacityKwh = batteryKwh ?? chargingPolicy.largeBatteryKwh;
  return batteryPercent === null
    ? calculateEnergyWh(capacityKwh, 100) - energyWh
    : calculateEnergyWh(capacityKwh, 100 - batteryPercent);
}

/**
 * Plans Stop for the moment when the money or the target runs out at the expected power. If the
 * meter is silent before then, the maximum power is assumed since the last reading.
 *
 * `usage` is that reading, on the network's clock. `readingAt` is its time on ours.
 */
export function planStop(session: Session, usage: Usage, readingAt: Instant): StopPlan {
  const { tariff, timeZone, prepaidPaise, target } = session;

  function findLimit(powerKw: number): Limit {
    const spentAt = whenCostReaches(tariff, usage, powerKw, prepaidPaise, timeZone) ?? Infinity;
    const remainingWh = (target?.energyWh ?? Infinity) - usage.energyWh;
    return getEarlierLimit(
      { at: readingAt + calculateDuration(remainingWh, powerKw), reason: 'target_reached' },
      { at: readingAt + spentAt - usage.endAt, reason: 'prepaid_used' },
    );
  }

  const expectedKw = getExpectedKw(session);
  const expected = findLimit(expectedKw);
  let stop = { ...expected, at: expected.at - chargingPolicy.stopLatency };
  const silentAt = getSilentAt({ ...session, readingAt });
  if (silentAt < stop.at) {
    const atMaxPower = findLimit(getMaxKw(session)).at - chargingPolicy.stopLatency;
    stop = getEarlierLimit(stop, { at: Math.max(silentAt, atMaxPower), reason: 'meter_silent' });
  }

  const fullAt = readingAt + calculateDuration(estimateRemainingCapacityWh(session), expectedKw);
  return {
    stopAt: toInstant(stop.at),
    plannedStopReason: stop.reason,
    expectedEndAt: expectedKw > 0 ? toInstant(Math.min(expected.at, fullAt)) : null,
  };
}
