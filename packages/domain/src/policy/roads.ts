export const roadPolicy = {
  /** Averages over a day's drive, with tolls and towns. */
  speedKmh: { expressway: 78, national: 52, state: 39, district: 30, estimate: 40, street: 25 },
  /** A road that is not in the data is taken to be this much longer than the straight line. */
  winding: 1.3,
  /** Junctions this close are one. */
  mergeKm: 0.06,
  /** A line's end meets every road this close. */
  touchKm: 0.3,
  /** An end that meets none is bridged to the nearest, up to this far. */
  bridgeKm: 5,
  /** A cut-off network shorter than this is a flaw in the data, and would trap a trip's end. */
  leastNetworkKm: 100,
  shapeToleranceKm: 0.02,
  /** Longer straight lines could cross the sea. */
  longestEstimateKm: 200,
  maxUnzippedMb: 400,
  /** What a 512 MB function can hold beside the stations. */
  maxPoints: 2_000_000,
  maxEdges: 250_000,
} as const;
