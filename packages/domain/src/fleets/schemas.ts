import { z } from 'zod';
import { parseName, parsePhone } from '../input';
import { fleetPolicy } from '../policy';
import { id } from '../schemas';
import { vehicleSchema } from '../vehicles';
import { energyKinds, invitableRoles, type FleetLimits, type FleetVehicleDetails } from './model';

export const tankCapacityRange = { min: 0.5, max: 1000 } as const;

export const creditPaise = z.int().min(0).max(fleetPolicy.maxCreditPaise);

const hour = z.int().min(0).max(23);

export const limitsSchema = z.object({
  orderPaise: creditPaise.optional(),
  dayPaise: creditPaise.optional(),
  monthPaise: creditPaise.optional(),
  energyKinds: z.array(z.enum(energyKinds)).max(energyKinds.length).optional(),
  hours: z
    .object({ from: hour, to: hour })
    .refine(({ from, to }) => from !== to)
    .optional(),
}) satisfies z.ZodType<FleetLimits>;

export const fleetVehicleSchema = vehicleSchema.omit({ id: true }).extend({
  tankCapacity: z.number().min(tankCapacityRange.min).max(tankCapacityRange.max).nullable(),
  memberId: id.nullable(),
}) satisfies z.ZodType<FleetVehicleDetails>;

/** Reads an invitation as it was typed, for the form and the server. */
export const typedInvitation = z.object({
  name: z.string().transform(parseName).pipe(z.string()),
  phone: z.string().transform(parsePhone).pipe(z.string()),
  role: z.enum(invitableRoles),
});
