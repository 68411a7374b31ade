import { z } from 'zod';
import type { Condition } from './model';
import { amount, optional, word } from './read-fields';

const weekdays = ['MONDAY', 'TUESDAY', 'WEDNESDAY', 'THURSDAY', 'FRIDAY', 'SATURDAY', 'SUNDAY'];

const minuteOfDay = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)(:\d\d)?$/, 'expected a time such as 13:30')
  .transform((text) => {
    const [hours = 0, minutes = 0] = text.split(':').map(Number);
    return (hours % 24) * 60 + minutes;
  });

const LAST_MINUTE = 23 * 60 + 59;

/** OCPI cannot say 24:00, so an end of 23:59 means midnight. */
const endMinuteOfDay = minuteOfDay.transform((minute) => (minute === LAST_MINUTE ? 0 : minute));

const date = z
  .string()
  .transform((text) => text.trim().slice(0, 10))
  .pipe(z.iso.date());

export const restrictionsSchema = z.object({
  start_time: optional(minuteOfDay),
  end_time: optional(endMinuteOfDay),
  start_date: optional(date),
  end_date: optional(date),
  day_of_week: optional(z.array(word.pipe(z.enum(weekdays)))),
  min_kwh: optional(amount),
  max_kwh: optional(amount),
  min_duration: optional(amount),
  max_duration: optional(amount),
  min_power: optional(amount),
  max_power: optional(amount),
  min_current: optional(amount),
  max_current: optional(amount),
  reservation: optional(word),
  booking: optional(word),
});

export type Restrictions = z.infer<typeof restrictionsSchema>;

/** Leaves out what restricts nothing, such as a minimum of zero or all seven days. */
export function conditionsOf(given: Restrictions): Condition[] {
  const conditions: Condition[] = [];
  const clock = { from: given.start_time ?? 0, until: given.end_time ?? 0 };
  if (clock.from !== clock.until) conditions.push({ kind: 'time_of_day', ...clock });

  const days = weekdays.flatMap((name, i) => (given.day_of_week?.includes(name) ? [i + 1] : []));
  if (days.length > 0 && days.length < 7) conditions.push({ kind: 'weekdays', days });

  if (given.start_date || given.end_date) {
    conditions.push({ kind: 'dates', from: given.start_date, until: given.end_date });
  }

  const ranges = [
    ['kwh', given.min_kwh, given.max_kwh],
    ['seconds', given.min_duration, given.max_duration],
    ['kw', given.min_power, given.max_power],
    ['amps', given.min_current, given.max_current],
  ] as const;
  for (const [kind, least, until] of ranges) {
    const from = least === 0 ? null : least;
    if (from !== null || until !== null) conditions.push({ kind, from, until });
  }
  return conditions;
}
