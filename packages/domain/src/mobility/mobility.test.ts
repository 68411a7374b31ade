import { sampleHubs } from '@urjapath/dev-server/sample/hubs';
import {
  isPositionUpdateDue,
  listQuotes,
  minutesToArrive,
  mobilityBill,
  parseDeliveredWh,
} from '@urjapath/domain/mobility';
import { noFilter, pinOf, standingOf } from '@urjapath/domain/pins';
import type { Station } from '@urjapath/domain/stations';
import { pinRow, readPin } from '@urjapath/domain/tiles';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const site = sampleHubs('showcase', 0)[0]!;
const between = (min: number, max: number) => fc.integer({ min, max });
const seeded = { seed: 7, numRuns: 300 };

test('a job’s bill lies between its call-out fee and its quote', () => {
  const figures = [
    between(0, 500_00),
    between(1_00, 500_00),
    between(1000, 40_000),
    between(1, 90_000),
  ] as const;
  const holds = fc.property(...figures, (callOutPaise, unitPaise, quantity, delivered) => {
    const terms = {
      callOutPaise,
      unitPaise,
      help: { type: 'charge' as const, plugs: [], quantity },
    };
    const { totalPaise } = mobilityBill(terms, delivered);
    expect(totalPaise).toBeGreaterThanOrEqual(callOutPaise);
    expect(totalPaise).toBeLessThanOrEqual(mobilityBill(terms).totalPaise);
  });
  fc.assert(holds, seeded);
});

test('a hub that cannot serve a vehicle gives way to the next', () => {
  const preset = vehiclePresets.find(({ connectorTypes }) => connectorTypes.includes('ccs2'))!;
  const car = { ...preset, id: 'car', plate: '' };
  const order = { wanted: { type: 'charge', energyWh: 5000 }, pin: site.station } as const;
  const vanless = { ...site, hub: { ...site.hub, supportVehicles: [] } };
  expect(listQuotes([vanless, site], car, order, 0)).toMatchObject({
    quotes: [site],
    refusal: null,
  });
  expect(listQuotes([vanless], car, order, 0).refusal).toMatchObject({ code: 'help_unsuited' });
});

test('an old position promises no arrival', () => {
  const crew = { id: 'c', userId: 'c', jobId: 'j', customerId: 'd', lat: 13, lng: 77, at: 0 };
  expect(minutesToArrive(crew, { lat: 13.045, lng: 77 }, MINUTE)).toBe(20);
  expect(minutesToArrive(crew, { lat: 13.045, lng: 77 }, 4 * MINUTE)).toBeNull();
});

test.each<[Partial<Station>, string]>([
  [{ fleet: 'available' }, 'available'],
  [{ fleet: 'busy' }, 'busy'],
  [{ fleet: 'available', unseen: true }, 'unknown'],
  [{ fleet: undefined }, 'unknown'],
])('the pin of a hub with %o reads %s', (fields, status) => {
  const pin = pinOf({ station: { ...site.station, ...fields }, connectors: [], tariffs: [] }, 0);
  expect(standingOf(readPin(pinRow(pin)), noFilter, 0).status).toBe(status);
});

test.each([
  { movedMetres: 100, elapsedSeconds: 9, expected: false },
  { movedMetres: 100, elapsedSeconds: 10, expected: true },
  { movedMetres: 5, elapsedSeconds: 59, expected: false },
  { movedMetres: 5, elapsedSeconds: 60, expected: true },
])(
  'a position update after $movedMetres m and $elapsedSeconds s is due: $expected',
  ({ movedMetres, elapsedSeconds, expected }) => {
    const previous = { lat: 13, lng: 77, at: 0 };
    const next = { lat: 13 + movedMetres / 111_195, lng: 77, at: elapsedSeconds * SECOND };
    expect(isPositionUpdateDue(previous, next)).toBe(expected);
  },
);

test.each([
  [' 4.5 ', 4500],
  ['४.५', 4500],
  ['1.001', 1001],
  ['0', null],
  ['-2', null],
  ['1001', null],
  ['', null],
])('a meter reading of "%s" kWh parses to %s Wh', (text, expected) => {
  expect(parseDeliveredWh(text)).toBe(expected);
});
