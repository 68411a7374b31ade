import { describe, expect, test } from 'vitest';
import { DAY, HOUR, istMidnight } from '../time';
import { plainVehicle } from '../vehicles';
import {
  assessOdometer,
  calculateAvailableCredit,
  calculateOverdue,
  calculateRemainingToday,
  createBudget,
  exceedsCapacity,
  findCreditRefusal,
  getCreditStatus,
  getNextReviewAt,
  summarizeStatement,
  type Allowance,
  type CreditOrder,
  type FleetLimits,
  type OdometerLog,
} from '.';

const DATE = '2030-01-07';
const getInstantAtHour = (hour: number) => istMidnight(DATE) + hour * HOUR;

describe('limits', () => {
  const usage = { id: 'usage', days: { '2030-01-06': 700_00, [DATE]: 300_00 } };

  function createAllowance(...limits: FleetLimits[]): Allowance {
    const budgets = limits.map((each) => createBudget(each, usage, DATE));
    return { status: 'active', availablePaise: 5000_00, budgets, asksOdometer: false };
  }

  function findCode(limits: FleetLimits, order: Partial<CreditOrder> = {}) {
    const defaults = {
      kind: 'charge',
      amountPaise: 200_00,
      serviceAt: getInstantAtHour(10),
    } as const;
    return findCreditRefusal(createAllowance(limits), { ...defaults, ...order })?.code;
  }

  test.each([
    ['orderPaise', 200_00, 'fleet_order_limit'],
    ['dayPaise', 500_00, 'fleet_day_limit'],
    ['monthPaise', 1200_00, 'fleet_month_limit'],
  ])('%s can be reached but not passed by a paisa', (field, limitPaise, expected) => {
    expect(findCode({ [field]: limitPaise })).toBeUndefined();
    expect(findCode({ [field]: limitPaise - 1 })).toBe(expected);
  });

  test.each([
    [21.99, 'fleet_hours_limit'],
    [22, undefined],
    [5.99, undefined],
    [6, 'fleet_hours_limit'],
  ])('a night shift at hour %d gives %s', (hour, expected) => {
    expect(findCode({ hours: { from: 22, to: 6 } }, { serviceAt: getInstantAtHour(hour) })).toBe(
      expected,
    );
  });

  test('parking is no kind of energy', () => {
    expect(findCode({ energyKinds: ['cng'] }, { kind: 'parking' })).toBeUndefined();
  });

  test("what is left today is the least that the driver's and the vehicle's limits leave", () => {
    const allowance = createAllowance({ dayPaise: 1000_00 }, { monthPaise: 1100_00 });
    expect(calculateRemainingToday(allowance)).toBe(100_00);
  });

  test('a surplus adds no credit', () => {
    const fleet = { creditLimitPaise: 0, owedPaise: -500_00, reservedPaise: 0 };
    expect(calculateAvailableCredit(fleet)).toBe(0);
  });
});

describe('statements', () => {
  const fleet = {
    isSuspended: false,
    owedPaise: 900_00,
    months: {
      '2030-01': { chargedPaise: 1000_00, paidPaise: 100_00 },
      '2030-02': { chargedPaise: 600_00, paidPaise: 600_00 },
    },
  };

  test('a month opens with the closing balance of the one before', () => {
    expect(summarizeStatement(fleet, '2030-01').closingPaise).toBe(900_00);
    expect(summarizeStatement(fleet, '2030-02').openingPaise).toBe(900_00);
  });

  test('payments clear the oldest statement first', () => {
    expect(calculateOverdue(fleet, istMidnight('2030-02-08') - 1)).toBe(0);
    expect(calculateOverdue(fleet, istMidnight('2030-02-08'))).toBe(300_00);
  });

  test('credit stops exactly 15 days after the due date', () => {
    expect(getCreditStatus(fleet, istMidnight('2030-02-23') - 1)).toBe('active');
    expect(getCreditStatus(fleet, istMidnight('2030-02-23'))).toBe('overdue');
  });

  test('a debt too small to pay never stops credit', () => {
    expect(getCreditStatus({ ...fleet, owedPaise: 99 }, istMidnight('2031-01-01'))).toBe('active');
  });

  test.each([
    ['2030-02-01', '2030-02-23'],
    ['2030-02-23', '2030-03-01'],
  ])('the review after %s is on %s', (date, expected) => {
    expect(getNextReviewAt(istMidnight(date))).toBe(istMidnight(expected));
  });
});

describe('anomalies', () => {
  /** Assesses one 8 kg fill a day at each reading, and returns the last result. */
  function assessReadings(...readings: (number | null)[]) {
    let log: OdometerLog | null = null;
    const results = readings.map((odometerKm, day) => {
      const result = assessOdometer(log, {
        odometerKm,
        unit: 'kg',
        quantity: 8,
        orderedAt: day * DAY,
      });
      log = result.log;
      return { distanceKm: result.distanceKm, anomaly: result.anomaly };
    });
    return results.at(-1);
  }

  test.each<[string, (number | null)[], number | null, string?]>([
    ['a first reading', [1000], null],
    ['usual mileage', [1000, 1200, 1400, 1650], 250],
    ['a reading that went back', [1000, 990], null, 'odometer_rollback'],
    ['the reading after one that went back', [1000, 1200, 1400, 140, 1800], null],
    ['a third of the usual mileage', [1000, 1200, 1400, 1466], null, 'unusual_mileage'],
    ['triple the usual mileage', [1000, 1200, 1400, 2000], null, 'unusual_mileage'],
    ['too few samples to judge', [1000, 1200, 1220], 20],
    ['a fill in between with no reading', [1000, null, 1400], null],
  ])('%s', (_name, readings, distanceKm, anomaly = undefined) => {
    expect(assessReadings(...readings)).toEqual({ distanceKm, anomaly });
  });

  test('a top-up at the same reading is not unusual', () => {
    const log = {
      odometerKm: 1400,
      readAt: 0,
      unit: 'kWh',
      isTrusted: true,
      mileages: { kWh: [7, 7] },
    };
    const fill = { odometerKm: 1400, unit: 'kWh', quantity: 8, orderedAt: HOUR } as const;
    expect(assessOdometer(log as OdometerLog, fill).anomaly).toBeUndefined();
  });

  test.each([
    ['kg', 11.5, false],
    ['kg', 11.6, true],
    ['litre', 30, false],
  ] as const)('for a 10 kg CNG tank, %s × %d exceeds it: %s', (unit, quantity, expected) => {
    const cab = {
      ...plainVehicle('Cab', 'cng', 'car'),
      plate: '',
      tankCapacity: 10,
      memberId: null,
    };
    expect(exceedsCapacity(cab, { unit, quantity })).toBe(expected);
  });
});
