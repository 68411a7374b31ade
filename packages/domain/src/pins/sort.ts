import { distanceKm, type Position } from '../geo';
import type { Match, PriceUnit } from './filter';

export const sortOrders = ['distance', 'price', 'reliability'] as const;
export type SortOrder = (typeof sortOrders)[number];

/** Prices in different units cannot be compared, so each unit's stations stay together. */
const units: PriceUnit[] = ['kwh', 'pack', 'litre', 'kg'];

const ranks: Record<SortOrder, (match: Match) => [group: number, value: number]> = {
  distance: () => [0, 0],
  price: ({ standing: { price } }) =>
    price ? [units.indexOf(price.per), price.paise] : [units.length, 0],
  reliability: ({ pin }) => (pin.reliability === null ? [1, 0] : [0, -pin.reliability]),
};

/** Stations with no price or score come last, and the nearer of two equals first. */
export function sortMatches(matches: Match[], order: SortOrder, from: Position): Match[] {
  return matches
    .map((match) => ({ match, rank: ranks[order](match), km: distanceKm(from, match.pin) }))
    .sort((a, b) => a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1] || a.km - b.km)
    .map(({ match }) => match);
}
