import { quartersOf, ROOT, type TileKey } from './grid';

/**
 * Which tiles a layer has. A leaf holds pins and a branch holds clusters. With it a reader goes
 * straight to the right depth, and never asks for an empty square.
 */
export type Outline = Map<TileKey, 'leaf' | 'branch'>;

const sorts = [undefined, 'leaf', 'branch'] as const;
const FIRST_CHARACTER = '('.charCodeAt(0);

/** One character for the root, then one per branch: its four quarters as digits in base three. */
export function encodeOutline(outline: Outline): string {
  function write(keys: TileKey[]): string {
    const code = keys.reduceRight((sum, key) => sum * 3 + sorts.indexOf(outline.get(key)), 0);
    const branches = keys.filter((key) => outline.get(key) === 'branch');
    return (
      String.fromCharCode(FIRST_CHARACTER + code) +
      branches.map((key) => write(quartersOf(key))).join('')
    );
  }
  return write([ROOT]);
}

export const EMPTY_OUTLINE = encodeOutline(new Map());

/** A layer that was never written has no outline, and so no tiles. */
export function decodeOutline(content: string | null | undefined): Outline {
  const outline: Outline = new Map();
  let next = 0;
  function read(text: string, keys: TileKey[]): void {
    const code = text.charCodeAt(next++) - FIRST_CHARACTER;
    keys.forEach((key, place) => {
      const sort = sorts[Math.floor(code / 3 ** place) % 3];
      if (sort) outline.set(key, sort);
      if (sort === 'branch') read(text, quartersOf(key));
    });
  }
  if (content) read(content, [ROOT]);
  return outline;
}

/** The leaf that holds a path, or the empty square where its leaf would be. */
export function leafOf(outline: Outline, path: TileKey): TileKey {
  let depth = 0;
  while (outline.get(path.slice(0, depth)) === 'branch') depth++;
  return path.slice(0, depth);
}
