import { tripPolicy } from '../policy';
import type { Trip } from '../trips';
import type { Vehicle } from '../vehicles';
import { createReserves, type LegReserves, type Reserve } from './reserves';

/**
 * Charging time against range. From each knee on, every kilometre takes `slower` minutes more,
 * so the curve only ever gets steeper. A swap or a fill has no knees.
 */
export type Curve = { kneeKm: number; slower: number }[];

/** From empty. */
export function minutesTo(curve: Curve, rangeKm: number): number {
  let minutes = 0;
  for (const { kneeKm, slower } of curve) {
    if (rangeKm <= kneeKm) break;
    minutes += (rangeKm - kneeKm) * slower;
  }
  return minutes;
}

/** The reverse of `minutesTo`. */
export function rangeAfter(curve: Curve, minutes: number): number {
  let perKm = 0;
  let rangeKm = Infinity;
  for (const { kneeKm, slower } of curve) {
    perKm += slower;
    rangeKm = Math.min(rangeKm, kneeKm + (minutes - minutesTo(curve, kneeKm)) / perKm);
  }
  return rangeKm;
}

/** A leg's reserves, as range. */
export type RangeReserves = Record<
  keyof LegReserves,
  { minKm: number; getPenalty(arriveKm: number): number }
> & { minKm: number };

/**
 * The search counts charge or fuel as range: the kilometres left before the lowest level that any
 * arrival may have.
 */
export function createBattery(vehicle: Vehicle, trip: Trip, mayUsePetrol: boolean) {
  const { tank } = trip;
  const margin = 1 + trip.marginPercent / 100;
  const kwhPerKm = (vehicle.kwhPerKm ?? tripPolicy.kwhPerKm) * margin;
  const kmPerPercent = (tank ? tank.rangeKm / margin : (vehicle.batteryKwh ?? 0) / kwhPerKm) / 100;
  const unitsPerKm = tank ? margin / tank.kmPerUnit : kwhPerKm / tripPolicy.efficiency;
  const { first, later, lowestPercent } = createReserves(trip, kmPerPercent, mayUsePetrol);
  const rangeAt = (percent: number) => (percent - lowestPercent) * kmPerPercent;
  const percentAt = (rangeKm: number) => lowestPercent + rangeKm / kmPerPercent;

  function convertReserves(reserves: LegReserves): RangeReserves {
    const convertReserve = (reserve: Reserve) => ({
      minKm: rangeAt(reserve.minPercent),
      getPenalty: (arriveKm: number) => reserve.getPenalty(percentAt(arriveKm)),
    });
    const [stop, end] = [convertReserve(reserves.stop), convertReserve(reserves.end)];
    return { stop, end, minKm: Math.min(stop.minKm, end.minKm) };
  }

  /** The battery sets the taper, so a slow charger keeps its full power for longer. */
  function curveAt(kw: number): Curve {
    const peakKw = Math.max(kw, vehicle.maxDcKw ?? 0);
    let before = 0;
    return tripPolicy.taper.flatMap(({ fromPercent, share }) => {
      const perKm = (60 * unitsPerKm) / Math.min(kw, peakKw * share);
      const slower = perKm - before;
      before = perKm;
      return slower > 0 ? { kneeKm: rangeAt(fromPercent), slower } : [];
    });
  }

  const laterReserves = convertReserves(later);
  return {
    rangeAt,
    percentAt,
    kmPerPercent,
    /** Metered kWh, litres or kilograms. */
    unitsPerKm,
    packCount: vehicle.swapPackCount ?? 1,
    reserves: {
      first: first === later ? laterReserves : convertReserves(first),
      later: laterReserves,
    },
    curveAt,
  };
}

export type Battery = ReturnType<typeof createBattery>;
