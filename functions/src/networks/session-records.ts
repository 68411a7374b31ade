import { isDeepStrictEqual } from 'node:util';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { patchSession, readList, type Fields } from '@urjapath/domain/ocpi';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import type { Server } from '../core/server';
import type { Work } from '../core/work';

// A network's session is stored as a private checkpoint, plus a patch with the meter readings
// since. The patch is a field of the driver's session document, which each reading rewrites anyway.
// With the checkpoint cached, a reading therefore touches one document.

/** Phones download the patch with every reading, so a longer one becomes a new checkpoint. */
const MAX_PATCH_LENGTH = 4000;
const MAX_CACHED_CHARACTERS = 32_000_000;

/** `networkSessions/{objectKey}`. It is never deleted, and its `purchaseId` never changes. */
interface Checkpoint {
  id: string;
  purchaseId: string;
  /** It is the session that its purchase pays for. */
  paid: boolean;
  json: string;
}

/** Guests can read it, so it holds only the meter and status: no token and no id. */
interface MeterPatch {
  checkpointDigest: string;
  /** JSON, deflated and in Base64, because charging periods are very repetitive. */
  content: string;
}

interface StoredSession {
  checkpoint: Checkpoint;
  /** With the patch applied. */
  fields: Fields;
}

const networkSessions = collection<Checkpoint>('networkSessions');
export const meterPatches = collection<{ id: string; meterPatch?: MeterPatch }>('sessions');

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

function encodePatch(patch: Fields): string {
  return deflateRawSync(JSON.stringify(patch)).toString('base64');
}

function decodePatch(content: string): Fields {
  return JSON.parse(inflateRawSync(Buffer.from(content, 'base64')).toString()) as Fields;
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
  return applies ? decodePatch(patch.content) : null;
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
function createPatchContent(checkpoint: Checkpoint, fields: Fields): string | null {
  const base = JSON.parse(checkpoint.json) as Fields;
  const basePeriods = readList(base.charging_periods);
  const { kwh, total_cost, status, end_date_time, last_updated } = fields;
  const charging_periods = readList(fields.charging_periods).filter(
    (period, index) => !isDeepStrictEqual(period, basePeriods[index]),
  );
  const content = encodePatch({
    kwh,
    total_cost,
    status,
    end_date_time,
    last_updated,
    charging_periods,
  });
  if (content.length > MAX_PATCH_LENGTH) return null;
  const restored = patchSession(base, decodePatch(content));
  return isDeepStrictEqual(restored, patchSession(fields, {})) ? content : null;
}

export async function storeSession(work: Work, stored: StoredSession | null, updated: Checkpoint) {
  const { purchaseId, paid, json } = updated;
  const setPatch = (checkpoint: Checkpoint, content: string) =>
    work.patch(meterPatches, purchaseId, {
      meterPatch: { checkpointDigest: getDigest(checkpoint), content },
    });

  const hasPatch = stored !== null && (await readPatch(work, stored.checkpoint)) !== null;
  if (hasPatch && stored.checkpoint.paid === paid) {
    const content = createPatchContent(stored.checkpoint, JSON.parse(json) as Fields);
    if (content) {
      await setPatch(stored.checkpoint, content);
      return;
    }
  }
  work.put(networkSessions, updated);
  work.afterCommit(async () => cacheCheckpoint(work.server, updated));
  if (hasPatch || (paid && (await work.get(meterPatches, purchaseId)))) {
    await setPatch(updated, encodePatch({}));
  }
}
