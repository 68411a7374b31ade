import type { Locator } from '@playwright/test';
import { staffedShowcase } from '@urjapath/dev-server/sample/index';
import { MINUTE } from '@urjapath/domain/time';
import { checkpoint, expect } from '../support/journeys';
import { submitDialog, test } from '../support/journeys/back-office';
import { stationCard } from '../support/journeys/booking';
import { button, shown } from '../support/journeys/charging';
import { PHONE } from '../support/journeys/settings';

const STATION_NAME = 'Palash Fuels Residency Road';

async function pasteText(input: Locator, text: string): Promise<void> {
  await input.evaluate((element, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pasted);
    element.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, text);
}

test.describe('the price grid', { tag: '@price-grid' }, () => {
  test('two fuels at 20 stations change in one dialog, and drivers see it', async ({
    openApp,
    openConsole,
    backend,
  }) => {
    const admin = await backend.staff('admin');
    const outletNames = Array.from({ length: 19 }, (_, index) => `Outlet ${index + 1}`);
    await Promise.all(
      outletNames.map((name, index) => {
        const location = { name, address: 'NH 48', city: 'Satara', lat: 17 + index / 50, lng: 74 };
        return admin.call('staff.station.create', {
          operatorId: 'palash',
          kind: 'fuel',
          location,
          reason: 'New outlet',
        });
      }),
    );
    const sheet = [
      'Daily revision\t\t',
      'Outlet\tCNG (Rs/kg)\tMS',
      ...[...outletNames, 'RESIDENCY ROAD', 'Closed Depot'].map(
        (name) => `${name}\t₹81.50\t102.86`,
      ),
    ];

    const page = await openConsole({ as: 'operator', path: '/prices' });
    await pasteText(page.getByLabel('Petrol at Outlet 1', { exact: true }), sheet.join('\r\n'));
    await expect(page.getByText('Row 23: no station is called “Closed Depot”.')).toBeVisible();
    await checkpoint(page, 'office price grid pasted');
    await button(page, 'Review changes').click();
    await expect(button(page, 'Save 40 prices')).toBeVisible();
    await checkpoint(page, 'office price review');
    await submitDialog(page, { Reason: 'Daily revision' });

    const { stations } = await admin.call('staff.prices.get', { operatorId: 'palash' });
    expect(
      stations.filter(({ prices }) => prices.petrol === 102_86 && prices.cng === 81_50),
    ).toHaveLength(20);
    const app = await openApp({ preferences: { mode: 'fuel' } });
    await stationCard(app, STATION_NAME).click();
    await expect(shown(app, /₹102\.86/).first()).toBeVisible();
  });

  test('a price typed on a phone waits until 6 am', async ({ openConsole, backend }) => {
    const readPetrolPrice = async () =>
      (await backend.read(`stations/${staffedShowcase.fuel}`)).fuels[0].pricePerUnit;
    await backend.advanceTo('21:00');
    const page = await openConsole({ as: 'operator', path: '/prices', viewport: PHONE });
    await page.getByRole('searchbox').fill('residency');
    await button(page, 'Search').click();
    const cell = page.getByLabel(`Petrol at ${STATION_NAME}`);

    await test.step('an implausible price cannot be reviewed', async () => {
      await cell.fill('10.45');
      await expect(cell).toHaveAccessibleDescription('₹50 to ₹250');
      await expect(button(page, 'Review changes')).toHaveCount(0);
      await checkpoint(page, 'office price grid invalid');
    });

    await cell.fill('104.5');
    await test.step('leaving the page asks first', async () => {
      page.once('dialog', (confirmation) => confirmation.dismiss());
      await button(page, 'Menu').click();
      await page.getByRole('link', { name: 'Overview' }).click();
      await expect(cell).toHaveValue('104.5');
    });

    await button(page, 'Review changes').click();
    await button(page, /^At 6 am/).click();
    await checkpoint(page, 'office price review phone');
    await submitDialog(page);
    await expect(cell).toHaveAccessibleDescription('₹104.50 from 6 am');
    await checkpoint(page, 'office price grid scheduled');
    expect(await readPetrolPrice()).toBe('100.00');

    await backend.advanceTo('06:00');
    await backend.advance(MINUTE);
    expect(await readPetrolPrice()).toBe('104.50');
  });
});
