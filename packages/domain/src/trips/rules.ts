import { cellAt } from '../bookings';
import { distanceKm } from '../geo';
import { sumBy } from '../groups';
import type { Paise } from '../money';
import { bookingPolicy, chargingPolicy, tripPolicy } from '../policy';
import type { Connector } from '../stations';
import { MINUTE } from '../time';
import type { Vehicle } from '../vehicles';
import type { TripPlace, TripPlan, TripSettings, TripStation, TripStop } from './model';

const PREPAY_STEP: Paise = 10_00;

export type TripVehicle = Vehicle & { batteryKwh: number };

/** A hybrid carries on with fuel, so it needs no plan. */
export function canPlanFor(vehicle: Vehicle): vehicle is TripVehicle {
  return vehicle.kind === 'ev' && vehicle.batteryKwh !== null;
}

export function totalsOf({ stops, end }: TripPlan) {
  return {
    estimatedKm: sumBy([...stops, end], ({ leg }) => leg.estimatedKm),
    stoppedMinutes: sumBy(stops, (stop) => stop.waitMinutes + stop.minutes),
    costPaise: sumBy(stops, (stop) => stop.costPaise ?? 0),
    unpricedStops: stops.filter((stop) => stop.costPaise === null).length,
  };
}

/** A charge stops when its money runs out, so a booking prepays more than the estimate. */
function prepayFor(costPaise: Paise): Paise {
  const padded = costPaise * (1 + tripPolicy.prepayExtraPercent / 100);
  const paise = Math.ceil(padded / PREPAY_STEP) * PREPAY_STEP;
  return Math.min(Math.max(paise, chargingPolicy.minPrepaidPaise), chargingPolicy.maxPrepaidPaise);
}

/** The first slot to start once the driver is there. An earlier one could lapse as they arrive. */
export function bookingFor({ station, arriveAt, waitMinutes, minutes, costPaise }: TripStop) {
  const readyAt = Math.round(arriveAt + waitMinutes * MINUTE);
  return {
    stationId: station.id,
    type: station.gun ? ('charge' as const) : ('swap' as const),
    startAt: cellAt(readyAt + (bookingPolicy.cellMinutes - 1) * MINUTE),
    minutes: Math.ceil(minutes),
    amountPaise: station.gun && costPaise ? prepayFor(costPaise) : undefined,
  };
}

/** The working, priced connector that is most like the one that the plan counted on. */
export function connectorFor({ gun }: TripStation, connectors: Connector[]): Connector | undefined {
  const unlike = ({ powerKw }: Connector) => Math.abs(powerKw - (gun?.powerKw ?? 0));
  return connectors
    .filter(({ standard }) => standard === gun?.standard)
    .filter(({ status, tariffIds }) => status !== 'outoforder' && tariffIds.length > 0)
    .sort((a, b) => unlike(a) - unlike(b))[0];
}

const SAME_PLACE_KM = 0.1;

/** What stops a trip from being planned at all. */
export function tripProblem(trip: TripSettings) {
  if (distanceKm(trip.origin, trip.destination) < SAME_PLACE_KM) return 'trip_same_place';
  return trip.startPercent <= trip.minPercent ? 'trip_starts_too_low' : null;
}

export const placeOf = ({ name, lat, lng }: TripPlace): TripPlace => ({ name, lat, lng });

/** Without any other fields, which the rules for a saved trip would refuse. */
export function settingsOf(trip: TripSettings): TripSettings {
  const { vehicleId, startPercent, minPercent, marginPercent } = trip;
  const ends = { origin: placeOf(trip.origin), destination: placeOf(trip.destination) };
  return { ...ends, vehicleId, startPercent, minPercent, marginPercent };
}

/** Saving a trip between the same two places replaces the earlier one. */
export function savedTripId({ origin, destination }: TripSettings): string {
  return [origin.lat, origin.lng, destination.lat, destination.lng]
    .map((degrees) => Math.round(degrees * 100))
    .join('_');
}
