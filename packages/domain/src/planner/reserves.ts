import { tripPolicy } from '../policy';
import type { Trip } from '../trips';

/** What a vehicle must have left on arrival. */
export interface Reserve {
  minPercent: number;
  /** Steers the search away from levels that are allowed only for lack of anything better. */
  getPenalty(arrivePercent: number): number;
}

export type LegReserves = Record<'stop' | 'end', Reserve>;

const createFixedReserve = (minPercent: number): Reserve => ({ minPercent, getPenalty: () => 0 });

/** The vehicle arrives even if it uses `safetyPercent` more than planned. */
function createUnderWayReserve({ startPercent }: Trip, usual: Reserve): Reserve {
  const { safetyPercent, reserveUseMinutes } = tripPolicy;
  const minPercent = (startPercent * safetyPercent) / (100 + safetyPercent);
  if (minPercent >= usual.minPercent) return usual;
  return {
    minPercent,
    getPenalty: (arrivePercent) =>
      reserveUseMinutes * Math.max(0, usual.minPercent / arrivePercent - 1),
  };
}

/** Petrol counts towards the reserve. A level below zero is driving on petrol. */
function createPetrolReserve(percent: number, petrolKm: number, kmPerPercent: number): Reserve {
  return {
    minPercent: percent - petrolKm / kmPerPercent,
    getPenalty: (arrivePercent) =>
      Math.max(0, -arrivePercent) * kmPerPercent * tripPolicy.petrolMinutesPerKm,
  };
}

/** `first` applies to the leg from the origin, and is `later` itself unless the trip is under way. */
export function createReserves(trip: Trip, kmPerPercent: number, mayUsePetrol: boolean) {
  function createReserve(percent: number): Reserve {
    const reserve = createPetrolReserve(percent, trip.tank?.petrolKm ?? 0, kmPerPercent);
    return mayUsePetrol ? reserve : createFixedReserve(Math.max(0, reserve.minPercent));
  }
  const later: LegReserves = {
    stop: createReserve(trip.minPercent),
    end: createReserve(trip.endPercent ?? trip.minPercent),
  };
  const first: LegReserves = trip.isUnderWay
    ? { stop: createUnderWayReserve(trip, later.stop), end: createUnderWayReserve(trip, later.end) }
    : later;
  return { first, later, lowestPercent: Math.min(first.stop.minPercent, first.end.minPercent) };
}
