import { isDeepStrictEqual } from 'node:util';
import { patchSession, readList, type Fields } from '@urjapath/domain/ocpi';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import type { Server } from '../core/server';
import type { Work } from '../core/work';

// A network's session is stored as a private checkpoint, plus a patch with the meter readings
// since. The patch is a field of the driver's session document, which each reading rewrites anyway.
// With the checkpoint cached, a reading therefore costs one read and one write.

/** Phones download the patch with every reading, so a longer one becomes a new checkpoint. */
const MAX_PATCH_LENGTH = 8000;
const MAX_CACHED_CHARACTERS = 32_000_000;

/** `networkSessions/{objectKey}`. It is never deleted, and its `purchaseId` never changes. */
interface Checkpoint {
  id: string;
  purchaseId: string;
  /** It is the session that its purchase pays for. */
  paid: boolean;
  json: string;
}

/** Guests can read it, so `json` holds only meter values: no token and no id. */
interface MeterPatch {
  checkpointDigest: string;
  json: string;
}

interface StoredSession {
  checkpoint: Checkpoint;
  /** With the patch applied. */
  fields: Fields;
}

export const networkSessions = collection<Checkpoint>('networkSessions');
const meterPatches = collection<{ id: string; meterPatch?: MeterPatch }>('sessions');

const caches = new WeakMap<Server, { checkpoints: Map<string, Checkpoint>; characters: number }>();

/** A stale entry is harmless, because a patch names its checkpoint by digest. */
function cacheCheckpoint(server: Server, checkpoint: Checkpoint): void {
  let cache = caches.get(server);
  if (!cache || cache.characters > MAX_CACHED_CHARACTERS) {
    cache = { checkpoints: new Map(), characters: 0 };
    caches.set(server, cache);
  }
  const replacedLength = cache.checkpoints.get(checkpoint.id)?.json.length ?? 0;
  cache.characters += checkpoint.json.length - replacedLength;
  cache.checkpoints.set(checkpoint.id, checkpoint);
}

function getDigest({ id, paid, json }: Checkpoint): string {
  return digest(id, paid, json);
}

/** Returns undefined if no session is stored under `key`. */
export async function findPurchaseId(server: Server, key: string): Promise<string | undefined> {
  const cached = caches.get(server)?.checkpoints.get(key);
  const checkpoint = cached ?? (await networkSessions.read(server.db, key));
  if (checkpoint && !cached) cacheCheckpoint(server, checkpoint);
  return checkpoint?.purchaseId;
}

async function readPatch(work: Work, checkpoint: Checkpoint): Promise<Fields | null> {
  const patch = (await work.get(meterPatches, checkpoint.purchaseId))?.meterPatch;
  const applies = patch?.checkpointDigest === getDigest(checkpoint);
  return applies ? (JSON.parse(patch.json) as Fields) : null;
}

export async function readStoredSession(work: Work, key: string): Promise<StoredSession | null> {
  const cached = caches.get(work.server)?.checkpoints.get(key);
  const isCurrent = cached && (await readPatch(work, cached));
  const checkpoint = isCurrent ? cached : await work.get(networkSessions, key);
  if (!checkpoint) return null;
  cacheCheckpoint(work.server, checkpoint);
  const patch = (await readPatch(work, checkpoint)) ?? {};
  return { checkpoint, fields: patchSession(JSON.parse(checkpoint.json) as Fields, patch) };
}

/** Null if `fields` differs from the checkpoint in more than a short patch of meter values. */
function createPatchJson(checkpoint: Checkpoint, fields: Fields): string | null {
  const base = JSON.parse(checkpoint.json) as Fields;
  const basePeriods = readList(base.charging_periods);
  const { kwh, total_cost, last_updated } = fields;
  const charging_periods = readList(fields.charging_periods).filter(
    (period, index) => !isDeepStrictEqual(period, basePeriods[index]),
  );
  const json = JSON.stringify({ kwh, total_cost, last_updated, charging_periods });
  if (json.length > MAX_PATCH_LENGTH) return null;
  const restored = patchSession(base, JSON.parse(json) as Fields);
  return isDeepStrictEqual(restored, patchSession(fields, {})) ? json : null;
}

export async function storeSession(work: Work, stored: StoredSession | null, updated: Checkpoint) {
  const { purchaseId, paid, json } = updated;
  const setPatch = (checkpoint: Checkpoint, patchJson: string) =>
    work.patch(meterPatches, purchaseId, {
      meterPatch: { checkpointDigest: getDigest(checkpoint), json: patchJson },
    });

  const hasPatch = stored !== null && (await readPatch(work, stored.checkpoint)) !== null;
  if (hasPatch && stored.checkpoint.paid === paid) {
    const patchJson = createPatchJson(stored.checkpoint, JSON.parse(json) as Fields);
    if (patchJson) return void (await setPatch(stored.checkpoint, patchJson));
  }
  work.put(networkSessions, updated);
  work.afterCommit(async () => cacheCheckpoint(work.server, updated));
  if (hasPatch || (paid && (await work.get(meterPatches, purchaseId)))) {
    await setPatch(updated, '{}');
  }
}
