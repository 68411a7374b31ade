import { getPronunciation } from './pronunciation';
import { getIndicScript } from './transliterate';
import { MATCH_COST } from './vocabulary';
import { typedWords } from './words';

const getKey = (text: string) => getPronunciation(typedWords(text).join('')).key;

/**
 * The typed text, if it is the whole of `name` in an Indian script. A result then leads with it,
 * because its reader may not read Latin letters. A guess is never given the reader's spelling.
 */
export function getReaderSpelling(
  text: string,
  { name, cost }: { name: string; cost: number },
  bestCost: number,
): string | undefined {
  if (getIndicScript(text) === null || cost > Math.min(bestCost, MATCH_COST.guess))
    return undefined;
  return getKey(text) === getKey(name) ? text.trim() : undefined;
}
