import { alertsAsPush } from '@urjapath/dev-browser/src/alerts-as-push';
import { emulatorsAt } from '@urjapath/dev-browser/src/emulators';
import { basePort } from '@urjapath/dev-server/ports';
import { phoneAdapters } from '@/platform/phone';
import { startCrashReports } from '@/platform/phone/crash-reports';
import { createApp } from '@/create-app';

// The emulators listen only on loopback. An Android phone reaches them through `adb reverse`.
const emulators = emulatorsAt(basePort(process.env.EXPO_PUBLIC_URJAPATH_PORT));
const bugsnagKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;

export const App = createApp({
  config: emulators.config,
  adapters: {
    ...phoneAdapters,
    openFirebase: (options) => emulators.connect(phoneAdapters.openFirebase(options)),
    openPublicDb: (options) => emulators.connectLiteDb(phoneAdapters.openPublicDb(options)),
    push: alertsAsPush,
  },
  crashReports: bugsnagKey ? startCrashReports(bugsnagKey) : { report: console.error },
});
