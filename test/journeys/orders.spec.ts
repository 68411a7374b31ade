import type { Locator } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/showcase';
import type { Purchase } from '@urjapath/domain/purchases';
import { DAY, HOUR } from '@urjapath/domain/time';
import {
  checkpoint,
  expect,
  goOffline,
  readStorage,
  relaunch,
  test,
  type Backend,
} from '../support/journeys';
import { openTab, selectOption } from '../support/journeys/account';
import { button, heading, shown } from '../support/journeys/charging';
import { openMenuEntry } from '../support/journeys/shop';
import { deliverGoods, stockProduct } from '../support/shop';

const { stationId, connectorId } = showcase['2.2.1'];

/** Creates a driver with one unpaid charge. `addOrder` stores a copy of it with `overrides`. */
async function createDriverWithOrder(backend: Backend) {
  const driver = await backend.driver();
  const unpaidOrder = await driver.call('charge.buy', {
    stationId,
    connectorId,
    amount: { paise: 200_00 },
    pay: { providerId: 'koyal' },
  });
  const vehicle = { id: 'taxi', label: 'Taxi', plate: 'KA01AB1234' };
  const addOrder = (id: string, overrides: Partial<Purchase>) =>
    backend.db
      .doc(`purchases/${id}`)
      .set({ ...unpaidOrder, id, vehicle, dueAt: null, ...overrides });
  return { driver, addOrder };
}

/** The list is virtualised, so `row` is not in the DOM until the list scrolls near it. */
async function scrollToRow(row: Locator) {
  await expect(async () => {
    await row.page().mouse.wheel(0, 1500);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test.describe('Orders', { tag: '@orders' }, () => {
  test('the empty state leads to the map', async ({ openApp }) => {
    const page = await openApp();
    await openTab(page, 'Orders');
    await expect(shown(page, 'No orders yet')).toBeVisible();
    await checkpoint(page, 'orders, empty');

    await button(page, 'Find station').click();
    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  });

  test('the next slot counts down, also after an offline restart', async ({ openApp, backend }) => {
    const { driver, addOrder } = await createDriverWithOrder(backend);
    const serviceAt = (await backend.now()) + HOUR;
    await addOrder('next-slot', { kind: 'fuel', state: 'paid', status: 'confirmed', serviceAt });
    const page = await openApp({ as: driver });
    await openTab(page, 'Orders');
    await expect(page.getByRole('radio', { name: 'Upcoming (2)' })).toBeChecked();
    await expect(page.getByRole('timer')).toHaveText(/^5\d:\d\d$/);
    await expect(button(page, /Pay now/)).toContainText('₹200');
    await checkpoint(page, 'upcoming orders');

    await expect.poll(() => readStorage(page)).toContain('next-slot');
    await relaunch(page, () => goOffline(page));
    await openTab(page, 'Orders');
    await expect(page.getByRole('timer')).toHaveText(/^5\d:\d\d$/);
    await expect(
      page.getByRole('status').filter({ hasText: 'This is a saved copy' }),
    ).toBeVisible();
    await checkpoint(page, 'orders offline');
  });

  test('past orders load 20 at a time', async ({ openApp, backend }) => {
    const { driver, addOrder } = await createDriverWithOrder(backend);
    const now = await backend.now();
    for (let index = 0; index < 25; index += 1) {
      await addOrder(`past-${index}`, {
        title: `Stop ${index + 1}`,
        serviceAt: now - index * 3 * DAY,
        state: 'settled',
        status: 'completed',
        group: 'past',
        keptPaise: 200_00,
      });
    }
    const page = await openApp({ as: driver });
    await openTab(page, 'Orders');
    await selectOption(page, 'Past');
    await expect(button(page, /^Stop 1 /)).toContainText('Taxi · KA01AB1234');
    await checkpoint(page, 'orders, past');

    await scrollToRow(button(page, /^Stop 20 /));
    await expect(button(page, /^Stop 21 /)).toBeHidden();
    await button(page, 'Show more').click();
    await scrollToRow(button(page, /^Stop 25 /));
    await button(page, /^Stop 25 /).click();
    await expect(heading(page, 'Receipt')).toBeVisible();
  });
});

test(
  'open lists and the bell follow the server',
  { tag: '@alerts' },
  async ({ openApp, backend }) => {
    const [driver, admin] = [await backend.driver(), await backend.staff('admin')];
    const { ticketId } = await driver.call('ticket.open', { category: 'other', text: 'Any news?' });
    const page = await openApp({ as: driver });

    await test.step('a reply reaches the open list of tickets', async () => {
      await openMenuEntry(page, 'Support');
      await expect(button(page, /Any news/)).toBeVisible();
      await admin.call('staff.ticket.reply', { ticketId, text: 'It is on its way' });
      await expect(button(page, /Answered/)).toBeVisible();
      await button(page, 'Back').click();
    });

    await test.step('points reach the open list of rewards', async () => {
      await openMenuEntry(page, 'Rewards');
      await expect(button(page, 'Find station')).toBeVisible();
      const { id, payment } = await (await stockProduct(backend.db)).buy(driver);
      await backend.cards.pay(payment!.id);
      await backend.settle();
      await deliverGoods(admin, id);
      await expect(button(page, /\+118/)).toBeVisible();
    });

    await test.step('the bell keeps its dot until every alert is read', async () => {
      const alerts = backend.db.collection(`users/${driver.userId}/alerts`);
      const newest = await alerts.orderBy('createdAt', 'desc').limit(1).get();
      await relaunch(page, () => newest.docs[0]!.ref.update({ read: true }));
      await button(page, 'Alerts, with something new').click();
      await expect(button(page, /^Order shipped/)).toBeVisible();
      await checkpoint(page, 'alerts with titles');
      await button(page, 'Mark all as read').click();
      await button(page, 'Back').click();
      await expect(button(page, 'Alerts')).toBeVisible();
    });
  },
);
