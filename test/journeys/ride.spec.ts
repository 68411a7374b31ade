import type { Page } from '@playwright/test';
import { MINUTE } from '@urjapath/domain/time';
import {
  checkpoint,
  expect,
  payAtCheckout,
  relaunch,
  showToCamera,
  test,
} from '../support/journeys';
import { button, factRow, group, heading, shown } from '../support/journeys/charging';
import { hubFleet, openPastOrders } from '../support/journeys/hubs';

const bike = hubFleet.sharedVehicles[0]!;

async function payDeposit(page: Page): Promise<void> {
  await button(page, 'Pay ₹100 and unlock').click();
  await payAtCheckout(page);
}

test(
  'a ride survives a restart, ends at a hub and refunds the unused deposit',
  { tag: '@ride' },
  async ({ openApp, backend }) => {
    test.slow();
    const page = await openApp({ as: await backend.driver() });
    showToCamera(bike.code);
    await button(page, 'Shared bikes and cars').click();
    await expect(shown(page, `${bike.code} · 92% battery`)).toBeVisible();
    await checkpoint(page, 'shared vehicles');
    await button(page, 'Scan to unlock').click();
    await expect(button(page, 'Pay ₹100 and unlock')).toBeEnabled();
    await checkpoint(page, 'ride confirm');
    await payDeposit(page);
    await expect(group(page, 'Cost so far')).toContainText('₹2');

    await backend.locks.rideAway(bike.id);
    await relaunch(page, () => backend.advance(10 * MINUTE));
    const rideBar = button(page, /^Riding.*10:\d\d.*₹22/);
    await expect(rideBar).toBeVisible();
    await checkpoint(page, 'ride bar');
    await rideBar.click();
    await button(page, 'End ride').click();
    await expect(shown(page, 'The vehicle is still moving.')).toBeVisible();
    await checkpoint(page, 'ride');

    await backend.locks.park(bike.id);
    await button(page, 'End ride').click();
    await expect(heading(page, 'Receipt')).toBeVisible();
    // The clock runs during the test, so the ride can enter a further minute.
    const costRupees = (await backend.list('rides'))[0].costPaise / 100;
    expect([22, 24]).toContain(costRupees);
    await expect(factRow(page, 'Final charge')).toContainText(`₹${costRupees}`);
    await expect(group(page, 'Refund')).toContainText(`₹${100 - costRupees}`);
    await checkpoint(page, 'receipt, ride');
    await backend.expectBooksToBalance();
  },
);

test(
  'a lock that does not open refunds the whole deposit',
  { tag: '@ride' },
  async ({ openApp, backend }) => {
    await backend.setFaults('locks', { wontOpen: true });
    const page = await openApp({ as: await backend.driver() });
    showToCamera(bike.code);
    await page.getByRole('tab', { name: 'Scan' }).click();
    await payDeposit(page);
    await expect(heading(page, "The lock didn't open")).toBeVisible();
    await expect(group(page, 'Refund')).toContainText('₹100');
    await checkpoint(page, 'ride failed');
    await button(page, 'Back').click();
    await openPastOrders(page);
    await expect(button(page, /Ride.*Failed/)).toContainText('₹100 back to you');
    await backend.expectBooksToBalance();
  },
);

test(
  'a ride that overruns its deposit leaves a debt, which the rider pays',
  { tag: '@ride' },
  async ({ openApp, backend }) => {
    test.slow();
    const page = await openApp({ as: await backend.driver() });
    showToCamera(bike.code);
    await page.getByRole('tab', { name: 'Scan' }).click();
    await payDeposit(page);
    await expect(button(page, 'End ride')).toBeEnabled();
    await relaunch(page, () => backend.advance(55 * MINUTE));
    await button(page, /^Riding/).click();
    await expect(group(page, 'To pay afterwards')).toContainText('₹12');
    await checkpoint(page, 'ride overrun');

    await button(page, 'End ride').click();
    await expect(button(page, /^Pay the remaining/)).toBeVisible();
    await checkpoint(page, 'ride overrun receipt');
    await button(page, /^Pay the remaining/).click();
    const payButton = button(page, /^Pay ₹1[24]$/);
    await expect(payButton).toBeEnabled();
    await checkpoint(page, 'ride debt');
    await payButton.click();
    await payAtCheckout(page);
    await expect(factRow(page, 'Final charge')).toContainText(/₹1[24]$/);
    expect(await backend.list('rideDebts')).toMatchObject([{ owed: false }]);
    await backend.expectBooksToBalance();
  },
);

test(
  'a lock that does not close costs the rider nothing more',
  { tag: '@ride' },
  async ({ openApp, backend }) => {
    await backend.setFaults('locks', { wontClose: true });
    const page = await openApp({ as: await backend.driver() });
    showToCamera(bike.code);
    await page.getByRole('tab', { name: 'Scan' }).click();
    await payDeposit(page);
    await button(page, 'End ride').click();
    await expect(shown(page, 'Try again, or leave the vehicle at the hub.')).toBeVisible();
    await checkpoint(page, 'ride lock failed');

    await backend.advance(60 * MINUTE);

    await expect(factRow(page, 'Final charge')).toContainText(/₹2$/);
  },
);
