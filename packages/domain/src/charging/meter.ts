import { chargingPolicy } from '../policy';
import { chargeBill, type Usage } from '../tariffs';
import { HOUR, type Instant } from '../time';
import { planStop } from './auto-stop';
import type { Session } from './model';
import { getChargerKw, getSilentAt } from './pace';
import { calculateEnergyWh } from './prepaid';

export interface MeterReading {
  usage: Usage;
  powerKw: number | null;
  batteryPercent: number | null;
  /** We fetched it, because the network had not pushed it. */
  isPulled: boolean;
}

/** Prices what was used at the session's frozen tariff. */
export function withUsage(session: Session, usage: Usage): Session {
  const metered = chargeBill(session.tariff, usage, session.timeZone);
  const costPaise = Math.min(metered.totalPaise, session.prepaidPaise);
  return { ...session, metered, costPaise, energyWh: usage.energyWh };
}

/** A pulled reading may be old, and a network's clock may be wrong either way. */
function getReadingTime(session: Session, usage: Usage, now: Instant): Instant {
  return Math.max(session.readingAt ?? session.startSentAt ?? now, Math.min(usage.endAt, now));
}

function isIdle({ periods }: Usage): boolean {
  const last = periods.at(-1);
  return last !== undefined && last.idleSeconds > 0 && last.energyWh === 0;
}

function isDeliverable(session: Session, energyWh: number, now: Instant): boolean {
  const { time, powerFactor } = chargingPolicy.deliverableMargin;
  const elapsed = now - (session.startSentAt ?? now) + time;
  return energyWh / 1000 <= (getChargerKw(session) * powerFactor * elapsed) / HOUR;
}

/**
 * Networks renew `last_updated` for changes to other fields, and some for every pull. Taking that
 * for a reading would measure a power of zero, and then too high a power at the next real one.
 */
function isRestamped(session: Session, reading: MeterReading, at: Instant): boolean {
  const { readingAt, readingInterval, energyWh } = session;
  if (readingAt === null || reading.usage.energyWh !== energyWh) return false;
  if (reading.powerKw === 0 || isIdle(reading.usage)) return false;
  return at < (reading.isPulled ? getSilentAt(session) : readingAt + (readingInterval ?? 0) / 2);
}

/** Measures power and interval since `paceSample`, once that is far enough back to be accurate. */
function measurePace(session: Session, { usage, powerKw }: MeterReading, at: Instant) {
  const { energyWh } = usage;
  const startAt = Math.max(session.startSentAt ?? at, at - (usage.endAt - usage.startAt));
  const sample = session.paceSample ?? { at: energyWh > 0 ? startAt : at, energyWh: 0 };
  if (energyWh < sample.energyWh) return { paceSample: { at, energyWh }, powerKw };

  const elapsed = at - sample.at;
  if (elapsed < chargingPolicy.minPaceInterval) {
    // A charger reports no power while it ramps up, which says nothing about the coming interval.
    const reportedKw = energyWh > 0 ? powerKw : null;
    return { paceSample: sample, powerKw: reportedKw ?? session.powerKw };
  }
  const longestInterval = Math.max(session.readingInterval ?? 0, elapsed);
  return {
    paceSample: { at, energyWh },
    powerKw: Math.min(
      ((energyWh - sample.energyWh) * HOUR) / 1000 / elapsed,
      getChargerKw(session),
    ),
    // Clock-aligned meters give their first reading after only part of an interval.
    ...(sample.energyWh > 0 && {
      readingInterval: Math.min(longestInterval, chargingPolicy.maxReadingInterval),
    }),
  };
}

/** A newly reported battery level replaces the estimate of the energy that the target needs. */
function adjustTarget(session: Session, { usage, batteryPercent }: MeterReading) {
  const { target, batteryKwh } = session;
  const isNewLevel = batteryPercent !== null && batteryPercent !== session.batteryPercent;
  // AC chargers cannot read the level, and some report 0 in its place.
  if (!target?.percent || !batteryKwh || !isNewLevel || batteryPercent === 0) return target;
  const remainingWh = calculateEnergyWh(batteryKwh, target.percent - batteryPercent);
  return { ...target, energyWh: usage.energyWh + remainingWh };
}

/**
 * A running session after a meter reading: its cost, its pace, and when it must be stopped.
 * Returns `session` itself if the reading is to be ignored.
 */
export function withReading(session: Session, reading: MeterReading, now: Instant): Session {
  const { usage } = reading;
  const at = getReadingTime(session, usage, now);
  if (usage.energyWh < session.floorWh || isRestamped(session, reading, at)) return session;

  const idle = isIdle(usage);
  const updated: Session = {
    ...withUsage(session, usage),
    ...measurePace(session, reading, at),
    ...(idle && { powerKw: 0 }),
    ...(usage.energyWh > session.energyWh && { energyIncreasedAt: at }),
    ...(usage.energyWh < session.energyWh && { hasTotalFallen: true }),
    ...(isDeliverable(session, usage.energyWh, now) && { floorWh: usage.energyWh }),
    ...(session.target && { target: adjustTarget(session, reading) }),
    idle,
    isPolled: reading.isPulled,
    batteryPercent: reading.batteryPercent || session.batteryPercent,
    readingAt: at,
  };
  return { ...updated, ...planStop(updated, usage, at) };
}

/** False if a COMPLETED session's total is zero, lower than an earlier one, or an old reading. */
export function isClosingReadingReliable(
  session: Session,
  { usage, powerKw }: MeterReading,
  now: Instant,
): boolean {
  if (usage.energyWh === 0 || session.hasTotalFallen) return false;
  if (usage.energyWh !== session.energyWh) return usage.energyWh > session.energyWh;
  const age = getReadingTime(session, usage, now) - (session.readingAt ?? now);
  return session.powerKw === 0 || powerKw === 0 || age < chargingPolicy.minPaceInterval;
}
