import { toAsciiDigits } from '../input/text';
import { searchPolicy } from '../policy/search';

/** Accents, nuktas, joiners and apostrophes, which people type or leave out at will. */
const OPTIONAL_MARKS = /[\u0300-\u036F\u093C\u09BC]|\u200C|\u200D|['’]/g;

/** In Devanagari, a nasal before a consonant may be written as an anusvara: इन्दौर is इंदौर. */
const ANUSVARA_EQUIVALENTS = /[ङञणनम]\u094D(?=[क-भ])|\u0901/g;
const ANUSVARA = '\u0902';

export function wordsOf(text: string): string[] {
  const plain = toAsciiDigits(text).normalize('NFKD').replace(OPTIONAL_MARKS, '').toLowerCase();
  return plain.match(/[\p{L}\p{M}\d]+/gu) ?? [];
}

export function typedWords(text: string): string[] {
  return wordsOf(text.slice(0, searchPolicy.longestText)).slice(0, searchPolicy.mostWords);
}

/** One spelling for the ways in which a name is put into English letters: Shree, Shri and Sri. */
export function soundOf(word: string): string {
  return word
    .replace(ANUSVARA_EQUIVALENTS, ANUSVARA)
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/([bdgjkst])h/g, '$1')
    .replace(/([a-z])\1+/g, '$1');
}
