import type { OpeningHours } from '../stations';
import { DAY, MINUTE } from '../time';
import { roundClosingMinute } from './open';

interface DayHours {
  state: 'all_day' | 'closed' | 'periods';
  /** Minutes after local midnight. Empty unless the state is `periods`. */
  periods: { opens: number; closes: number }[];
}

/** Neighbouring days with the same hours, such as Monday (1) to Friday (5). */
export interface DayRun extends DayHours {
  firstDay: number;
  lastDay: number;
}

function hoursOn({ weekly }: OpeningHours, day: number): DayHours {
  const periods = weekly
    ?.filter((period) => period.day === day)
    .map(({ opens, closes }) => ({ opens, closes }))
    .sort((a, b) => a.opens - b.opens);
  if (
    !periods ||
    periods.some(({ opens, closes }) => !opens && (roundClosingMinute(closes) * MINUTE) % DAY === 0)
  ) {
    return { state: 'all_day', periods: [] };
  }
  return { state: periods.length > 0 ? 'periods' : 'closed', periods };
}

/** The regular week from Monday. Round the clock is one run of seven whole days. */
export function weeklySummary(hours: OpeningHours): DayRun[] {
  const runs: DayRun[] = [];
  for (let day = 1; day <= 7; day++) {
    const today = hoursOn(hours, day);
    const run = runs[runs.length - 1];
    const same = JSON.stringify(run?.periods) === JSON.stringify(today.periods);
    if (same && run?.state === today.state) run.lastDay = day;
    else runs.push({ firstDay: day, lastDay: day, ...today });
  }
  return runs;
}
