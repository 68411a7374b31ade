import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import { HOUR, MINUTE } from '@urjapath/domain/time';
import { checkpoint, expect, goOffline, goOnline, relaunch, test } from '../support/journeys';
import { stationCard } from '../support/journeys/booking';
import { setPlazaStatus } from '../support/journeys/waiting';
import { listedFacts } from '../support/stations';

const plaza = showcase['2.2.1'];

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const cards = (page: Page) =>
  page.getByRole('list', { name: 'Stations in view' }).getByRole('listitem');
const listed = (page: Page) => page.getByRole('article');
const canvas = (page: Page) => page.getByRole('region', { name: 'Map of stations' });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Presses a key on the map until something is on screen. */
async function steerUntil(page: Page, key: string, text: string | RegExp) {
  await expect(async () => {
    await canvas(page).press(key);
    await expect(shown(page, text)).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0] });
}

test(
  'a fresh install with no connection asks for one',
  { tag: '@check-01' },
  async ({ openApp }) => {
    const page = await openApp({ preferences: { onboarded: false } });
    await relaunch(page, () => goOffline(page));
    await button(page, 'Continue as guest').click();
    await expect(shown(page, 'Connect to the internet to load stations')).toBeVisible();
    await checkpoint(page, 'map with nothing saved');

    await goOnline(page);
    await expect(cards(page).first()).toContainText(plaza.stationName);
  },
);

test(
  'Fuel mode shows only fuel stations and the fuel filters',
  { tag: '@check-08' },
  async ({ openApp }) => {
    const page = await openApp();
    await expect(cards(page).first()).toContainText(plaza.stationName);
    await page.getByRole('radio', { name: 'Fuel' }).click();
    await expect(cards(page).first()).toContainText('Palash Fuels Residency Road');
    await checkpoint(page, 'fuel map');

    await button(page, 'Filters').click();
    await expect(page.getByRole('group', { name: 'Fuel type' }).getByRole('checkbox')).toHaveText([
      'Petrol',
      'CNG',
      'Biodiesel',
      'Hydrogen',
    ]);
    await expect(page.getByRole('group', { name: 'Connector' })).toBeHidden();
    await button(page, 'Show stations').click();

    await button(page, 'Show list').click();
    await expect(listed(page).first()).toContainText('₹100/litre');
    await expect(listed(page).filter({ hasNotText: /\/(litre|kg)/ })).toHaveCount(0);
    await chip(page, 'Hydrogen').click();
    await expect(listed(page).first()).toContainText('₹450/kg');
    await expect(listed(page).filter({ hasNotText: 'Hydrogen' })).toHaveCount(0);

    await button(page, /Palash Fuels Residency Road/).click();
    await expect(shown(page, 'Tyre air is free with every fill.')).toBeVisible();
    await expect(shown(page, '₹80/kg')).toBeVisible();
    await checkpoint(page, 'station, fuel');
  },
);

