import { DAY, HOUR, MINUTE } from '../time';
import { bookingPolicy } from './bookings';

export const tripPolicy = {
  kwhPerKm: 0.15,
  startPercent: { min: 1, max: 100, usual: 80 },
  minPercent: { min: 5, max: 50, usual: 20 },
  endPercent: { min: 5, max: 80 },
  /** Added to consumption, for hills, air conditioning or load. */
  marginPercent: { min: 0, max: 50, usual: 10 },
  departWithin: bookingPolicy.horizon,
  maxVias: 5,
  /** Each costs the search three trees the size of the road graph. */
  maxRequiredStops: 8,
  maxAvoidedStations: 30,
  /** What a stop that the driver adds must charge, where it replaces none. */
  chosenStopGainPercent: 20,
  breakHours: { min: 1, max: 6 },
  /** With `breakHours` set, every stop lasts at least this long too. */
  breakMinutes: 15,
  preferredAmenities: ['food', 'restroom'],
  tank: {
    rangeKm: { min: 50, max: 1500 },
    kmPerUnit: { min: 2, max: 150 },
    petrolKm: { min: 0, max: 1000 },
  },
  /** What the form starts with, until the driver enters their own. */
  typicalTanks: {
    petrol: { rangeKm: 550, kmPerUnit: 15 },
    cng: { rangeKm: 225, kmPerUnit: 25 },
    biodiesel: { rangeKm: 700, kmPerUnit: 16 },
    h2: { rangeKm: 550, kmPerUnit: 100 },
    two_wheeler: { rangeKm: 250, kmPerUnit: 45 },
    three_wheeler: { rangeKm: 150, kmPerUnit: 30 },
  },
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
  /** Parking, paying and plugging in, or the whole of a swap or a fill. */
  stopMinutes: { charge: 5, swap: 5, fuel: 10 },
  /** A cabinet may hand over a pack that is not quite full. */
  swapPercent: 95,
  /** They steer the search, and are no part of the times shown. No score is better than a bad one. */
  penaltyMinutes: {
    unreliable: 20,
    unrated: 5,
    offRoute: 20,
    unbookable: 20,
    missingAmenity: 15,
    roadsideBreak: 45,
    extraStop: 90,
  },
  /** The cheapest plan spends a minute to save this much. */
  cheapestPaisePerMinute: 1_00,
  /** A smaller saving is not worth a second plan. */
  minSavingPaise: 10_00,
  petrolMinutesPerKm: 2,
  /** On the road, a plan allows for consumption this much above its estimate. */
  safetyPercent: 15,
  /** The penalty for arriving with half the reserve. It grows without limit towards empty. */
  reserveUseMinutes: 60,
  /** The reserve of a trip under way that cannot keep the driver's own. */
  fallbackMinPercent: 10,
  reliableFrom: 70,
  nearRouteKm: 5,
  /** The data has few streets, so a trip's end joins every road this close. */
  joinEndsKm: 12,
  /** Anything farther than this from every road is outside the road data. */
  coveredKm: 25,
  /** A drive to a backup may use the reserve down to this. */
  backupPercent: 3,
  alongRoute: { maxCount: 50, minSpacingKm: 10, endTownKm: 20 },
  /** A booking prepays this much over the estimate. What is not used comes back. */
  prepayExtraPercent: 10,
  mostSaved: 30,
  longestName: 100,
  plansPerDriver: { count: 20, per: MINUTE },
  /** A function instance asks this often what has changed, and starts afresh after the second. */
  recheckAfter: MINUTE,
  reloadAfter: 12 * HOUR,
} as const;

export const liveTripPolicy = {
  /** This close to a stop or the destination, the driver is there. */
  arrivalKm: 0.5,
  /** This far beyond a stop, the driver has left it. */
  passedKm: 1.5,
  pace: {
    /** A sample covers at least this much planned driving. */
    sampleMinutes: 5,
    /** The planned pace weighs as much as this much observed driving. */
    priorMinutes: 10,
    /** Older driving counts half as much after this much more. */
    halfLifeMinutes: 45,
    /** Actual over planned time. Outside these, a sample is a break or a bad position. */
    minRatio: 0.5,
    maxRatio: 1.75,
  },
  /** A shorter wait, for a slot or for opening time, is not worth a move or another stop. */
  maxEarlyArrival: 30 * MINUTE,
  /** A booking's last move is offered only this close to its slot, while cancelling is still free. */
  lastMoveWithin: bookingPolicy.freeCancelBefore + 15 * MINUTE,
  /** A booking at a stop's station is for that stop if its slot is this close to the arrival. */
  bookingMatchWithin: 3 * HOUR,
  /** Replanning is offered once an arrival would be this many points under its plan and its reserve. */
  shortfallPercent: 5,
  /** A replacement is searched for again after this much driving. */
  replacementValidKm: 3,
  positionStaleAfter: 5 * MINUTE,
  /** Two plans through the same places are one trip if they depart this close together. */
  sameJourneyWithin: 12 * HOUR,
  /** A trip that nobody ends lapses this long after its planned arrival. */
  expiresAfter: 2 * DAY,
  maxWatchedStops: 30,
  watchesPerDriver: { count: 60, per: HOUR },
} as const;
