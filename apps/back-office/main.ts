import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { parseSettings } from './settings';
import { startBackOffice } from './src/start';

const settings = parseSettings(import.meta.env);
const projectId = settings.VITE_FIREBASE_PROJECT_ID;

startBackOffice({
  firebase: {
    projectId,
    apiKey: settings.VITE_FIREBASE_API_KEY,
    appId: settings.VITE_FIREBASE_APP_ID,
  },
  functionsUrl:
    settings.VITE_FUNCTIONS_URL || `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
});
