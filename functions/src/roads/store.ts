import { Refusal } from '@urjapath/domain/errors';
import type { Roads } from '@urjapath/domain/planner';
import { RoadGraph, type EdgeRow } from '@urjapath/domain/roads';
import type { Instant } from '@urjapath/domain/time';
import type { Firestore } from 'firebase-admin/firestore';
import { gunzipSync, gzipSync } from 'node:zlib';
import { collection } from '../core/collection';
import { newId } from '../core/ids';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import type { BuiltRoads } from './file';

/** A document holds 1 MiB. */
const PART_BYTES = 900_000;
const CURRENT = 'current';

export interface RoadEdition {
  id: string;
  partIds: string[];
  credit: string | null;
  importedAt: Instant;
}

const roads = collection<RoadEdition>('roads');
/** Slices of the packed graph. `content` is exempt from indexing. */
const roadParts = collection<{ id: string; content: Uint8Array }>('roadParts');

export const packRoads = (rows: EdgeRow[]) => gzipSync(JSON.stringify(rows));

export const unpackRoads = (packed: Uint8Array) =>
  new RoadGraph(JSON.parse(gunzipSync(packed).toString()) as EdgeRow[]);

export const currentEdition = (db: Firestore) => roads.read(db, CURRENT);

/** Replaces the stored roads. The old ones serve until every new part is there. */
export async function storeRoads(server: Server, { rows, credit }: BuiltRoads) {
  const packed = packRoads(rows);
  const partIds: string[] = [];
  for (let at = 0; at < packed.length; at += PART_BYTES) {
    const part = { id: newId(), content: packed.subarray(at, at + PART_BYTES) };
    await roadParts.in(server.db).doc(part.id).set(part);
    partIds.push(part.id);
  }
  const oldPartIds = await Work.run(server, async (work) => {
    const old = await work.get(roads, CURRENT);
    work.put(roads, { id: CURRENT, partIds, credit, importedAt: work.now });
    return old?.partIds ?? [];
  });
  // One commit each, because deleted documents count towards a commit's limit of 10 MiB.
  for (const id of oldPartIds) await roadParts.in(server.db).doc(id).delete();
  return { storedBytes: packed.length };
}

export async function loadRoads(db: Firestore, { partIds, credit }: RoadEdition): Promise<Roads> {
  const parts = await Promise.all(partIds.map((id) => roadParts.read(db, id)));
  const contents = parts.map((part) => {
    // An import has just replaced this edition.
    if (!part) throw new Refusal('server_busy');
    return part.content;
  });
  return { graph: unpackRoads(Buffer.concat(contents)), credit };
}
