import { searchPolicy } from '../policy/search';
import { typedWords, type Fit } from '../spelling';
import { buildGazetteer, lettersOf, type Place, type Spelling } from './gazetteer';

export type { Place };

export interface FoundPlace extends Place {
  /** The old or Indian-script name that the text matched. */
  foundAs?: string;
}

/** A worse fit comes first only where its town is this many times larger. */
const HANDICAP: Record<Fit, number> = { same: 1, start: 5, slip: 250, slips: 15_000 };
const LATER_WORD_HANDICAP = 50;
/** GeoNames gives some towns no population. */
const FEWEST_PEOPLE = 1000;

type Match = Spelling & { exact: boolean; weight: number };

let gazetteer: ReturnType<typeof buildGazetteer> | undefined;

function matchesOf(words: string[]): Match[] {
  const typed = words.length > 1 ? lettersOf(words) : words.join('');
  if (typed.length < searchPolicy.shortestText) return [];
  const { bySound, vocabulary } = (gazetteer ??= buildGazetteer());
  return [...vocabulary.near(typed)]
    .flatMap(([sound, fit]) =>
      (bySound.get(sound) ?? []).map((spelling) => ({
        ...spelling,
        exact: spelling.whole && spelling.letters === typed,
        weight:
          Math.max(spelling.people, FEWEST_PEOPLE) /
          (HANDICAP[fit] * (spelling.whole ? 1 : LATER_WORD_HANDICAP)),
      })),
    )
    .sort((a, b) => Number(b.exact) - Number(a.exact) || b.weight - a.weight);
}

/** For "Aurangabad, Bihar". */
function matchesInState(words: string[]): Match[] {
  return words.flatMap((_, split) => {
    const state = matchesOf(words.slice(split)).find(({ place }) => place.name === place.state);
    return matchesOf(words.slice(0, split)).filter(
      ({ place }) => place.state === state?.place.name,
    );
  });
}

/** Towns and states, exact names first and then the larger ones. The first call builds an index. */
export function searchPlaces(text: string): FoundPlace[] {
  const words = typedWords(text.replace(/[ ,]india *$/i, ''));
  const plain = matchesOf(words);
  const inState = plain[0]?.exact ? [] : matchesInState(words);
  const found = new Map<Place, FoundPlace>();
  for (const { place, name } of [...inState.filter(({ exact }) => exact), ...plain, ...inState]) {
    if (found.size === searchPolicy.mostPlaces) break;
    if (!found.has(place))
      found.set(place, { ...place, ...(name !== place.name && { foundAs: name }) });
  }
  return [...found.values()];
}
