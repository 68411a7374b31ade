import { z } from 'zod';
import { fundingSources, type ProviderOption, type Purchase } from '../purchases';
import { id, text } from '../schemas';
import { purchaseInput, returns, type RequestTable } from './spec';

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

export const purchaseRequests = {
  'purchase.providers': {
    who: 'anyone',
    input: z.object({ method: z.enum(['upi', 'card', 'netbanking']).optional() }),
    result: returns<ProviderOption[]>(),
  },
  'purchase.get': { who: 'buyer', input: purchaseInput, result: returns<Purchase>() },
  /** The latest purchases made with this phone's guest secret, newest first. */
  'purchase.ofGuest': { who: 'buyer', input: z.object({}), result: returns<Purchase[]>() },
  /** Asks the provider about open payments, and applies any deadline that has passed. */
  'purchase.check': { who: 'buyer', input: purchaseInput, result: returns<Purchase>() },
  /** Another attempt to pay. It opens none if an earlier attempt turns out to have paid. */
  'purchase.pay': {
    who: 'buyer',
    input: purchaseInput.extend({ pay: payChoice }),
    result: returns<Purchase>(),
  },
  /** Gives up an unpaid purchase and releases what it held. */
  'purchase.abandon': { who: 'buyer', input: purchaseInput, result: returns<Purchase>() },
  /** Moves the purchases made with this phone's guest secret to the signed-in driver. */
  'purchase.adopt': { who: 'driver', input: z.object({}), result: returns<{ adopted: number }>() },
} as const satisfies RequestTable;
