import { noFilter, pinOf, standingOf, type Pin, type StationFacts } from '@urjapath/domain/pins';
import { position } from '@urjapath/domain/schemas';
import { stationKinds, type Station } from '@urjapath/domain/stations';
import type { Tariff } from '@urjapath/domain/tariffs';
import { pinRow, readPin, type PinEdit } from '@urjapath/domain/tiles';
import type { Instant } from '@urjapath/domain/time';
import pLimit from 'p-limit';
import { z } from 'zod';
import { raiseAttention } from '../core/attention';
import { readAll } from '../core/collection';
import { describeError, type Server } from '../core/server';
import { Work } from '../core/work';
import { connectorsOf, stations, tariffs } from '../stations/records';
import { placeOf } from './changes';
import type { Place, QueuedChange } from './records';

const MAX_CONCURRENT_READS = 16;

/** The fields that building a pin copies without reading, and so without failing on. */
const copiedFields = position.extend({
  id: z.string(),
  kind: z.enum(stationKinds),
  name: z.string(),
  operatorName: z.string(),
  address: z.string(),
});

/** Throws if a tile could not store `pin`, or a phone could not draw it. */
function validatePin(pin: Pin, now: Instant): Pin {
  copiedFields.parse(pin);
  standingOf(readPin(pinRow(pin)), noFilter, now);
  return pin;
}

/** Stations share tariffs, so one reader fetches each only once. */
function createStationReader({ db }: Server): (id: string) => Promise<StationFacts | null> {
  const tariffsById = new Map<string, Promise<Tariff | null>>();
  function readTariff(id: string) {
    const reading = tariffsById.get(id) ?? tariffs.read(db, id);
    tariffsById.set(id, reading);
    return reading;
  }
  return async (id) => {
    const station = await stations.read(db, id);
    if (!station) return null;
    const connectors = await readAll(connectorsOf(id).in(db));
    // A connector without `tariffIds` fails later, as a malformed station and not as a failed read.
    const tariffIds = connectors.flatMap((connector) => connector.tariffIds).filter(Boolean);
    const found = await Promise.all(tariffIds.map(readTariff));
    return { station, connectors, tariffs: found.filter((tariff) => tariff !== null) };
  };
}

async function reportMalformedStation(
  server: Server,
  id: string,
  station: Station | undefined,
  error: unknown,
): Promise<void> {
  server.log.error('A malformed station was skipped', { id, detail: describeError(error) });
  await Work.run(server, async (work) =>
    raiseAttention(work, 'station_malformed', id, {
      operatorId: station?.operatorId,
      detail: station?.name ? `${station.name} (${id})` : id,
    }),
  );
}

/** The latest pin of each station, or null for one that is gone. Malformed stations are left out. */
async function buildPins(server: Server, changes: QueuedChange[]) {
  const readStation = createStationReader(server);
  const now = server.clock.now();

  async function buildEntry([id, row]: [string, QueuedChange['pin']]) {
    // A failed read is not caught, so that the change stays queued.
    const stored = row === 'stored' ? await readStation(id) : null;
    try {
      const pin = row === 'stored' ? stored && pinOf(stored, now) : row && readPin(row);
      return [id, pin && validatePin(pin, now)] as const;
    } catch (error) {
      await reportMalformedStation(server, id, stored?.station, error);
      return null;
    }
  }

  const latestRows = new Map(changes.map(({ id, pin }) => [id, pin]));
  const limit = pLimit(MAX_CONCURRENT_READS);
  const entries = await Promise.all([...latestRows].map((entry) => limit(buildEntry, entry)));
  return new Map(entries.filter((entry) => entry !== null));
}

/** Each station leaves every place where it has been, and its latest pin goes where it is now. */
export async function buildEdits(
  server: Server,
  changes: QueuedChange[],
): Promise<(PinEdit & Place)[]> {
  const pinsById = await buildPins(server, changes);
  const edits = [
    ...changes.flatMap(({ id, from }) =>
      from && pinsById.has(id) ? { id, ...from, pin: null } : [],
    ),
    ...[...pinsById.values()].flatMap((pin) => (pin ? { id: pin.id, ...placeOf(pin), pin } : [])),
  ];
  const oncePerPlace = new Map(edits.map((edit) => [edit.layer + edit.path + edit.id, edit]));
  return [...oncePerPlace.values()].sort(
    (a, b) => Number(a.path > b.path) - Number(a.path < b.path),
  );
}
