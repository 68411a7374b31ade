import type { Mode } from '@urjapath/domain/stations';
import type { PinRow, TileDocument, TileKey } from '@urjapath/domain/tiles';
import type { Instant } from '@urjapath/domain/time';
import type { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { collection } from '../core/collection';

/** `writtenAt` lets server code that keeps pins in memory ask for only the tiles that changed. */
export type StoredTile = TileDocument & { writtenAt: Instant };

export const tiles = collection<StoredTile>('tiles');

export interface Place {
  layer: Mode;
  path: TileKey;
}

export interface QueuedChange {
  id: string;
  /** Where its pin was. */
  from: Place | null;
  /** Null for a station that is gone. `stored` has the writer read the station. */
  pin: PinRow | null | 'stored';
}

export interface QueueEntry {
  id: string;
  queuedAt: Timestamp | FieldValue;
  /** A list of `QueuedChange` as JSON, exempt from indexing. */
  changes: string;
}

/** Entries are only added and deleted, so no station's writers ever contend for one. */
export const tileChanges = collection<QueueEntry>('tileChanges');
