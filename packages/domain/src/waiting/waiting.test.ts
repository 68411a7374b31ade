import { getAgreedTags } from '@urjapath/domain/stations';
import { DAY, istDate, MINUTE } from '@urjapath/domain/time';
import { calculateBusyHours, canTagVisit, splitIntoHours } from '@urjapath/domain/waiting';
import { describe, expect, it } from 'vitest';

const NOW = Date.parse('2030-01-07T10:00:00+05:30');

function createHistory(dayCount: number, minutesByHour: Record<number, number>, lastDaysAgo = 1) {
  const dates = Array.from({ length: dayCount }, (_, index) =>
    istDate(NOW - (lastDaysAgo + index) * DAY),
  );
  return Object.fromEntries(dates.map((date) => [date, minutesByHour]));
}

it('splits a use at Indian hours and dates', () => {
  const from = Date.parse('2030-01-06T23:40:00+05:30');
  expect(splitIntoHours(from, from + 95 * MINUTE)).toEqual([
    { date: '2030-01-06', hour: 23, minutes: 20 },
    { date: '2030-01-07', hour: 0, minutes: 60 },
    { date: '2030-01-07', hour: 1, minutes: 15 },
  ]);
});

describe('calculateBusyHours', () => {
  it('finds the hours around the busiest one', () => {
    const history = createHistory(7, { 9: 80, 17: 40, 18: 80, 19: 100 });
    expect(calculateBusyHours(history, NOW)?.peak).toEqual({ fromHour: 18, untilHour: 20 });
  });

  it('finds a peak that runs past midnight', () => {
    const history = createHistory(7, { 23: 50, 0: 60, 1: 50 });
    expect(calculateBusyHours(history, NOW)?.peak).toEqual({ fromHour: 23, untilHour: 2 });
  });

  it('names no peak at a site that is equally busy all day', () => {
    const history = createHistory(7, { ...Array(24).fill(30) });
    expect(calculateBusyHours(history, NOW)?.peak).toBeNull();
  });

  it.each([
    ['six days', createHistory(6, { 18: 200 })],
    ['little use', createHistory(14, { 18: 10 })],
    ['only old use', createHistory(14, { 18: 200 }, 29)],
  ])('is null for a history of %s', (_name, history) => {
    expect(calculateBusyHours(history, NOW)).toBeNull();
  });
});

describe('canTagVisit', () => {
  const visit = { kind: 'fuel', status: 'completed', paidAt: 1, closedAt: NOW } as const;

  it('is true for a week after a paid visit', () => {
    expect([7 * DAY - 1, 7 * DAY].map((age) => canTagVisit(visit, NOW + age))).toEqual([
      true,
      false,
    ]);
  });

  it.each([{ status: 'no_show' }, { kind: 'mobility_charge' }] as const)(
    'is false for %o',
    (fields) => {
      expect(canTagVisit({ ...visit, ...fields }, NOW)).toBe(false);
    },
  );
});

it('shows a tag while a third of the drivers chose it', () => {
  expect(getAgreedTags([['food'], ['restroom'], ['restroom']])).toEqual(['restroom', 'food']);
  expect(getAgreedTags([['food'], ['restroom'], ['restroom'], []])).toEqual(['restroom']);
});
