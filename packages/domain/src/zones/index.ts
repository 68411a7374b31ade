import { DAY, IST_OFFSET, IST_ZONE, MINUTE, type Instant } from '../time';

/** A local date and time, as the milliseconds that the same reading would be in UTC. */
export type WallTime = number;

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  clocks.set(timeZone, clock);
  return clock;
}

export function isZone(name: string): boolean {
  try {
    clockOf(name);
    return true;
  } catch {
    return false;
  }
}

function offsetAt(at: Instant, zone: string): number {
  if (zone === IST_ZONE) return IST_OFFSET;
  const parts = clockOf(zone).formatToParts(at);
  const read = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  const wall = Date.UTC(read('year'), read('month') - 1, read('day'), read('hour'), read('minute'));
  return wall - Math.floor(at / MINUTE) * MINUTE;
}

export function wallTime(at: Instant, zone: string): WallTime {
  return at + offsetAt(at, zone);
}

/** Where the clocks change, a repeated time means its first turn and a skipped one moves later. */
export function instantAt(wall: WallTime, zone: string): Instant {
  const byOldOffset = wall - offsetAt(wall - DAY, zone);
  const byNewOffset = wall - offsetAt(wall + DAY, zone);
  if (byOldOffset === byNewOffset) return byOldOffset;
  return [byOldOffset, byNewOffset].find((at) => wallTime(at, zone) === wall) ?? byOldOffset;
}

export function midnightBefore(wall: WallTime): WallTime {
  return Math.floor(wall / DAY) * DAY;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(wall: WallTime): number {
  return new Date(wall).getUTCDay() || 7;
}

/** The midnight that starts each local day from one instant to another. */
export function localDays(from: Instant, until: Instant, zone: string): WallTime[] {
  const days: WallTime[] = [];
  const last = wallTime(until, zone);
  for (let day = midnightBefore(wallTime(from, zone)); day <= last; day += DAY) days.push(day);
  return days;
}
