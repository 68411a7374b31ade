import { DAY, HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  describeFailure,
  formatAge,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatFullDateTime,
  formatPurchaseTitle,
  formatStateName,
  formatTimer,
  i18n,
  sentence,
} from '.';

const afterMidnight = Date.parse('2027-01-01T00:05:00+05:30');

test("dates and days are India's", () => {
  expect(formatFullDateTime(afterMidnight)).toBe('1 Jan 2027, 12:05 am');
  expect(
    [-10 * MINUTE, 12 * HOUR, DAY, 2 * DAY].map((gap) =>
      formatDateTime(afterMidnight + gap, afterMidnight),
    ),
  ).toEqual([
    'Yesterday, 11:55 pm',
    'Today, 12:05 pm',
    'Tomorrow, 12:05 am',
    'Sun, 3 Jan, 12:05 am',
  ]);
});

test('rounding carries into the next unit', () => {
  expect([-5, 59.7 * SECOND, 59.7 * MINUTE, 65 * MINUTE].map(formatDuration)).toEqual([
    '0 sec',
    '1 min',
    '1 hr',
    '1 hr 5 min',
  ]);
  expect([-5, 1, 581 * SECOND, HOUR - 1].map(formatTimer)).toEqual([
    '00:00',
    '00:01',
    '09:41',
    '1:00:00',
  ]);
  expect([0.447, 0.998, 3.24, 147.6].map(formatDistance)).toEqual([
    '450 m',
    '1 km',
    '3.2 km',
    '148 km',
  ]);
});

test('an age is never in the future', () => {
  expect([-HOUR, 5 * MINUTE, HOUR, 2 * DAY].map((age) => formatAge(0, age))).toEqual([
    'just now',
    '5 min ago',
    '1 hour ago',
    '2 days ago',
  ]);
});

test("a sentence formats money and times, and leaves users' text as it is", () => {
  i18n.addResource('en', 'translation', 'example', '{{name}} {{lng}} {{refundPaise}} {{dueAt}}');
  const values = {
    name: 'A&B $t(tabs.Map)',
    lng: 77.5,
    refundPaise: 1_23_456_50,
    dueAt: afterMidnight,
  };
  expect(sentence('example' as any, values)).toBe(
    'A&B $t(tabs.Map) 77.5 ₹1,23,456.50 1 Jan, 12:05 am',
  );
});

test('a failure with an unknown code still reads as a sentence', () => {
  expect(describeFailure({ code: 'offline', values: {} })).toBe('Needs connection');
  expect(describeFailure({ code: 'from_a_newer_server' as any, values: {} })).toBe(
    i18n.t('errors.server_error'),
  );
});

test('a grouped count uses Indian grouping', () => {
  expect(i18n.t('map.wide.title', { count: 123_456 })).toBe('1,23,456 stations in view');
});

describe('in Marathi', () => {
  beforeAll(() => void i18n.changeLanguage('mr'));
  afterAll(() => void i18n.changeLanguage('en'));

  test('a purchase shows its translated title', () => {
    const purchase: any = { title: 'Cable', localTitle: { en: 'Cable', mr: 'केबल' } };
    expect(formatPurchaseTitle(purchase)).toBe('केबल');
  });

  test('a state without a translation keeps its name', () => {
    expect(formatStateName('New State')).toBe('New State');
  });
});
