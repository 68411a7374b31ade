import { logins } from '@urjapath/dev-server/logins';
import { staffedShowcase } from '@urjapath/dev-server/sample/index';
import { HOUR, MINUTE } from '@urjapath/domain/time';
import { checkpoint, expect } from '../support/journeys';
import { submitDialog, test } from '../support/journeys/back-office';
import { stationCard } from '../support/journeys/booking';
import { button, heading, shown } from '../support/journeys/charging';
import { aLocation } from '../support/locations';

const reason = 'Requested by the manager';

test.describe('running stations', { tag: '@back-office' }, () => {
  test('messages reach a booked driver, the station’s page and the map', async ({
    openApp,
    openConsole,
    backend,
  }) => {
    const now = await backend.advanceTo('09:10');
    const driver = await backend.driver({ vehicles: [{ kind: 'petrol', connectorTypes: [] }] });
    const { payment } = await driver.call('booking.buy', {
      stationId: staffedShowcase.fuel,
      vehicleId: 'vehicle-1',
      wanted: { type: 'fuel', fuel: 'petrol', amount: { paise: 500_00 } },
      slotStart: now + 3 * HOUR + 5 * MINUTE,
      slotMinutes: 15,
      pay: { providerId: 'koyal' },
    });
    await backend.upi.pay(payment!.id);
    await backend.settle();
    const app = await openApp({ as: driver, preferences: { mode: 'fuel' } });

    const page = await openConsole({ as: 'admin', path: '/messages' });
    await button(page, 'New message').click();
    await submitDialog(page, { Message: 'UPI is slow this morning.' });
    await expect(shown(app, 'Message from Urjapath')).toBeVisible();
    await checkpoint(app, 'map platform message');
    await stationCard(app, 'Palash Fuels Residency Road').click();

    await test.step('the chosen operator survives a reload', async () => {
      await button(page, 'All operators').click();
      await button(page, 'Palash Fuels').click();
      await page.reload();
      await expect(button(page, 'Palash Fuels')).toBeVisible();
    });

    await button(page, 'New message').click();
    await button(page, 'Chosen stations').click();
    await button(page, 'Stations').click();
    await page.getByRole('searchbox').fill('Residency');
    await button(page, 'Search').click();
    await button(page, /^Palash Fuels Residency Road/).click();
    await checkpoint(page, 'office new message');
    await submitDialog(page, { Message: 'Use the rear gate.' });
    await checkpoint(page, 'office messages');
    await expect(shown(app, /A message for your booking.*Use the rear gate/)).toBeVisible();
    await expect(shown(app, /^Use the rear gate/)).toBeVisible();
    await checkpoint(app, 'station messages');

    await button(page, 'End now').click();
    await submitDialog(page);
    await expect(shown(app, /^Use the rear gate/)).toHaveCount(0);
  });

  test('a site that is out of order needs attention, and ranks first', async ({
    openConsole,
    backend,
  }) => {
    const location = aLocation('1', { name: 'Shikra Forecourt' });
    for (const evse of location.evses) evse.status = 'OUTOFORDER';
    const name = 'Shikra Charge';
    const { versionsUrl, token } = await backend.serveNetwork({
      id: 'shikra',
      name,
      version: '2.2.1',
      partyId: 'ABC',
      locations: [location],
    });
    const admin = await backend.staff('admin');
    const { id: networkId } = await admin.call('staff.network.connect', {
      name,
      versionsUrl,
      token,
      reason,
    });
    await admin.call('staff.network.sync', { networkId });
    await backend.advance(6 * HOUR);

    const page = await openConsole({ as: 'admin' });
    await button(page, 'All operators').click();
    await button(page, name).click();
    await button(page, 'Choose dates').click();
    await checkpoint(page, 'office date range');
    await button(page, 'Show these dates').click();
    await expect(page.getByRole('region', { name: 'Needs attention' })).toContainText(
      'Shikra Forecourt',
    );
    await checkpoint(page, 'office overview outage');
    await button(page, 'Shikra Forecourt').click();
    await expect(page.getByRole('table', { name: 'Charger' })).toContainText('6 hr');
    await checkpoint(page, 'office charger totals');
  });

  test('a manager sets up a station and staffs it, until their role is removed', async ({
    openConsole,
    backend,
  }) => {
    const page = await openConsole({ as: 'operator', path: '/stations' });
    await button(page, 'Add station').click();
    await page.getByRole('dialog').getByLabel('Kind').selectOption('Fuel');
    await submitDialog(page, {
      Name: 'Aundh Fuels',
      Address: 'ITI Road',
      City: 'Pune',
      'Latitude and longitude': '18.56, 73.81',
    });
    await expect(page.getByText('Drivers cannot book here yet')).toBeVisible();
    await checkpoint(page, 'office station setup');
    await button(page, 'Edit the price of Petrol').click();
    await submitDialog(page, { 'Pump price (₹)': '104' });
    await expect(page.getByText('Drivers cannot book here yet')).toHaveCount(0);
    await button(page, 'Close').click();
    await checkpoint(page, 'office stations');

    await page.getByRole('link', { name: 'Staff and crew' }).click();
    await button(page, `Edit the stations of ${logins.attendant.email}`).click();
    await button(page, 'Stations').click();
    await button(page, /^Aundh Fuels/).click();
    await checkpoint(page, 'office attendant stations');
    await submitDialog(page);
    await expect(page.getByRole('row', { name: logins.attendant.email })).toContainText(
      'Residency Road · Aundh Fuels',
    );

    const admin = await backend.staff('admin');
    const { items } = await admin.call('staff.member.list', { operatorId: 'palash' });
    const { id: userId } = items.find(({ roles }) => roles.includes('operator'))!;
    await admin.call('staff.member.revoke', { userId, role: 'operator', reason });
    await page.getByRole('link', { name: 'Orders' }).click();
    await expect(heading(page, 'No access')).toBeVisible();
    await page.goBack();
    await expect(heading(page, 'No access')).toBeVisible();
  });
});
