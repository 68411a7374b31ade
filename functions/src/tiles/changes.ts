import { roundPosition } from '@urjapath/domain/geo';
import { splitIntoChunks } from '@urjapath/domain/groups';
import { pinOf, type StationFacts } from '@urjapath/domain/pins';
import { modeOf, type Station } from '@urjapath/domain/stations';
import { pathOf, pinRow } from '@urjapath/domain/tiles';
import { FieldValue } from 'firebase-admin/firestore';
import { newId } from '../core/ids';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { requestWatchReview } from '../watches/review';
import { tileChanges, type Place, type QueuedChange } from './records';

const CHANGES_PER_ENTRY = 500;

type Sited = Pick<Station, 'id' | 'kind' | 'lat' | 'lng'>;

export interface StationChange {
  /** As it was stored. Null for a new station. */
  before: Sited | null;
  /** Null for a station that was removed. */
  after: StationFacts | null;
}

export function placeOf(station: Sited): Place {
  return { layer: modeOf(station.kind), path: pathOf(roundPosition(station)) };
}

function enqueue(work: Work, changes: QueuedChange[]): void {
  work.create(tileChanges, {
    // Entries of one transaction share their time, and then sort by id.
    id: `${String(process.hrtime.bigint()).padStart(20, '0')}-${newId()}`,
    queuedAt: FieldValue.serverTimestamp(),
    changes: JSON.stringify(changes),
  });
}

/**
 * Says that a station, or one of its connectors or tariffs, was changed or removed. It costs one
 * write, and the tile writer reads the rest. Drivers who watch the station are alerted if it now has
 * what they wait for. Give `before` when the station may have moved.
 */
export function markStation(work: Work, station: Station, before: Sited = station): void {
  requestWatchReview(work, station);
  enqueue(work, [{ id: station.id, from: placeOf(before), pin: 'stored' }]);
}

/** For a caller that holds the stations' connectors and tariffs: nothing is read, now or later. */
export function publishStations(work: Work, changes: StationChange[]): void {
  for (const { after } of changes) if (after) requestWatchReview(work, after.station);
  for (const chunk of splitIntoChunks(CHANGES_PER_ENTRY, changes)) {
    const queued = chunk.flatMap(({ before, after }) => {
      const id = after?.station.id ?? before?.id;
      const pin = after && pinRow(pinOf(after, work.now));
      return id ? { id, from: before && placeOf(before), pin } : [];
    });
    enqueue(work, queued);
  }
}

/** `publishStations` outside a transaction, for any number of changes. */
export async function queueStations(server: Server, changes: StationChange[]): Promise<void> {
  for (const chunk of splitIntoChunks(CHANGES_PER_ENTRY, changes)) {
    await Work.run(server, async (work) => publishStations(work, chunk));
  }
}
