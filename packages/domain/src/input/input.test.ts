import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatRupees } from '../money';
import * as input from '.';

const scripts = ['latn', 'deva', 'beng', 'tamldec', 'telu', 'knda', 'gujr', 'arabext', 'fullwide'];
const inScript = (text: string, script: string) =>
  text.replace(/\d/g, (digit) => Number(digit).toLocaleString(`en-u-nu-${script}`));

describe('phones', () => {
  test.each([
    '9123456789',
    '+919123456789',
    '919123456789',
    '00919123456789',
    '09123456789',
    '+91 91234-56789',
    '(+91) 91234 56789',
    '+91 (0) 91234 56789',
    '091234–56789',
    '\u202A+91\u00A091234\u00A056789\u202C',
    ...scripts.map((script) => inScript('+91 91234 56789', script)),
  ])('reads %s', (text) => expect(input.parsePhone(text)).toBe('+919123456789'));

  test.each([
    '',
    '5123456789',
    '912345678',
    '91234567890',
    '+9123456789',
    '+19123456789',
    '91234x56789',
  ])('refuses "%s"', (text) => expect(input.parsePhone(text)).toBeNull());

  test('shows a number in two groups', () => {
    expect(input.formatPhone('+919123456789')).toBe('+91 91234 56789');
  });
});

describe('amounts', () => {
  test.each([
    '500',
    ' 500. ',
    '500.00',
    '0500',
    'Rs. 500',
    'rs.500',
    'RS 500 /-',
    '₹500/-',
    '₹. 500',
    'INR 500',
    '₨ 500',
    '500 rupees only',
    'रु. ५००',
    '५०० रुपये',
    '৫০০ টাকা',
    'ரூ. ௫௦௦',
    '౫౦౦ రూపాయలు',
    'ರೂ ೫೦೦',
  ])('reads %s as ₹500', (text) => expect(input.parseRupees(text)).toBe(500_00));

  test.each([
    ['1,000', 1000_00],
    ['1,00,000', 100000_00],
    ['100,000', 100000_00],
    ['19.99', 1999],
    ['.5', 50],
    ['₹.50', 50],
    ['0', 0],
  ])('reads %s as %i paise', (text, paise) => expect(input.parseRupees(text)).toBe(paise));

  test.each([
    '',
    '.',
    '₹',
    '-5',
    '−5',
    '₹-5',
    '1e3',
    '1,5',
    '1,50',
    '0,500',
    '1,0000',
    '1.234',
    '1.000',
    '1.2.3',
    '5 00',
    '$5',
    '0x10',
    '5²',
    '½',
    'Infinity',
    '9'.repeat(20),
  ])('refuses "%s"', (text) => expect(input.parseRupees(text)).toBeNull());

  test('reads back whatever the app prints, in any script', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...scripts), (paise, script) => {
        expect(input.parseRupees(inScript(formatRupees(paise), script))).toBe(paise);
      }),
      { seed: 1 },
    );
  });

  test('reads quantities to the decimals allowed', () => {
    expect(input.parseDecimal('८.४७५')).toBe(8.475);
    expect(input.parseDecimal('8.475', 2)).toBeNull();
    expect(input.parseDecimal('8,5')).toBeNull();
  });
});

test.each([
  ['mh 12 ab 1234', 'MH12AB1234', false],
  ['DL-1C-AA-1111', 'DL1CAA1111', false],
  ['22 BH 1234 AA', '22BH1234AA', false],
  ['22bh1234a', '22BH1234A', false],
  ['KA.೦೧.೧೨೩೪', 'KA011234', false],
  ['T0124KA1234AB', 'T0124KA1234AB', true],
  ['ZZ12AB1234', 'ZZ12AB1234', true],
  ['महा १२ १२३४', 'महा121234', true],
])('the plate %s is %s (unusual: %s)', (text, plate, unusual) => {
  expect(input.parsePlate(text)).toBe(plate);
  expect(input.isUnusualPlate(plate)).toBe(unusual);
});

test.each(['', ' - ', '<b>', 'A'.repeat(81)])('"%s" is no plate and no name', (text) => {
  expect(input.parsePlate(text)).toBeNull();
  expect(input.parseName(text)).toBeNull();
});

test.each([
  'पाटील',
  'सुर्\u200Dया',
  'বন্দ্যোপাধ্যায়',
  'க. முருகன்',
  'శ్రీనివాస్\u200Cరావు',
  'ಲಕ್ಷ್ಮಿ',
  'D’Souza-Rao',
])('keeps the name %s', (name) =>
  expect(input.parseName(`\u200E  ${name}\n`)).toBe(name.normalize('NFC')),
);

test.each([
  ['012 345', '012345'],
  ['०१२३४५', '012345'],
  ['012345 is your code for 10 minutes.', '012345'],
  ['12345', null],
  ['1234567', null],
  ['123456 7', null],
  ['123456 or 654321', null],
])('the one-time code in "%s" is %s', (text, code) =>
  expect(input.parseOneTimeCode(text)).toBe(code),
);

test.each([
  ['560 001', '560001'],
  ['೫೬೦೦೦೧', '560001'],
  ['060001', null],
  ['56001', null],
])('the PIN code %s is %s', (text, code) => expect(input.parsePinCode(text)).toBe(code));

describe('GSTIN', () => {
  const gstin = '27AAPFU0939F1ZV';

  test('is read with its state', () => {
    expect(input.parseGstin(' 27 aapfu 0939f-1zv')).toBe(gstin);
    expect(input.gstinStateCode(gstin)).toBe('27');
  });

  test('is refused with any one character wrong', () => {
    const slips = [...gstin].flatMap((_, i) =>
      Array.from({ length: 36 }, (_, n) => gstin.slice(0, i) + n.toString(36) + gstin.slice(i + 1)),
    );
    expect(new Set(slips.map(input.parseGstin))).toEqual(new Set([gstin, null]));
  });
});
