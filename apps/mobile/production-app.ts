import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import { phoneAdapters } from '@/platform/phone';
import { startCrashReports } from '@/platform/phone/crash-reports';
import { createApp } from '@/create-app';

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '';
const storeUrl =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_APP_STORE_URL || 'itms-apps://apps.apple.com'
    : `https://play.google.com/store/apps/details?id=${applicationId}`;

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
    links: {
      privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
      terms: process.env.EXPO_PUBLIC_TERMS_URL ?? '',
      store: storeUrl,
    },
  },
  // A deployment with a push service hands in its PushChannel here.
  adapters: { ...phoneAdapters, push: null },
  crashReports: startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY ?? ''),
});
