import type { Page } from '@playwright/test';
import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import { checkpoint, expect, payAtCheckout, showToCamera, test } from '../support/journeys';
import { stationCard, tapsToCheckout } from '../support/journeys/booking';
import { button, factRow, shown } from '../support/journeys/charging';

const cabinet = sampleCabinets[0]!;
const scooter = {
  label: 'Scooter',
  body: 'two_wheeler' as const,
  connectorTypes: [],
  batteryKwh: 2,
  swapPackType: 'lfp-48v-2kwh',
  swapPackCount: 1,
};

const figure = (page: Page, name: string) => page.getByRole('group', { name });

test(
  'a rider swaps a pack, repeats it in 2 taps, and is refunded when the cabinet fails',
  { tag: '@swap' },
  async ({ openApp, backend }) => {
    test.slow();
    const page = await openApp({ as: await backend.driver({ vehicles: [scooter] }) });
    showToCamera(cabinet.code);
    await page.getByRole('tab', { name: 'Scan' }).click();
    await button(page, 'Book slot').click();
    await expect(button(page, 'Continue')).toBeEnabled();
    await checkpoint(page, 'swap picker');
    await button(page, 'Back').click();
    await button(page, 'Swap now').click();
    await expect(button(page, 'Pay ₹90')).toBeEnabled();
    await checkpoint(page, 'confirm swap');
    await button(page, 'Pay ₹90').click();
    await payAtCheckout(page);

    await backend.setFaults('cabinets', { waitForDriver: true });
    await button(page, 'Scan cabinet').click();
    await expect(shown(page, cabinet.code)).toBeVisible();
    await checkpoint(page, 'cabinet found');
    await button(page, 'Open the cabinet').click();
    await expect(shown(page, 'Waiting for the cabinet')).toBeVisible();
    await checkpoint(page, 'swap under way');
    await backend.cabinets.insertPack((await backend.list('swaps'))[0].id);
    await expect(figure(page, 'Old pack')).toContainText('18%');
    await expect(figure(page, 'New pack')).toContainText('97%');
    await checkpoint(page, 'swap done');
    await button(page, 'View receipt').click();
    await expect(factRow(page, 'New pack')).toContainText(/PK-.*97%/);
    await checkpoint(page, 'swap receipt');
    await button(page, 'Done').click();
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(figure(page, 'New pack')).toContainText('97%');
    await button(page, 'Back').click();

    await backend.setFaults('cabinets', { waitForDriver: false, keepPack: true });
    const taps = await tapsToCheckout(page, async () => {
      await stationCard(page, cabinet.name).click();
      await expect(shown(page, '11 packs ready').first()).toBeVisible();
      await checkpoint(page, 'swap station for a repeat');
      await expect(page.getByRole('link', { name: 'Privacy policy' })).toBeVisible();
      await button(page, 'Swap now for ₹90').click();
    });
    expect(taps).toBe(2);
    await payAtCheckout(page);
    await expect(button(page, 'Scan cabinet')).toBeEnabled();
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Scan' }).click();
    await button(page, 'Open the cabinet').click();
    await expect(shown(page, 'The cabinet kept your pack')).toBeVisible();
    await expect(shown(page, /^Refund(ed| started)$/).first()).toBeVisible();
    await checkpoint(page, 'swap failed');

    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Orders' }).click();
    await page.getByRole('radio', { name: /Past/ }).click();
    await expect(button(page, /Battery swap.*Completed/)).toBeVisible();
    await expect(button(page, /Battery swap.*Failed/)).toContainText('₹90 back to you');
    await backend.expectBooksToBalance();
  },
);
