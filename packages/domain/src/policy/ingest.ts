import { DAY, HOUR, MINUTE } from '../time';

export const ingestPolicy = {
  deltaEvery: 5 * MINUTE,
  fullEvery: HOUR,
  retryFullAfter: 15 * MINUTE,
  /** For this long after a push, a pulled page may be a cached one that is older. */
  pagesLagBy: HOUR,
  unseenAfter: DAY,
  /** An empty list from a network with more objects than this is taken for a fault. */
  mostRetiredByEmptyList: 10,
  maxObjectCharacters: 250_000,
  maxConnectorsPerLocation: 500,
  /** How near a driver must stand for their position to settle a code that sites share. */
  sharedCodeRadiusKm: 0.3,
} as const;
