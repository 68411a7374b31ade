import { z } from 'zod';
import { fundingSources } from '../purchases';
import { id, text } from '../schemas';

export const providerChoice = z.object({
  providerId: id,
  platform: z.enum(['android', 'ios']).optional(),
  customer: z
    .object({
      name: text(80).optional(),
      phone: z
        .string()
        .regex(/^\+91[6-9]\d{9}$/)
        .optional(),
      email: z.email().max(254).optional(),
    })
    .optional(),
});
export type ProviderChoice = z.infer<typeof providerChoice>;

export const fleetChoice = z.object({
  fleetId: id,
  source: z.enum(fundingSources),
  odometerKm: z.int().min(0).max(9_999_999).optional(),
});
export type FleetChoice = z.infer<typeof fleetChoice>;

/** How the driver wants to pay. Every request that buys something carries one as `pay`. */
export const payChoice = z.union([providerChoice, fleetChoice]);
export type PayChoice = z.infer<typeof payChoice>;

export function isFleetChoice(pay: PayChoice): pay is FleetChoice {
  return 'fleetId' in pay;
}

export function isManagerFunded(pay: PayChoice): boolean {
  return isFleetChoice(pay) && pay.source === 'manager';
}
