import { expect, test } from 'vitest';
import { dateRangeSchema, getMonthRange, getRangeBounds, getWeekRange, listDates } from '.';

test('a range is bounded by midnights in India', () => {
  expect(getRangeBounds({ from: '2030-01-07', to: '2030-01-07' })).toEqual({
    startAt: Date.parse('2030-01-06T18:30:00Z'),
    endAt: Date.parse('2030-01-07T18:30:00Z'),
  });
});

test('lists both ends of a range', () => {
  const dates = listDates({ from: '2029-12-31', to: '2030-01-02' });
  expect(dates).toEqual(['2029-12-31', '2030-01-01', '2030-01-02']);
});

test.each(['2030-01-07', '2030-01-10', '2030-01-13'])('the week of %s starts on Monday', (date) => {
  expect(getWeekRange(date)).toEqual({ from: '2030-01-07', to: '2030-01-13' });
});

test.each(['2028-02', '2028-02-29'])('the month of %s includes the leap day', (input) => {
  expect(getMonthRange(input)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['2030-01-08', '2030-01-07'],
  ['2030-02-01', '2030-02-30'],
])('rejects the range %s to %s', (from, to) => {
  expect(dateRangeSchema.safeParse({ from, to }).success).toBe(false);
});
