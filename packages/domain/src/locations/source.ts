import { isFields, readDateTime, readEnum, readList, writeDateTime, type Fields } from '../ocpi';
import { DAY, type Instant } from '../time';

// A location as its network sent it, and how later messages change it.

const DEEPEST = 8;

/** What a location holds, and then what an EVSE holds. */
const LEVELS = [
  { list: 'evses', id: 'uid' },
  { list: 'connectors', id: 'id' },
] as const;
type Level = (typeof LEVELS)[number];

function snakeCase(name: string): string {
  return name.replace(/([a-z])([A-Z])/g, '$1_$2').toLowerCase();
}

function tidyValue(value: unknown, depth: number): unknown {
  if (depth > DEEPEST) return null;
  // Half of an emoji, left by a network that cut a name short, cannot be stored.
  if (typeof value === 'string') return value.replace(/\p{Cs}/gu, '');
  if (Array.isArray(value)) return value.map((item) => tidyValue(item, depth + 1));
  return isFields(value) ? tidy(value, depth) : value;
}

/** OCPI's own field names, in one order, and nothing nested deeper than OCPI goes. */
export function tidy(fields: Fields, depth = 0): Fields {
  return Object.fromEntries(
    Object.entries(fields)
      .map(([name, value]) => [snakeCase(name), tidyValue(value, depth + 1)] as const)
      .sort(([a], [b]) => (a < b ? -1 : Number(a > b))),
  );
}

function childrenOf(parent: Fields, level: Level): Fields[] {
  return readList(parent[level.list]).filter(isFields);
}

function idOf(child: Fields, level: Level): string {
  return readEnum(child[level.id]) || readEnum(child.evse_id);
}

function findChild(parent: Fields, level: Level, id: string): Fields | undefined {
  return childrenOf(parent, level).find((child) => idOf(child, level) === readEnum(id));
}

/** A time far in the future is a fault. Believing it would shut out every later update. */
export function isNewer(part: Fields, than: Fields, now: Instant): boolean {
  const at = readDateTime(part.last_updated);
  const other = readDateTime(than.last_updated);
  return at !== null && other !== null && at > other && at < now + DAY;
}

/** Takes `incoming`, except for the parts of which we already hold a later state. */
export function keepNewer(held: Fields, incoming: Fields, now: Instant, depth = 0): Fields {
  const [later, earlier] = isNewer(held, incoming, now) ? [held, incoming] : [incoming, held];
  const level = LEVELS[depth];
  if (!level) return later;
  const listed = childrenOf(later, level).map((child) => {
    const ours = findChild(held, level, idOf(child, level));
    const theirs = findChild(incoming, level, idOf(child, level));
    return ours && theirs ? keepNewer(ours, theirs, now, depth + 1) : child;
  });
  const addedSince = childrenOf(earlier, level).filter(
    (child) => isNewer(child, later, now) && !findChild(later, level, idOf(child, level)),
  );
  const children = [...listed, ...addedSince];
  return children.length > 0 ? { ...later, [level.list]: children } : later;
}

/** Networks send only the EVSEs and connectors that changed, so those are merged by id. */
function mergePatch(held: Fields, patch: Fields, depth: number): Fields {
  const level = LEVELS[depth];
  if (!level || !(level.list in patch) || !Array.isArray(patch[level.list] ?? []))
    return { ...held, ...patch };
  const { last_updated } = patch;
  const updated = childrenOf(held, level).map((child) => {
    const childPatch = findChild(patch, level, idOf(child, level));
    if (!childPatch) return child;
    return mergePatch(
      child,
      last_updated ? { last_updated, ...childPatch } : childPatch,
      depth + 1,
    );
  });
  const added = childrenOf(patch, level).filter(
    (child) => !findChild(held, level, idOf(child, level)),
  );
  return { ...held, ...patch, [level.list]: [...updated, ...added] };
}

export interface LocationUpdate {
  method: 'PUT' | 'PATCH';
  /** Empty for the location, then an EVSE's uid, then a connector's id. */
  path: string[];
  body: Fields;
}

/** Null when the update is for a part, or inside a part, that we do not hold. */
export function applyUpdate(
  held: Fields | undefined,
  update: LocationUpdate,
  now: Instant,
  depth = 0,
): Fields | null {
  const { method, path, body } = update;
  const level = LEVELS[depth];
  const id = path[depth];
  if (!level || id === undefined) {
    if (!held) return method === 'PUT' ? body : null;
    return keepNewer(held, method === 'PUT' ? body : mergePatch(held, body, depth), now, depth);
  }
  if (!held) return null;
  const before = findChild(held, level, id);
  const changed = applyUpdate(before, update, now, depth + 1);
  if (!changed) return null;
  const after = { ...changed, [level.id]: changed[level.id] ?? id };
  const children = childrenOf(held, level).map((child) => (child === before ? after : child));
  return { ...held, [level.list]: before ? children : [...children, after] };
}

/**
 * A change to a part moves its parents' timestamps. We store each part's own, so that a busy EVSE
 * does not make the site's name look newer than it is, and move them here.
 */
function withLatestTimes(part: Fields, depth: number): Fields {
  const level = LEVELS[depth];
  if (!level || !part[level.list]) return part;
  const children = childrenOf(part, level).map((child) => withLatestTimes(child, depth + 1));
  const times = [part, ...children].map((each) => readDateTime(each.last_updated) ?? 0);
  return { ...part, [level.list]: children, last_updated: writeDateTime(Math.max(...times)) };
}

/** The location, EVSE or connector at a path, as its network expects to read it back. */
export function partAt(held: Fields, path: string[], depth = 0): Fields | null {
  const level = LEVELS[depth];
  const id = path[depth];
  if (!level || id === undefined) return withLatestTimes(held, depth);
  const child = findChild(held, level, id);
  return child ? partAt(child, path, depth + 1) : null;
}
