import Big from 'big.js';
import { toPaise, type Paise } from '../money';
import { plainText } from './text';

/** Commas must fall as in 1,00,000 or 100,000. "1,5" could mean 1.5 or 15. */
const NUMBER = /^(\d*|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

/** A JavaScript number holds this many decimal digits exactly. */
const EXACT_DIGITS = 15;

/** A dot after a word ends an abbreviation (Rs.50). After a sign it is a decimal point (₹.50). */
const RUPEE = `(?:[₹৳௹](?:\\.(?= ))?|(?:${[
  '₨|inr|rupees?|rs|re',
  'रुपये|रुपए|रुपया|रूपये|रूपए|रु|रू',
  'টাকা|রুপি',
  'ரூபாய்|ரூ',
  'రూపాయలు|రూపాయి|రూ',
  'ರೂಪಾಯಿಗಳು|ರೂಪಾಯಿ|ರೂ',
].join('|')})[.॰]?)`;
const BEFORE_AMOUNT = new RegExp(`^${RUPEE}:? ?`, 'i');
const AFTER_AMOUNT = new RegExp(`( ?/ ?[-=])?( ?${RUPEE})?( ?/ ?[-=])?( only)?$`, 'i');

function readNumber(text: string, maxDecimals: number): Big | null {
  const [, grouped = '', decimals = ''] = NUMBER.exec(text) ?? [];
  const whole = grouped.replace(/,/g, '');
  if (whole === '' && decimals === '') return null;
  if (decimals.length > maxDecimals || whole.length + maxDecimals > EXACT_DIGITS) return null;
  return new Big(`0${whole}.${decimals}0`);
}

/** A quantity of zero or more, such as kWh or litres, or null. */
export function parseDecimal(text: string, maxDecimals = 3): number | null {
  return readNumber(plainText(text), maxDecimals)?.toNumber() ?? null;
}

/** Paise from an amount such as "Rs. 1,000" or "₹५००/-", or null. */
export function parseRupees(text: string): Paise | null {
  const bare = plainText(text).replace(BEFORE_AMOUNT, '').replace(AFTER_AMOUNT, '');
  const rupees = readNumber(bare, 2);
  return rupees && toPaise(rupees);
}
