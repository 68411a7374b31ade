import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import { checkpoint, expect, goOffline, goOnline, relaunch, test } from '../support/journeys';

const charger = showcase['2.2.1'];

const openStation = (page: Page) => page.getByText(charger.stationName).first().click();

test(
  'a station stays current without its listener, survives an offline restart, and catches up',
  { tag: '@offline' },
  async ({ openApp, backend }) => {
    const announce = (en: string) =>
      backend.db.doc(`operators/${charger.operatorId}`).update({ message: { en } });
    const listenerStream = /Firestore\/Listen/;
    const page = await openApp({ position: charger.position, as: await backend.driver() });
    const staleBanner = page.getByText(/may be stale/).filter({ visible: true });

    await test.step('The poll stands in for a listener that gets no answer', async () => {
      await relaunch(page, () => page.route(listenerStream, () => undefined));
      await announce('Use the north gate');
      await openStation(page);
      await expect(page.getByText('Use the north gate')).toBeVisible();
      await announce('Use the south gate');
      await expect(page.getByText('Use the south gate')).toBeVisible();
    });

    await test.step('The last answer outlasts a restart with no connection', async () => {
      await expect
        .poll(() => page.evaluate(() => localStorage['persist:kept']))
        .toContain('south gate');
      await relaunch(page, () => page.unroute(listenerStream).then(() => goOffline(page)));
      await announce('Both gates are open');
      await openStation(page);
      await expect(page.getByText('Use the south gate')).toBeVisible();
      await expect(staleBanner).toBeVisible();
    });

    await goOnline(page);
    await expect(page.getByText('Both gates are open')).toBeVisible();
    await expect(staleBanner).toBeHidden();
  },
);

test(
  "a charger's link waits for Onboarding, whose choices are remembered",
  { tag: '@onboarding' },
  async ({ openApp }) => {
    const page = await openApp({
      path: `/charger/${encodeURIComponent(charger.code)}`,
      preferences: { onboarded: false },
      position: null,
    });

    await checkpoint(page, 'onboarding without location');
    await page.getByRole('radio', { name: 'English', checked: true }).click();
    await page.getByRole('radio', { name: 'Fuel' }).click();
    await page
      .context()
      .setGeolocation({ latitude: charger.position.lat, longitude: charger.position.lng });
    await page.context().grantPermissions(['geolocation']);
    await page.getByRole('button', { name: 'Allow location' }).click();
    await expect(page.getByText('Location is on')).toBeVisible();
    await page.getByRole('button', { name: 'Continue as guest' }).click();
    await expect(
      page.getByText(charger.stationName).filter({ visible: true }).first(),
    ).toBeVisible();

    await relaunch(page);
    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    await expect(page.getByRole('list', { name: 'Stations in view' })).toContainText('Palash');
  },
);
