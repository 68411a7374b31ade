import { showcase } from '@urjapath/dev-server/sample/showcase';
import { MINUTE } from '@urjapath/domain/time';
import { checkpoint, expect, payAtCheckout, test } from '../support/journeys';
import { stationCard } from '../support/journeys/booking';
import {
  button,
  deliver,
  enterCode,
  openCodeField,
  shown,
  stopAndExpectReceipt,
} from '../support/journeys/charging';

test(
  'a guest charges on a network of each OCPI version',
  { tag: '@ocpi' },
  async ({ openApp, backend }) => {
    const page = await openApp();
    for (const version of ['2.2.1', '2.3.0'] as const) {
      await openCodeField(page);
      await enterCode(page, showcase[version].code);
      await button(page, 'Pay ₹200').click();
      await payAtCheckout(page);
      await deliver(page, backend.networks[version], 5);
      await stopAndExpectReceipt(page);
      await button(page, 'Done').click();
    }
    await backend.expectBooksToBalance();
  },
);

test(
  'a driver whose booked charger breaks is alerted, cancels free and sees where else to go',
  { tag: '@ocpi' },
  async ({ openApp, backend }) => {
    const charger = showcase['2.3.0'];
    const nine = await backend.advanceTo('09:00');
    const me = await backend.driver({ vehicles: [{}] });
    const { id, payment } = await me.call('booking.buy', {
      stationId: charger.stationId,
      vehicleId: me.vehicles[0]!.id,
      wanted: { type: 'charge', connectorId: charger.connectorId, amountPaise: 300_00 },
      slotStart: nine + 45 * MINUTE,
      slotMinutes: 30,
      pay: { providerId: 'koyal' },
    });
    await backend.upi.pay(payment!.id);
    await backend.settle();
    const page = await openApp({ as: me });
    await button(page, 'Alerts, with something new').click();
    await button(page, 'Mark all as read').click();
    await expect(shown(page, /^New$/)).toHaveCount(0);

    await backend.networks['2.3.0'].setEvse(charger.locationId, charger.evseUid, 'OUTOFORDER');
    await page
      .getByRole('status')
      .getByText(/is out of order/)
      .click();
    await expect(shown(page, 'Your charger is out of order')).toBeVisible();
    const other = button(page, /Shivajinagar Depot/);
    await expect(other).toBeVisible();
    await checkpoint(page, 'booked charger broke');

    await button(page, 'Cancel free').first().click();
    await button(page, 'Cancel and refund ₹300').click();
    await expect
      .poll(() => backend.read(`purchases/${id}`))
      .toMatchObject({ refundedPaise: 300_00 });
    await button(page, 'Back').click();
    await expect(button(page, /Charger out of order/)).toBeVisible();
    await expect(shown(page, /^New$/), 'opening the banner marked it read').toHaveCount(0);
    await checkpoint(page, 'alerts');
  },
);

test('a fault is reported with its kind', { tag: '@ocpi' }, async ({ openApp, backend }) => {
  const page = await openApp();
  await stationCard(page, showcase['2.2.1'].stationName).click();
  await button(page, /^Report a fault/).click();
  await expect(button(page, 'Send report')).toBeDisabled();
  await page.getByRole('radio', { name: 'It has no power' }).click();
  await checkpoint(page, 'fault kind');
  await button(page, 'Send report').click();
  await expect(shown(page, /The operator can now see your report/)).toBeVisible();
  await checkpoint(page, 'fault reported');
  expect(await backend.list('attention')).toMatchObject([
    { kind: 'fault_reported', detail: expect.stringContaining('no power') },
  ]);
});
