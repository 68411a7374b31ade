import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import { checkpoint, expect, goOffline, relaunch, test } from '../support/journeys';

const plaza = showcase['2.2.1'];

const type = (page: Page, text: string) => page.getByRole('searchbox').fill(text);
const results = (page: Page, name: 'Places' | 'Stations') =>
  page.getByRole('group', { name, exact: true }).getByRole('button');
const cards = (page: Page) => page.getByRole('list', { name: 'Stations in view' });

test('a driver finds towns and stations, also offline', { tag: '@map' }, async ({ openApp }) => {
  const page = await openApp({ position: plaza.position });
  const [places, stations] = [results(page, 'Places'), results(page, 'Stations')];
  await expect(cards(page)).toContainText(plaza.stationName);

  await test.step('towns, by a slip, an old name and a Hindi one', async () => {
    await type(page, 'Hydrabad');
    await expect(places.first()).toContainText(/Hyderabad.*Telangana/);
    await type(page, 'चेन्नई');
    await expect(places.first()).toContainText(/Chennai.*Tamil Nadu/);
    await type(page, 'Bombay');
    await expect(places.first()).toContainText(/Mumbai.*Bombay · Maharashtra/);
    await expect(page.getByText('Places from GeoNames')).toBeVisible();
    await expect(stations.first(), 'the server knows what the phone has not seen').toContainText(
      'Mumbai',
    );
    await checkpoint(page, 'search');
    await type(page, 'qxjq');
    await expect(page.getByText('Nothing matches.')).toBeVisible();
  });

  await test.step('a search that fails says so, and can be tried again', async () => {
    await page.route('**/search.stations', (route) =>
      route.fulfill({
        status: 500,
        json: { error: { code: 'server_error', values: {} }, now: Date.now() },
      }),
    );
    await type(page, 'Pune');
    await expect(page.getByText('The search did not go through')).toBeVisible();
    await checkpoint(page, 'failed search');
    await page.unroute('**/search.stations');
    await page.getByRole('button', { name: 'Search again' }).click();
    await expect(stations.first()).toContainText('Pune');
  });

  await test.step('a station with a letter missing opens', async () => {
    await type(page, plaza.stationName.replace(/(?<=\w{4})\w/, ''));
    await expect(stations.first()).toContainText(plaza.stationName);
    await stations.first().click();
    await expect(page.getByRole('heading', { name: plaza.stationName })).toBeVisible();
  });

  await test.step('offline, every town is found, and only saved stations', async () => {
    await relaunch(page, () => goOffline(page));
    await expect(cards(page)).toContainText(plaza.stationName);
    await type(page, 'Calcutta');
    await expect(places.first()).toContainText('Kolkata');
    await expect(stations).toHaveCount(0);
    await type(page, plaza.stationName);
    await expect(stations.first()).toContainText(plaza.stationName);
    await expect(page.getByText('only stations saved on this phone')).toBeVisible();
    await checkpoint(page, 'offline search');
  });
});

test(
  'with location denied, a city search leads to its stations',
  { tag: '@map' },
  async ({ openApp }) => {
    const page = await openApp({ position: null });
    await page.getByRole('button', { name: 'Show my location' }).click();
    const field = page.getByRole('searchbox', { name: 'Search for your city' });
    await field.fill('Banglore');
    await expect(results(page, 'Places').first()).toContainText('Bengaluru');
    await checkpoint(page, 'city search');
    await field.press('Enter');
    await expect(cards(page).getByRole('listitem').first()).toBeVisible();
    await page.getByRole('button', { name: 'Show list' }).click();
    await expect(page.getByRole('article').first()).toContainText('Bengaluru');
  },
);
