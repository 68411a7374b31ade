import { checkpoint, expect, goOffline, relaunch, test } from '../support/journeys';

test(
  'a newcomer reaches the map as a guest, and is welcomed only once',
  { tag: '@onboarding' },
  async ({ openApp }) => {
    const page = await openApp({ preferences: { onboarded: false } });
    const welcome = page.getByRole('heading', { name: 'Welcome to Urjapath' });
    const mapTab = page.getByRole('tab', { name: 'Map', selected: true });

    await expect(welcome).toBeVisible();
    await checkpoint(page, 'onboarding');
    await page.getByRole('button', { name: 'Continue as guest' }).click();
    await expect(mapTab).toBeVisible();
    await checkpoint(page, 'map after onboarding');

    await relaunch(page, () => goOffline(page));
    await expect(mapTab).toBeVisible();
    await expect(welcome).toBeHidden();
  },
);
