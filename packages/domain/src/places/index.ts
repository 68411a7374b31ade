import { searchPolicy } from '../policy/search';
import { getIndicScript, getReaderSpelling, MATCH_COST, typedWords } from '../spelling';
import { lettersOf, type Gazetteer, type Place, type Spelling } from './gazetteer';

export { buildGazetteer, type TownList } from './gazetteer';

export interface FoundPlace extends Place {
  /** See `MATCH_COST`. */
  cost: number;
  /** The name as the reader knows it, where that is not `name`: an old one, or in their script. */
  foundAs?: string;
}

/** A match that is one typo worse comes first only if its town is this many times larger. */
const POPULATION_RATIO_PER_TYPO = 250;
const LATER_WORD_COST = 0.7;
/** GeoNames gives some towns no population. */
const MIN_POPULATION = 1000;
/** "India", "district" or "city" after a name. */
const ADMINISTRATIVE_SUFFIX =
  /[ ,](india|district|city|भारत|शहर|तालुका|ज़?िला|जिल्हा|জেলা|மாவட்டம்|జిల్లా|ಜಿಲ್ಲೆ) *$/i;

type Match = Spelling & { isExact: boolean; cost: number; weight: number };

function findMatches({ bySound, vocabulary }: Gazetteer, words: string[]): Match[] {
  const typed = words.length > 1 ? lettersOf(words) : words.join('');
  if (typed.length < searchPolicy.shortestText) return [];
  return [...vocabulary.findMatches(typed)]
    .flatMap(([sound, soundCost]) =>
      (bySound.get(sound) ?? []).map((spelling) => {
        const cost = soundCost + (spelling.whole ? 0 : LATER_WORD_COST);
        return {
          ...spelling,
          isExact: spelling.whole && spelling.letters === typed,
          cost,
          weight: Math.max(spelling.people, MIN_POPULATION) / POPULATION_RATIO_PER_TYPO ** cost,
        };
      }),
    )
    .sort((a, b) => Number(b.isExact) - Number(a.isExact) || b.weight - a.weight);
}

/** For "Aurangabad, Bihar". */
function findMatchesInState(gazetteer: Gazetteer, words: string[]): Match[] {
  return words.flatMap((_, splitIndex) => {
    if (splitIndex === 0) return [];
    const state = findMatches(gazetteer, words.slice(splitIndex)).find(
      ({ place, cost }) => place.name === place.state && cost <= MATCH_COST.twoTypos,
    );
    if (!state) return [];
    return findMatches(gazetteer, words.slice(0, splitIndex)).filter(
      ({ place }) => place.state === state.place.name,
    );
  });
}

function getReaderName({ name, allNames, cost }: Match, text: string, bestCost: number): string {
  const script = getIndicScript(text);
  const inScript = [name, ...allNames].find((known) => getIndicScript(known) === script);
  return inScript ?? getReaderSpelling(text, { name, cost }, bestCost) ?? allNames[0] ?? name;
}

/** Towns and states, exact names first and then the larger ones. */
export function searchPlaces(gazetteer: Gazetteer, text: string): FoundPlace[] {
  const query = text.replace(ADMINISTRATIVE_SUFFIX, '');
  const words = typedWords(query);
  const plain = findMatches(gazetteer, words);
  const inState = plain[0]?.isExact ? [] : findMatchesInState(gazetteer, words);
  const preferred = inState.filter(({ cost }) => cost < (plain[0]?.cost ?? Infinity));
  const bestCost = Math.min(...plain.map(({ cost }) => cost));
  const found = new Map<Place, FoundPlace>();
  for (const match of [...preferred, ...plain, ...inState]) {
    if (found.size === searchPolicy.mostPlaces) break;
    const { place, cost } = match;
    if (found.has(place)) continue;
    const foundAs = getReaderName(match, query, bestCost);
    found.set(place, { ...place, cost, ...(foundAs !== place.name && { foundAs }) });
  }
  return [...found.values()];
}
