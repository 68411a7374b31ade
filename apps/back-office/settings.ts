import { z } from 'zod';

const requiredSetting = z.string('Missing').trim().min(1, 'Missing');

const settingsSchema = z.object({
  VITE_FIREBASE_PROJECT_ID: requiredSetting.regex(/^[a-z\d-]*$/, 'Not a Firebase project id'),
  VITE_FIREBASE_API_KEY: requiredSetting,
  VITE_FIREBASE_APP_ID: requiredSetting,
  VITE_FUNCTIONS_URL: z
    .url({ protocol: /^https$/, error: 'Not an https URL' })
    .or(z.literal(''))
    .optional(),
});

/** Throws an error that names every missing or invalid variable in `env`. */
export function parseSettings(env: Record<string, unknown>) {
  const parsed = settingsSchema.safeParse(env);
  if (parsed.success) return parsed.data;
  throw new Error(
    `Invalid back-office settings. See .env.example.\n${z.prettifyError(parsed.error)}`,
  );
}
