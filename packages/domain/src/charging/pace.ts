import { chargingPolicy } from '../policy';
import { HOUR, type Instant } from '../time';
import type { Session } from './model';

/** The connector's rating. A feed may leave it unknown, which is stored as 0. */
export function getChargerKw({ connector }: Session): number {
  return connector.powerKw || chargingPolicy.maxChargerKw[connector.current];
}

/** The highest power that this charge can reach. */
export function getMaxKw(session: Session): number {
  return Math.min(getChargerKw(session), session.vehicleLimitKw ?? Infinity);
}

/** The measured power, else the vehicle's limit, else a typical vehicle's. */
export function getExpectedKw(session: Session): number {
  const { powerKw, vehicleLimitKw, connector } = session;
  const assumedKw = vehicleLimitKw ?? chargingPolicy.typicalVehicleKw[connector.current];
  return powerKw ?? Math.min(getChargerKw(session), assumedKw);
}

/** When the meter will have missed its own interval. Infinity before the first reading. */
export function getSilentAt({ readingAt, readingInterval }: Session): Instant {
  const interval = readingInterval ?? chargingPolicy.maxReadingInterval;
  const tolerance = Math.max(interval / 4, chargingPolicy.minReadingTolerance);
  return Math.round((readingAt ?? Infinity) + interval + tolerance);
}

export function isMeterSilent(session: Session, now: Instant): boolean {
  return now >= getSilentAt(session);
}

/** What to show at `now`: the last reading while it is recent, and after that an estimate. */
export function estimateProgress(session: Session, now: Instant) {
  const { energyWh, costPaise, prepaidPaise, perKwhPaise, readingAt } = session;
  const flowsUntil = Math.min(now, session.stopAskedAt ?? session.stopAt ?? now);
  const elapsed = flowsUntil - (readingAt ?? flowsUntil);
  const isRecent = elapsed < chargingPolicy.showEstimateAfter;
  const addedKwh = isRecent ? 0 : (getExpectedKw(session) * elapsed) / HOUR;
  return {
    isEstimate: addedKwh > 0,
    energyWh: energyWh + Math.round(addedKwh * 1000),
    costPaise: Math.min(prepaidPaise, costPaise + Math.round(addedKwh * (perKwhPaise ?? 0))),
  };
}
