import { tripPolicy } from '../policy';
import type { TripSettings, TripVehicle } from '../trips';

/**
 * Charging time against range. From each knee on, every kilometre takes `slower` minutes more,
 * so the curve only ever gets steeper. A swap has no knees.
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

/** The search counts charge as range: the kilometres left before the driver's minimum. */
export function batteryOf(vehicle: TripVehicle, { minPercent, marginPercent }: TripSettings) {
  const kwhPerKm = (vehicle.kwhPerKm ?? tripPolicy.kwhPerKm) * (1 + marginPercent / 100);
  const kmPerPercent = vehicle.batteryKwh / kwhPerKm / 100;
  const meteredKwhPerKm = kwhPerKm / tripPolicy.efficiency;
  const rangeAt = (percent: number) => (percent - minPercent) * kmPerPercent;

  /** The battery sets the taper, so a slow charger keeps its full power for longer. */
  function curveAt(kw: number): Curve {
    const peakKw = Math.max(kw, vehicle.maxDcKw ?? 0);
    let before = 0;
    return tripPolicy.taper.flatMap(({ fromPercent, share }) => {
      const perKm = (60 * meteredKwhPerKm) / Math.min(kw, peakKw * share);
      const slower = perKm - before;
      before = perKm;
      return slower > 0 ? { kneeKm: rangeAt(fromPercent), slower } : [];
    });
  }

  return {
    rangeAt,
    percentAt: (rangeKm: number) => minPercent + rangeKm / kmPerPercent,
    meteredKwhPerKm,
    curveAt,
  };
}

export type Battery = ReturnType<typeof batteryOf>;
