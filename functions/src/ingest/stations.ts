import { isBookingDisabled, newOperator } from '@urjapath/domain/flags';
import type { Listing } from '@urjapath/domain/locations';
import { createStationDefaults, type Connector, type Station } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { isDeepStrictEqual } from 'node:util';
import type { Work } from '../core/work';
import { operators } from '../settings/flags';
import { availabilityChanged, connectorsReplaced, evseChanged } from '../stations/events';
import { connectorsOf, stations, tariffs } from '../stations/records';
import type { StationChange } from '../tiles/changes';

// The public documents of one station. Each writer returns what the map must be told.

export interface Shown {
  station: Station;
  connectors: Connector[];
}

const NETWORK_STATION = {
  ...createStationDefaults(),
  kind: 'charging',
  source: 'network',
} satisfies Partial<Station>;

export async function readShown(
  work: Work,
  id: string,
  cachedConnectors: Connector[] | null = null,
): Promise<Shown | null> {
  const [station, connectors] = await Promise.all([
    work.get(stations, id),
    cachedConnectors ?? work.find(connectorsOf(id), (all) => all),
  ]);
  return station && { station, connectors };
}

export function tariffIdsOf(connectors: Pick<Connector, 'tariffIds'>[]): string[] {
  return [...new Set(connectors.flatMap(({ tariffIds }) => tariffIds))];
}

async function announce(work: Work, { station, connectors }: Shown, now: Connector[]) {
  const statuses = (all: Connector[]) => new Map(all.map((one) => [one.evseKey, one.status]));
  const after = statuses(now);
  for (const [evseKey, from] of statuses(connectors)) {
    const to = after.get(evseKey) ?? 'retired';
    if (to !== from) await work.emit(evseChanged, { stationId: station.id, evseKey, from, to });
  }
}

/** Writes only the documents that differ. */
async function replace(work: Work, before: Shown | null, after: Shown): Promise<StationChange[]> {
  const own = connectorsOf(after.station.id);
  const old = new Map(before?.connectors.map((connector) => [connector.id, connector]));
  const changed = after.connectors.filter((one) => !isDeepStrictEqual(one, old.get(one.id)));
  for (const { id } of after.connectors) old.delete(id);
  const sameStation = isDeepStrictEqual(after.station, before?.station);
  if (sameStation && changed.length === 0 && old.size === 0) return [];

  if (!sameStation) work.put(stations, after.station);
  for (const connector of changed) work.put(own, connector);
  if (before) await announce(work, before, after.connectors);
  await work.emit(connectorsReplaced, {
    station: after.station,
    before: before?.connectors ?? [],
    after: after.connectors,
  });
  for (const id of old.keys()) work.remove(own, id);
  const hoursChanged = before && !isDeepStrictEqual(before.station.hours, after.station.hours);
  if (hoursChanged || old.size > 0) {
    await work.emit(availabilityChanged, { stationId: after.station.id });
  }

  // A listener may have changed the station, and the pin must show that too.
  const station = await work.need(stations, after.station.id);
  const priced = await Promise.all(
    tariffIdsOf(after.connectors).map((id) => work.get(tariffs, id)),
  );
  const known = priced.filter((tariff) => tariff !== null);
  return [{ before: before?.station ?? null, after: { ...after, station, tariffs: known } }];
}

/** The listing's connectors, each with the time since which it has had its status. */
export function addStatusTimes(listing: Listing, before: Shown | null, now: Instant): Connector[] {
  const storedById = new Map(before?.connectors.map((connector) => [connector.id, connector]));
  return listing.connectors.map((connector) => {
    const stored = storedById.get(connector.id);
    return { ...connector, statusAt: stored?.status === connector.status ? stored.statusAt : now };
  });
}

/** Fields that a feed does not decide are kept, also from a station that had been `retired`. */
export async function showListing(
  work: Work,
  before: Shown | null,
  listing: Listing,
  retired: Station | null,
): Promise<StationChange[]> {
  const kept = before?.station ?? retired ?? { ...NETWORK_STATION, updatedAt: work.now };
  const station: Station = { ...kept, ...listing.station, unseen: false };
  if (!before) {
    const operator = await work.get(operators, station.operatorId);
    if (!operator) work.put(operators, newOperator(station.operatorId, listing.partyName));
    station.bookingDisabled = isBookingDisabled(operator, station.kind);
  }
  if (!isDeepStrictEqual(station, before?.station)) station.updatedAt = work.now;
  return replace(work, before, { station, connectors: addStatusTimes(listing, before, work.now) });
}

export function showUnseen(work: Work, before: Shown): Promise<StationChange[]> {
  return replace(work, before, {
    station: { ...before.station, unseen: true },
    connectors: before.connectors.map((connector) =>
      connector.status === 'unknown'
        ? connector
        : { ...connector, status: 'unknown', statusAt: work.now },
    ),
  });
}

export async function retire(work: Work, before: Shown): Promise<StationChange[]> {
  const { station, connectors } = before;
  await announce(work, before, []);
  await work.emit(connectorsReplaced, { station, before: connectors, after: [] });
  for (const { id } of connectors) work.remove(connectorsOf(station.id), id);
  work.remove(stations, station.id);
  await work.emit(availabilityChanged, { stationId: station.id });
  return [{ before: station, after: null }];
}
