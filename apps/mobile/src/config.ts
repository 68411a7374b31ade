/** `metro.config.js` validates the production values when the app is built. */
export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** The address below which the Cloud Functions are served. */
  functionsUrl: string;
  /** `store` is where this platform's users update the app. */
  links: { privacyPolicy: string; terms: string; store: string };
}
