import { modes, type Mode } from '@urjapath/domain/stations';
import {
  decodeOutline,
  encodeOutline,
  leafOf,
  outlineId,
  patchTiles,
  tileId,
  type PinEdit,
} from '@urjapath/domain/tiles';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteInOrder } from '../core/delete-in-order';
import { describeError, type Server } from '../core/server';
import { Work } from '../core/work';
import { queueSearchChanges } from '../search/writer';
import { buildEdits } from './edits';
import { tileChanges, tiles, type QueuedChange, type QueueEntry } from './records';
import { siteChanges } from './sites';

const ENTRIES_PER_PAGE = 50;
/** A larger round rewrites each tile less often during an import, and takes more memory. */
const ROUND = { entries: 2000, changes: 5000 };
/** These keep one transaction near 2 MB. */
const STEP = { leaves: 100, edits: 2000 };

/** An unreadable entry yields no changes, so that it is deleted and cannot block the queue. */
function parseChanges({ log }: Server, { id, changes }: QueueEntry): QueuedChange[] {
  try {
    return [...(JSON.parse(changes) as QueuedChange[])];
  } catch (error) {
    log.error('A malformed tile queue entry was skipped', { id, detail: describeError(error) });
    return [];
  }
}

/** The oldest changes, in the order in which they were made. */
async function takeRound(server: Server) {
  const oldest = tileChanges.in(server.db).orderBy('queuedAt').limit(ENTRIES_PER_PAGE);
  const entries: QueueEntry[] = [];
  const changes: QueuedChange[] = [];
  let last: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (last ? oldest.startAfter(last) : oldest).get();
    for (const doc of docs) {
      const entry = doc.data();
      entries.push(entry);
      changes.push(...parseChanges(server, entry));
    }
    last = docs[ENTRIES_PER_PAGE - 1];
  } while (last && entries.length < ROUND.entries && changes.length < ROUND.changes);
  return { entries, changes, more: last !== undefined };
}

/** Applies the first of the edits, and says how many. Tiles and their outline change together. */
async function applyStep(work: Work, layer: Mode, edits: PinEdit[]): Promise<number> {
  const stored = await work.get(tiles, outlineId(layer));
  const outline = decodeOutline(stored?.content);
  const leaves = new Set<string>();
  const taken = edits.filter(({ path }) => leaves.add(leafOf(outline, path)).size <= STEP.leaves);
  const before: string[] = [];
  async function read(key: string) {
    const { content } = await work.need(tiles, tileId(layer, key));
    before.push(content);
    return content;
  }
  for (const [key, content] of await patchTiles(outline, taken, read)) {
    if (content) work.put(tiles, { id: tileId(layer, key), content, writtenAt: work.now });
    else work.remove(tiles, tileId(layer, key));
  }
  const content = encodeOutline(outline);
  if (content !== stored?.content)
    work.put(tiles, { id: outlineId(layer), content, writtenAt: work.now });
  queueSearchChanges(work, layer, siteChanges(before, taken));
  return taken.length;
}

/**
 * The only writer of tiles. Queue entries are deleted last, and applying them twice is harmless,
 * so a run that is cut short loses nothing.
 */
export async function writeTiles(server: Server, hasTime = () => true): Promise<'done' | 'later'> {
  while (hasTime()) {
    const { entries, changes, more } = await takeRound(server);
    if (entries.length === 0) return 'done';
    const edits = await buildEdits(server, changes);
    for (const layer of modes) {
      const own = edits.filter((edit) => edit.layer === layer);
      for (let done = 0; done < own.length;) {
        const next = own.slice(done, done + STEP.edits);
        done += await Work.run(server, (work) => applyStep(work, layer, next));
      }
    }
    await deleteInOrder(server.db, tileChanges, entries);
    if (!more) return 'done';
  }
  return 'later';
}
