import { z } from 'zod';

const setting = z.string().trim().min(1);

const configSchema = z.object({
  firebase: z.object({ apiKey: setting, projectId: setting, appId: setting }),
  /** The address below which the Cloud Functions are served. */
  functionsUrl: z.url({ protocol: /^https?$/ }),
});

export type AppConfig = z.infer<typeof configSchema>;

export function checkConfig(config: AppConfig): AppConfig {
  const parsed = configSchema.safeParse(config);
  if (parsed.success) return parsed.data;
  throw new Error(`The app's configuration is wrong.\n${z.prettifyError(parsed.error)}`);
}
