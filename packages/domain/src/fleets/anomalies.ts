import { getMedian } from '../groups';
import { fleetPolicy } from '../policy';
import type { FleetAnomaly } from '../purchases';
import type { Instant } from '../time';
import type { VehicleKind } from '../vehicles';
import type { FleetVehicleDetails } from './model';
import type { Delivery, EnergyUnit } from './reports';

/** A vehicle's latest odometer reading, and its recent mileage. */
export interface OdometerLog {
  odometerKm: number;
  readAt: Instant;
  /** Of the order that gave the reading. */
  unit: EnergyUnit;
  /** False if the reading went back, or energy has been bought since without a reading. */
  isTrusted: boolean;
  /** Kilometres per unit, oldest first. */
  mileages: Partial<Record<EnergyUnit, number[]>>;
}

interface Fill extends Delivery {
  odometerKm: number | null;
  orderedAt: Instant;
}

interface OdometerAssessment {
  log: OdometerLog | null;
  /** Null unless it can count towards the cost per kilometre. */
  distanceKm: number | null;
  anomaly?: FleetAnomaly;
}

export function getTankUnit(kind: VehicleKind): 'kg' | 'litre' {
  return kind === 'cng' || kind === 'h2' ? 'kg' : 'litre';
}

function getCapacity(vehicle: FleetVehicleDetails, unit: EnergyUnit): number | null {
  if (unit === 'kWh') return vehicle.batteryKwh;
  if (unit === 'pack') return vehicle.swapPackCount;
  return unit === getTankUnit(vehicle.kind) ? vehicle.tankCapacity : null;
}

export function exceedsCapacity(vehicle: FleetVehicleDetails, delivery: Delivery): boolean {
  const capacity = getCapacity(vehicle, delivery.unit) ?? Infinity;
  return delivery.quantity > capacity * fleetPolicy.capacityTolerance;
}

function isUnusualMileage(mileage: number, samples: number[]): boolean {
  const { minMileageSamples, mileageTolerance } = fleetPolicy;
  if (samples.length < minMileageSamples) return false;
  const median = getMedian(samples);
  return mileage > median * mileageTolerance || mileage < median / mileageTolerance;
}

/** Takes each fill to replace the energy that was used since the previous one. */
export function assessOdometer(previous: OdometerLog | null, fill: Fill): OdometerAssessment {
  const { odometerKm, orderedAt, unit, quantity } = fill;
  // A booking can be served after a later order, by which time its reading is out of date.
  if (odometerKm === null || (previous && orderedAt < previous.readAt)) {
    return { log: previous && { ...previous, isTrusted: false }, distanceKm: null };
  }

  const mileages = previous?.mileages ?? {};
  const log = { odometerKm, readAt: orderedAt, unit, isTrusted: true, mileages };
  if (previous && odometerKm < previous.odometerKm) {
    return { log: { ...log, isTrusted: false }, distanceKm: null, anomaly: 'odometer_rollback' };
  }
  if (!previous?.isTrusted) return { log, distanceKm: null };

  const distanceKm = odometerKm - previous.odometerKm;
  const isTopUp = distanceKm === 0 && orderedAt - previous.readAt <= fleetPolicy.topUpWindow;
  if (isTopUp || unit !== previous.unit) return { log, distanceKm };

  const mileage = distanceKm / quantity;
  const samples = mileages[unit] ?? [];
  const latestSamples = [...samples, mileage].slice(-fleetPolicy.maxMileageSamples);
  const sampledLog = { ...log, mileages: { ...mileages, [unit]: latestSamples } };
  return isUnusualMileage(mileage, samples)
    ? { log: sampledLog, distanceKm: null, anomaly: 'unusual_mileage' }
    : { log: sampledLog, distanceKm };
}
