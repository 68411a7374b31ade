import { showcase } from '@urjapath/dev-server/sample/index';
import { checkpoint, expect, payAtCheckout } from '../support/journeys';
import { submitDialog, test } from '../support/journeys/back-office';
import {
  button,
  deliver,
  enterCode,
  heading,
  openCodeField,
  stopAndExpectReceipt,
} from '../support/journeys/charging';

test(
  'a minimum version blocks a new charge, and leaves a running one stoppable',
  { tag: '@app-version' },
  async ({ openApp, openConsole, backend }) => {
    test.slow();
    const page = await openApp({});
    await openCodeField(page);
    await enterCode(page, showcase['2.2.1'].code);
    await page.getByRole('link', { name: 'Privacy policy' }).scrollIntoViewIfNeeded();
    await checkpoint(page, 'legal notice at checkout');
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);
    await deliver(page, backend.networks['2.2.1'], 5);
    await button(page, 'Back').click();

    const office = await openConsole({ as: 'admin', path: '/settings' });
    const section = office.getByRole('region', { name: 'Phone app' });
    await section.getByRole('button', { name: /^Edit/ }).click();
    await submitDialog(office, { 'Minimum version (optional)': '99.0.0' });
    await expect(section).toContainText('99.0.0');
    await checkpoint(office, 'settings with an update required');

    await expect(heading(page, 'This version is too old')).toBeVisible();
    await checkpoint(page, 'update required during a charge');
    await page.getByRole('tab', { name: 'Scan' }).click();
    await expect(page.getByRole('tab', { name: 'Scan' })).toBeHidden();
    await expect(heading(page, 'This version is too old')).toBeVisible();
    await button(page, 'Back').click();

    await button(page, /Charging now/).click();
    await stopAndExpectReceipt(page);
  },
);
