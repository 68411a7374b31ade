import { sumBy } from '../groups';
import type { Bill, Paise } from '../money';

export const energyUnits = ['kWh', 'kg', 'litre', 'pack'] as const;
export type EnergyUnit = (typeof energyUnits)[number];

export interface Delivery {
  unit: EnergyUnit;
  quantity: number;
}

export interface ReportRow {
  spentPaise: Paise;
  orderCount: number;
  quantities?: Partial<Record<EnergyUnit, number>>;
  /** The distance between trusted odometer readings, and the cost of the orders that ended it. */
  distanceKm: number;
  measuredPaise: Paise;
}

/** `fleets/{fleetId}/reports/{YYYY-MM}`: what was kept of the fleet's orders, however funded. */
export interface FleetReport {
  id: string;
  days: Record<string, Paise>;
  /** Named as on their latest order, since a vehicle may have been removed. */
  vehicles: Record<string, ReportRow & { label: string; plate: string }>;
  members: Record<string, ReportRow>;
}

/** The energy on a bill. Null for parking, fees and anything undelivered. */
export function getDelivery({ lines }: Bill): Delivery | null {
  for (const unit of energyUnits) {
    const quantity = sumBy(lines, (line) => (line.unit === unit ? (line.quantity ?? 0) : 0));
    if (quantity > 0) return { unit, quantity };
  }
  return null;
}

export function calculateReportTotal(report: FleetReport | null): Paise {
  return sumBy(Object.values(report?.days ?? {}), (spentPaise) => spentPaise);
}

export function calculateCostPerKm({ measuredPaise, distanceKm }: ReportRow): Paise | null {
  return distanceKm > 0 && measuredPaise > 0 ? Math.round(measuredPaise / distanceKm) : null;
}
