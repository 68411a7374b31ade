import { matchPins, type Match } from '@urjapath/domain/pins';
import { watchPolicy } from '@urjapath/domain/policy';
import type { Connector, Station } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { getChargerTarget, getTargetFilter } from '@urjapath/domain/waiting';
import { getRunningSessionId } from '../charging/handover';
import { readCharger } from '../charging/offers';
import { chargerHolds, sessions } from '../charging/records';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import type { Server } from '../core/server';
import { readPartnerPinsInStages } from '../tiles/pins';
import { occupancyListener, readBusyHours } from './history';

async function readExpectedEndAt({ db }: Server, evseKey: string): Promise<Instant | null> {
  const hold = await chargerHolds.read(db, evseKey);
  const sessionId = hold && getRunningSessionId(hold);
  const session = sessionId ? await sessions.read(db, sessionId) : null;
  return session?.expectedEndAt ?? null;
}

/** The nearest other station with a free, priced gun that can stand in for `connector`. */
async function findNearestMatch(
  { db, clock }: Server,
  station: Station,
  connector: Connector,
): Promise<Match | null> {
  const filter = getTargetFilter(getChargerTarget(connector));
  const stages = readPartnerPinsInStages(db, 'electric', station, watchPolicy.nearestMatchKm);
  for await (const pins of stages) {
    const match = matchPins(pins, filter, clock.now()).find(
      ({ pin, standing }) => pin.id !== station.id && standing.isUsable && standing.price,
    );
    if (match) return match;
  }
  return null;
}

const handlers: Handlers<'station.outlook'> = {
  async 'station.outlook'({ server }, input) {
    const { station, connector } = await readCharger(server, input);
    const [expectedEndAt, busyHours, nearestMatch] = await Promise.all([
      readExpectedEndAt(server, connector.evseKey),
      readBusyHours(server, station.id),
      findNearestMatch(server, station, connector),
    ]);
    return { expectedEndAt, busyHours, nearestMatch };
  },
};

export const chargerOccupancy: Feature = { handlers, listeners: [occupancyListener] };
