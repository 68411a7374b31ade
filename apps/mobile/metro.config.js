const { z } = require('zod');
const { createMetroConfig } = require('./metro.shared');

const setting = z.string('It is not set.').min(1, { error: 'It is empty.', abort: true });
const httpsUrl = setting.pipe(
  z.url({ protocol: /^https$/, error: 'It must be an https address.' }),
);
const optionalHttpsUrl = z.preprocess((value) => value || undefined, httpsUrl.optional());

// These are built into the bundle, so a wrong one stops the build rather than the installed app.
const settings = z
  .object({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: setting.regex(/^[a-z][a-z\d-]+$/, 'It is not a project id.'),
    EXPO_PUBLIC_FIREBASE_API_KEY: setting,
    EXPO_PUBLIC_FIREBASE_APP_ID: setting,
    EXPO_PUBLIC_MAPBOX_TOKEN: setting.startsWith(
      'pk.',
      'It must be a public token, starting with "pk.".',
    ),
    EXPO_PUBLIC_BUGSNAG_API_KEY: setting.regex(
      /^[\da-f]{32}$/i,
      'It must be 32 hexadecimal digits.',
    ),
    EXPO_PUBLIC_PRIVACY_POLICY_URL: httpsUrl,
    EXPO_PUBLIC_TERMS_URL: httpsUrl,
    EXPO_PUBLIC_APP_STORE_URL: optionalHttpsUrl,
    EXPO_PUBLIC_FUNCTIONS_URL: optionalHttpsUrl,
  })
  .safeParse(process.env);

if (!settings.success) {
  throw new Error(`Fix these settings (see .env.example).\n${z.prettifyError(settings.error)}`);
}

const config = createMetroConfig(__dirname);
// Otherwise Metro's cache would carry an earlier build's settings into this one.
config.cacheVersion = JSON.stringify(settings.data);

module.exports = config;
