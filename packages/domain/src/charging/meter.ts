import { chargingPolicy } from '../policy';
import { chargeBill, type Usage } from '../tariffs';
import { HOUR, type Instant } from '../time';
import { autoStopAt } from './auto-stop';
import type { Session } from './model';

/** Prices what was used at the session's frozen tariff. */
export function withUsage(session: Session, usage: Usage): Session {
  const metered = chargeBill(session.tariff, usage, session.timeZone);
  const costPaise = Math.min(metered.totalPaise, session.prepaidPaise);
  return { ...session, metered, costPaise, energyWh: usage.energyWh };
}

/** A running session after a meter reading: its cost, its pace, and when it must be stopped. */
export function withReading(
  session: Session,
  { usage, ...reported }: { usage: Usage; powerKw: number | null; batteryPercent: number | null },
  now: Instant,
): Session {
  // A pulled reading may be old, and a network's clock may be wrong either way.
  const lastAt = session.readingAt ?? now;
  const at = Math.max(lastAt, Math.min(usage.endAt, now));
  const gap = at - lastAt;
  const addedKwh = Math.max(0, usage.energyWh - session.energyWh) / 1000;
  const measuredKw = gap > 0 ? Math.min((addedKwh * HOUR) / gap, session.connector.powerKw) : null;
  const last = usage.periods.at(-1);
  const idle = last !== undefined && last.idleSeconds > 0 && last.energyWh === 0;
  const powerKw = idle ? 0 : (reported.powerKw ?? measuredKw);
  return {
    ...withUsage(session, usage),
    powerKw,
    idle,
    batteryPercent: reported.batteryPercent ?? session.batteryPercent,
    readingAt: at,
    stopAt: autoStopAt(session, { usage, at, gap, powerKw }),
  };
}

export function isMeterSilent({ readingAt }: Pick<Session, 'readingAt'>, now: Instant): boolean {
  return readingAt !== null && now - readingAt >= chargingPolicy.silentAfter;
}

/** When a running session next needs a look, if no reading comes first. */
export function nextMeterCheck({ stopAt }: Session, now: Instant): Instant {
  return Math.min(stopAt ?? Infinity, now + chargingPolicy.silentAfter);
}
