export const searchPolicy = {
  shortestText: 2,
  longestText: 100,
  mostWords: 12,
  mostPlaces: 10,
  mostStations: 20,
  /** Orders equal matches when there is no map view to be near. */
  centreOfIndia: { lat: 22, lng: 79 },
  maxLocalities: 5,
  /** Localities are read from the addresses of this many of the best matching stations. */
  localitySampleSize: 300,
  /** The lengths from which a word may have one typing slip, and two. */
  slipsFrom: { one: 4, two: 7 },
  /** Documents per mode. A station's id picks its shard, so this is fixed once an index exists. */
  shards: 64,
  /** A function instance asks this often whether the index has changed. */
  recheckMs: 10_000,
} as const;
