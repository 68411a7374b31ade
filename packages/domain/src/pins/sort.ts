import { distanceKm, type Position } from '../geo';
import { queuePolicy } from '../policy';
import type { Match, PriceUnit } from './filter';

export const sortOrders = ['distance', 'wait', 'price', 'reliability'] as const;
export type SortOrder = (typeof sortOrders)[number];

/** Prices in different units cannot be compared, so each unit's stations stay together. */
const units: PriceUnit[] = ['kwh', 'pack', 'litre', 'kg'];

export function estimateDriveMinutes(straightLineKm: number): number {
  return Math.ceil((straightLineKm / queuePolicy.straightLineKmPerHour) * 60);
}

const ranks: Record<SortOrder, (match: Match, km: number) => [group: number, value: number]> = {
  distance: () => [0, 0],
  wait: ({ standing: { reports } }, km) =>
    reports?.queue ? [0, estimateDriveMinutes(km) + reports.queue.value] : [1, 0],
  price: ({ standing: { price } }) =>
    price ? [units.indexOf(price.per), price.paise] : [units.length, 0],
  reliability: ({ pin }) => (pin.reliability === null ? [1, 0] : [0, -pin.reliability]),
};

const tierByStatus = { available: 1, busy: 1, unknown: 2, closed: 3, offline: 3 };

/** A current queue report shows that a station is serving, even if its status is unknown. */
function getUsabilityTier({ standing: { isUsable, status, reports } }: Match): number {
  return isUsable || (status === 'unknown' && reports?.queue) ? 0 : tierByStatus[status];
}

/**
 * What the driver can use now leads in every order. Within a tier, stations with no price, score
 * or queue report come last, and the nearer of two equals first.
 */
export function sortMatches(matches: Match[], order: SortOrder, from: Position): Match[] {
  return matches
    .map((match) => {
      const km = distanceKm(from, match.pin);
      const [group, value] = ranks[order](match, km);
      return { match, tier: getUsabilityTier(match), group, value, km };
    })
    .sort((a, b) => a.tier - b.tier || a.group - b.group || a.value - b.value || a.km - b.km)
    .map(({ match }) => match);
}
