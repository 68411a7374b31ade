export { getPronunciation } from './pronunciation';
export { getReaderSpelling } from './reader-spelling';
export { getIndicScript } from './transliterate';
export { MATCH_COST, Vocabulary } from './vocabulary';
export { soundOf, typedWords, wordsOf } from './words';
