import { offers, type SiteService } from '@urjapath/domain/flags';
import { distanceKm, type Position } from '@urjapath/domain/geo';
import { hubPolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import { readAll } from '../core/collection';
import type { Server } from '../core/server';
import { operators } from '../settings/flags';
import { stations } from '../stations/records';

/** A little under the true figure, so that the box holds the whole circle. */
const KM_PER_DEGREE = 111;
const SMALLEST_BOX_KM = 0.5;

async function inBox(server: Server, near: Position, km: number): Promise<Station[]> {
  const lat = km / KM_PER_DEGREE;
  const lng = lat / Math.cos((near.lat * Math.PI) / 180);
  const found = await readAll(
    stations
      .in(server.db)
      .where('kind', '==', 'hub')
      .where('lat', '>=', near.lat - lat)
      .where('lat', '<=', near.lat + lat)
      .where('lng', '>=', near.lng - lng)
      .where('lng', '<=', near.lng + lng)
      .limit(hubPolicy.mostNearby),
  );
  if (found.length < hubPolicy.mostNearby || km < SMALLEST_BOX_KM) return found;
  // A full page holds the southernmost hubs, and may have left out the nearest.
  const nearer = await inBox(server, near, km / 3);
  return [...nearer, ...found.filter(({ id }) => !nearer.some((near) => near.id === id))];
}

/** The hubs within a distance, nearest first. */
export async function hubsNear(server: Server, near: Position, km: number = hubPolicy.reachKm) {
  return (await inBox(server, near, km))
    .filter((station) => station.source !== 'listed' && distanceKm(near, station) <= km)
    .sort((a, b) => distanceKm(near, a) - distanceKm(near, b))
    .slice(0, hubPolicy.mostNearby);
}

/** The hubs in reach whose operator has not switched a service off. */
export async function hubsOffering(server: Server, near: Position, service: SiteService) {
  const nearby = await hubsNear(server, near);
  const ids = [...new Set(nearby.map(({ operatorId }) => operatorId))];
  const theirs = await Promise.all(ids.map((id) => operators.read(server.db, id)));
  return nearby.filter(({ operatorId }) => offers(theirs[ids.indexOf(operatorId)], service));
}
