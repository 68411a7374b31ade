import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { createApp } from '@/create-app';
import { backend } from '@/services/backend';
import { createFirebaseClients, openPublicDb } from '@/services/clients';
import { alertsAsPush } from './alerts-as-push';
import { DatePicker } from './date-picker';
import { assets, checkout, files, nfc, secrets } from './device';
import { emulatorsAt } from './emulators';
import { locationTracker } from './location-tracker';
import { BrowserMap } from './map/browser-map';
import { FallbackMap } from './map/fallback-map';
import { notifications } from './notifications';
import { serveQrDecoderLocally } from './qr-decoder';

// The app is served at the port base itself, so one export works with any stack.
const emulators = emulatorsAt(Number(location.port));

void serveQrDecoderLocally();

export const App = createApp({
  config: emulators.config,
  adapters: {
    openFirebase: (options) =>
      emulators.connect(createFirebaseClients(options, browserLocalPersistence)),
    openPublicDb: (options) => emulators.connectLiteDb(openPublicDb(options)),
    MapView: 'WebGLRenderingContext' in globalThis ? BrowserMap : FallbackMap,
    DatePicker,
    nfc,
    locationTracker,
    checkout,
    files,
    assets,
    secrets,
    notifications,
    push: alertsAsPush,
  },
  // The browser treats it as uncaught, so a journey notices a crash.
  crashReports: { report: (error) => reportError(error) },
});

// For journeys that start signed in.
Object.assign(globalThis, {
  async signInWithToken(token: string) {
    await signInWithCustomToken(backend().auth, token);
  },
});
