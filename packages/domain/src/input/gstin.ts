import { compactText } from './text';

/** State, PAN, the holder's registration in that state, one more letter and a check character. */
const GSTIN = /^(0[1-9]|[12]\d|3[0-8]|97|99)[A-Z]{5}\d{4}[A-Z][1-9A-Z][A-Z][0-9A-Z]$/;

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
  return GSTIN.test(gstin) && hasRightChecksum(gstin) ? gstin : null;
}

/** The two digits that name the state of registration, such as 29 for Karnataka. */
export function gstinStateCode(gstin: string): string {
  return gstin.slice(0, 2);
}
