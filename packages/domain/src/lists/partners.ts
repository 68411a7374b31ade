import Flatbush from 'flatbush';
import { brandKey } from '../brands';
import { distanceKm } from '../geo';
import { listPolicy } from '../policy';
import type { Station } from '../stations';

type Site = Pick<Station, 'kind' | 'name' | 'operatorName' | 'lat' | 'lng'>;

/** More than the widest distance in `sameSiteKm`, anywhere in India. */
const NEARBY_DEGREES = 0.005;

/** Lists often name the landlord and feeds the operator, so very near is enough by itself. */
function isSameSite(listed: Site, partner: Site): boolean {
  const { anyOperator, sameOperator } = listPolicy.sameSiteKm;
  const km = distanceKm(listed, partner);
  if (listed.kind !== partner.kind || km > sameOperator) return false;
  const namesOf = (site: Site) => [site.operatorName, site.name].map(brandKey).filter(Boolean);
  return km <= anyOperator || namesOf(listed).some((name) => namesOf(partner).includes(name));
}

/** Returns a function that finds the partner's station, if any, that a listed site also is. */
export function partnerFinder<Partner extends Site>(
  partners: Partner[],
): (listed: Site) => Partner | undefined {
  if (partners.length === 0) return () => undefined;
  const index = new Flatbush(partners.length);
  for (const { lat, lng } of partners) index.add(lng, lat);
  index.finish();
  return (listed) =>
    index
      .neighbors(listed.lng, listed.lat, Infinity, NEARBY_DEGREES)
      .map((place) => partners[place])
      .find((partner) => partner && isSameSite(listed, partner));
}
