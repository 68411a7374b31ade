import {
  affordableEnergyWh,
  explainTariff,
  pickTariff,
  priceSummary,
  readTariff,
  simpleTariff,
  whenCostReaches,
} from '@urjapath/domain/tariffs';
import { IST_ZONE } from '@urjapath/domain/time';
import { describe, expect, test } from 'vitest';
import { charging, element, monday, tariffOf, usageOf } from '../../../../test/support/tariffs';

const plan = { startAt: monday('12:00'), powerKw: 30 };
const energy = [element('ENERGY', 20)];
const plain = simpleTariff('plain', 20, 2);
const free = tariffOf([element('FLAT', 0, {}, 0)]);
const rich = tariffOf(
  [
    element('ENERGY', 10, { start_time: '22:00', end_time: '06:00' }),
    element('ENERGY', 20),
    element('ENERGY', 99),
    element('PARKING_TIME', 120, { min_duration: 3600 }, 300),
    element('FLAT', 50),
  ],
  { max_price: { excl_vat: 1000 } },
);

describe('reading', () => {
  test('an untidy tariff is the same as a clean one', () => {
    const restrictions = {
      start_time: '9:00:00',
      end_time: '24:00',
      min_kwh: 0,
      max_kwh: null,
      end_date: '',
      day_of_week: [],
    };
    expect(
      tariffOf([element(' energy', '20.0', restrictions)], {
        currency: 'inr',
        type: null,
        end_date_time: '2027-03-01T12:00:00',
      }),
    ).toEqual(
      tariffOf([element('ENERGY', 20, { start_time: '09:00' })], {
        end_date_time: '2027-03-01T17:30:00+05:30',
      }),
    );
  });

  test.each([
    [[element('ENERGY', '')], 'price'],
    [[element('ENERGY', null)], 'price'],
    [[element('ENERGY', -1)], 'price'],
    [[element('CONGESTION', 1)], 'type'],
    [[element('ENERGY', 1, { start_time: 'dusk' })], 'start_time'],
    [[], 'elements'],
    [Array(1001).fill(energy[0]), 'elements'],
  ])('names the field that it cannot use (%#)', (elements, field) => {
    expect(readTariff({ id: 1, currency: 'INR', elements })).toEqual({
      reason: expect.stringContaining(`${field}:`),
    });
  });
});

describe('picking', () => {
  const now = new Date(plan.startAt).toISOString();

  test('prefers a regular tariff, and then the newest', () => {
    const untyped = tariffOf(energy);
    const newer = tariffOf(energy, { type: 'REGULAR', start_date_time: now });
    expect(pickTariff([untyped], plan.startAt)).toBe(untyped);
    expect(pickTariff([untyped, plain, newer], plan.startAt - 1)).toBe(plain);
    expect(pickTariff([untyped, plain, newer], plan.startAt)).toBe(newer);
  });

  test.each([
    { currency: 'EUR' },
    { type: 'AD_HOC_PAYMENT' },
    { end_date_time: now },
    { elements: [element('FLAT', 5, { reservation: 'RESERVATION' })] },
  ])('leaves a connector unpriced with %j', (fields) => {
    expect(pickTariff([tariffOf(energy, fields)], plan.startAt)).toBeNull();
  });
});

test.each([
  ['₹200 at ₹20 buys 8.47 kWh', plain, 200_00, 8474],
  ['fees above the money leave nothing', rich, 50_00, 0],
  ['money never runs out on a free tariff', free, 50_00, null],
  ['money never runs out at the maximum price', rich, 1180_00, null],
])('%s', (_, tariff, paise, energyWh) => {
  expect(affordableEnergyWh(tariff, paise, plan, IST_ZONE)).toBe(energyWh);
});

test.each([
  ['charging', plain, 30, 236_00, monday('12:20')],
  ['idling', plain, 0, 236_00, monday('13:00')],
  ['already there', plain, 30, 100_00, monday('12:10')],
  ['idling for free', tariffOf(energy), 0, 236_00, null],
  ['idling past a free hour', rich, 0, 180_00, monday('13:00:01')],
])('forecasts the cost when %s', (_, tariff, powerKw, paise, at) => {
  expect(
    whenCostReaches(tariff, usageOf(plan.startAt, charging(10, 5)), powerKw, paise, IST_ZONE),
  ).toBe(at);
});

test.each([
  [
    plain,
    { perKwh: '20', perKwhPaise: 23_60, allInPerKwhPaise: 23_60, free: false, varies: false },
  ],
  [rich, { idlePerMinutePaise: 2_36, startFeePaise: 59_00, allInPerKwhPaise: 26_55, varies: true }],
  [free, { perKwhPaise: 0, allInPerKwhPaise: 0, free: true }],
  [tariffOf([element('TIME', 60)]), { perKwhPaise: 0, perMinutePaise: 1_18, free: false }],
  [
    tariffOf([element('ENERGY', 23.6)], { tax_included: 'YES' }),
    { perKwh: '20', perKwhPaise: 23_60 },
  ],
])('summarises a tariff (%#)', (tariff, summary) => {
  expect(priceSummary(tariff, plan, IST_ZONE)).toMatchObject(summary);
});

test('explains only the rules that can cost something', () => {
  expect(explainTariff(free)).toEqual([]);
  expect(explainTariff(rich)).toMatchObject([
    { code: 'energy', paise: 11_80, conditions: [{ kind: 'time_of_day', from: 1320, until: 360 }] },
    { code: 'energy', paise: 23_60, otherwise: true, step: null },
    {
      code: 'idle',
      paise: 2_36,
      perHourPaise: 141_60,
      step: 300,
      conditions: [{ kind: 'seconds' }],
    },
    { code: 'start_fee', paise: 59_00, otherwise: false },
    { code: 'maximum_price', paise: 1180_00 },
  ]);
});
