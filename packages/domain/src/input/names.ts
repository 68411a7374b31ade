import { MAX_TYPED_LENGTH } from './text';

const MAX_NAME_LENGTH = 80;

/** Indian scripts spell with vowel marks and the two joiners, which are not letters. */
const NAME = /^\p{L}(?:[\p{L}\p{M} .,'’/()॰-]|\u200C|\u200D)*$/u;

/** A person's name in any script, with its spacing tidied, or null. One word is enough. */
export function parseName(text: string): string | null {
  if (text.length > MAX_TYPED_LENGTH) return null;
  const name = text
    .replace(/(?!\u200C|\u200D)\p{Cf}/gu, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
  return name.length <= MAX_NAME_LENGTH && NAME.test(name) ? name : null;
}
