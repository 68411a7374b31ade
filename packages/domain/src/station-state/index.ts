import { distanceKm } from '../geo';
import { gstStates } from '../input';
import { lettersOf, listTowns } from '../places/gazetteer';
import { invoicePolicy } from '../policy';
import { wordsOf } from '../spelling';
import type { Station } from '../stations';
import { townList } from '../towns';

let cachedTowns: ReturnType<typeof listTowns> | undefined;

/** Drops case, punctuation and a PIN code. */
const normalizeName = (name: string) => lettersOf(wordsOf(name)).replace(/\d/g, '');

/**
 * The GST code of a station's state. Among the states of nearby towns, it prefers one that the
 * address names, then that of a town that the address names, then that of the nearest town.
 */
export function inferStateCode(station: Pick<Station, 'lat' | 'lng' | 'city' | 'address'>): string {
  cachedTowns ??= listTowns(townList);
  const distances = cachedTowns.map(({ place }) => distanceKm(station, place));
  const maxDistanceKm = Math.min(...distances) + invoicePolicy.stateSearchRadiusKm;
  const nearbyTowns = cachedTowns
    .filter((_town, index) => (distances[index] ?? Infinity) <= maxDistanceKm)
    .sort((a, b) => distanceKm(station, a.place) - distanceKm(station, b.place));

  // Only a whole part of the address counts: "Delhi Road" is not in Delhi.
  const addressParts = [station.city, ...station.address.split(',')].map(normalizeName);
  const isInAddress = (name: string) => addressParts.includes(normalizeName(name));
  const town =
    nearbyTowns.find(({ place }) => isInAddress(place.state)) ??
    nearbyTowns.find(({ names }) => names.some(isInAddress)) ??
    nearbyTowns[0];

  const stateCode = Object.keys(gstStates).find((code) => gstStates[code] === town?.place.state);
  if (!stateCode) throw new Error(`The state ${town?.place.state} has no GST code`);
  return stateCode;
}
