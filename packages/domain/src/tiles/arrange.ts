import { boundsOf, contains, weightedCentre, type Bounds, type Position } from '../geo';
import type { Match, StationFilter } from '../pins';
import { countIn, type Cell } from './cells';
import { tileBounds } from './grid';

/** In dp: how close two pins may stand, and how close anything may stand to a cluster. */
const PIN_ROOM = 20;
const CLUSTER_ROOM = 50;

/** From here on every pin is drawn, since no zoom would part two stations in one car park. */
const STREET_ZOOM = 15;

/** How wide a tapped cluster's stations are spread on screen, in dp. */
const OPENED_WIDTH = 260;

export const dpPerDegree = (zoom: number) => (512 * 2 ** zoom) / 360;

interface Cluster extends Position {
  id: string;
  count: number;
  /** Holds all its stations. */
  bounds: Bounds;
  /** One of its stations is known to be usable now. */
  isUsable: boolean;
}

interface Spot extends Cluster {
  /** Set while the spot is a single pin. */
  match: Match | null;
}

const cornersOf = ({ bounds }: Spot): Position[] => [
  { lat: bounds.south, lng: bounds.west },
  { lat: bounds.north, lng: bounds.east },
];

function join(a: Spot, b: Spot): Spot {
  return {
    id: a.id,
    ...weightedCentre([a, b]),
    count: a.count + b.count,
    bounds: boundsOf([a, b].flatMap(cornersOf)),
    isUsable: a.isUsable || b.isUsable,
    match: null,
  };
}

/** The zoom at which a cluster's stations fill the screen. It is always at least one step closer. */
export function zoomToOpen({ bounds }: Cluster, zoom: number): number {
  const degrees = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  const filling = Math.log2(OPENED_WIDTH / (degrees * dpPerDegree(0)));
  return Math.max(zoom + 1, Math.min(filling, STREET_ZOOM + 1));
}

/**
 * Joins what would overlap on screen into clusters, and leaves the rest as pins. Cells hold no
 * status, so `matchesInCells` gives that of the stations in them whose pins are loaded.
 */
export function arrange(
  matches: Match[],
  cells: Cell[],
  filter: StationFilter,
  zoom: number,
  matchesInCells: Match[] = [],
): { single: Match[]; clusters: Cluster[] } {
  const scale = dpPerDegree(zoom);
  const pinRoom = zoom >= STREET_ZOOM ? 0 : PIN_ROOM;
  const spots: Spot[] = [];

  function settle(spot: Spot): void {
    const index = spots.findIndex((other) => {
      const room = (spot.match && other.match ? pinRoom : CLUSTER_ROOM) / scale;
      return (spot.lat - other.lat) ** 2 + (spot.lng - other.lng) ** 2 < room ** 2;
    });
    const [neighbour] = index < 0 ? [] : spots.splice(index, 1);
    if (neighbour) settle(join(neighbour, spot));
    else spots.push(spot);
  }

  for (const cell of cells) {
    const { key, lat, lng } = cell;
    const count = countIn(cell, filter);
    const bounds = tileBounds(key);
    const isUsable = matchesInCells.some(
      ({ pin, standing }) => standing.isUsable && contains(bounds, pin),
    );
    if (count > 0) settle({ id: key, lat, lng, count, bounds, isUsable, match: null });
  }
  for (const match of matches) {
    const { id, lat, lng } = match.pin;
    const { isUsable } = match.standing;
    settle({ id, lat, lng, count: 1, bounds: boundsOf([match.pin]), isUsable, match });
  }
  return {
    single: spots.flatMap((spot) => spot.match ?? []),
    clusters: spots.filter((spot) => !spot.match),
  };
}
