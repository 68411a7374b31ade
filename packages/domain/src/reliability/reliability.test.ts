import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../time';
import { brokenShareOf, newTally, scoreOf, tallyAt } from '.';

const watched = (brokenShare: number | null, days: number) =>
  tallyAt({ ...newTally(0), brokenShare }, days * DAY);

test('a new site has no score, nor has one that we cannot see', () => {
  expect(scoreOf({ ...watched(0, 2), starts: 4 })).toBeNull();
  expect(scoreOf(watched(null, 30))).toBeNull();
});

test('the score is uptime times start success', () => {
  expect(scoreOf(watched(0, 10))).toBe(100);
  expect(scoreOf(watched(0.25, 10))).toBe(75);
  expect(scoreOf({ ...watched(0.25, 10), starts: 6, failedStarts: 2 })).toBe(60);
});

test('a mended site recovers', () => {
  const mended = { ...watched(1, 30), brokenShare: 0 };
  expect(scoreOf(mended)).toBe(0);
  expect(scoreOf(tallyAt(mended, 58 * DAY))).toBeGreaterThan(90);
});

test('reports alone cannot make a site poor', () => {
  expect(scoreOf({ ...watched(0, 10), reports: 1000 })).toBeGreaterThanOrEqual(50);
});

test('uptime counts EVSEs, not guns, and leaves out unknown ones', () => {
  const share = brokenShareOf([
    { evseKey: 'a', status: 'outoforder' },
    { evseKey: 'a', status: 'outoforder' },
    { evseKey: 'b', status: 'charging' },
    { evseKey: 'c', status: 'unknown' },
  ]);
  expect(share).toBe(0.5);
});

test('how often a site is looked at does not change its tally', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 1 }), (gaps) => {
      const start = { ...newTally(0), brokenShare: 0.4, starts: 9 };
      const stepped = gaps.reduce((tally, hours) => tallyAt(tally, tally.at + hours * HOUR), start);
      const atOnce = tallyAt(start, stepped.at);
      expect(stepped.brokenMs / HOUR).toBeCloseTo(atOnce.brokenMs / HOUR);
      expect(stepped.starts).toBeCloseTo(atOnce.starts);
    }),
    { seed: 50 },
  );
});
