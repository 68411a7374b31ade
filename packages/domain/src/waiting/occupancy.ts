import { sumBy } from '../groups';
import { occupancyPolicy } from '../policy';
import { DAY, HOUR, istClock, istDate, istMidnight, MINUTE, type Instant } from '../time';

const HOURS_PER_DAY = 24;

/** The minutes that a site's chargers were in use, by Indian date and then by hour. */
export type BusyMinutesByDate = Record<string, Record<string, number>>;

export interface BusyHours {
  /** For each hour from midnight, its use as a share of the busiest hour's. */
  shares: number[];
  /** `untilHour` is exclusive, and is the smaller of the two if the peak runs past midnight. */
  peak: { fromHour: number; untilHour: number } | null;
}

export function splitIntoHours(from: Instant, until: Instant) {
  const parts: { date: string; hour: number; minutes: number }[] = [];
  for (let start = from; start < until;) {
    const date = istDate(start);
    const hour = istClock(start).hour();
    const end = Math.min(until, istMidnight(date) + (hour + 1) * HOUR);
    parts.push({ date, hour, minutes: Math.round((end - start) / MINUTE) });
    start = end;
  }
  return parts;
}

export function getHistoryStartDate(now: Instant): string {
  return istDate(now - occupancyPolicy.historyDays * DAY);
}

/** Null if most of the day is about as busy as its busiest hour. */
function findPeak(shares: number[]): BusyHours['peak'] {
  const isPeak = shares.map((share) => share >= occupancyPolicy.peakShare);
  if (isPeak.filter(Boolean).length > HOURS_PER_DAY / 2) return null;
  let fromHour = shares.indexOf(1);
  let untilHour = fromHour;
  while (isPeak.at(fromHour - 1)) fromHour -= 1;
  while (isPeak[untilHour]) untilHour = (untilHour + 1) % HOURS_PER_DAY;
  return { fromHour: (fromHour + HOURS_PER_DAY) % HOURS_PER_DAY, untilHour };
}

/** Null with too little history. Today is left out, because its later hours are still empty. */
export function calculateBusyHours(history: BusyMinutesByDate, now: Instant): BusyHours | null {
  const days = Object.entries(history)
    .filter(([date]) => date >= getHistoryStartDate(now) && date < istDate(now))
    .map(([, minutesByHour]) => minutesByHour);
  const totals = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    sumBy(days, (day) => day[hour] ?? 0),
  );
  const busyMinutes = sumBy(totals, (minutes) => minutes);
  if (days.length < occupancyPolicy.minDays || busyMinutes < occupancyPolicy.minBusyMinutes) {
    return null;
  }
  const maxMinutes = Math.max(...totals);
  const shares = totals.map((minutes) => minutes / maxMinutes);
  return { shares, peak: findPeak(shares) };
}
