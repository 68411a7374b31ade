import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { simpleTariff } from '../tariffs';
import { HOUR, IST_ZONE, MINUTE, SECOND } from '../time';
import { holdProblem, noHold, ownBooking, prepaidFor, withReading, type Session } from '.';

const start = Date.UTC(2027, 0, 7, 6);
const tariff = simpleTariff('t', 20);
const plan = { startAt: start, powerKw: 60 };

const session = (powerKw: number, prepaidPaise = 200_00) =>
  ({
    tariff,
    timeZone: IST_ZONE,
    connector: { powerKw },
    prepaidPaise,
    energyWh: 0,
    readingAt: start,
  }) as Session;

const read = (from: Session, energyWh: number, at: number, powerKw: number | null = null) =>
  withReading(
    from,
    { usage: { startAt: start, endAt: at, energyWh, periods: [] }, powerKw, batteryPercent: null },
    at,
  );

describe('the prepaid amount', () => {
  test('converts kWh with GST', () => {
    expect(prepaidFor(tariff, { energyWh: 5000 }, plan, IST_ZONE)).toBe(118_00);
  });

  test.each([50_00, 5000_00])('may be %i paise', (paise) => {
    expect(prepaidFor(tariff, { paise }, plan, IST_ZONE)).toBe(paise);
  });

  test.each([{ paise: 49_99 }, { paise: 5000_01 }, { energyWh: 2000 }, { energyWh: 212_000 }])(
    'may not be %o',
    (amount) => {
      expect(() => prepaidFor(tariff, amount, plan, IST_ZONE)).toThrow('amount_out_of_range');
    },
  );
});

describe('auto-stop', () => {
  test('at any steady pace, it stops within the money and within two readings of it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 7, max: 60 }),
        fc.integer({ min: 15, max: 60 }),
        fc.integer({ min: 100_00, max: 400_00 }),
        (powerKw, gapSeconds, prepaid) => {
          const gap = gapSeconds * SECOND;
          const costAt = (at: number) => ((at - start) / HOUR) * powerKw * 23_60;
          let now = start;
          let running = session(60, prepaid);
          do {
            now += gap;
            running = read(running, Math.round(((now - start) / HOUR) * powerKw * 1000), now);
          } while (running.stopAt! > now + gap);
          const stoppedAt = Math.max(now, running.stopAt!);
          expect(costAt(stoppedAt)).toBeLessThanOrEqual(prepaid);
          expect(costAt(stoppedAt + 2 * gap)).toBeGreaterThan(prepaid);
        },
      ),
      { seed: 847, numRuns: 25 },
    );
  });

  test('a silent meter is stopped a sweep before full power could use the money', () => {
    const at = start + 30 * MINUTE;
    const { stopAt } = read(session(22), 5000, at, 3);
    const usedAtFullPower = at + (3.474 / 22) * HOUR;
    expect(Math.abs(usedAtFullPower - MINUTE - stopAt!)).toBeLessThan(5 * SECOND);
  });

  test('a free charge is never stopped for money', () => {
    const free = { ...session(22), tariff: simpleTariff('free', 0) };
    expect(read(free, 90_000, start + HOUR)).toMatchObject({ stopAt: null, costPaise: 0 });
  });
});

describe('holds', () => {
  test('a paying hold keeps out everyone but its holder, until it lapses', () => {
    const hold = { ...noHold('e'), holder: { purchaseId: 'p', buyer: 'a', payingUntil: start } };
    expect(holdProblem(hold, 'a', start - 1)).toBeNull();
    expect(holdProblem(hold, 'b', start - 1)).toBe('charger_busy');
    expect(holdProblem(hold, 'b', start)).toBeNull();
  });

  test('a booking turns walk-ups away, and its own driver is sent to it', () => {
    const reservations = [{ bookingId: 'b', userId: 'a', from: start, until: start + MINUTE }];
    const hold = { ...noHold('e'), reservations };
    expect(holdProblem(hold, 'other', start - 1)).toBeNull();
    expect(holdProblem(hold, 'other', start)).toBe('charger_reserved');
    expect(ownBooking(hold, 'a', start - 20 * MINUTE)).toBe('b');
    expect(ownBooking(hold, null, start)).toBeNull();
  });
});
