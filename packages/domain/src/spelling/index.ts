import SearchableMap from 'minisearch/SearchableMap';
import { toAsciiDigits } from '../input/text';
import { searchPolicy } from '../policy/search';

/** How a typed word fits a known one: it sounds the same, begins it, or is one or two slips off. */
export type Fit = 'same' | 'start' | 'slip' | 'slips';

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

function withNeighboursSwapped(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** Numbers are typed on purpose: Sector 62 is no slip for Sector 63. */
function slipsAllowed(word: string): number {
  const { one, two } = searchPolicy.slipsFrom;
  return /\d/.test(word) ? 0 : Number(word.length >= one) + Number(word.length >= two);
}

/** A set of sounds, in which a typed word finds those that it may stand for. */
export class Vocabulary {
  private readonly sounds = new SearchableMap<true>();

  add(sounds: Iterable<string>): this {
    for (const sound of sounds) this.sounds.set(sound, true);
    return this;
  }

  near(word: string): Map<string, Fit> {
    const sound = soundOf(word);
    const slips = slipsAllowed(word);
    // From the worst fit to the best, so that a better one overwrites.
    const fits = new Map<string, Fit>();
    if (slips > 0) {
      for (const [known, [, edits]] of this.sounds.fuzzyGet(sound, slips)) {
        fits.set(known, edits > 1 ? 'slips' : 'slip');
      }
      for (const swapped of withNeighboursSwapped(word).map(soundOf)) {
        if (this.sounds.has(swapped)) fits.set(swapped, 'slip');
      }
    }
    // "Gre" may be on its way to "Green", whose sound begins "gri".
    for (const start of new Set([sound, soundOf(word.replace(/[eo]$/, '$&$&'))])) {
      for (const known of this.sounds.atPrefix(start).keys()) fits.set(known, 'start');
    }
    if (this.sounds.has(sound)) fits.set(sound, 'same');
    return fits;
  }
}
