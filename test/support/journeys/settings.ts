import { randomBytes } from 'node:crypto';
import { findOnPath } from '@urjapath/dev-server/launch/prerequisites';
import { basePort, getWorkerBase, HOST, origin, portsFrom } from '@urjapath/dev-server/ports';

// Each Playwright worker is a process, and these values identify its own backend.
const workerIndex = Number(process.env.TEST_PARALLEL_INDEX ?? 0);
export const projectId = `demo-${randomBytes(8).toString('hex')}`;
export const base = getWorkerBase(basePort(process.env.URJAPATH_PORT), workerIndex);
export const ports = portsFrom(base);
export const appUrl = origin(ports.app);
export const hubUrl = origin(ports.hub);

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const BENGALURU = { lat: 12.9716, lng: 77.5946 };

export const screenshotDirectory = process.env.URJAPATH_SCREENSHOTS;
export const screenshotPattern = new RegExp(process.env.URJAPATH_SCREENSHOTS_GREP ?? '', 'i');

const DISABLED_FEATURES = [
  // Each window would preload the address bar's popups, at about 1 s of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  // Each context would start one more renderer process than it uses.
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so Playwright's defaults are repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** Launch options for the installed Chromium, in which no address but loopback resolves. */
export function chromiumOptions(...args: string[]) {
  const executablePath =
    process.env.URJAPATH_CHROMIUM || findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error('Chromium is missing. Install it, or set URJAPATH_CHROMIUM to its path.');
  }
  return {
    executablePath,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      '--no-proxy-server',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // Only WebGL needs the emulated GPU.
      '--disable-gpu-rasterization',
      '--disable-gpu-compositing',
      ...args,
    ],
  };
}
