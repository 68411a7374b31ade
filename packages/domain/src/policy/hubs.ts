import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const hubPolicy = {
  /** How far a hub's crew travel, and how far a search for hubs looks. */
  reachKm: 25,
  mostNearby: 40,
  maxSupportVehicles: 20,
  maxSharedVehicles: 100,
  staffListSize: 100,
  /** Each note rewrites the hub's pin, so a busy hub makes no more than this. */
  noteHeardEvery: 10 * MINUTE,
} as const;

export const mobilityPolicy = {
  gstPercent: 18,
  minWh: 1000,
  maxWh: 40_000,
  /** Enough to reach a charger. */
  defaultWh: 5000,
  maxDeliveredWh: 1_000_000,
  /** A reading above this multiple of the target is a typing mistake, such as 45 for 4.5. */
  maxDeliveredRatio: 2,
  /** How long the crew's step button ignores taps after its label changes. */
  stepCooldown: 1.5 * SECOND,
  maxLandmarkLength: 200,
  requestsPerDriver: { count: 10, per: HOUR },
  /** A request that nobody has accepted by then is refunded. */
  acceptWithin: 15 * MINUTE,
  /** A call-out whose crew has not set off by then is offered again. */
  setOffWithin: 15 * MINUTE,
  /** A step that takes this long shows in the back office, and makes cancelling free. */
  overdueAfter: 2 * HOUR,
  /** An overdue job that nobody has closed by then is refunded. */
  abandonAfter: DAY,
  /** For the arrival estimate: city traffic, on roads that are longer than the straight line. */
  speedKmh: 20,
  roadFactor: 1.3,
  positionSampleInterval: 4 * SECOND,
  shareEvery: 10 * SECOND,
  /** A crew member who has moved less than `minMovementKm` writes a position only this often. */
  positionHeartbeat: MINUTE,
  minMovementKm: 0.025,
  /** An older position gives no arrival estimate. */
  positionStaleAfter: 3 * MINUTE,
  crewListSize: 20,
} as const;

export const ridePolicy = {
  gstPercent: 18,
  ridesPerDriver: { count: 10, per: HOUR },
  minBatteryPercent: 15,
  /** How near a hub a vehicle must stand for its ride to end. */
  parkWithinKm: 0.15,
  lockTimeout: 10 * SECOND,
  lockPollGap: 5 * SECOND,
  /** How long a lock has to confirm that it opened or closed. */
  lockWait: 30 * SECOND,
  /** A vehicle that stays at a hub this long after its lock failed is billed to the first try. */
  lockFailureGrace: 5 * MINUTE,
  /** How often its position is checked during that time, and afterwards if the lock is silent. */
  parkingCheckInterval: MINUTE,
  silentLockCheckInterval: 15 * MINUTE,
  /** Providers take no smaller payment, so a smaller overrun is our loss. */
  minDebtPaise: 1_00,
  /** A ride that is still going this long after its deposit ran out shows in the back office. */
  stuckAfter: 3 * HOUR,
} as const;
