import { describe, expect, test } from 'vitest';
import { fuels } from '../stations';
import {
  asTyped,
  fitOf,
  plainVehicle,
  powerTakenKw,
  takesFuel,
  takesPack,
  takesPlug,
  typedVehicle,
  vehiclePresets,
  type TypedVehicle,
  type Vehicle,
} from '.';

const car: Vehicle = {
  ...plainVehicle('Car', 'ev', 'car'),
  id: 'car',
  plate: '',
  connectorTypes: ['ccs2'],
  batteryKwh: 40,
  maxAcKw: 7.2,
};

describe('what fits', () => {
  test.each([
    ['ev', []],
    ['petrol', ['petrol']],
    ['cng', ['petrol', 'cng']],
    ['biodiesel', ['biodiesel']],
    ['h2', ['h2']],
    ['hybrid', ['petrol']],
  ] as const)('a %s vehicle takes %j', (kind, taken) => {
    expect(fuels.filter((fuel) => takesFuel({ ...car, kind }, fuel))).toEqual(taken);
  });

  test('only the listed plugs and pack fit, and only on a kind that can use them', () => {
    const both = { ...car, swapPackType: 'lfp-48v-2kwh' };
    expect([takesPlug(both, 'ccs2'), takesPlug(both, 'chademo')]).toEqual([true, false]);
    expect([takesPack(both, 'lfp-48v-2kwh'), takesPack(both, 'nmc-60v-3kwh')]).toEqual([
      true,
      false,
    ]);
    expect(fitOf({ ...both, kind: 'hybrid' })).toMatchObject({ plugs: ['ccs2'], packType: null });
    expect(fitOf({ ...both, kind: 'petrol' })).toMatchObject({ plugs: [], packType: null });
  });

  test('power is the lower of the connector’s and the vehicle’s, where that is known', () => {
    expect(powerTakenKw(car, { current: 'AC', powerKw: 22 })).toBe(7.2);
    expect(powerTakenKw(car, { current: 'AC', powerKw: 3.3 })).toBe(3.3);
    expect(powerTakenKw(car, { current: 'DC', powerKw: 60 })).toBe(60);
  });
});

describe('the form', () => {
  const read = (typed: Partial<TypedVehicle>) =>
    typedVehicle.safeParse({ ...asTyped(car), ...typed });

  test('every preset saves unchanged', () => {
    for (const preset of vehiclePresets) {
      expect(read(asTyped(preset)).data).toEqual({ ...car, ...preset });
    }
  });

  test('reads plates and figures as people type them', () => {
    expect(
      read({ label: ' गाड़ी ', plate: 'mh-12 ab 1234', batteryKwh: ' ३०.५ ' }).data,
    ).toMatchObject({
      label: 'गाड़ी',
      plate: 'MH12AB1234',
      batteryKwh: 30.5,
    });
  });

  test('a fuel vehicle keeps nothing from the hidden electric fields', () => {
    expect(read({ kind: 'cng', batteryKwh: 'lots', swapPackType: 'x' }).data).toEqual({
      ...car,
      ...plainVehicle('Car', 'cng', 'car'),
    });
  });

  test.each<Partial<TypedVehicle>>([
    { label: '  ' },
    { plate: '<b>' },
    { batteryKwh: '0' },
    { maxAcKw: '7,2' },
    { maxDcKw: '-50' },
    { kwhPerKm: '150' },
    { connectorTypes: [] },
  ])('%j is refused at its own field', (typed) => {
    expect(read(typed).error?.issues.map(({ path }) => path)).toEqual([Object.keys(typed)]);
  });
});
