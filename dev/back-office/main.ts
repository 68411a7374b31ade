import { startBackOffice } from '@urjapath/back-office';
import { getPageBackend } from '@urjapath/dev-server/page-backend';
import { portsFrom } from '@urjapath/dev-server/ports';
import { connectAuthEmulator } from 'firebase/auth';

// The port base is derived from the page's own port, so one build works with any stack.
const base = Number(location.port) - portsFrom(0).backOffice;
const { firebase, functionsUrl, authUrl } = getPageBackend(base);

startBackOffice({
  firebase,
  functionsUrl,
  configureAuth: (auth) => connectAuthEmulator(auth, authUrl, { disableWarnings: true }),
});
