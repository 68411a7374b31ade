import { z } from 'zod';

/** One line of free text, such as an address, with its spacing tidied. */
export const typedLine = (min: number, max: number) =>
  z
    .string()
    .transform((typed) => typed.replace(/\s+/g, ' ').trim())
    .pipe(z.string().min(min).max(max));
