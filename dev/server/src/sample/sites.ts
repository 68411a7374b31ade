import { distanceKm, type Position } from '@urjapath/domain/geo';
import { cities, type NamedPoint } from './cities';
import { highways } from './highways';

const HIGHWAY_GAP_KM = 50;
const SWAP_GAP_KM = 18;

/** The whole sample, or only what stands in central Bengaluru, which loads in a moment. */
export type WorldSize = 'full' | 'showcase';

/** Somewhere to put a station. */
export interface Site extends Position {
  /** The locality, or on a highway the nearest town. */
  area: string;
  city: string;
  highway: string | null;
}

const positionOf = ([, lat, lng]: NamedPoint): Position => ({ lat, lng });

export const citySites: Site[][] = Object.entries(cities).map(([city, localities]) =>
  localities.map((point) => ({ ...positionOf(point), area: point[0], city, highway: null })),
);

/** Evenly spaced stops between a road's two ends. */
function stopsAlong(highway: string, towns: NamedPoint[], gapKm = HIGHWAY_GAP_KM): Site[] {
  const legs = towns.flatMap((from, index) => {
    const to = towns[index + 1];
    return to ? { from, to, km: distanceKm(positionOf(from), positionOf(to)) } : [];
  });
  const length = legs.reduce((sum, { km }) => sum + km, 0);
  const gaps = Math.round(length / gapKm);
  const stops: Site[] = [];
  let ahead = length / gaps;
  for (const { from, to, km } of legs) {
    for (; ahead <= km && stops.length < gaps - 1; ahead += length / gaps) {
      const share = ahead / km;
      const [town] = share < 0.5 ? from : to;
      const along = (axis: 1 | 2) => from[axis] + (to[axis] - from[axis]) * share;
      stops.push({ lat: along(1), lng: along(2), area: town, city: town, highway });
    }
    ahead -= km;
  }
  return stops;
}

export const highwaySites: Site[][] = highways.map(([road, towns]) => stopsAlong(road, towns));

/** Close enough together for a scooter to swap its way from Bengaluru to Mysuru. */
export const swapCorridorSites: Site[][] = highways
  .filter(([road]) => road === 'NH 275')
  .map(([road, towns]) => stopsAlong(road, towns, SWAP_GAP_KM));

export function addressAt({ area, highway }: Site, plot: number): string {
  return highway ? `${highway}, near ${area}` : `Plot ${plot}, ${area}`;
}
