import { expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Position } from '@urjapath/domain/geo';
import { appUrl, BENGALURU, hubUrl } from './settings';

export interface PhoneOptions extends BrowserContextOptions {
  /** Where the phone is. Null withholds the location permission. */
  position?: Position | null;
  /** The app's stored preferences. `{ onboarded: false }` is a first launch. */
  preferences?: Record<string, unknown>;
}

/** A phone in Bengaluru whose owner is past onboarding and has allowed what the app asks for. */
export function phoneContext(options: PhoneOptions = {}): BrowserContextOptions {
  const { position = BENGALURU, preferences, ...rest } = options;
  const slice = { onboarded: true, ...preferences, _persist: { version: 1, rehydrated: true } };
  const fields = Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)]);
  const stored = { name: 'persist:preferences', value: JSON.stringify(Object.fromEntries(fields)) };
  return {
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    permissions: [
      'camera',
      'clipboard-read',
      'clipboard-write',
      // Chromium takes a page that was loaded offline for a public one.
      'local-network-access',
      ...(position ? ['geolocation'] : []),
    ],
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage: [stored] }] },
    ...rest,
  };
}

/** Signs in without the sign-in screens, through a hook in the browser's dev entry. */
export async function signInWithToken(page: Page, customToken: string): Promise<void> {
  await page.waitForFunction(() => 'signInWithToken' in globalThis);
  await page.evaluate((token) => (globalThis as any).signInWithToken(token), customToken);
}

/** Kills the app and opens it again with what it had stored. `meanwhile` runs while it is closed. */
export async function relaunch(page: Page, meanwhile?: () => Promise<unknown>): Promise<void> {
  await page.goto('about:blank');
  await meanwhile?.();
  await page.goto(appUrl);
}

/** Returns everything that the app has persisted, serialised as one string. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Cuts the phone's connection. The app's own files still load, as they would from its disk. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${appUrl}/**`, async (route) => {
    // `maxRetries` covers a keep-alive socket that the server has just closed (ECONNRESET).
    // The fetch still rejects if the journey ends while it is in flight.
    const response = await route.fetch({ maxRetries: 2 }).catch(() => null);
    if (response) await route.fulfill({ response }).catch(() => {});
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** The provider's checkout window, once the app has opened it. */
export async function checkoutOf(page: Page): Promise<Page> {
  const isCheckout = (one: Page) =>
    one.url().startsWith(hubUrl) && one.url().includes('/checkout/');
  const find = () => page.context().pages().filter(isCheckout).at(-1);
  await expect.poll(() => Boolean(find()), 'The app opens a checkout').toBe(true);
  return find()!;
}

/** Presses a button at the checkout, and waits for its window to close. */
export async function payAtCheckout(page: Page, choice: 'Pay' | 'Fail' | 'Leave pending' = 'Pay') {
  const checkout = await checkoutOf(page);
  await Promise.all([
    checkout.waitForEvent('close'),
    checkout.getByRole('button', { name: choice }).click({ noWaitAfter: true }),
  ]);
}
