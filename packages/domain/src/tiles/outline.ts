import { splitIntoChunks } from '../groups';
import { quartersOf, ROOT, type TileKey } from './grid';

/**
 * Which tiles a layer has. A leaf holds pins and a branch holds clusters. With it a reader goes
 * straight to the right depth, and never asks for an empty square. A `partnerLeaf` is a leaf with
 * at least one station that is not merely listed.
 */
export type Outline = Map<TileKey, 'leaf' | 'partnerLeaf' | 'branch'>;

const sorts = [undefined, 'leaf', 'branch'] as const;
const digits = { none: 0, leaf: 1, partnerLeaf: 1, branch: 2 };
const FIRST_CHARACTER = '('.charCodeAt(0);
const FLAGS_PER_CHARACTER = 6;

/** In key order. */
export function listLeaves(outline: Outline): TileKey[] {
  return [...outline.keys()].filter((key) => outline.get(key) !== 'branch').sort();
}

/** One bit per leaf, set for a `partnerLeaf`. Trailing zeros are left out. */
function encodePartnerFlags(outline: Outline): string {
  const codes = splitIntoChunks(FLAGS_PER_CHARACTER, listLeaves(outline)).map((keys) =>
    keys.reduceRight((bits, key) => bits * 2 + Number(outline.get(key) === 'partnerLeaf'), 0),
  );
  while (codes.at(-1) === 0) codes.pop();
  return codes.map((code) => String.fromCharCode(FIRST_CHARACTER + code)).join('');
}

function applyPartnerFlags(outline: Outline, flags: string): void {
  const flaggedLeaves = listLeaves(outline).slice(0, flags.length * FLAGS_PER_CHARACTER);
  flaggedLeaves.forEach((key, index) => {
    const bits = flags.charCodeAt(Math.floor(index / FLAGS_PER_CHARACTER)) - FIRST_CHARACTER;
    if (bits & (1 << (index % FLAGS_PER_CHARACTER))) outline.set(key, 'partnerLeaf');
  });
}

/**
 * One character for the root, then one per branch: its four quarters as digits in base three.
 * The partner flags follow.
 */
export function encodeOutline(outline: Outline): string {
  function write(keys: TileKey[]): string {
    const code = keys.reduceRight((sum, key) => sum * 3 + digits[outline.get(key) ?? 'none'], 0);
    const branches = keys.filter((key) => outline.get(key) === 'branch');
    return (
      String.fromCharCode(FIRST_CHARACTER + code) +
      branches.map((key) => write(quartersOf(key))).join('')
    );
  }
  return write([ROOT]) + encodePartnerFlags(outline);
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
  if (content) {
    read(content, [ROOT]);
    applyPartnerFlags(outline, content.slice(next));
  }
  return outline;
}

/** The leaf that holds a path, or the empty square where its leaf would be. */
export function leafOf(outline: Outline, path: TileKey): TileKey {
  let depth = 0;
  while (outline.get(path.slice(0, depth)) === 'branch') depth++;
  return path.slice(0, depth);
}
