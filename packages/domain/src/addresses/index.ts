import { brandNames } from '../brands';

const POSTCODE = /[ -]*\b\d{3} ?\d{3}\b/g;
const LABEL =
  /\b(?:vill(?:age)?|at|on|post|po|tal(?:uka?)?|teh(?:sil)?|dist(?:t|rict)?|zone)\b[ .:-]*/gi;
/** A part with one of these words describes a plot, a building or a landmark. */
const NOT_A_PLACE =
  /\b(?:no|plot|shop|flat|floor|basement|block|survey|khasra|parking|dealers?|petrol|pump|ltd|near|nr|opp|opposite|behind|beside|next|outside|inside|india)\b/i;
/** One to four words, then perhaps a number, as in "Sector 62". */
const PLACE_NAME = /^[\p{L}\p{M}.']+(?: [\p{L}\p{M}.']+){0,3}(?:[ -]\d{1,3})?$/u;
const PLAIN_WORD = /^[\p{L}\p{M}]{3,}$/u;
const STREET = /\s(?:road|rd|marg|salai|street|highway|hwy|avenue|path|bypass)\.?$/i;
const MIN_NAME_LENGTH = 4;
const MAX_FALLBACK_WORDS = 3;

const listBrandWords = (operatorName: string) =>
  brandNames(operatorName).flatMap((name) => name.toLowerCase().split(' '));

/** The parts of a station's address that name a street or a locality, in their order. */
export function listAddressNames(address: string, town: string, operatorName: string): string[] {
  const brandWords = listBrandWords(operatorName);
  return address
    .split(',')
    .map((part) => part.replace(POSTCODE, '').replace(LABEL, '').trim())
    .filter((part) => part.length >= MIN_NAME_LENGTH && PLACE_NAME.test(part))
    .filter((part) => !NOT_A_PLACE.test(part) && part.toLowerCase() !== town.toLowerCase())
    .filter((part) => !brandWords.includes(part.toLowerCase().split(' ')[0] ?? ''));
}

/** What tells an address from others in its town: its street, its locality, or its first words. */
export function findStreetName(address: string, town: string, operatorName: string): string {
  const names = listAddressNames(address, town, operatorName).filter(
    (name) => !town || !name.toLowerCase().endsWith(town.toLowerCase()),
  );
  const name = names.find((candidate) => STREET.test(candidate)) ?? names[0];
  if (name) return name;
  const excludedWords = [...listBrandWords(operatorName), town.toLowerCase()];
  const words = address
    .replace(LABEL, '')
    .split(/[\s,]+/)
    .filter((word) => PLAIN_WORD.test(word) && !NOT_A_PLACE.test(word))
    .filter((word) => !excludedWords.includes(word.toLowerCase()));
  return [...new Set(words)].slice(0, MAX_FALLBACK_WORDS).join(' ');
}
