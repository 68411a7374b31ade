import type { Page } from '@playwright/test';
import { showcase, staffedShowcase } from '@urjapath/dev-server/sample/index';
import { MINUTE } from '@urjapath/domain/time';
import { checkpoint, expect, relaunch } from '../support/journeys';
import { submitDialog, test } from '../support/journeys/back-office';
import { stationCard } from '../support/journeys/booking';
import { setPlazaStatus } from '../support/journeys/waiting';

const plaza = showcase['2.2.1'];
const PUMP = { name: 'Palash Fuels Residency Road', position: { lat: 12.9699, lng: 77.6035 } };
const taxi = { label: 'Taxi', kind: 'cng', connectorTypes: [], batteryKwh: null } as const;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

test(
  'a CNG queue is reported in two taps, shown to others, and lapses',
  { tag: '@queue' },
  async ({ openApp, openConsole, backend }) => {
    const driver = await backend.driver({ vehicles: [taxi] });
    const page = await openApp({
      as: driver,
      position: PUMP.position,
      preferences: { mode: 'fuel' },
      webGl: true,
    });
    const card = stationCard(page, PUMP.name);

    await test.step('with no report, the card has the CNG price and no wait', async () => {
      await expect(card).toContainText('₹80/kg');
      await expect(card).not.toContainText(/wait|queue/);
    });

    await test.step('the driver reports the queue and the pressure', async () => {
      await card.click();
      await expect(getButton(page, 'Navigate')).toBeVisible();
      await expect(getText(page, '₹80/kg')).toBeInViewport();
      await getButton(page, 'Report the queue: CNG').click();
      await page.getByRole('radio', { name: '20 min wait' }).click();
      await expect(getText(page, 'Other drivers can see it now.')).toBeVisible();
      await page.getByRole('radio', { name: 'Low pressure' }).click();
      await expect(page.getByRole('radio', { name: 'Low pressure' })).toBeChecked();
      await checkpoint(page, 'queue report');
      await getButton(page, 'Close').click();
      await checkpoint(page, 'station with a queue');
      await getButton(page, 'Back').click();
      await expect(card).toContainText(/CNG · 20 min wait.*A driver · .*Low pressure/);
    });

    await test.step("the attendant's report replaces the driver's", async () => {
      const counter = await openConsole({
        as: 'attendant',
        path: `/counter?id=${staffedShowcase.fuel}`,
      });
      const choice = counter
        .getByRole('group', { name: 'CNG queue' })
        .getByRole('button', { name: '40 min' });
      await choice.click();
      await expect(choice).toHaveAttribute('aria-pressed', 'true');
      await checkpoint(counter, 'counter with a queue');
      await backend.advance(MINUTE, { jobs: true });
      await expect(card).toContainText(/CNG · 40 min wait.*Staff · /);
      await expect(page.getByText('40 min wait', { exact: true })).toBeVisible();
      await checkpoint(page, 'map with a queue');
    });

    await test.step('the list sorts by drive plus wait', async () => {
      await getButton(page, 'Show list').click();
      await page.getByRole('radio', { name: 'Quickest' }).click();
      await expect(page.getByRole('article').first()).toContainText(
        /about 1 min away.*40 min wait/,
      );
      await checkpoint(page, 'list with a queue');
    });

    await test.step('both reports lapse after 45 minutes', async () => {
      await backend.advance(45 * MINUTE);
      await relaunch(page);
      await expect(card).toContainText('₹80/kg');
      await expect(card).not.toContainText(/wait|pressure/);
    });
  },
);

test(
  'a driver at a busy site sees the outlook, and is told when a charger is free',
  { tag: '@tell-me' },
  async ({ openApp, backend }) => {
    await setPlazaStatus(backend, 'CHARGING');
    await backend.advance(25 * MINUTE, { jobs: true });
    const driver = await backend.driver({ vehicles: [{}] });
    const page = await openApp({ as: driver, position: plaza.position });

    const firstCard = page.getByRole('listitem').first();
    await expect(firstCard, 'a usable station leads').toContainText(/ free| ready/);
    await page.getByRole('searchbox').fill(plaza.stationName);
    await page.getByRole('button', { name: plaza.stationName }).click();
    await expect(getText(page, /^In use for 2\d min$/)).toBeVisible();
    await expect(getText(page, /Usually busiest 6:00.pm – 9:00.pm/)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Nearest available match' })).toContainText(
      /CCS2.* free/,
    );

    await getButton(page, "Tell me when it's free").click();
    await getButton(page, 'Cancel the alert').click();
    await getButton(page, "Tell me when it's free").click();
    await expect(getText(page, "We'll send one alert")).toBeVisible();
    await page.getByRole('group', { name: 'Nearest available match' }).scrollIntoViewIfNeeded();
    await checkpoint(page, 'busy station with a watch');
    await getButton(page, 'Back').click();

    await backend.networks['2.2.1'].setEvse(plaza.locationId, plaza.evseUid, 'AVAILABLE');
    await getText(page, `is available at ${plaza.stationName}`).click();
    await expect(getButton(page, 'Charge now')).toBeEnabled();
    await setPlazaStatus(backend, 'AVAILABLE');
    expect(await backend.list(`users/${driver.userId}/alerts`)).toMatchObject([
      { code: 'charger_available' },
    ]);
  },
);

test(
  "staff add toilets and directions to a network's site, and the map filters by them",
  { tag: '@map' },
  async ({ openApp, openConsole, backend }) => {
    const office = await openConsole({
      as: 'admin',
      path: `/stations?id=${encodeURIComponent(plaza.stationId)}`,
    });
    await getButton(office, 'Edit the guide').click();
    for (const name of ['Toilets', 'Well lit'])
      await office.getByRole('checkbox', { name }).check();
    await office
      .getByLabel(/^Directions/)
      .first()
      .fill('Gate 2, then left.');
    await checkpoint(office, 'station guide form');
    await submitDialog(office);
    await backend.advance(MINUTE, { jobs: true });

    const page = await openApp();
    await getButton(page, 'Filters').click();
    for (const name of ['Toilets', 'Well lit']) await page.getByRole('checkbox', { name }).click();
    await getButton(page, 'Show stations').click();
    await getButton(page, 'Show list').click();
    await expect(page.getByRole('article')).toHaveCount(1);
    await page.getByRole('button', { name: plaza.stationName }).click();
    await expect(getText(page, 'Gate 2, then left.')).toBeVisible();
  },
);
