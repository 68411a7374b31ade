import { addDays, dateRangeSchema, type DateRange } from '../periods';
import { officePolicy } from '../policy';
import { istDate, type Instant } from '../time';

/** The `dayCount` days that end today. */
export function getRecentDays(dayCount: number, now: Instant): DateRange {
  const to = istDate(now);
  return { from: addDays(to, 1 - dayCount), to };
}

export const boundedRangeSchema = dateRangeSchema.refine(
  ({ from, to }) => to < addDays(from, officePolicy.maxRangeDays),
  { path: ['to'] },
);