test(
  'a driver filters, sorts, pans and zooms, and sees a status change',
  { tag: '@map' },
  async ({ openApp, backend }) => {
    const page = await openApp({ position: plaza.position, webGl: true });
    await expect(cards(page).first()).toContainText('4 of 4 free');
    await checkpoint(page, 'map with pins');

    await test.step('a change of status reaches the card within a minute', async () => {
      await backend.networks['2.2.1'].setEvse(plaza.locationId, plaza.evseUid, 'CHARGING');
      await backend.advance(MINUTE, { jobs: true });
      await expect(cards(page).first()).toContainText('3 of 4 free');
    });

    await test.step('its pin, in the middle of the map, opens Station Detail, which agrees', async () => {
      await canvas(page).click({ position: { x: 195, y: 340 } });
      await expect(page.getByRole('heading', { name: plaza.stationName })).toBeVisible();
      await expect(shown(page, '3 of 4 free')).toBeVisible();
      await expect(page.getByRole('radio', { checked: true })).toContainText(/Bay 2.*₹23.60\/kWh/);
      await button(page, 'Add to favourites').click();
      await checkpoint(page, 'station');
      await page.getByRole('radio', { name: /In use/ }).click();
      await expect(button(page, 'Charge now')).toBeDisabled();
      await shown(page, '₹20 + GST = ₹23.60/kWh').scrollIntoViewIfNeeded();
      await checkpoint(page, 'station tariff');
      await button(page, 'Back').click();
    });

    await test.step('the list sorts and filters', async () => {
      await button(page, 'Show list').click();
      await expect(listed(page).first()).toContainText(plaza.stationName);
      await checkpoint(page, 'station list');
      await page.getByRole('radio', { name: 'Cheapest' }).click();
      await expect(listed(page).first()).toContainText(/Lalbagh Visitor Parking.*No cost/);
      await button(page, 'Filters').click();
      await chip(page, 'CCS2').click();
      await chip(page, '60 kW or more').click();
      await checkpoint(page, 'filters');
      await button(page, 'Show stations').click();
      await expect(listed(page).first()).toContainText('CCS2');
      await expect(listed(page).filter({ hasNotText: /(60|120) kW · CCS2/ })).toHaveCount(0);
      await button(page, 'Show map').click();
    });

    await test.step('panning leaves the stations behind, and zooming out gathers them', async () => {
      await steerUntil(page, 'ArrowLeft', 'No station here matches your filters.');
      await steerUntil(page, '-', /\d+ stations in view/);
      await checkpoint(page, 'wide map');
      await button(page, 'Show my location').click();
      await expect(cards(page).first()).toContainText(plaza.stationName);
    });

    await test.step('favourites and filters outlast a restart', async () => {
      await relaunch(page);
      await expect(button(page, 'Filters, in use')).toBeVisible();
      await button(page, 'Favourites').click();
      await page.getByRole('dialog').getByRole('button', { name: plaza.stationName }).click();
      await expect(button(page, 'Remove from favourites')).toBeVisible();
    });

    await test.step('Fuel mode does not list a favourite charging station', async () => {
      await button(page, 'Back').click();
      await page.getByRole('radio', { name: 'Fuel' }).click();
      await button(page, 'Favourites').click();
      await expect(page.getByRole('dialog')).toContainText(
        'Your favourites are in the other mode.',
      );
    });
  },
);

test(
  'with location denied, the map shows India and offers a city search',
  { tag: '@map' },
  async ({ openApp }) => {
    const page = await openApp({ position: null, webGl: true });
    await expect(shown(page, /\d{3} stations in view/)).toBeVisible();
    await checkpoint(page, 'map of India');
    await button(page, 'Show my location').click();
    await expect(page.getByRole('searchbox', { name: 'Search for your city' })).toBeVisible();
    await expect(shown(page, 'Location is off.')).toBeVisible();

    await test.step('tapping the number over Delhi zooms in on it', async () => {
      await expect(async () => {
        await canvas(page).click({ position: { x: 141, y: 250 } });
        await expect(shown(page, /\d{3} stations in view/)).toBeHidden({ timeout: 5000 });
      }).toPass();
    });
  },
);

test(
  'after an offline restart, the last stations and their details are there',
  { tag: '@map' },
  async ({ openApp }) => {
    const page = await openApp({ webGl: true });
    const openPlaza = () =>
      cards(page)
        .filter({ hasText: plaza.stationName })
        .getByRole('button', { name: 'Details' })
        .click();
    await openPlaza();
    await expect(button(page, 'Charge now')).toBeEnabled();
    await page.waitForFunction(() => localStorage.getItem('persist:kept')?.includes('tariffs/'));

    await relaunch(page, () => goOffline(page));
    await expect(cards(page).first()).toContainText(plaza.stationName);
    await expect(shown(page, 'may be stale')).toBeVisible();
    await checkpoint(page, 'offline map');
    await openPlaza();
    await expect(page.getByRole('radio', { name: /Bay 1/ })).toContainText('₹23.60/kWh');
    await expect(button(page, 'Charge now')).toBeDisabled();
    await expect(shown(page, 'Needs connection')).toBeVisible();

    await goOnline(page);
    await expect(button(page, 'Charge now')).toBeEnabled();
    await button(page, 'Back').click();
    await expect(cards(page).first()).toBeVisible();
    await expect(shown(page, 'may be stale')).toBeHidden();
  },
);

