import { DAY, HOUR, MINUTE } from '../time';

export const tripPolicy = {
  kwhPerKm: 0.15,
  startPercent: { min: 10, max: 100, usual: 80 },
  minPercent: { min: 5, max: 50, usual: 20 },
  /** Added to consumption, for hills, air conditioning or load. */
  marginPercent: { min: 0, max: 50, usual: 10 },
  departWithin: 7 * DAY,
  topSpeedKmh: { car: 80, two_wheeler: 45, three_wheeler: 35 },
  /** The share of its peak power that a battery takes, from each level of charge. */
  taper: [
    { fromPercent: 0, share: 1 },
    { fromPercent: 80, share: 0.5 },
    { fromPercent: 90, share: 0.25 },
  ],
  /** The share of the metered energy that reaches the battery. */
  efficiency: 0.93,
  /** For a charger whose power nobody has told us. */
  assumedChargerKw: { AC: 3.3, DC: 15 },
  /** For a vehicle whose limits its driver left out, per kWh of battery. */
  assumedKwPerKwh: { AC: 0.18, DC: 1 },
  /** Parking, paying and plugging in, or the whole of a swap. */
  stopMinutes: { charge: 5, swap: 5 },
  /** A cabinet may hand over a pack that is not quite full. */
  swapPercent: 95,
  /** They steer the search, and are no part of the times shown. No score is better than a bad one. */
  penaltyMinutes: { unreliable: 20, unrated: 5, offRoute: 20, unbookable: 20 },
  reliableFrom: 70,
  nearRouteKm: 5,
  /** The data has few streets, so a trip's end joins every road this close. */
  joinEndsKm: 12,
  /** Anything farther than this from every road is outside the road data. */
  coveredKm: 25,
  /** A drive to a backup may use the reserve down to this. */
  backupPercent: 3,
  mostAlongRoute: 80,
  /** A booking prepays this much over the estimate. What is not used comes back. */
  prepayExtraPercent: 10,
  mostSaved: 30,
  longestName: 100,
  plansPerDriver: { count: 20, per: MINUTE },
  /** A function instance asks this often what has changed, and starts afresh after the second. */
  recheckAfter: MINUTE,
  reloadAfter: 12 * HOUR,
} as const;
