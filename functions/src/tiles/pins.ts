import { distanceKm, type Position } from '@urjapath/domain/geo';
import type { Pin } from '@urjapath/domain/pins';
import { mapPolicy } from '@urjapath/domain/policy';
import type { Mode } from '@urjapath/domain/stations';
import {
  decodeOutline,
  decodeTile,
  listLeaves,
  nearestLeaves,
  outlineId,
  tileId,
  type TileKey,
} from '@urjapath/domain/tiles';
import type { Firestore } from 'firebase-admin/firestore';
import { tiles } from './records';

/** Four tiles meet at a corner. */
const FIRST_STAGE_TILE_COUNT = 4;

async function readOutline(db: Firestore, layer: Mode) {
  return decodeOutline((await tiles.read(db, outlineId(layer)))?.content);
}

async function readPins(db: Firestore, layer: Mode, keys: TileKey[]): Promise<Pin[]> {
  if (keys.length === 0) return [];
  const docs = await db.getAll(...keys.map((key) => tiles.in(db).doc(tileId(layer, key))));
  return docs.flatMap((doc) => (doc.exists ? decodeTile(doc.get('content') as string).pins : []));
}

/** It costs a read for about every 25 stations, so it is for jobs rather than requests. */
export async function layerPins(db: Firestore, layer: Mode): Promise<Pin[]> {
  return readPins(db, layer, listLeaves(await readOutline(db, layer)));
}

function selectWithin(pins: Pin[], from: Position, radiusKm: number): Pin[] {
  return pins
    .filter((pin) => distanceKm(from, pin) <= radiusKm)
    .sort((a, b) => distanceKm(from, a) - distanceKm(from, b));
}

/** Nearest first. It reads at most `maxTiles`, so in a dense city it stops short of the radius. */
export async function pinsNear(
  db: Firestore,
  layer: Mode,
  from: Position,
  radiusKm: number,
  maxTiles: number = mapPolicy.tilesPerView,
): Promise<Pin[]> {
  const keys = nearestLeaves(await readOutline(db, layer), from, maxTiles, radiusKm);
  return selectWithin(await readPins(db, layer, keys), from, radiusKm);
}

/**
 * Yields the partner pins of the closest tiles, and then of all tiles in reach, nearest first. It
 * reads each tile once, and never one that holds only listed stations.
 */
export async function* readPartnerPinsInStages(
  db: Firestore,
  layer: Mode,
  from: Position,
  radiusKm: number,
): AsyncGenerator<Pin[]> {
  const outline = new Map(
    [...(await readOutline(db, layer))].filter(([, type]) => type !== 'leaf'),
  );
  const readKeys: TileKey[] = [];
  const pins: Pin[] = [];
  for (const maxTiles of [FIRST_STAGE_TILE_COUNT, mapPolicy.partnerTiles]) {
    const keys = nearestLeaves(outline, from, maxTiles, radiusKm);
    const unreadKeys = keys.filter((key) => !readKeys.includes(key));
    readKeys.push(...unreadKeys);
    pins.push(...(await readPins(db, layer, unreadKeys)).filter((pin) => !pin.listed));
    yield selectWithin(pins, from, radiusKm);
  }
}
