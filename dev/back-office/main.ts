import { startBackOffice } from '@urjapath/back-office';
import { origin, portsFrom, PROJECT_ID } from '@urjapath/dev-server/ports';
import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { connectAuthEmulator } from 'firebase/auth';

// The port base is derived from the page's own port, so one build works with any stack.
const ports = portsFrom(Number(location.port) - portsFrom(0).backOffice);

startBackOffice({
  firebase: { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' },
  functionsUrl: `${origin(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  configureAuth: (auth) => connectAuthEmulator(auth, origin(ports.auth), { disableWarnings: true }),
});
