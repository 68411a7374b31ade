import type { Position } from '../geo';
import type { Paise } from '../money';
import type { OfferStatus, Standing } from '../pins';
import type { Amenity, Fuel, Plug } from '../stations';
import type { Instant } from '../time';

export interface TripPlace extends Position {
  name: string;
}

/** What the driver says of a vehicle that runs on fuel. */
export interface Tank {
  rangeKm: number;
  /** Per litre or kilogram. It affects only costs. */
  kmPerUnit: number;
  /** How far a CNG vehicle's petrol lasts, or 0 not to count it. */
  petrolKm: number;
}

export interface TripOptions {
  vias: TripPlace[];
  /** The reserve at the destination. Null is `minPercent`. */
  endPercent: number | null;
  /** The longest drive without a break. Null sets no limit. */
  breakHours: number | null;
  prefersAmenities: boolean;
  /** Null for an electric vehicle. */
  tank: Tank | null;
}

export interface TripSettings extends TripOptions {
  origin: TripPlace;
  destination: TripPlace;
  vehicleId: string;
  startPercent: number;
  minPercent: number;
  marginPercent: number;
}

export interface RequiredStop {
  stationId: string;
  /** How many via points come before it. */
  viaCount: number;
  /** Without a minimum, the search could call here and charge somewhere else. */
  minGainPercent: number;
}

export interface Trip extends TripSettings {
  departAt: Instant;
  avoidedStationIds: string[];
  /** In driving order. */
  requiredStops: RequiredStop[];
  /** A driver on the road cannot choose their starting charge, so the plan may use the reserve. */
  isUnderWay: boolean;
}

/**
 * `users/{userId}/trips/{id}`, written by its owner. It is planned afresh for each journey.
 * An absent option has its default value.
 */
export interface SavedTrip extends Omit<TripSettings, keyof TripOptions>, Partial<TripOptions> {
  id: string;
  savedAt: Instant;
}

/** What a vehicle takes at a station. With neither a gun nor a fuel, it is a swap. */
export interface StopService {
  /** The power is zero where nobody has told us. */
  gun: { standard: Plug; powerKw: number } | null;
  fuel: Fuel | null;
  packType: string | null;
}

/** A station, with the best that it had for the trip's vehicle when the plan was made. */
export interface TripStation extends TripPlace, StopService {
  id: string;
  address: string;
  bookable: boolean;
  status: OfferStatus;
  price: Standing['price'];
  amenities: Amenity[];
}

export interface Leg {
  km: number;
  /** Driving alone, without roadside breaks. */
  minutes: number;
  /** The part of it for which there is no road data. */
  estimatedKm: number;
  /** Roadside breaks, where no station comes within `breakHours`. */
  breakCount: number;
  /** The part of it that a CNG vehicle drives on petrol. */
  petrolKm: number;
}

/** The end of a leg. */
export interface Arrival {
  leg: Leg;
  /** From the origin. */
  atKm: number;
  arriveAt: Instant;
  arrivePercent: number;
}

export interface Backup {
  station: TripStation;
  km: number;
  /** On reaching it from the stop. Null for one that is passed `km` before the stop instead. */
  arrivePercent: number | null;
}

export type StopWarning = 'unreliable' | 'unrated' | 'off_route' | 'unbookable';

export interface TripStop extends Arrival {
  station: TripStation;
  /** For the station to open. */
  waitMinutes: number;
  minutes: number;
  leavePercent: number;
  /** Null where the station has no price. */
  costPaise: Paise | null;
  /** One way. */
  detourKm: number;
  warnings: StopWarning[];
  backup: Backup | null;
}

/** A point of the drawn route, with the distance and the driving time from the origin. */
export interface RoutePoint extends Position {
  km: number;
  minutes: number;
}

export type TripGoal = 'fastest' | 'cheapest' | 'fewest_stops';

export interface TripPlan {
  trip: Trip;
  /** What it is best at, among the plans that were offered together. */
  goals: TripGoal[];
  stops: TripStop[];
  end: Arrival;
  /** The distance from the origin to each of `trip.vias`. */
  viaKm: number[];
  kmPerPercent: number;
  route: RoutePoint[];
  alongRoute: { station: TripStation; atKm: number }[];
  /** Whom the road data comes from. */
  credit: string | null;
}

/** Why a trip cannot be made. */
export interface TripGap {
  /** `first_stop` and `range` lack a station. With `no_road`, `km` is the straight line. */
  cause: 'no_road' | 'first_stop' | 'range';
  from: TripPlace;
  to: TripPlace;
  km: number;
  /** How far the vehicle can go from the gap's start, keeping its minimum. */
  rangeKm: number;
  /** For a trip that is under way: the working station that is nearest by road. */
  nearest?: { station: TripStation; km: number };
}

/** `plan` is the best in time and penalties. An alternative is cheaper, or has fewer stops. */
export type TripAnswer = { plan: TripPlan; alternatives: TripPlan[] } | { gap: TripGap };
