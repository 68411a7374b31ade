import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Milliseconds since 1970 UTC. Stored and sent as a number, which survives JSON and caches. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const IST_ZONE = 'Asia/Kolkata';

/** India has one zone and no summer time, and Hermes cannot run dayjs's timezone plugin. */
export const IST_OFFSET = 330 * MINUTE;

/** The wall clock in India at an instant. For reading and formatting, not for `valueOf`. */
export function istClock(at: Instant): Dayjs {
  return dayjs.utc(at + IST_OFFSET);
}

/** The date in India, as YYYY-MM-DD. */
export function istDate(at: Instant): string {
  return istClock(at).format('YYYY-MM-DD');
}

/** Midnight in India at the start of a YYYY-MM-DD date. */
export function istMidnight(date: string): Instant {
  return dayjs.utc(date).valueOf() - IST_OFFSET;
}
