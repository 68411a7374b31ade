import type { Session } from '@urjapath/domain/charging';
import { groupBy } from '@urjapath/domain/groups';
import { newTally, scoreOf, tallyAt, type Tally } from '@urjapath/domain/reliability';
import type { Station } from '@urjapath/domain/stations';
import { HOUR, type Instant } from '@urjapath/domain/time';
import { sessions } from '@urjapath/functions/charging/records';
import { readAll } from '@urjapath/functions/core/collection';
import { newId } from '@urjapath/functions/core/ids';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';
import { listChargers, outages } from '@urjapath/functions/office/outages';
import { siteTallies } from '@urjapath/functions/reliability/score';
import { connectorsOf, stations } from '@urjapath/functions/stations/records';
import { markStation } from '@urjapath/functions/tiles/changes';
import { diceFor } from '../dice';
import { showcase } from '../showcase';
import type { DocumentSet } from './documents';

const OUTAGE_PROBABILITY = 0.15;

interface TallyEvent {
  at: Instant;
  apply(tally: Tally): Partial<Tally>;
}

function toStartEvent({ status, startSentAt }: Session): TallyEvent {
  const field = status === 'completed' ? 'starts' : 'failedStarts';
  return { at: startSentAt ?? 0, apply: (tally) => ({ [field]: tally[field] + 1 }) };
}

/** Gives some stations one recent outage of one charger, and returns its start and end. */
async function addOutage(server: Server, documents: DocumentSet, station: Station) {
  const { id: stationId, operatorId, name: stationName } = station;
  const random = diceFor(`outage ${stationId}`);
  const isShowcase = Object.values(showcase).some((site) => site.stationId === stationId);
  if (isShowcase || !random.chance(OUTAGE_PROBABILITY)) return [];

  const chargers = listChargers(await readAll(connectorsOf(stationId).in(server.db)));
  const { evseKey, label } = random.pick(chargers);
  const endedAt = server.clock.now() - random.between(2, 20 * 24) * HOUR;
  const startedAt = endedAt - random.between(4, 72) * HOUR;
  const location = { operatorId, stationId, stationName, evseKey, label };
  documents.put(outages, { id: newId(), ...location, startedAt, endedAt });
  return [
    { at: startedAt, apply: () => ({ brokenShare: 1 / chargers.length }) },
    { at: endedAt, apply: () => ({ brokenShare: 0 }) },
  ];
}

function buildTally(events: TallyEvent[], startAt: Instant, now: Instant): Tally {
  let tally: Tally = { ...newTally(startAt), brokenShare: 0 };
  for (const { at, apply } of events.sort((a, b) => a.at - b.at)) {
    tally = tallyAt(tally, at);
    tally = { ...tally, ...apply(tally) };
  }
  return tallyAt(tally, now);
}

/** Adds outages to `documents`, and scores every charging station from them and from its sessions. */
export async function scoreStations(
  server: Server,
  documents: DocumentSet,
  allStations: Station[],
  startAt: Instant,
): Promise<void> {
  const now = server.clock.now();
  const sessionsByStation = groupBy(documents.list(sessions), ({ stationId }) => stationId);
  const chargingStations = allStations.filter(({ kind }) => kind === 'charging');
  const scoredStations = await Promise.all(
    chargingStations.map(async (station): Promise<Station> => {
      const ownSessions = sessionsByStation.get(station.id) ?? [];
      const outageEvents = await addOutage(server, documents, station);
      const tally = buildTally([...ownSessions.map(toStartEvent), ...outageEvents], startAt, now);
      documents.put(siteTallies, { id: station.id, tally, dueAt: now + HOUR });
      const startTimes = ownSessions.flatMap(({ startedAt }) => startedAt ?? []);
      const lastChargeAt = startTimes.length > 0 ? Math.max(...startTimes) : null;
      return { ...station, reliabilityScore: scoreOf(tally), lastChargeAt };
    }),
  );
  await Work.run(server, async (work) => {
    for (const station of scoredStations) markStation(work, work.put(stations, station));
  });
}
