import { distanceKm } from '@urjapath/domain/geo';
import { isOpenThroughout } from '@urjapath/domain/hours';
import type { Atlas } from '@urjapath/domain/planner';
import { MINUTE, SECOND } from '@urjapath/domain/time';
import type { TripPlan } from '@urjapath/domain/trips';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { expect } from 'vitest';

/** The documented curve, worked out apart from the planner's own sums. */
export function chargingMinutes(vehicle: Vehicle, chargerKw: number, from: number, to: number) {
  const band = (low: number, high: number, share: number) => {
    const kwh = (Math.max(0, Math.min(to, high) - Math.max(from, low)) / 100) * vehicle.batteryKwh!;
    return (60 * kwh) / 0.93 / Math.min(chargerKw, vehicle.maxDcKw! * share);
  };
  return band(0, 80, 1) + band(80, 90, 0.5) + band(90, 100, 0.25);
}

/** Drives a plan as it is written, for a vehicle that takes only DC or swaps. */
export function replay(atlas: Atlas, { trip, stops, end }: TripPlan, vehicle: Vehicle) {
  const percentPerKm =
    ((vehicle.kwhPerKm ?? 0.15) * (100 + trip.marginPercent)) / vehicle.batteryKwh!;
  let [percent, clock, place] = [trip.startPercent, trip.departAt, trip.origin];

  function drive(
    { leg, arriveAt, arrivePercent }: TripPlan['end'],
    to: typeof place,
    minPercent: number,
  ) {
    // Stored positions are rounded, and distances along a segment are interpolated.
    expect(leg.km).toBeGreaterThan(distanceKm(place, to) - 0.2);
    percent -= leg.km * percentPerKm;
    clock += (leg.minutes + 15 * leg.breakCount) * MINUTE;
    expect(leg.minutes / (leg.breakCount + 1)).toBeLessThanOrEqual(
      (trip.breakHours ?? Infinity) * 60,
    );
    place = to;
    expect(arrivePercent).toBeGreaterThan(minPercent - 1e-6);
    expect(arrivePercent).toBeCloseTo(percent, 4);
    expect(Math.abs(arriveAt - clock)).toBeLessThan(SECOND);
  }

  for (const stop of stops) {
    drive(stop, stop.station, trip.minPercent);
    const { gun, id } = stop.station;
    const charging = gun
      ? chargingMinutes(vehicle, gun.powerKw || 15, percent, stop.leavePercent)
      : 0;
    expect(stop.minutes).toBeCloseTo(5 + charging, 3);
    expect(stop.leavePercent).toBeLessThanOrEqual(100);
    const from = clock + stop.waitMinutes * MINUTE;
    clock = from + stop.minutes * MINUTE;
    const { hours, timeZone } = atlas.pins.find((pin) => pin.id === id)!;
    const stay = { from: Math.round(from + SECOND), until: Math.round(clock - SECOND) };
    expect(isOpenThroughout(hours, stay, timeZone)).toBe(true);
    percent = stop.leavePercent;
  }
  drive(end, trip.destination, trip.endPercent ?? trip.minPercent);
}
