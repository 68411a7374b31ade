import { networkPolicy } from '@urjapath/domain/policy';

/** Walks level by level, because the point is to protect code that recurses. */
export function nestsTooDeep(value: unknown): boolean {
  let level = [value];
  for (let depth = 0; level.length > 0; depth += 1) {
    if (depth > networkPolicy.maxNesting) return true;
    level = level.flatMap((item) => (typeof item === 'object' && item ? Object.values(item) : []));
  }
  return false;
}

/** A network's object as text, which stays out of the indexes. Null if no document could hold it. */
export function storable(object: unknown): string | null {
  if (nestsTooDeep(object)) return null;
  const text = JSON.stringify(object);
  return Buffer.byteLength(text) <= networkPolicy.maxStoredBytes ? text : null;
}
