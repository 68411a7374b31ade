import { getRideMeter, rideCharges, rideMinutes } from '@urjapath/domain/rides';
import { MINUTE } from '@urjapath/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const between = (min: number, max: number) => fc.integer({ min, max });
const seeded = { seed: 7, numRuns: 300 };

test('a ride’s bill and debt add up to its minutes, and no debt is too small to pay', () => {
  const figures = [between(1, 10_00), between(10_00, 600_00), between(0, 600)] as const;
  const holds = fc.property(...figures, (ratePaise, depositPaise, minutes) => {
    const { bill, debtPaise } = rideCharges({ ratePaise, depositPaise }, minutes);
    expect(bill.totalPaise + debtPaise).toBe(ratePaise * minutes);
    expect(bill.totalPaise).toBeLessThan(depositPaise + 1_00);
    expect(debtPaise === 0 || debtPaise >= 1_00).toBe(true);
  });
  fc.assert(holds, seeded);
  expect(rideCharges({ ratePaise: 1_50, depositPaise: 100_00 }, 67).debtPaise).toBe(0);
});

test('each minute begun counts', () => {
  const minutes = [0, MINUTE, MINUTE + 1].map((until) => rideMinutes({ startedAt: 0 }, until));
  expect(minutes).toEqual([1, 1, 2]);
});

test('the ride meter stops when the lock is asked to close', () => {
  const terms = { ratePaise: 2_00, depositPaise: 100_00, lockFailedAt: null };
  const ride = { ...terms, status: 'locking', startedAt: 0, askedAt: 10 * MINUTE } as const;
  expect(getRideMeter(ride, 11 * MINUTE)).toEqual({ elapsedMs: 10 * MINUTE, costPaise: 20_00 });
});

test('the ride meter stays at the first try after the lock fails', () => {
  const terms = { ratePaise: 2_00, depositPaise: 100_00, lockFailedAt: 5 * MINUTE };
  const ride = { ...terms, status: 'riding', startedAt: 0, askedAt: 7 * MINUTE } as const;
  expect(getRideMeter(ride, 9 * MINUTE).costPaise).toBe(10_00);
});
