import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { plainText } from '../input/text';
import { istMidnight, type Instant } from '../time';

dayjs.extend(customParseFormat);

/** The day comes before the month, as everywhere in India. */
const FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'D MMM YY',
  'D M YY',
];
const SPREADSHEET_DAY_ZERO = '1899-12-30';

/** The start of the day in India. A time of day is ignored. */
export function readDay(cell: string): Instant | null {
  const text = plainText(cell).replace(/[T ]\d\d?:\d\d.*/, '');
  const day = /^[4-6]\d{4}(\.\d+)?$/.test(text)
    ? dayjs(SPREADSHEET_DAY_ZERO).add(parseInt(text), 'day')
    : dayjs(text.replace(/[ ,./-]+/g, ' ').replace(/\b0/g, ''), FORMATS, true);
  return day.isValid() ? istMidnight(day.format('YYYY-MM-DD')) : null;
}
