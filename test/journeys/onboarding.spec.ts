import { showcase } from '@urjapath/dev-server/sample/showcase';
import { checkpoint, expect, goOffline, readStorage, relaunch, test } from '../support/journeys';
import { stationCard } from '../support/journeys/booking';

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

test(
  'the nearby stations are fetched during Onboarding',
  { tag: '@onboarding' },
  async ({ openApp }) => {
    const { stationName } = showcase['2.2.1'];
    const page = await openApp({ preferences: { onboarded: false } });
    await expect.poll(() => readStorage(page)).toContain(stationName);
    await goOffline(page);
    await page.getByRole('button', { name: 'Continue as guest' }).click();
    await expect(stationCard(page, stationName)).toBeVisible();
  },
);
