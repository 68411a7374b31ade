import { describe, expect, test } from 'vitest';
import { readPastedPrices } from '.';
import { getNextRevisionAt, parsePrice, productsByKind } from '../office';

const stations = [
  { id: 'a', name: 'Palash Fuels Residency Road', city: 'Bengaluru' },
  { id: 'b', name: 'Palash Petrol Pump, Baner', city: 'Pune' },
  { id: 'c', name: 'Palash Fuels MG Road', city: 'Pune' },
  { id: 'd', name: 'Palash Fuels MG Road', city: 'Kochi' },
];

function readPaste(text: string, target = {}) {
  const { entries, problems } = readPastedPrices(text, {
    stations,
    products: productsByKind.fuel,
    ...target,
  });
  return { prices: entries.map((entry) => Object.values(entry).join(' ')).sort(), problems };
}

test.each([
  ['tabs', 'Station\tPetrol\tCNG\nPalash Fuels Residency Road\t102.86\t80\n'],
  [
    'a heading, empty rows and CRLF',
    'Petrol prices\t\t\r\n\t\t\r\nNo\tOutlet\tCNG\tMS\r\n\r\n1\tRESIDENCY ROAD\t80\t102.86\r\n',
  ],
  ['semicolons and decimal commas', 'Petrol pump;Petrol (₹/L);CNG\nResidency Road;102,86;80,00'],
  [
    'quoted CSV with a byte-order mark',
    '\uFEFFName,Diesel,Petrol,CNG\n"Residency Road",90,"Rs. 102.86/L",₹८०',
  ],
  ['old and new columns', 'Station\tOld petrol\tNew petrol\tCNG\nResidency Road\t100\t102.86\t80'],
  [
    'merged titles',
    'Station\tPetrol\t\tCNG\t\n\tOld\tNew\tOld\tNew\nResidency Road\t100\t102.86\t79\t80',
  ],
  ['a premium grade', 'Station\tPetrol\tPremium petrol\tCNG\nResidency Road\t102.86\t110\t80'],
  [
    'a row for each fuel',
    'Station\tFuel\tPrice\nResidency Road\tPetrol\t102.86\nResidency Road\tCNG\t80',
  ],
  ['empty and zero cells', 'Station\tPetrol\tCNG\nResidency Road\t102.86\t80\nBaner\t-\t0'],
])('reads a table with %s', (_description, text) => {
  expect(readPaste(text)).toEqual({ prices: ['a cng 8000', 'a petrol 10286'], problems: [] });
});

test('tells stations of one name apart by their city', () => {
  expect(readPaste('Station\tCity\tPetrol\nPalash Fuels MG Road\tKochi\t105').prices).toEqual([
    'd petrol 10500',
  ]);
});

test('reads pack prices under the titles that the grid shows', () => {
  const text = 'Station\tLFP 48 V, 2 kWh\nBaner\t1,250';
  expect(readPaste(text, { products: productsByKind.swap }).prices).toEqual([
    'b lfp-48v-2kwh 125000',
  ]);
});

test.each([
  ['unknown_station', 2, 'Hosur', 'Station\tPetrol\nHosur\t101'],
  ['ambiguous_station', 2, 'MG Road', 'Station\tPetrol\nMG Road\t101'],
  ['bad_price', 2, '#N/A', 'Station\tPetrol\nResidency Road\t#N/A'],
  ['bad_price', 2, '1O2', 'Station\tPetrol\nResidency Road\t1O2'],
  [
    'conflicting_prices',
    3,
    'Residency Road',
    'Station\tPetrol\nResidency Road\t101\nResidency Road\t102',
  ],
])('reports %s and still reads the other rows', (code, row, value, text) => {
  expect(readPaste(`${text}\nBaner\t104`)).toEqual({
    prices: ['b petrol 10400'],
    problems: [{ code, row, value }],
  });
});

test.each([
  ['no_header', 'Residency Road\t102.86\t80'],
  ['ambiguous_columns', 'Station\tPetrol 8 Jan\tPetrol 9 Jan\nBaner\t101\t102'],
  ['extra_cells', 'Station,Petrol,CNG\nBaner,102,86,80'],
  ['no_stations', 'Station\tPetrol\nHosur\t101'],
  ['too_large', '1\t'.repeat(200_000)],
])('reads no price from a paste with the problem %s', (code, text) => {
  expect(readPaste(text)).toMatchObject({ prices: [], problems: [{ code }] });
});

describe('a block of prices', () => {
  const anchor = { stationIds: ['b', 'c', 'd'], products: ['petrol', 'cng'] };

  test('fills from the focused cell, and an empty row skips its station', () => {
    expect(readPaste('101\t81\n\n103\n', { anchor }).prices).toEqual([
      'b cng 8100',
      'b petrol 10100',
      'd petrol 10300',
    ]);
  });

  test.each([
    ['outside_grid', '101\t81\t85'],
    ['no_stations', 'Petrol\n101\n102'],
  ])('is rejected whole with %s', (code, text) => {
    expect(readPaste(text, { anchor })).toMatchObject({ prices: [], problems: [{ code }] });
  });
});

test.each([
  ['102.85999999999999', 102_86],
  ["'102.86", 102_86],
  ['1,250.50', 1250_50],
  ['102.865', null],
  ['-102', null],
])('parses the price %s as %s paise', (text, expectedPaise) => {
  expect(parsePrice(text)).toBe(expectedPaise);
});

test.each([
  ['2030-01-07T05:59', '2030-01-07T06:00'],
  ['2030-01-07T06:00', '2030-01-08T06:00'],
])('at %s in India, the next revision is at %s', (now, expected) => {
  expect(getNextRevisionAt(Date.parse(`${now}+05:30`))).toBe(Date.parse(`${expected}+05:30`));
});
