import type { Station } from '../stations';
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
    ...site,
    id,
    source: 'listed',
    networkId: null,
    operatorId: NO_OPERATOR,
    timeZone: IST_ZONE,
    amenities: [],
    reliabilityScore: null,
    lastChargeAt: null,
    parking: null,
    fuels: fuels.map(({ fuel, pricePerUnit, notedAt }) => ({
      fuel,
      pricePerUnit,
      unit: fuel === 'cng' || fuel === 'h2' ? 'kg' : 'litre',
      available: true,
      updatedAt: Math.min(notedAt ?? now, now),
    })),
    packs: [],
    slotCapacity: 0,
    unseen: false,
    updatedAt: now,
  };
}
