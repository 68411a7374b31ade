import { pinOf, type Pin } from '@urjapath/domain/pins';
import { modes, type Mode } from '@urjapath/domain/stations';
import type { Tariff } from '@urjapath/domain/tariffs';
import {
  decodeOutline,
  encodeOutline,
  leafOf,
  outlineId,
  patchTiles,
  readPin,
  tileId,
  type PinEdit,
} from '@urjapath/domain/tiles';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { readAll } from '../core/collection';
import { deleteInOrder } from '../core/delete-in-order';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { queueSearchChanges } from '../search/writer';
import { connectorsOf, stations, tariffs } from '../stations/records';
import { placeOf } from './changes';
import { tileChanges, tiles, type Place, type QueuedChange, type QueueEntry } from './records';
import { siteChanges } from './sites';

const ENTRIES_PER_PAGE = 50;
/** A larger round rewrites each tile less often during an import, and takes more memory. */
const ROUND = { entries: 2000, changes: 5000 };
/** These keep one transaction near 2 MB. */
const STEP = { leaves: 100, edits: 2000 };
const READS_AT_ONCE = 16;

/** The oldest changes, in the order in which they were made. */
async function takeRound({ db }: Server) {
  const oldest = tileChanges.in(db).orderBy('queuedAt').limit(ENTRIES_PER_PAGE);
  const entries: QueueEntry[] = [];
  const changes: QueuedChange[] = [];
  let last: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (last ? oldest.startAfter(last) : oldest).get();
    for (const doc of docs) {
      const entry = doc.data();
      entries.push(entry);
      changes.push(...(JSON.parse(entry.changes) as QueuedChange[]));
    }
    last = docs[ENTRIES_PER_PAGE - 1];
  } while (last && entries.length < ROUND.entries && changes.length < ROUND.changes);
  return { entries, changes, more: last !== undefined };
}

/** Stations share tariffs, so one reader fetches each only once. */
function storedPinReader({ db, clock }: Server): (id: string) => Promise<Pin | null> {
  const known = new Map<string, Promise<Tariff | null>>();
  function tariff(id: string) {
    const reading = known.get(id) ?? tariffs.read(db, id);
    known.set(id, reading);
    return reading;
  }
  return async (id) => {
    const station = await stations.read(db, id);
    if (!station) return null;
    const connectors = await readAll(connectorsOf(id).in(db));
    const found = await Promise.all(connectors.flatMap(({ tariffIds }) => tariffIds.map(tariff)));
    return pinOf(
      { station, connectors, tariffs: found.filter((each) => each !== null) },
      clock.now(),
    );
  };
}

/** Each station leaves every place where it has been, and its latest pin goes where it is now. */
async function editsFor(server: Server, changes: QueuedChange[]): Promise<(PinEdit & Place)[]> {
  const readStored = storedPinReader(server);
  const limit = pLimit(READS_AT_ONCE);
  const latest = new Map(changes.map(({ id, pin }) => [id, pin]));
  const pins = await Promise.all(
    [...latest].map(([id, pin]) =>
      pin === 'stored' ? limit(readStored, id) : pin && readPin(pin),
    ),
  );
  const edits = [
    ...changes.flatMap(({ id, from }) => (from ? { id, ...from, pin: null } : [])),
    ...pins.flatMap((pin) => (pin ? { id: pin.id, ...placeOf(pin), pin } : [])),
  ];
  const oncePerPlace = new Map(edits.map((edit) => [edit.layer + edit.path + edit.id, edit]));
  return [...oncePerPlace.values()].sort(
    (a, b) => Number(a.path > b.path) - Number(a.path < b.path),
  );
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
    const edits = await editsFor(server, changes);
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
