import {
  getNextBookedSlot,
  holdProblem,
  noHold,
  ownBooking,
  siteProblem,
  type ChargerMatch,
  type ChargerOffer,
} from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import type { Connector, Station } from '@urjapath/domain/stations';
import { pickTariff, type Tariff } from '@urjapath/domain/tariffs';
import type { Instant } from '@urjapath/domain/time';
import type { Call } from '../core/call';
import { callerKey } from '../core/caller';
import { createReader } from '../core/document-loader';
import type { Server } from '../core/server';
import { purchases } from '../purchases/records';
import { connectorsOf, stations, tariffs } from '../stations/records';
import { getRunningSessionId } from './handover';
import { chargerHolds, sessions } from './records';

// Stations and tariffs are read outside transactions, so that buyers never lock a network's feed.

export async function readCharger(server: Server, ids: { stationId: string; connectorId: string }) {
  const read = createReader(server.db);
  const [station, connector] = await Promise.all([
    read(stations, ids.stationId),
    read(connectorsOf(ids.stationId), ids.connectorId),
  ]);
  if (!station || !connector) throw new Refusal('charger_not_registered');
  return { station, connector };
}

export async function readTariffAt(
  server: Server,
  connector: Connector,
  at: Instant,
): Promise<Tariff | null> {
  const read = createReader(server.db);
  const found = await Promise.all(connector.tariffIds.map((id) => read(tariffs, id)));
  return pickTariff(
    found.filter((tariff) => tariff !== null),
    at,
  );
}

/** Says of each connector what it costs, and what keeps the caller from buying it. */
export async function offerChargers(
  { server, caller }: Call,
  station: Station,
  connectors: Connector[],
): Promise<ChargerMatch> {
  const now = server.clock.now();

  async function offer(connector: Connector): Promise<ChargerOffer> {
    const [tariff, stored] = await Promise.all([
      readTariffAt(server, connector, now),
      chargerHolds.read(server.db, connector.evseKey),
    ]);
    const hold = stored ?? noHold(connector.evseKey);
    const sessionId = getRunningSessionId(hold);
    const [session, purchase] = sessionId
      ? await Promise.all([
          sessions.read(server.db, sessionId),
          purchases.read(server.db, sessionId),
        ])
      : [];
    const buyer = callerKey(caller);
    const findProblem = (pluggedIn: boolean) =>
      siteProblem(station, connector, now, { pluggedIn }) ??
      holdProblem(hold, buyer, now) ??
      (tariff ? null : 'charger_unpriced');
    const problem = findProblem(false);
    return {
      connector,
      tariff,
      problem,
      bookingId: ownBooking(hold, caller.userId, now),
      ownSessionId: buyer && purchase && callerKey(purchase) === buyer ? purchase.id : null,
      needsPlugConfirmation: problem !== null && findProblem(true) === null,
      busyUntil: session?.expectedEndAt ?? null,
      bookedFrom: getNextBookedSlot(hold, now),
    };
  }

  return { station, offers: await Promise.all(connectors.map(offer)) };
}
