import type { Position } from '../geo';
import type { Paise } from '../money';
import type { Plug } from '../stations';
import type { Instant } from '../time';

export interface TripPlace extends Position {
  name: string;
}

export interface TripSettings {
  origin: TripPlace;
  destination: TripPlace;
  vehicleId: string;
  startPercent: number;
  minPercent: number;
  marginPercent: number;
}

export interface Trip extends TripSettings {
  departAt: Instant;
}

/** `users/{userId}/trips/{id}`, written by its owner. It is planned afresh for each journey. */
export interface SavedTrip extends TripSettings {
  id: string;
  savedAt: Instant;
}

/** A station, with the best that it has for the trip's vehicle. */
export interface TripStation extends TripPlace {
  id: string;
  address: string;
  /** Null for a swap. The power is zero where nobody has told us. */
  gun: { standard: Plug; powerKw: number } | null;
  bookable: boolean;
}

export interface Leg {
  km: number;
  minutes: number;
  /** The part of it for which there is no road data. */
  estimatedKm: number;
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

export interface TripPlan {
  trip: Trip;
  stops: TripStop[];
  end: Arrival;
  route: Position[];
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
}

export type TripAnswer = { plan: TripPlan } | { gap: TripGap };
