import type { Position } from '../geo';
import { tripPolicy } from '../policy';
import { minutesPerKm } from '../roads';
import type { Trip, TripVehicle } from '../trips';
import type { Atlas, RoadMap } from './atlas';
import { batteryOf } from './battery';
import { offersFor, type Penalties } from './offers';

/** One trip by one vehicle, laid on one map. */
export function courseOf(
  atlas: Atlas,
  map: RoadMap,
  trip: Trip,
  vehicle: TripVehicle,
  penalties: Penalties,
) {
  const battery = batteryOf(vehicle, trip);
  const offersAt = offersFor(vehicle, battery, penalties);
  const pace = minutesPerKm(tripPolicy.topSpeedKmh[vehicle.body]);
  const origin = map.endSpot(trip.origin);
  const destination = map.endSpot(trip.destination);
  return {
    atlas,
    map,
    graph: map.graph,
    trip,
    vehicle,
    penalties,
    battery,
    pace,
    origin,
    destination,
    startKm: battery.rangeAt(trip.startPercent),
    /** Minutes of driving from the origin, and to the destination. */
    outward: map.trees.outward.plant(origin, pace, destination),
    homeward: map.trees.homeward.plant(destination, pace, origin),
    offersAt,
    offersNear: (from: Position, km: number, mostStations: number) =>
      atlas.stations
        .near(from, km, mostStations, (pin) => offersAt(pin).length > 0)
        .flatMap(offersAt),
  };
}

export type Course = ReturnType<typeof courseOf>;
