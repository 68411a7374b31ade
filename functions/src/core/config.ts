import { z } from 'zod';

const schema = z.object({
  /** Where the functions are reached from outside. Partners and providers call back here. */
  publicUrl: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  /** Where a checkout sends the driver afterwards. */
  appReturnUrl: z.url().default('urjapath://payment'),
  /** Who we are in OCPI. */
  ocpiCountryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .default('IN'),
  ocpiPartyId: z.string().regex(/^[A-Z0-9]{3}$/),
});

export type Config = z.output<typeof schema>;

export function parseConfig(settings: Partial<Record<keyof Config, string>>): Config {
  const parsed = schema.safeParse(settings);
  if (parsed.success) return parsed.data;
  throw new Error(`The functions' settings are not valid:\n${z.prettifyError(parsed.error)}`);
}
