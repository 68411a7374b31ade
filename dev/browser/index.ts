import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createLauncher } from '@/launch/create-launcher';

registerRootComponent(
  createLauncher({
    // The browser treats it as uncaught, so a journey notices a crash.
    crashReports: { report: (error) => reportError(error) },
    loadApp: () => import('./src/browser-app'),
  }),
);
