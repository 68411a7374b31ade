import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { OpeningHours } from '../stations';
import { IST_ZONE, MINUTE } from '../time';
import { isOpenAt, isOpenThroughout, nextClosing, nextOpening, openSpans, weeklySummary } from '.';

/** February 2027 starts on a Monday, so its first dates are also weekday numbers. */
const at = (day: number, time: string) => Date.parse(`2027-02-0${day}T${time}:00+05:30`);
const span = (day: number, from: string, until: string) => ({
  from: at(day, from),
  until: at(day, until),
});
const always: OpeningHours = { weekly: null, openings: [], closings: [] };
const open = (days: number[], from: number, until: number): OpeningHours => ({
  ...always,
  weekly: days.map((day) => ({ day, opens: from * 60, closes: until * 60 })),
});
const weekdays = open([1, 2, 3, 4, 5], 6, 22);

test.each([
  ['05:59', false],
  ['06:00', true],
  ['21:59', true],
  ['22:00', false],
])('open 06:00–22:00, at %s: %s', (time, expected) => {
  expect(isOpenAt(weekdays, at(1, time), IST_ZONE)).toBe(expected);
});

test('a slot may end at closing time but not after it', () => {
  expect(isOpenThroughout(weekdays, span(1, '21:30', '22:00'), IST_ZONE)).toBe(true);
  expect(isOpenThroughout(weekdays, span(1, '21:45', '22:15'), IST_ZONE)).toBe(false);
});

test('Sunday night runs into Monday', () => {
  expect(nextClosing(open([7], 20, 2), at(1, '01:00'), IST_ZONE)).toBe(at(1, '02:00'));
});

test('whole days join across midnight', () => {
  expect(nextClosing(open([1, 2], 0, 0), at(1, '12:00'), IST_ZONE)).toBe(at(3, '00:00'));
});

test('the next opening skips the weekend', () => {
  expect(nextOpening(weekdays, at(5, '23:00'), IST_ZONE)).toBe(at(8, '06:00'));
  expect(nextOpening(open([], 0, 0), at(5, '23:00'), IST_ZONE)).toBeNull();
});

test.each([null, always])('unknown and round-the-clock hours never close', (hours) => {
  expect(isOpenAt(hours, at(7, '03:00'), IST_ZONE)).toBe(true);
  expect(nextClosing(hours, at(7, '03:00'), IST_ZONE)).toBeNull();
});

test.each([weekdays, always])('a closing beats an opening', (regular) => {
  const opening = span(6, '08:00', '18:00');
  const hours = { ...regular, openings: [opening], closings: [span(6, '12:00', '13:00')] };
  expect(openSpans(hours, opening, IST_ZONE)).toEqual([
    span(6, '08:00', '12:00'),
    span(6, '13:00', '18:00'),
  ]);
});

test('hours follow summer time abroad', () => {
  const saturdayNight = Date.parse('2027-03-27T22:00Z');
  expect(nextOpening(open([7], 8, 18), saturdayNight, 'Europe/Amsterdam')).toBe(
    Date.parse('2027-03-28T06:00Z'),
  );
});

test('the week is summarised in runs of like days', () => {
  expect(weeklySummary(weekdays)).toEqual([
    { firstDay: 1, lastDay: 5, state: 'periods', periods: [{ opens: 360, closes: 1320 }] },
    { firstDay: 6, lastDay: 7, state: 'closed', periods: [] },
  ]);
  expect(weeklySummary(always)).toEqual([
    { firstDay: 1, lastDay: 7, state: 'all_day', periods: [] },
  ]);
});

test('any week agrees with counting minutes round a dial', () => {
  const week = 7 * 1440;
  const period = fc.record({
    day: fc.integer({ min: 1, max: 7 }),
    opens: fc.nat(1439),
    closes: fc.nat(1439),
  });
  fc.assert(
    fc.property(fc.array(period), fc.nat(week), (weekly, minute) => {
      const expected = weekly.some(
        ({ day, opens, closes }) =>
          (minute - (day - 1) * 1440 - opens + week) % week <
          ((closes - opens + 1440) % 1440 || 1440),
      );
      expect(isOpenAt({ ...always, weekly }, at(1, '00:00') + minute * MINUTE, IST_ZONE)).toBe(
        expected,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('00:00 to 23:59 every day is open across midnight', () => {
  const weekly = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, opens: 0, closes: 23 * 60 + 59 }));
  const slot = {
    from: Date.parse('2030-01-07T23:45+05:30'),
    until: Date.parse('2030-01-08T00:15+05:30'),
  };
  expect(isOpenThroughout({ weekly, openings: [], closings: [] }, slot, 'Asia/Kolkata')).toBe(true);
});
