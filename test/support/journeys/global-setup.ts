import { buildBackOffice } from '@urjapath/dev-server/launch/back-office';
import { exportApp } from '@urjapath/dev-server/launch/browser-app';
import { provideJourneysFirestore } from '../emulators';
import { chromiumOptions } from './settings';

/** Prepares what the workers share. Each worker starts the rest of its backend itself. */
export default async function globalSetup() {
  chromiumOptions();
  const [stopFirestore] = await Promise.all([
    provideJourneysFirestore(),
    exportApp(),
    buildBackOffice(),
  ]);
  return stopFirestore;
}
