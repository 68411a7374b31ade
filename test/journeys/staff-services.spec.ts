import { MINUTE } from '@urjapath/domain/time';
import { checkpoint, expect } from '../support/journeys';
import { submitDialog, test } from '../support/journeys/back-office';
import { button, shown } from '../support/journeys/charging';
import { hubFleet } from '../support/journeys/hubs';
import { openMenuEntry } from '../support/journeys/shop';

test(
  'deletion asks for a ride debt until staff waive it',
  { tag: ['@ride', '@back-office'] },
  async ({ openApp, openConsole, backend }) => {
    const rider = await backend.driver();
    const { code } = hubFleet.sharedVehicles[0]!;
    const { id: purchaseId, payment } = await rider.call('ride.buy', {
      code,
      pay: { providerId: 'koyal' },
    });
    await backend.upi.pay(payment!.id);
    await backend.settle();
    await backend.advance(64 * MINUTE);
    await rider.call('ride.end', { purchaseId });
    const app = await openApp({ as: rider });
    await openMenuEntry(app, 'Delete my data');
    await expect(button(app, 'Pay the remaining ₹30')).toBeVisible();
    await checkpoint(app, 'deletion with debt');

    const page = await openConsole({ as: 'admin', path: '/ride-debts' });
    const waiveButton = page.getByRole('button', { name: /^Waive ₹30/ });
    await expect(waiveButton).toBeVisible();
    await checkpoint(page, 'office ride debts');
    await waiveButton.click();
    await checkpoint(page, 'office waive debt');
    await submitDialog(page);

    await expect(page.getByText('No rider owes anything.')).toBeVisible();
    await expect(shown(app, 'You still owe')).toBeHidden();
  },
);

test(
  'the back office sends a verification link to a new colleague',
  { tag: ['@account', '@back-office'] },
  async ({ openConsole, backend }) => {
    const credentials = { email: 'colleague@example.com', password: 'first password' };
    const { uid } = await backend.auth.createUser(credentials);
    const page = await openConsole({});
    await page.getByLabel('E-mail address').fill(credentials.email);
    await page.getByLabel('Password').fill(credentials.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    const sendButton = page.getByRole('button', { name: 'Send verification link' });
    await sendButton.click();
    await expect(page.getByText('We sent a link to colleague@example.com.')).toBeVisible();
    await checkpoint(page, 'office verification');

    await backend.auth.updateUser(uid, { emailVerified: true });

    await expect(sendButton).toBeHidden();
  },
);
