import { z } from 'zod';
import { sharedVehicleKinds, type Hub } from '../hubs';
import { parsePlate } from '../input';
import { id, paise, text } from '../schemas';
import { plugs } from '../stations';
import { returns, type RequestTable } from './spec';
import { managers, reason } from './staff';

const hubChange = z.object({ hubId: id, reason });
const price = paise.min(1_00).max(10_000_00);
const packType = text(40);

const hubPricesSchema = z.object({
  callOutPaise: price.or(z.literal(0)),
  perKwhPaise: price.max(500_00).nullable(),
  packs: z
    .array(z.object({ packType, pricePaise: price }))
    .max(10)
    .refine((packs) => new Set(packs.map((pack) => pack.packType)).size === packs.length),
});

const supportVehicleSchema = z.object({
  plate: z.string().transform(parsePlate).pipe(z.string()),
  label: text(60),
  plugs: z.array(z.enum(plugs)).max(plugs.length),
  packTypes: z.array(packType).max(10),
  inService: z.boolean(),
});

const sharedVehicleSchema = z
  .object({
    code: text(30).regex(/^(?:[A-Za-z0-9][ -]?){4,}$/),
    kind: z.enum(sharedVehicleKinds),
    label: text(60),
    ratePaise: paise.min(1).max(100_00),
    depositPaise: price,
    inService: z.boolean(),
  })
  .refine((vehicle) => vehicle.depositPaise >= vehicle.ratePaise, { path: ['depositPaise'] });

export const hubRequests = {
  /** A hub's prices, support vehicles and shared vehicles. */
  'staff.hub.get': { who: managers, input: z.object({ hubId: id }), result: returns<Hub>() },
  'staff.hub.setPrices': {
    who: managers,
    input: hubChange.extend({ prices: hubPricesSchema }),
    result: returns<Hub>(),
  },
  'staff.hub.saveSupportVehicle': {
    who: managers,
    input: hubChange.extend({
      vehicle: supportVehicleSchema,
      intent: z.enum(['add', 'edit']).default('add'),
    }),
    result: returns<Hub>(),
  },
  /** `move` takes it from another of the operator's hubs. */
  'staff.hub.saveSharedVehicle': {
    who: managers,
    input: hubChange.extend({
      vehicle: sharedVehicleSchema,
      intent: z.enum(['add', 'edit', 'move']).default('add'),
    }),
    result: returns<Hub>(),
  },
  /** Refused while the vehicle is out. */
  'staff.hub.removeVehicle': {
    who: managers,
    input: hubChange.extend({
      fleet: z.enum(['supportVehicles', 'sharedVehicles']),
      vehicleId: text(60),
    }),
    result: returns<Hub>(),
  },
} as const satisfies RequestTable;
