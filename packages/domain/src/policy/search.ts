import { SECOND } from '../time';

export const searchPolicy = {
  shortestText: 2,
  longestText: 100,
  mostWords: 8,
  mostPlaces: 10,
  mostStations: 20,
  /** The lengths from which a word may have one typing slip, and two. */
  slipsFrom: { one: 4, two: 7 },
  /** Documents per mode. Changing it moves every station, so the index must then be rebuilt. */
  shards: 64,
  /** A function instance asks this often whether the index has changed. */
  recheckAfter: 10 * SECOND,
} as const;
