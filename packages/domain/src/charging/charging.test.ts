import { describe, expect, test } from 'vitest';
import { simpleTariff } from '../tariffs';
import { IST_ZONE, MINUTE } from '../time';
import { holdProblem, noHold, ownBooking, prepaidFor, quoteCharge } from '.';

const start = Date.UTC(2027, 0, 7, 6);
const tariff = simpleTariff('t', 20);
const plan = { startAt: start, powerKw: 60 };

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

describe('a quote', () => {
  const level = { batteryKwh: 30, fromPercent: 20, toPercent: 80 };

  test('for a level prepays more than its estimated energy costs', () => {
    const { bill, target } = quoteCharge(tariff, level, plan, IST_ZONE);
    expect(target?.percent).toBe(80);
    expect(bill.totalPaise / (target!.energyWh * 2.36)).toBeCloseTo(1.05, 2);
  });

  test('for a small rise in level prepays the minimum', () => {
    const amount = { ...level, fromPercent: 79 };
    expect(quoteCharge(tariff, amount, plan, IST_ZONE).bill.totalPaise).toBe(50_00);
  });

  test('is refused for a level that the battery already has', () => {
    const amount = { ...level, fromPercent: 80 };
    expect(() => quoteCharge(tariff, amount, plan, IST_ZONE)).toThrow('level_already_reached');
  });

  test.each([{ paise: 200_00 }, { energyWh: 10_000 }, level])(
    'at a free charger is a ₹50 deposit without GST for %o',
    (amount) => {
      const { bill } = quoteCharge(simpleTariff('free', 0), amount, plan, IST_ZONE);
      expect(bill).toMatchObject({ totalPaise: 50_00, taxPaise: 0, lines: [{ code: 'deposit' }] });
    },
  );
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
