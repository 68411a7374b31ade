import { createApiClient } from '@urjapath/api';
import type { Instant } from '@urjapath/domain/time';
import { getBackend } from './backend';

/** Identifies this page to the rate limiter of sign-in codes. */
const guestSecret = crypto.randomUUID();
let clockOffset = 0;

export function getServerTime(): Instant {
  return Date.now() + clockOffset;
}

async function hashText(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

export const { sendRequest, createMutationSender } = createApiClient({
  getBaseUrl: () => getBackend().functionsUrl,
  getCaller: async () => ({ user: getBackend().auth.currentUser, guestSecret }),
  isOnline: () => navigator.onLine,
  onClockOffset(offset) {
    clockOffset = offset;
  },
  // Accessed lazily, because reading `localStorage` throws if the browser blocks site data.
  storage: {
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value),
  },
  createId: () => crypto.randomUUID(),
  hashText,
});
