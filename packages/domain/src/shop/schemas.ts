import { z } from 'zod';
import { typedName, typedPhone } from '../accounts';
import { gstStates, parsePinCode } from '../input';
import { languages } from '../languages';
import { productCategories, type DeliveryAddress } from './model';

const line = (min: number, max: number) =>
  z
    .string()
    .transform((typed) => typed.replace(/\s+/g, ' ').trim())
    .pipe(z.string().min(min).max(max));

/** Reads an address as it was typed, for the form and the server. */
export const typedAddress = z.object({
  name: typedName,
  phone: typedPhone,
  street: line(3, 200),
  landmark: line(0, 100),
  city: line(2, 60),
  stateCode: z.enum(Object.keys(gstStates)),
  pinCode: z.string().transform(parsePinCode).pipe(z.string()),
}) satisfies z.ZodType<DeliveryAddress>;

/** Text that staff write: English, and any translations. */
export const localText = (max: number) =>
  z
    .partialRecord(z.enum(languages), z.string().trim().max(max))
    .transform(({ en = '', ...others }) => ({ en, ...others }))
    .refine(({ en }) => en !== '', { path: ['en'] });

/** What staff say about a product. Its stock changes separately, so an edit cannot undo a sale. */
export const productDetails = z.object({
  name: localText(100),
  description: localText(1000),
  category: z.enum(productCategories),
  pricePaise: z.int().min(1_00).max(2_00_000_00),
  gstPercent: z.number().min(0).max(40),
  hsn: z
    .string()
    .trim()
    .regex(/^(\d\d){2,4}$/),
  warrantyMonths: z.int().min(0).max(120),
  countryOfOrigin: line(2, 60),
  listed: z.boolean(),
});
