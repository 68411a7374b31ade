import type { Station } from './model';

/** The fields of a new station that has no history and nothing on sale. */
export function createStationDefaults() {
  return {
    amenities: [],
    reliabilityScore: null,
    lastChargeAt: null,
    parking: null,
    fuels: [],
    packs: [],
    listedChargers: [],
    slotCapacity: 0,
    unseen: false,
  } satisfies Partial<Station>;
}
