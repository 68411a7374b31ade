import { createStationDefaults, type Station } from '../stations';
import { IST_ZONE, type Instant } from '../time';
import type { ListedSite } from './model';

/** No operator has this id, so only an admin has a say over a listed station. */
const NO_OPERATOR = 'listed';

export function listedStation(
  { key, fuels, ...site }: ListedSite,
  id: string,
  now: Instant,
): Station {
  return {
    ...createStationDefaults(),
    ...site,
    id,
    source: 'listed',
    networkId: null,
    operatorId: NO_OPERATOR,
    timeZone: IST_ZONE,
    fuels: fuels.map(({ fuel, pricePerUnit, notedAt }) => ({
      fuel,
      pricePerUnit,
      unit: fuel === 'cng' || fuel === 'h2' ? 'kg' : 'litre',
      available: true,
      updatedAt: Math.min(notedAt ?? now, now),
    })),
    updatedAt: now,
  };
}
