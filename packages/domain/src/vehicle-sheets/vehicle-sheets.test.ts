import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../errors';
import { fleetVehicleSchema, type FleetMember } from '../fleets';
import { parseVehicleSheet } from '.';

const ravi: FleetMember = {
  id: 'ravi',
  name: 'Ravi Kumar',
  phone: '+919876543210',
  role: 'driver',
  status: 'invited',
  limits: {},
};
const HEADER = 'Plate,Model,Fuel,Tank,Driver';
const SHEET = `${HEADER}\nKA01EV0001,Tata Tigor EV,Electric,,9876543210\nKA01CN0002,Dzire,CNG,9.5,`;

const parseSheet = (text: string) =>
  parseVehicleSheet(text, { members: [ravi], plates: ['KA01AB1234'] });

test('reads each row, and completes a known model from its preset', () => {
  expect(parseSheet(SHEET).vehicles).toMatchObject([
    { plate: 'KA01EV0001', kind: 'ev', batteryKwh: 26, memberId: 'ravi' },
    { plate: 'KA01CN0002', kind: 'cng', tankCapacity: 9.5, memberId: null },
  ]);
});

test.each([
  ['pasted cells', SHEET.replaceAll(',', '\t')],
  ['semicolons and a decimal comma', SHEET.replaceAll(',', ';').replace('9.5', '9,5')],
  ['a byte-order mark and CRLF', `\uFEFF${SHEET.replaceAll('\n', '\r\n')}\r\n`],
  ['a title and empty rows', `Number plates, January\n\n${SHEET.replace('\n', '\n,,,,\n')}`],
  ['a row of totals', `${SHEET}\nTotal,,,9.5,`],
  ['a repeated header', SHEET.replace('\nKA01CN', `\n${HEADER}\nKA01CN`)],
  [
    'other headings',
    SHEET.replace(HEADER, 'VEHICLE NO.,Make & model,Fuel type,Tank (kg),Driver mobile'),
  ],
  ['spaced plates and Hindi digits', SHEET.replace('KA01CN0002', 'ka ०१ cn-0002')],
  [
    "a unit and a driver's name",
    SHEET.replace('9.5', '9.5 kg').replace('9876543210', 'ravi kumar'),
  ],
  ['the fuel as on the registration', SHEET.replace(',CNG', ',PETROL/CNG')],
  ['placeholders in empty cells', SHEET.replace(',,', ',N/A,') + 'All'],
])('%s give the same vehicles', (_name, text) => {
  expect(parseSheet(text)).toEqual(parseSheet(SHEET));
});

test.each([
  ['bad_plate', ',Dzire,CNG,,', ''],
  ['repeated_plate', 'KA 01 AB 1234,Dzire,CNG,,', 'KA01AB1234'],
  ['bad_fuel', 'KA02A1,Innova,Diesel,,', 'Diesel'],
  ['bad_fuel', 'KA02A1,Nexon,,,', ''],
  ['bad_capacity', 'KA02A1,Dzire,CNG,ten,', 'ten'],
  ['unknown_driver', 'KA02A1,Dzire,CNG,,9.88E+09', '9.88E+09'],
  ['extra_cells', 'KA02A1,Dzire,CNG,9,5,Ravi Kumar', 'KA02A1'],
])('names the row with %s: %s', (problem, row, value) => {
  const { vehicles, rejectedRows } = parseSheet(`${SHEET}\n\n${row}`);
  expect(rejectedRows).toEqual([{ rowNumber: 5, problem, value }]);
  expect(vehicles).toHaveLength(2);
});

test.each([
  ['fleet_sheet_no_header', 'KA01EV0001,Tata Tigor EV'],
  ['fleet_sheet_not_text', 'PK\u0003\u0004\0'],
  ['fleet_sheet_open_quote', `${HEADER}\nKA02A1,"Dzire,CNG\nKA02A2,Dzire,CNG`],
  ['fleet_sheet_too_large', HEADER + '\nKA02A1,Dzire,CNG'.repeat(1001)],
])('refuses a whole sheet with %s', (code, text) => {
  expect(() => parseSheet(text)).toThrow(code);
});

test('the server accepts every vehicle that the preview accepts', () => {
  const cell = fc.oneof(fc.string(), fc.constantFrom('KA02A1', 'EV', 'CNG', 'Nexon EV', '12', ''));
  const row = fc.array(cell, { maxLength: 5 }).map((cells) => cells.join('\t'));
  const property = fc.property(fc.array(row), (rows) => {
    try {
      const { vehicles } = parseSheet(['Plate\tFuel\tName\tBattery\tTank', ...rows].join('\n'));
      return vehicles.every((vehicle) => fleetVehicleSchema.safeParse(vehicle).success);
    } catch (error) {
      return error instanceof Refusal;
    }
  });
  expect(fc.check(property, { seed: 1, numRuns: 300 }).counterexample).toBeNull();
});
