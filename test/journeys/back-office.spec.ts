import { logins } from '@urjapath/dev-server/logins';
import { staffedShowcase } from '@urjapath/dev-server/sample/index';
import { MINUTE } from '@urjapath/domain/time';
import { checkpoint, expect, relaunch, type Backend } from '../support/journeys';
import { submitDialog, test } from '../support/journeys/back-office';
import { stationCard } from '../support/journeys/booking';
import { button, group, heading, shown } from '../support/journeys/charging';
import { downloadText } from '../support/journeys/downloads';
import { BENGALURU, PHONE } from '../support/journeys/settings';
import { menuEntry, openMenuEntry } from '../support/journeys/shop';
import { aLocation } from '../support/locations';
import { PHOTO } from '../support/photos';

const PAY_BY_UPI = { providerId: 'koyal' };

/** A paid booking for ₹500 of petrol, whose check-in is open. */
async function bookFuel(backend: Backend) {
  const now = await backend.advanceTo('09:10');
  const driver = await backend.driver({ vehicles: [{ kind: 'petrol', connectorTypes: [] }] });
  const purchase = await driver.call('booking.buy', {
    stationId: staffedShowcase.fuel,
    vehicleId: 'vehicle-1',
    wanted: { type: 'fuel', fuel: 'petrol', amount: { paise: 500_00 } },
    slotStart: now + 5 * MINUTE,
    slotMinutes: 15,
    pay: PAY_BY_UPI,
  });
  await backend.upi.pay(purchase.payment!.id);
  await backend.settle();
  const { code } = await backend.read(`bookings/${purchase.id}`);
  return { driver, purchase, code };
}

