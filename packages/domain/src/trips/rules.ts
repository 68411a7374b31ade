import { cellAt } from '../bookings';
import { distanceKm } from '../geo';
import { sumBy } from '../groups';
import type { Paise } from '../money';
import { bookingPolicy, chargingPolicy, tripPolicy } from '../policy';
import { getStartBlocker, type Connector, type Mode } from '../stations';
import { MINUTE } from '../time';
import { fitOf, type Vehicle } from '../vehicles';
import { getReadyTime } from './forecast';
import type {
  SavedTrip,
  StopService,
  Tank,
  TripOptions,
  TripPlace,
  TripPlan,
  TripSettings,
  TripStation,
  TripStop,
} from './model';

const PREPAY_STEP: Paise = 10_00;

export const getTripMode = ({ tank }: Partial<TripOptions>): Mode => (tank ? 'fuel' : 'electric');

/** A hybrid carries on with fuel, so it is planned by its tank. */
export function canPlanFor({ kind, batteryKwh }: Vehicle, mode: Mode): boolean {
  return mode === 'fuel' ? kind !== 'ev' : kind === 'ev' && batteryKwh !== null;
}

export function getTypicalTank(vehicle: Vehicle): Tank {
  const [fuel = 'petrol'] = fitOf(vehicle).fuels;
  return { ...tripPolicy.typicalTanks[vehicle.body === 'car' ? fuel : vehicle.body], petrolKm: 0 };
}

export function getStopType({ gun, fuel }: StopService) {
  if (gun) return 'charge';
  return fuel ? 'fuel' : 'swap';
}

export function totalsOf({ stops, end }: TripPlan) {
  return {
    estimatedKm: sumBy([...stops, end], ({ leg }) => leg.estimatedKm),
    /** Roadside breaks included. */
    stopCount: stops.length + sumBy([...stops, end], ({ leg }) => leg.breakCount),
    petrolKm: sumBy([...stops, end], ({ leg }) => leg.petrolKm),
    stoppedMinutes: sumBy(stops, (stop) => stop.waitMinutes + stop.minutes),
    costPaise: sumBy(stops, (stop) => stop.costPaise ?? 0),
    unpricedStops: stops.filter((stop) => stop.costPaise === null).length,
  };
}

/** A charge or a fill stops when its money runs out, so a booking prepays more than the estimate. */
function calculatePrepayment({ station, costPaise }: TripStop): Paise | undefined {
  if (!costPaise || getStopType(station) === 'swap') return undefined;
  const [min, max] = station.gun
    ? [chargingPolicy.minPrepaidPaise, chargingPolicy.maxPrepaidPaise]
    : [bookingPolicy.minFuelPaise, bookingPolicy.maxFuelPaise];
  const padded = costPaise * (1 + tripPolicy.prepayExtraPercent / 100);
  return Math.min(Math.max(Math.ceil(padded / PREPAY_STEP) * PREPAY_STEP, min), max);
}

/** The first slot to start once the driver is there. An earlier one could lapse as they arrive. */
export function bookingFor(stop: TripStop) {
  const { station } = stop;
  return {
    stationId: station.id,
    type: getStopType(station),
    fuel: station.fuel ?? undefined,
    startAt: cellAt(getReadyTime(stop) + (bookingPolicy.cellMinutes - 1) * MINUTE),
    minutes: Math.ceil(stop.minutes),
    amountPaise: calculatePrepayment(stop),
  } as const;
}

/** The working, priced connector that is most like the one that the plan counted on. */
export function connectorFor({ gun }: TripStation, connectors: Connector[]): Connector | undefined {
  const unlike = ({ powerKw }: Connector) => Math.abs(powerKw - (gun?.powerKw ?? 0));
  return connectors
    .filter((connector) => connector.standard === gun?.standard && !getStartBlocker(connector))
    .filter(({ status, tariffIds }) => status !== 'outoforder' && tariffIds.length > 0)
    .sort((a, b) => unlike(a) - unlike(b))[0];
}

const SAME_PLACE_KM = 0.1;

/** What stops a trip from being planned at all. It may end where it began if it has a via point. */
export function tripProblem(trip: TripSettings) {
  const { origin, vias, destination } = trip;
  const hasRepeat = [...vias, destination].some(
    (place, index) => distanceKm(vias[index - 1] ?? origin, place) < SAME_PLACE_KM,
  );
  if (hasRepeat) return 'trip_same_place';
  const hasReserve = trip.startPercent > trip.minPercent || !!trip.tank?.petrolKm;
  return hasReserve ? null : 'trip_starts_too_low';
}

export const placeOf = ({ name, lat, lng }: TripPlace): TripPlace => ({
  name: name.slice(0, tripPolicy.longestName),
  lat,
  lng,
});

/** With default options, and without any other fields, which the rules for a saved trip would refuse. */
export function settingsOf(trip: Omit<SavedTrip, 'id' | 'savedAt'>): TripSettings {
  return {
    origin: placeOf(trip.origin),
    vias: trip.vias?.map(placeOf) ?? [],
    destination: placeOf(trip.destination),
    vehicleId: trip.vehicleId,
    tank: trip.tank ?? null,
    startPercent: trip.startPercent,
    minPercent: trip.minPercent,
    endPercent: trip.endPercent ?? null,
    marginPercent: trip.marginPercent,
    breakHours: trip.breakHours ?? null,
    prefersAmenities: trip.prefersAmenities ?? false,
  };
}

/** Saving a trip through the same places, in the same mode, replaces the earlier one. */
export function savedTripId({ origin, vias, destination, tank }: TripSettings): string {
  const coordinates = [origin, ...vias, destination]
    .flatMap(({ lat, lng }) => [lat, lng])
    .map((degrees) => Math.round(degrees * 100));
  return [...coordinates, ...(tank ? ['fuel'] : [])].join('_');
}
