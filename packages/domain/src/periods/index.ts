import { z } from 'zod';
import { DAY, istClock, istDate, istMidnight, type Instant } from '../time';

/** Days in India, as YYYY-MM-DD. Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export const dateSchema = z.iso.date().startsWith('20');

/** YYYY-MM */
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'] });

export function addDays(date: string, dayCount: number): string {
  return istDate(istMidnight(date) + dayCount * DAY);
}

/** `startAt` is inclusive and `endAt` is exclusive. */
export function getRangeBounds({ from, to }: DateRange): { startAt: Instant; endAt: Instant } {
  return { startAt: istMidnight(from), endAt: istMidnight(to) + DAY };
}

export function listDates(range: DateRange): string[] {
  const { startAt, endAt } = getRangeBounds(range);
  return Array.from({ length: (endAt - startAt) / DAY }, (_, index) => addDays(range.from, index));
}

/** The week from Monday to Sunday that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const daysSinceMonday = (istClock(istMidnight(date)).day() + 6) % 7;
  const from = addDays(date, -daysSinceMonday);
  return { from, to: addDays(from, 6) };
}

/** Takes a month as YYYY-MM, or any date in it. */
export function getMonthRange(monthOrDate: string): DateRange {
  const from = `${monthOrDate.slice(0, 7)}-01`;
  return { from, to: addDays(from, istClock(istMidnight(from)).daysInMonth() - 1) };
}
