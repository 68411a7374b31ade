import { plainText } from '../input/text';
import type { OpeningHours } from '../stations';

const DAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const WEEK = [1, 2, 3, 4, 5, 6, 7];
const WHOLE_DAY = 24 * 60;

const ALWAYS = /^(open )?(24 ?(hours|hrs?\.?|h|[x×*/] ?7)|round the clock|always)( open)?$/;
const DAY_NAME = `(${DAYS.join('|')})[a-z]*`;
const DAY_RANGE = new RegExp(`^(?:daily|all days|${DAY_NAME}(?: ?(?:-|to) ?${DAY_NAME})?):? `);
const TIME = /^(\d\d?)(?:[:.]([0-5]\d)(?::\d\d)?)? ?(?:([ap])\.?m\.?)?$/;

function readTime(text = ''): number {
  const [, hour, minutes, half] = TIME.exec(text.trim()) ?? [];
  // A bare "6-10" could end in the morning or at night.
  if (!(minutes || half) || Number(hour) > (half ? 12 : 24)) return NaN;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const time = (hours * 60 + Number(minutes ?? 0)) % WHOLE_DAY;
  // Forms that cannot say midnight say 23:59 and 00:01.
  return time === 1 || time === WHOLE_DAY - 1 ? 0 : time;
}

function readRule(rule: string): NonNullable<OpeningHours['weekly']> {
  const [named = '', first, last = first] = DAY_RANGE.exec(rule) ?? [];
  const times = rule.slice(named.length);
  if (/^(off|closed)$/.test(times)) return [];
  const sinceFirst = (day: number) => (day - DAYS.indexOf(first ?? 'mo') + 7) % 7;
  const days = WEEK.filter((day) => sinceFirst(day - 1) <= sinceFirst(DAYS.indexOf(last ?? 'su')));
  return times.split(',').flatMap((period) => {
    const [from, until] = period.split(/-|to/);
    return days.map((day) => ({ day, opens: readTime(from), closes: readTime(until) }));
  });
}

/** Reads "24x7", "06:00 AM - 10:00 PM" and "Mon-Sat 06:00-13:00,14:00-22:00; Sun closed". */
export function readHours(cell: string): OpeningHours | null {
  const text = plainText(cell).toLowerCase();
  const always = { weekly: null, openings: [], closings: [] };
  if (ALWAYS.test(text)) return always;
  const weekly = text.split(/ ?; ?/).flatMap(readRule);
  if (weekly.length === 0 || weekly.some(({ opens, closes }) => isNaN(opens + closes))) return null;
  const openAllDay = (day: number) =>
    weekly.some((period) => period.day === day && period.opens === 0 && period.closes === 0);
  return WEEK.every(openAllDay) ? always : { ...always, weekly };
}
