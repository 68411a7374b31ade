import { takesBookings } from '@urjapath/domain/bookings';
import type { Operator } from '@urjapath/domain/flags';
import { distanceKm } from '@urjapath/domain/geo';
import { groupBy } from '@urjapath/domain/groups';
import { inferStateCode } from '@urjapath/domain/station-state';
import { getStartBlocker, type Connector, type Station } from '@urjapath/domain/stations';
import { priceSummary, type Tariff } from '@urjapath/domain/tariffs';
import { readTariffAt } from '@urjapath/functions/charging/offers';
import { readAll } from '@urjapath/functions/core/collection';
import type { Server } from '@urjapath/functions/core/server';
import { connectorsOf } from '@urjapath/functions/stations/records';

const CENTRAL_BENGALURU = { lat: 12.9699, lng: 77.6035 };
const CENTRAL_STATION_COUNT = 4;
const OTHER_CITY_COUNT = 2;

export interface PricedCharger {
  connector: Connector;
  tariff: Tariff;
}

/** A station that has orders in the history. */
export interface BusySite {
  station: Station;
  operator: Operator;
  stateCode: string;
  chargers: PricedCharger[];
}

async function readPricedChargers(server: Server, station: Station): Promise<PricedCharger[]> {
  if (station.kind !== 'charging') return [];
  const startAt = server.clock.now();
  const chargers: PricedCharger[] = [];
  for (const connector of await readAll(connectorsOf(station.id).in(server.db).limit(4))) {
    const tariff = await readTariffAt(server, connector, startAt);
    if (!tariff || getStartBlocker(connector)) continue;
    const { free } = priceSummary(
      tariff,
      { startAt, powerKw: connector.powerKw },
      station.timeZone,
    );
    if (!free) chargers.push({ connector, tariff });
  }
  return chargers;
}

function canSell(station: Station): boolean {
  if (station.kind === 'hub') return false;
  return station.kind === 'charging' || takesBookings(station, station.kind);
}

/** Its stations nearest to where the app opens and, if it has GSTINs, some in other cities. */
function selectStations(operator: Operator, allStations: Station[]): Station[] {
  const byDistance = allStations
    .filter((station) => station.operatorId === operator.id && canSell(station))
    .sort((a, b) => distanceKm(a, CENTRAL_BENGALURU) - distanceKm(b, CENTRAL_BENGALURU));
  if (!operator.legal) return byDistance.slice(0, CENTRAL_STATION_COUNT / 2);
  const otherCities = [...groupBy(byDistance, ({ city }) => city).values()]
    .slice(1)
    .sort((a, b) => b.length - a.length)
    .slice(0, OTHER_CITY_COUNT);
  return [
    ...byDistance.slice(0, CENTRAL_STATION_COUNT),
    ...otherCities.flatMap((cityStations) => cityStations.slice(0, 1)),
  ];
}

export async function selectBusySites(server: Server, operators: Operator[], stations: Station[]) {
  const sites = operators.flatMap((operator) =>
    selectStations(operator, stations).map(async (station): Promise<BusySite> => {
      const chargers = await readPricedChargers(server, station);
      return { station, operator, stateCode: inferStateCode(station), chargers };
    }),
  );
  return (await Promise.all(sites)).filter(
    ({ station, chargers }) => station.kind !== 'charging' || chargers.length > 0,
  );
}
