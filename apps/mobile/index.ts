// Hermes lacks the plural rules that i18next needs.
import 'intl-pluralrules';
// The system can run the location task without mounting the app, so it is defined at start-up.
import '@/adapters/phone/location-tracker';
import { registerRootComponent } from 'expo';
import { startCrashReports } from '@/adapters/phone/crash-reports';
import { createLauncher } from '@/launch/create-launcher';

registerRootComponent(
  createLauncher({
    crashReports: startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY ?? ''),
    loadApp: () => import('./production-app'),
  }),
);
