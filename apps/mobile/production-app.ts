import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { phoneAdapters } from '@/platform/phone';
import { startCrashReports } from '@/platform/phone/crash-reports';
import { createApp } from '@/create-app';

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '';

export const App = createApp({
  config: {
    firebase: {
      projectId,
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    },
    functionsUrl:
      process.env.EXPO_PUBLIC_FUNCTIONS_URL ||
      `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  },
  // A deployment with a push service hands in its PushChannel here.
  adapters: { ...phoneAdapters, push: null },
  crashReports: startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY ?? ''),
});
