import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import { checkpoint, expect, goOffline, relaunch, test } from '../support/journeys';
import { LocalizedApp } from '../support/journeys/localized-app';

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
    await expect(places.first()).toContainText(/Bombay.*Mumbai · Maharashtra/);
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

test(
  'a driver who reads only Hindi finds fuel, localities and stations',
  { tag: '@search-scripts' },
  async ({ openApp }) => {
    const page = await openApp({ position: plaza.position, preferences: { language: 'hi' } });
    const app = new LocalizedApp(page, 'hi');
    const places = app.getByRole('group', 'search.places').getByRole('button');
    const stations = app.getByRole('group', 'search.stations').getByRole('button');

    await test.step('a town that no table has leads with the typed spelling', async () => {
      await type(page, 'इटावा');
      await expect(places.first()).toContainText(/इटावा.*Etawah · उत्तर प्रदेश/);
    });

    await test.step('a station and a locality', async () => {
      await type(page, 'कब्बन पार्क');
      await expect(stations.first()).toContainText('Cubbon Park');
      await type(page, 'कोरमंगला');
      await expect(places.first()).toContainText(/कोरमंगला.*Koramangala · Bengaluru/);
      await checkpoint(page, 'locality search in Hindi');
    });

    await test.step('an everyday word filters the map', async () => {
      await type(page, 'सीएनजी');
      await expect(stations.first()).toBeVisible();
      await checkpoint(page, 'filter search in Hindi');
      await app.getRow('search.showOnMap').click();
      await expect(app.getByRole('checkbox', 'fuels.cng')).toBeChecked();
    });

    await test.step('the search key waits for a locality, and takes it over a guess', async () => {
      await type(page, 'Andheri चार्जिंग');
      await page.getByRole('searchbox').press('Enter');
      await expect(page.getByRole('listitem').first()).toContainText('Andheri');
    });

    await test.step('a city is framed whole', async () => {
      await type(page, 'दिल्ली चार्जिंग स्टेशन');
      await expect(places.first()).toContainText('Delhi');
      await places.first().click();
      await app.pressButton('map.showList');
      for (const locality of ['Dwarka', 'Rohini', 'Mayur Vihar', 'Saket']) {
        await expect(async () => {
          await page.getByRole('article').last().scrollIntoViewIfNeeded();
          expect(
            await page.getByRole('article').filter({ hasText: locality }).count(),
          ).toBeGreaterThan(0);
        }).toPass({ timeout: 30_000 });
      }
    });
  },
);
