import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../time';
import { canGrantHold, type HoldEntry } from './holds';

function createEntry(fromMinute: number, untilMinute: number, fields: Partial<HoldEntry> = {}) {
  return { from: fromMinute * MINUTE, until: untilMinute * MINUTE, isReplaced: false, ...fields };
}

const twoLapses = [createEntry(0, 1), createEntry(1, 2)];

test('a resource is held after one lapse, and not after two', () => {
  expect(canGrantHold([createEntry(0, 10)], createEntry(10, 20))).toBe(true);
  expect(canGrantHold(twoLapses, createEntry(2, 12))).toBe(false);
});

test('a lapse is forgotten after an hour', () => {
  expect(canGrantHold(twoLapses, createEntry(61, 71))).toBe(true);
});

test('holds that are still active are no lapses', () => {
  expect(canGrantHold([createEntry(0, 10), createEntry(0, 10)], createEntry(1, 11))).toBe(true);
});

test('replaced holds are no lapses', () => {
  const replaced = twoLapses.map((entry) => ({ ...entry, isReplaced: true }));
  expect(canGrantHold(replaced, createEntry(2, 10))).toBe(true);
});

test('lapses count only for the time that they covered', () => {
  const lapses = [
    createEntry(0, 1, { span: { from: 100, until: 200 } }),
    createEntry(1, 2, { span: { from: 200, until: 300 } }),
    createEntry(2, 3, { span: { from: 250, until: 400 } }),
  ];
  const canHold = (from: number, until: number) =>
    canGrantHold(lapses, createEntry(3, 13, { span: { from, until } }));
  expect(canHold(100, 250)).toBe(true);
  expect(canHold(100, 251)).toBe(false);
  expect(canHold(300, 400)).toBe(true);
});

test('no sequence of back-to-back holds lasts over 20 minutes', () => {
  const attempt = fc.record({ minutes: fc.integer({ min: 1, max: 10 }), isReplaced: fc.boolean() });
  const property = fc.property(fc.array(attempt, { minLength: 5, maxLength: 30 }), (attempts) => {
    const history: HoldEntry[] = [];
    let minute = 0;
    for (const { minutes, isReplaced } of attempts) {
      if (!canGrantHold(history, createEntry(minute, minute + 10))) break;
      history.push(createEntry(minute, minute + minutes, { isReplaced }));
      minute += minutes;
    }
    expect(minute).toBeLessThanOrEqual(20);
  });
  fc.assert(property, { seed: 1 });
});
