import Big from 'big.js';
import { z } from 'zod';

/** Feeds say "nothing" with null, an empty string or no field at all. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess((value) => (value === '' ? null : value), schema.nullable())
    .optional()
    .transform((value) => value ?? null);
}

export const word = z.string().trim().toUpperCase().max(64);

export const amount = z.preprocess(
  (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
  z.number().min(0).max(1e12),
);

export const decimal = amount.transform((value) => new Big(value).toFixed());
