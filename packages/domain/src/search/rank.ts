import { contains, type Bounds, type Position } from '../geo';
import type { FoundPlace } from '../places';
import { MATCH_COST } from '../spelling';
import type { FoundStation } from './station-index';

/** A neighbourhood or street that stations have in their addresses. */
export interface FoundLocality extends Position {
  kind: 'locality';
  name: string;
  town: string;
  bounds: Bounds;
  stationCount: number;
  /** See `MATCH_COST`. */
  cost: number;
  /** The name in the reader's script. */
  foundAs?: string;
}

export type FoundArea = FoundPlace | FoundLocality;

const getLowestCost = (results: { cost: number }[]) => Math.min(...results.map(({ cost }) => cost));

/** Merges towns and localities. An exact locality or station displaces loose guesses. */
export function rankAreas(
  places: FoundPlace[],
  localities: FoundLocality[],
  stations: FoundStation[],
): FoundArea[] {
  // Addresses repeat their town's name, often misspelt.
  const distinct = localities.filter(
    (locality) =>
      !places.some(
        ({ cost, bounds }) =>
          cost <= Math.max(locality.cost, MATCH_COST.typo) && contains(bounds, locality),
      ),
  );
  const exactCost = getLowestCost(
    distinct.filter(({ cost, foundAs }) => cost === MATCH_COST.exact || foundAs),
  );
  const leading = places.filter(
    ({ cost }) => cost <= MATCH_COST.typo && cost < exactCost + MATCH_COST.prefix,
  );
  const maxCost = getLowestCost([...places, ...distinct, ...stations]) + MATCH_COST.guess;
  const others = [...distinct, ...places.filter((place) => !leading.includes(place))];
  return [...leading, ...others.filter(({ cost }) => cost < maxCost)];
}

/** Whether the stations match so much better than the areas that they should be shown first. */
export function shouldStationsLead(areas: FoundArea[], stations: FoundStation[]): boolean {
  return getLowestCost(stations) + MATCH_COST.guess <= getLowestCost(areas);
}
