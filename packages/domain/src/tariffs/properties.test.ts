import { toPaise } from '@urjapath/domain/money';
import {
  affordableEnergyWh,
  chargeBill,
  estimateBill,
  networkCost,
  readTariff,
  simpleTariff,
} from '@urjapath/domain/tariffs';
import { IST_ZONE, MINUTE } from '@urjapath/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { element, idling, monday, tariffOf, usageOf } from '../../../../test/support/tariffs';

fc.configureGlobal({ seed: 4, numRuns: 300 });

const positive = (max: number) => fc.integer({ min: 1, max });
const instants = fc.nat(7 * 1440).map((minutes) => monday('00:00') + minutes * MINUTE);
const clockTimes = fc.nat(23).map((hour) => `${hour}:30`);
const restrictions = fc.oneof(
  fc.constant({}),
  fc.constant({ day_of_week: ['MONDAY', 'THURSDAY', 'SUNDAY'] }),
  fc.record({ start_time: clockTimes, end_time: clockTimes }),
  fc.record({ min_kwh: fc.nat(30), max_duration: fc.nat(7200) }),
);
const elements = fc
  .tuple(
    fc.constantFrom('ENERGY', 'TIME', 'PARKING_TIME', 'FLAT'),
    fc.nat(50_000).map((price) => price / 1000),
    restrictions,
    fc.constantFrom(0, 1, 60, 500),
  )
  .map((parts) => element(...parts));
const tariffs = fc
  .tuple(fc.array(elements, { minLength: 1 }), fc.constantFrom('YES', 'NO'))
  .map(([list, tax_included]) => tariffOf(list, { tax_included }));
const untidyUsages = fc.record({
  startAt: instants,
  endAt: instants,
  energyWh: fc.nat(90_000),
  periods: fc.array(
    fc.record({
      startAt: instants,
      energyWh: fc.nat(30_000),
      chargingSeconds: fc.nat(3600),
      idleSeconds: fc.nat(3600),
    }),
  ),
});

test('a tariff survives being stored as JSON', () => {
  fc.assert(
    fc.property(tariffs, (tariff) => {
      expect(JSON.parse(JSON.stringify(tariff))).toStrictEqual(tariff);
    }),
  );
});

test('a steady charge costs the same in one period as minute by minute', () => {
  fc.assert(
    fc.property(
      tariffs,
      instants,
      positive(180),
      positive(30),
      (tariff, startAt, minutes, whPerSecond) => {
        const part = (seconds: number) => ({
          chargingSeconds: seconds,
          energyWh: seconds * whPerSecond,
        });
        const bill = (parts: object[]) =>
          chargeBill(tariff, usageOf(startAt, ...parts, idling(20)), IST_ZONE);
        expect(bill(Array(minutes).fill(part(60)))).toEqual(bill([part(minutes * 60)]));
      },
    ),
  );
});

test('the total energy is billed exactly once, whatever the periods say', () => {
  fc.assert(
    fc.property(untidyUsages, (usage) => {
      expect(chargeBill(simpleTariff('a', 20), usage, IST_ZONE).netPaise).toBe(usage.energyWh * 2);
    }),
  );
});

test('the bill is the exact cost, rounded once', () => {
  fc.assert(
    fc.property(tariffs, untidyUsages, (tariff, usage) => {
      const exact = networkCost(tariff, usage, IST_ZONE).beforeTax;
      expect(chargeBill(tariff, usage, IST_ZONE).netPaise).toBe(toPaise(exact));
    }),
  );
});

test('the affordable energy fits the money, and one more Wh does not', () => {
  fc.assert(
    fc.property(
      tariffs,
      instants,
      positive(150),
      positive(5000_00),
      (tariff, startAt, powerKw, paise) => {
        const cost = (energyWh: number) =>
          estimateBill(tariff, { startAt, powerKw, energyWh }, IST_ZONE).totalPaise;
        const most = affordableEnergyWh(tariff, paise, { startAt, powerKw }, IST_ZONE);
        if (most !== 0) expect(cost(most ?? 1_000_000)).toBeLessThanOrEqual(paise);
        if (most !== null) expect(cost(most + 1)).toBeGreaterThan(paise);
      },
    ),
  );
});

test('any value in any field is refused with a reason or priced in whole paise', () => {
  const fields = fc.constantFrom(
    'elements',
    'min_price',
    'end_date_time',
    'start_time',
    'end_date',
    'max_kwh',
    'price',
    'step_size',
    'vat',
  );
  fc.assert(
    fc.property(fields, fc.jsonValue(), untidyUsages, (field, value, usage) => {
      const odd = { [field]: value };
      const price_components = [{ type: 'ENERGY', price: 20, ...odd }];
      const read = readTariff({
        id: 1,
        currency: 'INR',
        elements: [{ price_components, restrictions: odd }],
        ...odd,
      });
      if ('reason' in read) expect(read.reason).toContain(field);
      else expect(chargeBill(read.tariff, usage, IST_ZONE).totalPaise).toSatisfy(Number.isInteger);
    }),
    { numRuns: 2000 },
  );
});
