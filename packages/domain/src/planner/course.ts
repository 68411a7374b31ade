import type { Position } from '../geo';
import { tripPolicy } from '../policy';
import { minutesPerKm, type RoadTree, type Spot } from '../roads';
import type { Trip, TripGoal, TripPlace } from '../trips';
import type { Vehicle } from '../vehicles';
import type { Atlas, RoadMap } from './atlas';
import { createBattery } from './battery';
import { createOfferFinder, type Offer, type Penalties } from './offers';

export interface PlanOptions {
  goal: TripGoal;
  penalties: Penalties;
  /** Whether a CNG vehicle may drive on its petrol, rather than only count it as a reserve. */
  mayUsePetrol: boolean;
}

export const defaultPlanOptions: PlanOptions = {
  goal: 'fastest',
  penalties: tripPolicy.penaltyMinutes,
  mayUsePetrol: false,
};

/** A via point, a required stop or the destination. */
interface Waypoint {
  place: TripPlace;
  spot: Spot;
  required: { offers: Offer[]; minGainKm: number } | null;
}

/** The part of a trip that ends at one waypoint. */
export interface Section extends Waypoint {
  index: number;
  from: Spot;
  /** Minutes of driving from `from`, and to the waypoint. */
  outward: RoadTree;
  homeward: RoadTree;
  next: Section | null;
}

/** One trip by one vehicle, laid on one map. A later course on that map invalidates it. */
export function createCourse(
  atlas: Atlas,
  map: RoadMap,
  trip: Trip,
  vehicle: Vehicle,
  options = defaultPlanOptions,
) {
  const battery = createBattery(vehicle, trip, options.mayUsePetrol);
  const findOffers = createOfferFinder({ ...options, vehicle, trip, battery }, atlas.sorts);
  const avoidedIds = new Set(trip.avoidedStationIds);
  const offersAt: typeof findOffers = (pin) => (avoidedIds.has(pin.id) ? [] : findOffers(pin));
  const pace = minutesPerKm(tripPolicy.topSpeedKmh[vehicle.body]);
  const origin = map.endSpot(trip.origin);

  /** A required station that can no longer serve the vehicle is left out. */
  const listRequiredStops = (viaCount: number): Waypoint[] =>
    trip.requiredStops.flatMap((stop) => {
      const pin = stop.viaCount === viaCount && atlas.pins.find(({ id }) => id === stop.stationId);
      const offers = pin ? offersAt(pin) : [];
      if (!pin || offers.length === 0) return [];
      const minGainKm = stop.minGainPercent * battery.kmPerPercent;
      return { place: pin, spot: map.stationSpot(pin), required: { offers, minGainKm } };
    });

  const sections: Section[] = [];
  [...trip.vias, trip.destination].forEach((place, viaCount) => {
    const via = { place, spot: map.endSpot(place), required: null };
    for (const waypoint of [...listRequiredStops(viaCount), via]) {
      const previous = sections.at(-1);
      const [index, from, to] = [sections.length, previous?.spot ?? origin, waypoint.spot];
      const outward = map.getTree(`outward ${index}`).plant(from, pace, to);
      const homeward = map.getTree(`homeward ${index}`).plant(to, pace, from);
      const section = { ...waypoint, index, from, outward, homeward, next: null };
      if (previous) previous.next = section;
      sections.push(section);
    }
  });

  return {
    atlas,
    map,
    graph: map.graph,
    trip,
    options,
    battery,
    pace,
    origin,
    sections: sections as [Section, ...Section[]],
    startKm: battery.rangeAt(trip.startPercent),
    maxDrivingMinutes: trip.breakHours === null ? Infinity : trip.breakHours * 60,
    /** They include the best offer of any station. */
    representativeOffers: atlas.sorts.flatMap(findOffers),
    offersAt,
    offersNear: (from: Position, km: number, maxStations: number) =>
      atlas.stations
        .near(from, km, maxStations, (pin) => offersAt(pin).length > 0)
        .flatMap(offersAt),
  };
}

export type Course = ReturnType<typeof createCourse>;
