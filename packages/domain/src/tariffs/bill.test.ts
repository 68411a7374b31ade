import {
  chargeBill,
  networkCost,
  simpleTariff,
  type Tariff,
  type Usage,
} from '@urjapath/domain/tariffs';
import { IST_ZONE } from '@urjapath/domain/time';
import { describe, expect, test } from 'vitest';
import {
  charging,
  element,
  idling,
  monday,
  tariffOf,
  usageOf,
} from '../../../../test/support/tariffs';

const noon = monday('12:00');
const net = (tariff: Tariff, usage: Usage, zone = IST_ZONE) =>
  chargeBill(tariff, usage, zone).netPaise;
const fiveKwh = usageOf(noon, charging(10, 5));
const cheaperWhen = (restrictions: object) =>
  tariffOf([element('ENERGY', 10, restrictions), element('ENERGY', 20)]);
const nightRate = cheaperWhen({ start_time: '22:00', end_time: '06:00' });

describe('GST', () => {
  test('covers energy and idling', () => {
    const tariff = simpleTariff('a', 20, 2);
    expect(chargeBill(tariff, fiveKwh, IST_ZONE).totalPaise).toBe(118_00);
    expect(
      chargeBill(tariff, usageOf(noon, charging(10, 5), idling(7)), IST_ZONE).lines,
    ).toMatchObject([
      { code: 'energy', quantity: 5, unitPrice: '20', netPaise: 100_00, taxPaise: 18_00 },
      { code: 'idle', quantity: 7, unitPrice: '2', netPaise: 14_00, taxPaise: 2_52 },
    ]);
  });

  test.each([
    ['YES', 23.6],
    ['NO', 20],
    ['N/A', 20],
    [undefined, 20],
  ])('is paid once when tax_included is %s', (tax_included, price) => {
    const tariff = tariffOf([element('ENERGY', price)], { tax_included });
    expect(chargeBill(tariff, fiveKwh, IST_ZONE)).toMatchObject({
      netPaise: 100_00,
      totalPaise: 118_00,
    });
    expect(networkCost(tariff, fiveKwh, IST_ZONE).beforeTax).toBe('100');
  });
});

test('half a paisa rounds up, where binary fractions would lose it', () => {
  expect(net(simpleTariff('a', '1.005'), usageOf(noon, charging(10, 1)))).toBe(101);
});

describe('a price that changes inside a period', () => {
  test.each([
    [{ start_time: '22:00', end_time: '06:00' }, '21:45', 125_00],
    [{ start_time: '22:00', end_time: '06:00' }, '05:45', 175_00],
    [{ start_time: '22:00', end_time: '00:00' }, '23:30', 150_00],
    [{ start_time: '22:00', end_time: '23:59' }, '23:30', 150_00],
    [{ start_time: '00:00', end_time: '23:59' }, '23:30', 100_00],
    [{ day_of_week: ['TUESDAY'] }, '23:45', 125_00],
    [{ start_date: '2027-02-02' }, '23:45', 125_00],
    [{ end_date: '2027-02-02' }, '23:45', 175_00],
    [{ min_kwh: 3, max_kwh: 7 }, '12:00', 160_00],
    [{ min_duration: 900 }, '12:00', 125_00],
  ])('follows %j from %s', (restrictions, time, paise) => {
    expect(net(cheaperWhen(restrictions), usageOf(monday(time), charging(60, 10)))).toBe(paise);
  });

  test('follows the clocks going forward', () => {
    const usage = usageOf(Date.parse('2027-03-28T00:00+01:00'), charging(360, 6));
    expect(net(nightRate, usage, 'Europe/Amsterdam')).toBe(70_00);
  });
});

test.each([
  [{ min_power: 30 }, {}, 50_00],
  [{ max_power: 30 }, {}, 100_00],
  [{ min_power: 30 }, { minPowerKw: 12, maxPowerKw: 48 }, 100_00],
  [{ max_current: 32 }, { maxAmps: 16 }, 50_00],
  [{ min_current: 32 }, {}, 50_00],
])('at a mean of 30 kW, %j with readings %j costs %i', (restrictions, readings, paise) => {
  expect(net(cheaperWhen(restrictions), usageOf(noon, { ...charging(10, 5), ...readings }))).toBe(
    paise,
  );
});

describe('periods that do not add up to the total', () => {
  const total = { startAt: monday('21:30'), endAt: monday('22:30'), energyWh: 10_000 };

  test.each([
    ['are missing', usageOf(total.startAt), 150_00],
    ['stop early', usageOf(total.startAt, charging(30, 2)), 120_00],
    ['start late', usageOf(monday('22:00'), charging(30, 2)), 180_00],
    ['give only time', usageOf(total.startAt, charging(30, 0), idling(30)), 200_00],
    ['give only energy', usageOf(total.startAt, charging(0, 10)), 150_00],
    ['claim too much', usageOf(total.startAt, charging(30, 8), charging(30, 8)), 180_00],
  ])('%s', (_, { periods }, paise) => expect(net(nightRate, { ...total, periods })).toBe(paise));

  test('a rounding difference does not turn unreported time into charging', () => {
    const { periods } = usageOf(total.startAt, charging(30, 9.998));
    expect(net(tariffOf([element('TIME', 60)]), { ...total, periods })).toBe(30_00);
  });
});

test('noise in OCPI’s volumes starts no further step', () => {
  const tariff = tariffOf([element('TIME', 60, {}, 600), element('ENERGY', 10, {}, 100)]);
  expect(net(tariff, usageOf(noon, charging(0.1667 * 60, 16.1)))).toBe(171_00);
});

test.each([
  [{ min_price: { excl_vat: 150 } }, 'minimum_price', 177_00],
  [{ min_price: { before_taxes: 50, after_taxes: 120 } }, 'minimum_price', 120_00],
  [{ max_price: { before_taxes: 50 } }, 'maximum_price', 59_00],
  [{ max_price: { excl_vat: 100, incl_vat: 110 } }, 'maximum_price', 110_00],
])('%j adds a line', (limit, code, totalPaise) => {
  const bill = chargeBill(tariffOf([element('ENERGY', 20)], limit), fiveKwh, IST_ZONE);
  expect(bill).toMatchObject({ totalPaise, lines: [{ code: 'energy' }, { code }] });
});

test('a driver pays the start fee once, and nothing for the hold', () => {
  const tariff = tariffOf([
    element('FLAT', 99, { booking: 'BOOKING_CANCELLATION_FEES' }),
    element('FLAT', 30, { booking: 'BOOKING' }),
    element('TIME', 60, { reservation: 'RESERVATION' }),
    element('FLAT', 10),
  ]);
  const usage = usageOf(noon, { reservedSeconds: 300 }, charging(10, 5), charging(10, 5));
  expect(net(tariff, usage)).toBe(10_00);
  expect(networkCost(tariff, usage, IST_ZONE).beforeTax).toBe('45');
});
