import { z } from 'zod';
import { parsePlate } from '../input';
import { plugs } from '../stations';
import { vehicleBodies, vehicleKinds, type Vehicle } from './model';

// firestore.rules states the same limits.

export const LONGEST_VEHICLE_LABEL = 60;

export const vehicleRanges = {
  batteryKwh: { min: 0.2, max: 300 },
  maxAcKw: { min: 0.1, max: 50 },
  maxDcKw: { min: 0.5, max: 500 },
  kwhPerKm: { min: 0.005, max: 1 },
  swapPackCount: { min: 1, max: 4 },
} as const;

function inRange(field: keyof typeof vehicleRanges, number = z.number()) {
  return number.min(vehicleRanges[field].min).max(vehicleRanges[field].max).nullable();
}

export const vehicleSchema = z.object({
  id: z.string(),
  label: z.string().trim().min(1).max(LONGEST_VEHICLE_LABEL),
  kind: z.enum(vehicleKinds),
  body: z.enum(vehicleBodies),
  plate: z
    .string()
    .transform((text) => text.trim() && parsePlate(text))
    .pipe(z.string()),
  connectorTypes: z.array(z.enum(plugs)).max(plugs.length),
  batteryKwh: inRange('batteryKwh'),
  maxAcKw: inRange('maxAcKw'),
  maxDcKw: inRange('maxDcKw'),
  kwhPerKm: inRange('kwhPerKm'),
  swapPackType: z.string().min(1).max(40).nullable(),
  swapPackCount: inRange('swapPackCount', z.number().int()),
}) satisfies z.ZodType<Vehicle>;
