import { distance } from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { searchPolicy } from '../policy/search';
import { getPronunciation, listPronunciations, type Pronunciation } from './pronunciation';
import { getIndicScript } from './transliterate';
import { soundOf } from './words';

/** How far a typed word is from a known one, where one typo costs 1. */
export const MATCH_COST = { exact: 0, prefix: 0.3, guess: 0.6, typo: 1, twoTypos: 1.75 };

/** The cost of one edit at each level. A wrong consonant is an edit at all three. */
const EDIT_COST = { full: 0.1, broad: 0.2, key: 0.6 };
/** An exact match in the same script ranks above any match by pronunciation. */
const TRANSLITERATION_COST = 0.05;
const MAX_COST_PER_LETTER = 0.24;
const MIN_KEY_LENGTH_FOR_EDIT = 3;

type Matches = Map<string, number>;

function addMatch(matches: Matches, sound: string, cost: number): void {
  if (cost < (matches.get(sound) ?? Infinity)) matches.set(sound, cost);
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Numbers are typed on purpose: Sector 62 is not a typo for Sector 63. */
function getMaxTypoCount(word: string): number {
  const { one, two } = searchPolicy.slipsFrom;
  return /\d/.test(word) ? 0 : Number(word.length >= one) + Number(word.length >= two);
}

function calculatePronunciationCost(typed: Pronunciation, known: Pronunciation, keyEdits: number) {
  return (
    TRANSLITERATION_COST +
    EDIT_COST.key * keyEdits +
    EDIT_COST.broad * distance(typed.broad, known.broad) +
    EDIT_COST.full * distance(typed.full, known.full)
  );
}

/** A set of sounds, in which a typed word of any script finds those that it may stand for. */
export class Vocabulary {
  private readonly sounds = new SearchableMap<true>();
  private readonly byKey = new SearchableMap<(Pronunciation & { sound: string })[]>();
  /** Sounds join `byKey` at the next query in an Indian script, so Latin queries never pay for it. */
  private readonly unindexed: string[] = [];

  add(sounds: Iterable<string>): this {
    for (const sound of sounds) {
      if (this.sounds.has(sound)) continue;
      this.sounds.set(sound, true);
      this.unindexed.push(sound);
    }
    return this;
  }

  /** The known sounds that `word` may stand for, each with its cost. */
  findMatches(word: string): Matches {
    const matches: Matches = new Map();
    this.addSpellingMatches(word, matches);
    if (getIndicScript(word) === null) this.addTypoMatches(word, matches);
    else this.addPronunciationMatches(word, matches);
    return matches;
  }

  private addSpellingMatches(word: string, matches: Matches): void {
    const sound = soundOf(word);
    if (this.sounds.has(sound)) addMatch(matches, sound, MATCH_COST.exact);
    // "Gre" may be on its way to "Green", whose sound begins "gri".
    for (const prefix of new Set([sound, soundOf(word.replace(/[eo]$/, '$&$&'))])) {
      for (const known of this.sounds.atPrefix(prefix).keys()) {
        addMatch(matches, known, MATCH_COST.prefix);
      }
    }
  }

  private addTypoMatches(word: string, matches: Matches): void {
    const maxTypoCount = getMaxTypoCount(word);
    if (maxTypoCount === 0) return;
    for (const [known, [, edits]] of this.sounds.fuzzyGet(soundOf(word), maxTypoCount)) {
      addMatch(matches, known, edits > 1 ? MATCH_COST.twoTypos : MATCH_COST.typo);
    }
    for (const transposed of listTranspositions(word).map(soundOf)) {
      if (this.sounds.has(transposed)) addMatch(matches, transposed, MATCH_COST.typo);
    }
  }

  private addPronunciationMatches(word: string, matches: Matches): void {
    for (const sound of this.unindexed.splice(0)) {
      for (const pronunciation of listPronunciations(sound)) {
        this.byKey.fetch(pronunciation.key, () => []).push({ ...pronunciation, sound });
      }
    }
    const typed = getPronunciation(word);
    const maxKeyEdits = typed.key.length >= MIN_KEY_LENGTH_FOR_EDIT ? 1 : 0;
    const maxCost = MAX_COST_PER_LETTER * typed.full.length;
    for (const [candidates, keyEdits] of this.byKey.fuzzyGet(typed.key, maxKeyEdits).values()) {
      for (const known of candidates) {
        const cost = calculatePronunciationCost(typed, known, keyEdits);
        if (cost <= maxCost) addMatch(matches, known.sound, cost);
      }
    }
    if (typed.key.length < searchPolicy.shortestText) return;
    for (const known of [...this.byKey.atPrefix(typed.key).values()].flat()) {
      if (known.full.startsWith(typed.full)) addMatch(matches, known.sound, MATCH_COST.guess);
    }
  }
}
