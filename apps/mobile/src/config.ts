import { z } from 'zod';

const setting = z.string().trim().min(1);
const webUrl = z.url({ protocol: /^https?$/ });

const configSchema = z.object({
  firebase: z.object({ apiKey: setting, projectId: setting, appId: setting }),
  /** The address below which the Cloud Functions are served. */
  functionsUrl: webUrl,
  /** `store` is where this platform's users update the app. */
  links: z.object({ privacyPolicy: webUrl, terms: webUrl, store: z.url() }),
});

export type AppConfig = z.infer<typeof configSchema>;

export function checkConfig(config: AppConfig): AppConfig {
  const parsed = configSchema.safeParse(config);
  if (parsed.success) return parsed.data;
  throw new Error(`The app's configuration is wrong.\n${z.prettifyError(parsed.error)}`);
}
