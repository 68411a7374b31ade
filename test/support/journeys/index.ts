import { test as plain, expect, type BrowserContext, type Page } from '@playwright/test';
import { HOST } from '@urjapath/dev-server/ports';
import { assertIndexesDeclared } from '../indexes';
import { controls, openBackend, type Backend } from './backend';
import { connectToBackend, startBackendProcess, type FunctionsRuntime } from './backend-process';
import { installCamera, showToCamera } from './camera';
import { phoneContext, signInWithToken, type PhoneOptions } from './phone';
import { appUrl, chromiumOptions, projectId } from './settings';

export { expect, showToCamera };
export { checkpoint } from './checkpoint';
export { checkoutOf, goOffline, goOnline, payAtCheckout, readStorage, relaunch } from './phone';
export type { Backend };

/** Firestore's SDK tries this image when its stream drops. The page's content policy refuses it. */
const FIRESTORE_PROBE = 'https://www.google.com/images/cleardot.gif?';

export interface AppOptions extends PhoneOptions {
  /** Who is signed in: one from `backend.driver()` or `backend.staff()`. Otherwise a guest. */
  as?: { userId: string };
  path?: string;
  /** Draws the map and its pins. Off by default: software WebGL doubles the cost of a launch. */
  webGl?: boolean;
}

interface Fixtures {
  /** Opens the app on a phone of its own. A journey may open several. */
  openApp(options?: AppOptions): Promise<Page>;
  /** Fails the journey if a page of this context throws, or asks for anything beyond loopback. */
  guard(context: BrowserContext): void;
  seededWorld: undefined;
}

export interface WorkerOptions {
  functionsRuntime: FunctionsRuntime;
}

const BACKEND_START_TIMEOUT_MS = 300_000;

export const test = plain.extend<Fixtures, WorkerOptions & { backend: Backend }>({
  functionsRuntime: ['in-process', { scope: 'worker', option: true }],
  launchOptions: [({}, use) => use(chromiumOptions()), { scope: 'worker' }],
  baseURL: ({}, use) => use(appUrl),

  backend: [
    async ({ functionsRuntime }, use) => {
      const backendProcess = startBackendProcess(functionsRuntime);
      await backendProcess.ready;
      await use(openBackend());
      await backendProcess.stop();
    },
    { scope: 'worker', auto: true, timeout: BACKEND_START_TIMEOUT_MS },
  ],

  seededWorld: [
    async ({}, use) => {
      showToCamera(null);
      await controls.reset();
      await use(undefined);
      expect(await controls.takeErrors(), 'Errors that the functions logged').toEqual([]);
      await assertIndexesDeclared(projectId);
    },
    { auto: true },
  ],

  async guard({}, use) {
    const problems = new Set<string>();
    await use((context) => {
      context.on('weberror', (event) =>
        problems.add((event.error().stack || `${event.error()}`).slice(0, 600)),
      );
      context.on('request', (request) => {
        const { protocol, hostname, href } = new URL(request.url());
        if (href.startsWith(FIRESTORE_PROBE)) return;
        if (protocol.startsWith('http') && hostname !== HOST) problems.add(`Asked for ${href}`);
      });
    });
    expect([...problems], 'Page errors, and requests beyond loopback').toEqual([]);
  },

  async context({ context, guard }, use) {
    guard(context);
    await connectToBackend(context);
    await use(context);
  },

  async openApp({ browser, backend, guard }, use) {
    const phones: BrowserContext[] = [];
    await use(async ({ as, path = '/', webGl = false, ...options } = {}) => {
      const contextOptions = phoneContext(options);
      const phone = await browser.newContext(contextOptions);
      phones.push(phone);
      guard(phone);
      await connectToBackend(phone);
      await installCamera(phone, contextOptions.permissions!.includes('camera'));
      if (!webGl) await phone.addInitScript('delete globalThis.WebGLRenderingContext');
      const page = await phone.newPage();
      await page.goto(path);
      if (as) await signInWithToken(page, await backend.auth.createCustomToken(as.userId));
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
