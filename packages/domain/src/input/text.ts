/** Longer than any number, code or name. Anything past it is refused unread. */
export const MAX_TYPED_LENGTH = 500;

/** The digits of the Indian scripts and of Urdu. In each, zero is at a code ending in 6 or 0. */
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const URDU_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function toAsciiDigits(text: string): string {
  return text
    .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(URDU_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Plain digits, spaces and hyphens, without the invisible marks that come with pasted text. */
export function plainText(text: string): string {
  if (text.length > MAX_TYPED_LENGTH) return '';
  return (
    toAsciiDigits(text)
      // Only full-width forms are folded: over the whole text, NFKC would turn 5² into 52.
      .replace(/[\uFF01-\uFF5E]/g, (wide) => wide.normalize('NFKC'))
      .replace(/\p{Cf}/gu, '')
      .replace(/[\p{Pd}−]/gu, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** In capitals, without the separators that people put between groups. */
export function compactText(text: string): string {
  return plainText(text).replace(/[ .-]/g, '').toUpperCase();
}
