import { z } from 'zod';
import { gstinStateCode, gstStates, parseGstin, typedLine } from '../input';
import type { BillingDetails } from './model';

const optionalGstin = z
  .string()
  .nullable()
  .refine((typed) => !typed?.trim() || parseGstin(typed) !== null)
  .transform((typed) => parseGstin(typed ?? ''));

/** Reads billing details as they were typed, for the form and the server. */
export const typedBilling = z
  .object({
    name: typedLine(2, 100),
    address: typedLine(5, 300),
    gstin: optionalGstin,
    stateCode: z.enum(Object.keys(gstStates)),
  })
  .refine(({ gstin, stateCode }) => !gstin || gstinStateCode(gstin) === stateCode, {
    path: ['stateCode'],
    when: ({ issues }) => issues.length === 0,
  }) satisfies z.ZodType<BillingDetails>;