test(
  "a signed-in driver's map fits their vehicle, and favourites go to their account",
  { tag: '@map' },
  async ({ openApp, backend }) => {
    const scooter = { connectorTypes: [], swapPackType: 'lfp-48v-2kwh', swapPackCount: 1 };
    const driver = await backend.driver({ vehicles: [scooter] });
    const page = await openApp({ as: driver });
    await chip(page, 'Fits my vehicle').click();
    await expect(cards(page).first()).toContainText(/Hudson Circle.*₹90\/pack.*12 packs ready/);

    await cards(page).first().getByRole('button', { name: 'Details' }).click();
    await expect(shown(page, 'counts only what matches your map filters')).toBeVisible();
    await button(page, 'Add to favourites').click();
    await expect(button(page, 'Remove from favourites')).toBeVisible();
    await checkpoint(page, 'station, swap');
    expect(await backend.list(`users/${driver.userId}/favourites`)).toMatchObject([
      { kind: 'swap' },
    ]);
  },
);

test(
  'Station Detail is honest about a missing price, a listed site and a site that is gone',
  { tag: '@map' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver();
    const { station } = listedFacts({ id: 'listed', name: 'Town Hall Charger' });
    const { id, name, kind, lat, lng } = station;
    await backend.db.doc(`stations/${id}`).set(station);
    await backend.db
      .doc(`users/${driver.userId}/favourites/${id}`)
      .set({ id, name, kind, lat, lng, createdAt: 1 });

    const page = await openApp({ as: driver, position: { lat: 12.9772, lng: 77.6262 } });
    await button(page, /Halasuru Office Court.*Price unavailable/).click();
    await expect(page.getByRole('radio', { name: /CCS2/ })).toContainText('Price unavailable');
    await expect(button(page, 'Charge now')).toBeDisabled();
    await checkpoint(page, 'unpriced station');
    await button(page, 'Back').click();

    await button(page, 'Favourites').click();
    await button(page, /Town Hall Charger/).click();
    await expect(shown(page, 'Listed only')).toBeVisible();
    await expect(button(page, 'Navigate')).toBeEnabled();
    await expect(button(page, /Book|Charge now/)).toHaveCount(0);
    await checkpoint(page, 'listed station');

    await backend.db.doc(`stations/${id}`).delete();
    await expect(shown(page, 'no longer on Urjapath')).toBeVisible();
    await button(page, 'Remove from favourites').click();
    await expect.poll(() => backend.list(`users/${driver.userId}/favourites`)).toEqual([]);
  },
);

test(
  "a closed station's free connectors read Closed",
  { tag: '@map' },
  async ({ openApp, backend }) => {
    const now = await backend.now();
    const closings = [{ from: now - HOUR, until: now + HOUR }];
    await backend.db
      .doc(`stations/${plaza.stationId}`)
      .update({ hours: { weekly: null, openings: [], closings } });
    const page = await openApp();
    await stationCard(page, plaza.stationName).click();

    await expect(page.getByRole('radio', { name: /Bay 1/ })).toContainText('Closed');
    await expect(button(page, 'Charge now')).toBeDisabled();
    await checkpoint(page, 'closed station');
  },
);

test(
  'after an offline restart, a card and its page both show the newer status',
  { tag: '@map' },
  async ({ openApp, backend }) => {
    const page = await openApp({ position: plaza.position });
    const card = page.getByRole('article', { name: plaza.stationName });
    await button(page, 'Show list').click();
    await card.getByRole('button').first().click();
    await expect(button(page, 'Charge now')).toBeEnabled();
    await button(page, 'Back').click();
    await setPlazaStatus(backend, 'OUTOFORDER');
    await backend.advance(MINUTE, { jobs: true });
    await expect(async () => {
      await listed(page).last().scrollIntoViewIfNeeded();
      await expect(card).toContainText('Offline', { timeout: 500 });
    }).toPass();

    await relaunch(page, () => goOffline(page));
    await page.getByRole('searchbox').fill(plaza.stationName);
    await page.getByRole('button', { name: plaza.stationName }).click();

    await expect(page.getByRole('radio', { name: /Bay 1/ })).toContainText('Out of order');
    await expect(shown(page, /^Offline$/)).toBeVisible();
  },
);
