import { createHash, randomInt } from 'node:crypto';

const LETTERS_AND_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const EASY_TO_READ = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Unguessable, and short enough for every payment provider's reference field. */
export function newId(): string {
  return randomText(LETTERS_AND_DIGITS, 20);
}

/** For codes that people read out. */
export function newReadableCode(length: number): string {
  return randomText(EASY_TO_READ, length);
}

/** A stable document id for any values, which it does not reveal. */
export function digest(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 40);
}

/** Spreads ids evenly over a number of documents, always in the same way. */
export function shardOf(id: string, shards: number): number {
  return parseInt(digest(id).slice(0, 8), 16) % shards;
}
