import type { Page } from '@playwright/test';
import { clearProject } from '@urjapath/dev-server/launch/emulator-admin';
import { devServerParts } from '@urjapath/dev-server/server-parts';
import { createServer } from '@urjapath/functions/create-server';
import { runMigrations } from '@urjapath/functions/migrations/run';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import {
  checkpoint,
  expect,
  goOffline,
  payAtCheckout,
  test as journey,
  type Backend,
} from '../support/journeys';
import { openTab, selectOption } from '../support/journeys/account';
import { button, deliver, factRow, group, heading } from '../support/journeys/charging';
import {
  importReleasedData,
  manifest,
  readPartnerState,
  readPhoneStorage,
} from '../support/released-data';

const getAddresses = ({ hubUrl, url }: Backend) => ({ hubUrl, publicUrl: url });

async function migrateData(backend: Backend): Promise<void> {
  const app = initializeApp({ projectId: backend.projectId }, 'migration');
  const parts = devServerParts(getAddresses(backend), { now: () => manifest.now });
  await runMigrations(createServer({ ...parts, app, log: console }));
  await deleteApp(app);
}

const test = journey.extend<{ guestPhone: Page }>({
  /** A phone with the released app's storage, on which the app has not been launched yet. */
  async guestPhone({ openApp, backend, baseURL }, use) {
    const localStorage = readPhoneStorage(getAddresses(backend));
    const storageState = { cookies: [], origins: [{ origin: baseURL!, localStorage }] };
    const page = await openApp({ path: 'about:blank', storageState });
    await page.clock.setSystemTime(await backend.now());
    await use(page);
  },
});

test.describe('After an upgrade from release 1.0.0', { tag: '@upgrade' }, () => {
  test.beforeEach(async ({ backend }) => {
    const addresses = getAddresses(backend);
    await clearProject(backend.projectId);
    await importReleasedData(backend, addresses);
    await migrateData(backend);
    await backend.restorePartners(readPartnerState(addresses), manifest.now);
  });

  test('a guest finishes a purchase and keeps their receipt', async ({
    guestPhone: page,
    backend,
  }) => {
    await page.goto('/');

    await button(page, 'Open the payment page').click();
    await payAtCheckout(page);
    await deliver(page, backend.networks['2.2.1'], 10);
    await expect(group(page, 'Cost so far')).toContainText('₹236');
    await button(page, 'Stop charging').click();
    await expect(factRow(page, 'Final charge')).toContainText('₹236');
    await expect(group(page, 'Refund')).toContainText('₹64');
    await button(page, 'Done').click();

    await openTab(page, 'Orders');
    await selectOption(page, /Past/);
    await button(page, /Cubbon Park Charging Plaza.*₹118/).click();
    await expect(factRow(page, 'Final charge')).toContainText('₹118');
    await expect(group(page, 'Refund')).toContainText('₹82');
    await checkpoint(page, 'released receipt');
    await button(page, /^Tax invoice/).click();
    await expect(factRow(page, 'UT/7980/000002')).toBeVisible();
    await expect(group(page, 'Total')).toContainText('₹118.00');
    await backend.expectBooksToBalance();
  });

  test('the saved map opens with no connection', async ({ guestPhone: page }) => {
    await goOffline(page);
    await page.goto('/');

    await button(page, 'Back').click();
    await expect(page.getByRole('list', { name: 'Stations in view' })).toContainText(
      'Cubbon Park Charging Plaza',
    );
  });

  test('a driver opens an old receipt, its invoice and its credit note', async ({ openApp }) => {
    const page = await openApp({ as: { userId: manifest.users.driver } });
    await openTab(page, 'Orders');
    await selectOption(page, /Past/);
    await button(page, /Cubbon Park Charging Plaza/).click();
    await expect(heading(page, 'Receipt')).toBeVisible();
    await expect(factRow(page, 'Final charge')).toContainText('₹59');

    await button(page, /^Tax invoice/).click();
    await expect(factRow(page, 'IGST 18%')).toContainText('₹18.00');
    await expect(group(page, 'Total')).toContainText('₹118.00');
    await checkpoint(page, 'released invoice');
    await button(page, 'Back').click();
    await button(page, /^Credit note/).click();
    await expect(factRow(page, 'Issued against')).toContainText('UT/7980/000001');
    await expect(factRow(page, 'IGST 18%')).toContainText('₹9.00');
  });
});
