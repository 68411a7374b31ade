import { splitIntoChunks } from '@urjapath/domain/groups';
import { pickTariff, readTariff, type Tariff } from '@urjapath/domain/tariffs';
import { istDate, type Instant } from '@urjapath/domain/time';
import { FieldPath } from 'firebase-admin/firestore';
import { task } from '../core/outbox';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { stations, tariffs } from '../stations/records';
import { markStation } from '../tiles/changes';
import type { Catalogue } from './catalogue';
import { locationSources, tariffSources, type SourceRecord } from './records';

/** Firestore's limit for `array-contains-any`. */
const TARIFFS_PER_QUERY = 30;
const STATIONS_PER_COMMIT = 250;
const STATIONS_PER_SWEEP = 5000;

interface Repricing {
  tariffIds: string[];
  /** The last station that has been dealt with. */
  after: string | null;
}

/** The first step is small, since the network that pushed the tariff waits for it. */
async function reprice(server: Server, { tariffIds, after }: Repricing): Promise<'done'> {
  const limit = after === null ? STATIONS_PER_COMMIT : STATIONS_PER_SWEEP;
  const users = locationSources
    .in(server.db)
    .where('tariffIds', 'array-contains-any', tariffIds)
    .orderBy(FieldPath.documentId())
    .select()
    .limit(limit);
  const { docs } = await (after === null ? users : users.startAfter(after)).get();
  for (const group of splitIntoChunks(STATIONS_PER_COMMIT, docs)) {
    await Work.run(server, async (work) => {
      for (const station of await Promise.all(group.map(({ id }) => work.get(stations, id)))) {
        if (station) markStation(work, station);
      }
    });
  }
  const last = docs[limit - 1];
  if (last) {
    await Work.run(server, async (work) => repricePins.defer(work, { tariffIds, after: last.id }));
  }
  return 'done';
}

export const repricePins = task({ name: 'ingest.repricePins', retry: true, run: reprice });

/**
 * Pins hold one day's prices. This changes when the calendar alone may have changed them, so that
 * the next full pull takes the tariff for a changed one.
 */
function seasonOf(tariff: Tariff, now: Instant): string {
  if (!pickTariff([tariff], now)) return 'unused';
  const conditions = tariff.rates.flatMap((rate) => rate.conditions);
  return conditions.some(({ kind }) => kind === 'weekdays' || kind === 'dates')
    ? istDate(now)
    : 'always';
}

export const tariffCatalogue: Catalogue<{ tariff: Tariff; season: string }, SourceRecord> = {
  module: 'tariffs',
  sources: tariffSources,
  read(source, _sender, now) {
    const reading = readTariff(source);
    return 'reason' in reading
      ? reading.reason
      : { ...reading, season: seasonOf(reading.tariff, now) };
  },
  async apply(work, changes) {
    const repriced: string[] = [];
    for (const { before, record, content } of changes) {
      work.put(tariffSources, record);
      if (record.digest === before?.digest) continue;
      // No price is better than the old one, when a tariff has changed in a way we cannot read.
      if (typeof content === 'string') work.remove(tariffs, record.id);
      else work.put(tariffs, { ...content.tariff, id: record.id });
      repriced.push(record.id);
    }
    for (const tariffIds of splitIntoChunks(TARIFFS_PER_QUERY, repriced)) {
      repricePins.enqueue(work, { tariffIds, after: null });
    }
  },
};
