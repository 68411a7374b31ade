import { compactText } from './text';

const STATE_CODE = /^(0[1-9]|[12]\d|3[0-8]|97|99)/;

/** The twelve characters between the state code and the check character. */
const HOLDER_PATTERNS = [
  // A PAN, or the TAN of a government department or tax deductor; then a serial and a type.
  /^[A-Z]{4}[A-Z\d]\d{4}[A-Z][A-Z\d][1-9A-Z]$/,
  // A year, country and serial; then UN or ON (a UIN), NR (non-resident) or OS (online services).
  /^\d{2}[A-Z]{3}\d{5}(UN|ON|NR|OS)$/,
];

const BASE = 36;

/** Luhn's check in base 36. */
function hasRightChecksum(gstin: string): boolean {
  const sum = [...gstin].reduce((soFar, character, i) => {
    const weighted = parseInt(character, BASE) * (i % 2 === 0 ? 1 : 2);
    return soFar + Math.floor(weighted / BASE) + (weighted % BASE);
  }, 0);
  return sum % BASE === 0;
}

/** A GSTIN in capitals, or null where its shape or check character is wrong. */
export function parseGstin(text: string): string | null {
  const gstin = compactText(text);
  const hasKnownShape =
    STATE_CODE.test(gstin) && HOLDER_PATTERNS.some((pattern) => pattern.test(gstin.slice(2, -1)));
  return hasKnownShape && hasRightChecksum(gstin) ? gstin : null;
}

/** The two digits that name the state of registration, such as 29 for Karnataka. */
export function gstinStateCode(gstin: string): string {
  return gstin.slice(0, 2);
}
