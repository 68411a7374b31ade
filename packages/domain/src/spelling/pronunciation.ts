import { transliterateWord } from './transliterate';
import { soundOf } from './words';

/** A word of any script in Latin letters, at three levels of detail. */
export interface Pronunciation {
  full: string;
  /** Without the distinctions that some script lacks: Tamil has one letter for k and g. */
  broad: string;
  /** The consonants of `broad`, after an `a` if it starts with a vowel. Words are indexed by it. */
  key: string;
}

type Rewrites = [pattern: RegExp, replacement: string][];

/** English spellings. Afterwards, `c` stands only for the sound of "ch". */
const ENGLISH_SPELLINGS: Rewrites = [
  [/tion/g, 'san'],
  [/garh/g, 'gad'],
  [/ov(?![aeiou])/g, 'au'],
  [/(?<=[iu])gt/g, 't'],
  [/c(?=[eiy])/g, 's'],
  [/ck|c(?!c?h)|q/g, 'k'],
  [/c+h+/g, 'c'],
  [/x/g, 'ks'],
  [/ph|f/g, 'p'],
  [/zh/g, 'l'],
  [/(?<=[nr])h|(?<=[aeiou])h$/g, ''],
  [/(?<=[^aeiou])y$/g, 'i'],
  [/ore$/g, 'ur'],
  [/n(?=[pb])/g, 'm'],
];

const SCRIPT_DIFFERENCES: Rewrites = [
  [/g/g, 'k'],
  [/[cjz]/g, 's'],
  [/d/g, 't'],
  [/[bv]/g, 'p'],
  [/m/g, 'n'],
  [/h/g, ''],
  [/[ey]/g, 'i'],
  [/o/g, 'u'],
  [/(.)\1+/g, '$1'],
  // Indian scripts do not show where the inherent vowel is silent.
  [/(?!^)a/g, ''],
];

function applyRewrites(text: string, rewrites: Rewrites): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** `word` is a result of `wordsOf`. */
export function getPronunciation(word: string): Pronunciation {
  const full = applyRewrites(soundOf(transliterateWord(word)), ENGLISH_SPELLINGS);
  const broad = applyRewrites(full, SCRIPT_DIFFERENCES);
  return { full, broad, key: broad.replace(/[aiu]+/g, (_, index) => (index === 0 ? 'a' : '')) };
}

const LETTER_NAMES =
  'e bi si di i eph ji ech ai je ke el em en o pi kyu ar es ti yu vi dablyu eks vai jed'.split(' ');
const POSSIBLE_INITIALS = /^[a-z]{1,4}$/;

/** Indian scripts write initials by their letters' names: IGL is आईजीएल. */
export function listPronunciations(word: string): Pronunciation[] {
  if (!POSSIBLE_INITIALS.test(word)) return [getPronunciation(word)];
  const letterNames = [...word].map((letter) => LETTER_NAMES[parseInt(letter, 36) - 10]);
  return [word, letterNames.join('')].map(getPronunciation);
}