test.describe('the back office', { tag: '@back-office' }, () => {
  test('a flag hides the marketplace', async ({ openApp, openConsole, backend }) => {
    const app = await openApp({ as: await backend.driver() });
    await app.getByRole('tab', { name: 'Account' }).click();
    await expect(menuEntry(app, 'Marketplace')).toBeVisible();

    const page = await openConsole({ as: 'admin', path: '/settings' });
    await page.getByRole('switch', { name: 'Marketplace' }).click();
    await submitDialog(page, { Reason: 'Stocktaking' });
    await expect(page.getByRole('switch', { name: 'Marketplace' })).not.toBeChecked();
    await expect(menuEntry(app, 'Marketplace')).toHaveCount(0);
    await checkpoint(page, 'office settings');

    await page.getByRole('link', { name: 'Change log' }).click();
    await expect(
      page.getByRole('row', { name: /Switched a feature.*admin@.*Stocktaking/ }),
    ).toBeVisible();
    await checkpoint(page, 'office change log');
  });

  test('an operator’s message appears on Station Detail', async ({ openApp, openConsole }) => {
    const message = 'CNG is <b>slow</b> until noon';
    const page = await openConsole({ as: 'operator', path: '/settings' });
    await button(page, 'Edit message').click();
    await checkpoint(page, 'office message dialog');
    await submitDialog(page, { Message: message });

    const app = await openApp({ preferences: { mode: 'fuel' } });
    await stationCard(app, 'Palash Fuels Residency Road').click();
    await expect(shown(app, message)).toBeVisible();
  });

  test('an attendant settles fuel on a phone, and the driver is refunded @smoke', async ({
    openApp,
    openConsole,
    backend,
  }) => {
    const { driver, code } = await bookFuel(backend);
    const app = await openApp({ as: driver });
    await app.getByRole('tab', { name: 'Orders' }).click();
    await button(app, /Palash Fuels Residency Road/)
      .last()
      .click();

    const page = await openConsole({ as: 'attendant', viewport: PHONE });
    await page.getByLabel('Booking code').fill(code.toLowerCase().replace(/.{3}/, '$& '));
    await button(page, 'Find booking').click();
    await expect(heading(page, 'Fill up to ₹500')).toBeVisible();
    await expect(page.getByText('KA01AB1234').first()).toBeVisible();
    await button(page, 'Check in').click();
    await test.step('litres typed as rupees are not settled', async () => {
      await page.getByLabel('Amount on the pump').fill('4.2');
      await button(page, 'Record fill').click();
      await expect(page.getByRole('alert')).toContainText('Nothing was recorded');
      await checkpoint(page, 'office unusual fill');
    });
    await button(page, 'Litres').click();
    await page.getByLabel('Litres on the pump').fill('4.2');
    await checkpoint(page, 'office counter');
    await button(page, 'Record fill').click();
    await expect(page.getByText('We are refunding ₹80')).toBeVisible();

    await button(page, 'Shift totals').click();
    await expect(page.getByRole('region', { name: 'attendant@' })).toContainText(/4.2 L.*₹420/);
    await checkpoint(page, 'office shift totals');

    await button(app, 'View receipt').click();
    await expect(group(app, 'Refund').last()).toContainText('₹80');
    await backend.expectBooksToBalance();
  });

  test('marking a fuel as out fails offline, and works once reconnected', async ({
    openConsole,
    backend,
  }) => {
    const page = await openConsole({ as: 'attendant', viewport: PHONE });
    const fuelSwitch = page.getByRole('switch', { name: 'CNG available' });
    await expect(fuelSwitch).toBeChecked();

    await page.context().setOffline(true);
    await fuelSwitch.click();
    await expect(page.getByRole('alert')).toContainText('You are offline');
    await checkpoint(page, 'office counter offline');

    await page.context().setOffline(false);
    await fuelSwitch.click();
    await expect(fuelSwitch).not.toBeChecked();
    const { fuels } = await backend.read(`stations/${staffedShowcase.fuel}`);
    expect(fuels).toContainEqual(expect.objectContaining({ fuel: 'cng', available: false }));
  });

  test('a reply reaches the driver', async ({ openApp, openConsole, backend }) => {
    const driver = await backend.driver();
    await driver.call('ticket.open', {
      category: 'charging',
      text: 'The gun is stuck',
      photos: [PHOTO],
    });
    const app = await openApp({ as: driver });
    await openMenuEntry(app, 'Support tickets');
    await button(app, /The gun is stuck/).click();

    const page = await openConsole({ as: 'admin', path: '/tickets' });
    await button(page, /The gun is stuck/).click();
    await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
    await page.getByLabel('Your reply').fill('Unlock the car with its key.');
    await test.step('Back asks before discarding the draft', async () => {
      const confirmation = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
      await page.evaluate(() => history.back());
      await confirmation;
    });
    await button(page, 'Send reply').click();
    await expect(page.getByLabel('Your reply')).toHaveValue('');
    await checkpoint(page, 'office ticket');

    await expect(shown(app, 'Unlock the car with its key.')).toBeVisible();

    await test.step('closing the ticket sends a typed reply', async () => {
      await page.getByLabel('Your reply').fill('Glad that it worked.');
      await button(page, 'Send and close ticket').click();
      await expect(page.getByLabel('Your reply')).toHaveCount(0);
      await expect(shown(app, 'Glad that it worked.')).toBeVisible();
    });
  });

  test('an admin is offered Remove for others only', async ({ openConsole }) => {
    const page = await openConsole({ as: 'admin', path: '/staff' });
    await expect(page.getByRole('row', { name: logins.operator.email })).toContainText('Remove');
    await expect(page.getByRole('row', { name: logins.admin.email })).not.toContainText('Remove');
  });

  test('a new crew member gets jobs', async ({ openApp, openConsole, backend }) => {
    const recruit = await backend.driver();
    const app = await openApp({ as: recruit });

    const page = await openConsole({ as: 'admin', path: '/staff' });
    await button(page, 'Appoint').click();
    await page.getByLabel('Role', { exact: true }).selectOption('Crew');
    await button(page, 'Operator').click();
    await button(page, 'Myna Rides').click();
    await button(page, 'Hub').click();
    await button(page, /Cubbon Park Metro/).click();
    await submitDialog(page, { 'Mobile number or e-mail address': recruit.phone! });
    await expect(page.getByRole('row', { name: recruit.phone! })).toContainText(
      'Cubbon Park Metro',
    );
    await checkpoint(page, 'office staff');

    const driver = await backend.driver({ vehicles: [{}] });
    const { id, payment } = await driver.call('mobility.buy', {
      hubId: staffedShowcase.hub,
      vehicleId: 'vehicle-1',
      wanted: { type: 'charge', energyWh: 10_000 },
      pin: BENGALURU,
      landmark: 'By the flyover',
      phone: driver.phone!,
      pay: PAY_BY_UPI,
    });
    await backend.upi.pay(payment!.id);
    await relaunch(app);
    await openMenuEntry(app, 'Crew jobs');
    await button(app, /10 kWh/).click();
    await button(app, /^Accept/).click();
    await expect
      .poll(() => backend.read(`mobilityRequests/${id}`))
      .toMatchObject({ crewId: recruit.userId });
  });

  test('a newly connected network appears on the map', async ({
    openApp,
    openConsole,
    backend,
  }) => {
    const coordinates = { latitude: '12.972000', longitude: '77.595000' };
    const { versionsUrl, token } = await backend.serveNetwork({
      id: 'shikra',
      name: 'Shikra Charge',
      version: '2.2.1',
      partyId: 'ABC',
      locations: [
        aLocation('1', { name: 'Shikra Forecourt', coordinates }),
        aLocation('UNPLACED', { coordinates: null }),
      ],
    });

    const page = await openConsole({ as: 'admin', path: '/networks' });
    await button(page, 'Connect network').click();
    await submitDialog(page, {
      Name: 'Shikra Charge',
      'Versions URL': versionsUrl,
      'Token A': token,
    });
    await button(page, 'Sync now').click();
    await page.getByText('Skipped objects').click();
    await expect(page.getByText('UNPLACED')).toBeVisible();
    await checkpoint(page, 'office network');

    await backend.advance(MINUTE, { jobs: true });
    await expect(stationCard(await openApp(), 'Shikra Forecourt')).toBeVisible();
  });

  test('a refund whose reply is lost is paid once, and reaches the overview', async ({
    openConsole,
    backend,
  }) => {
    const { purchase, code } = await bookFuel(backend);
    const admin = await backend.staff('admin');
    await admin.call('staff.booking.redeem', { stationId: staffedShowcase.fuel, code });
    await admin.call('staff.booking.recordFill', { purchaseId: purchase.id, finalPaise: 500_00 });

    const page = await openConsole({ as: 'operator', path: '/orders' });
    await page.route('**/staff.order.refund', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await button(page, new RegExp(purchase.reference)).click();
    await button(page, 'Refund').click();
    await page.getByLabel('Amount').fill('20');
    await page.getByLabel('Reason').fill('Short fill');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText('No reply came');

    const refund = { 'Amount (₹)': '20', Reason: 'Short fill' };
    await test.step('a retry after another change and a reload refunds nothing more', async () => {
      page.once('dialog', (confirmation) => confirmation.accept());
      await button(page, 'Close').last().click();
      await button(page, 'Re-check payment').click();
      await submitDialog(page);
      await page.reload();
      await button(page, 'Refund').click();
      await submitDialog(page, refund);
      await expect(page.getByText('Your earlier try was saved').last()).toBeVisible();
      await expect(group(page, 'Refunded')).toContainText('₹20');
      await checkpoint(page, 'office order');
    });

    await test.step('the same refund can then be repeated deliberately', async () => {
      await button(page, 'Refund').click();
      await submitDialog(page, refund);
      await expect(group(page, 'Refunded')).toContainText('₹40');
    });

    await backend.advance(10 * MINUTE, { jobs: true });
    await button(page, 'Close').click();
    await page.getByRole('link', { name: 'Overview' }).click();
    await expect(group(page, 'Revenue')).toContainText('₹460');
    await expect(group(page, 'Petrol and biodiesel')).toContainText('5 L');
    await expect(group(page, 'Start success')).toHaveCount(0);
    await checkpoint(page, 'office overview');

    await test.step('a station’s row leads to its orders, and their export', async () => {
      await button(page, 'Most revenue').click();
      await button(page, /Palash Fuels Residency Road/).click();
      await page.getByRole('dialog').getByRole('link', { name: 'Orders' }).click();
      await page.getByLabel('Status').selectOption('Completed');
      await page.getByRole('searchbox').fill(code);
      await button(page, 'Search').click();
      expect(await downloadText(button(page, 'Export CSV'))).toContain(
        'KA01AB1234,completed,5,litre,500,460,0,40,0',
      );
      await checkpoint(page, 'office order filters');
    });

    await test.step('the change log names the order and its amounts', async () => {
      await page.getByRole('link', { name: 'Change log' }).click();
      const row = page.getByRole('row', { name: 'Kept: ₹480 → ₹460' });
      await expect(row.getByRole('link')).toHaveText(`Order ${purchase.reference}`);
      await row.getByRole('button').click();
      await checkpoint(page, 'office change log entry');
    });
    await backend.expectBooksToBalance();
  });

  test('a driver requests deletion on the public page, after signing in by SMS', async ({
    openConsole,
    backend,
  }) => {
    const driver = await backend.driver();
    const page = await openConsole({ path: '/delete-account', viewport: PHONE });
    await button(page, 'SMS code').click();
    await page.getByLabel('Mobile number').fill(driver.phone!);
    await button(page, 'Send code').click();
    await expect(page.getByLabel('6-digit code')).toBeVisible();
    await page.getByLabel('6-digit code').fill((await backend.sms.codesFor(driver.phone!))[0]!);
    await checkpoint(page, 'deletion page sign-in');
    await button(page, 'Sign in').click();

    await button(page, 'Delete my account').click();
    await expect(page.getByText('Your account will be deleted on')).toBeVisible();
    expect(await backend.list('deletions')).toMatchObject([{ id: driver.userId }]);
    await checkpoint(page, 'deletion page scheduled');
  });
});
