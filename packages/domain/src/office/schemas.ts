import { z } from 'zod';
import { typedEmail, typedPhone } from '../accounts';
import { siteServices } from '../flags';
import { parseGstin } from '../input';
import { plainText } from '../input/text';
import { liesInIndia } from '../india';
import { officePolicy } from '../policy';
import { id, instant, paise, position, text } from '../schemas';
import { localText } from '../shop';
import { amenities, fuels } from '../stations';
import { isValidPrice } from './prices';

export const staffedStationKinds = ['fuel', 'swap', 'hub'] as const;

const minuteOfDay = z
  .int()
  .min(0)
  .max(24 * 60);
const count = z.int().min(0).max(1000);
const price = paise.min(officePolicy.priceLimits.minPaise).max(officePolicy.priceLimits.maxPaise);

export const stationLocationSchema = position
  .extend({ name: text(100), address: text(200), city: text(60) })
  .refine(liesInIndia, { path: ['lat'] });

/** A partial update, so concurrent edits of different fields both apply. A null price removes the offer. */
export const stationChangesSchema = z
  .strictObject({
    location: stationLocationSchema,
    amenities: z.array(z.enum(amenities)).max(amenities.length),
    weekly: z
      .array(z.object({ day: z.int().min(1).max(7), opens: minuteOfDay, closes: minuteOfDay }))
      .min(1)
      .max(21)
      .nullable(),
    /** Closed from now until then. Null opens it again. */
    closedUntil: instant.nullable(),
    slotCapacity: count,
    parking: z.object({ feePaise: price, capacity: count.min(1) }).nullable(),
    fuel: z
      .object({ fuel: z.enum(fuels), pricePaise: paise.nullable() })
      .refine(({ fuel, pricePaise }) => pricePaise === null || isValidPrice(fuel, pricePaise), {
        path: ['pricePaise'],
      }),
    pack: z.object({ packType: text(40), pricePaise: price.nullable() }),
    stock: z.object({ packType: text(40), ready: count }),
  })
  .partial();
export type StationChanges = z.output<typeof stationChangesSchema>;

/** A mobile, landline, toll-free or short number. */
export const helplineSchema = z
  .string()
  .transform((input) => plainText(input.replace(/[()]/g, '')))
  .pipe(z.string().regex(/^\+?(\d[ -]?){2,14}\d$/));

export const operatorChangesSchema = z
  .strictObject({
    /** Only an admin may change it. */
    name: text(100),
    message: localText(officePolicy.maxMessageLength).nullable(),
    helpline: helplineSchema.nullable(),
    service: z.object({ service: z.enum(siteServices), on: z.boolean() }),
    legal: z.object({
      name: text(120),
      address: text(300),
      gstin: z.string().transform(parseGstin).pipe(z.string()).nullable(),
    }),
  })
  .partial();

/** Parses to a Firebase Auth user identifier. */
export const contactSchema = z.union([
  typedPhone.transform((phoneNumber) => ({ phoneNumber })),
  typedEmail.transform((email) => ({ email })),
]);

export const appointmentSchema = z.discriminatedUnion('grant', [
  z.object({ grant: z.literal('admin') }),
  z.object({ grant: z.literal('operator'), operatorId: id }),
  z.object({
    grant: z.literal('attendant'),
    operatorId: id,
    stationIds: z.array(id).min(1).max(officePolicy.maxStationsPerAttendant),
  }),
  z.object({ grant: z.literal('crew'), operatorId: id, hubId: id }),
]);
