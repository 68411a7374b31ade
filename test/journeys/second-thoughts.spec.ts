import type { Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import type { Purchase } from '@urjapath/domain/purchases';
import { MINUTE } from '@urjapath/domain/time';
import {
  checkoutOf,
  checkpoint,
  expect,
  goOffline,
  goOnline,
  payAtCheckout,
  relaunch,
  test,
  type Backend,
} from '../support/journeys';
import { openTab, selectOption } from '../support/journeys/account';
import { button, factRow, group, heading, shown } from '../support/journeys/charging';
import {
  getPayButton,
  goBackToTabs,
  purchaseFlows,
  type PurchaseFlow,
} from '../support/journeys/purchase-flows';

const CHECKING = "Checking. Don't pay again";
const BUY_REQUEST = /\.(buy|payDebt|repay)$/;
const charger = showcase['2.2.1'];
const listNames = { upcoming: /^Upcoming/, on_delivery: /^On-delivery/ };

/** The server acts on each buying request, and the phone gets no reply. */
function dropReplies(page: Page) {
  return page.route(BUY_REQUEST, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

async function closeCheckout(page: Page): Promise<void> {
  await (await checkoutOf(page)).close();
  await expect(heading(page, 'Waiting for your payment')).toBeVisible();
}

/** The provider completes the payment attempt that `purchase` shows. */
async function completePayment(backend: Backend, { payment }: Purchase): Promise<void> {
  const provider = payment!.providerId === 'koyal' ? backend.upi : backend.cards;
  await provider.pay(payment!.id);
  await backend.settle();
}

async function readOnlyOrder(backend: Backend, kind: string): Promise<Purchase> {
  const { docs } = await backend.db.collection('purchases').where('kind', '==', kind).get();
  expect(docs).toHaveLength(1);
  return docs[0]!.data() as Purchase;
}

test.describe('Second thoughts', { tag: '@second-thoughts' }, () => {
  for (const [kind, flow] of Object.entries<PurchaseFlow>(purchaseFlows)) {
    test(`${kind}: Back, retries, restarts and outages make one order, paid once`, async ({
      openApp,
      backend,
    }) => {
      // Far from a slot's boundary, so that every pass picks the same one.
      await backend.advanceTo('10:01');
      const page = await openApp(await flow.prepare(backend));
      const payButton = getPayButton(page);
      await flow.fillIn?.(page);
      await goBackToTabs(page);

      await test.step('the form needs a connection, and a restart there buys nothing', async () => {
        await flow.openForm(page);
        await expect(payButton).toBeEnabled();
        await goOffline(page);
        await expect(payButton).toBeDisabled();
        await relaunch(page, () => goOnline(page));
      });

      await test.step('a restart after a lost reply opens Payment', async () => {
        await flow.openForm(page);
        await dropReplies(page);
        await payButton.click();
        await expect(shown(page, CHECKING)).toBeVisible();
        await relaunch(page, () => page.unrouteAll({ behavior: 'ignoreErrors' }));
        await expect(heading(page, 'Waiting for your payment')).toBeVisible();
      });

      await test.step("starting over resumes the order, past the buyer's own hold", async () => {
        await goBackToTabs(page);
        await flow.openForm(page);
        await payButton.click();
        await closeCheckout(page);
      });

      await test.step('an offline restart at the checkout does not call it failed', async () => {
        await relaunch(page, () => goOffline(page));
        await expect(heading(page, CHECKING)).toBeVisible();
        await goOnline(page);
        await button(page, 'Open the payment page').click();
        await payAtCheckout(page, 'Fail');
        await expect(heading(page, 'Payment failed')).toBeVisible();
      });

      const pending = await test.step('a retry is left pending', async () => {
        await button(page, 'Try again').click();
        await payAtCheckout(page, 'Leave pending');
        await expect(heading(page, CHECKING)).toBeVisible();
        return readOnlyOrder(backend, kind);
      });

      await test.step('Back, Pay, Back and Pay again buy it', async () => {
        await goBackToTabs(page);
        await flow.openForm(page);
        await payButton.click();
        await closeCheckout(page);
        await button(page, 'Back').click();
        await payButton.click();
        await payAtCheckout(page);
        await expect(flow.getPaidMarker(page)).toBeVisible();
      });

      await test.step('the pending payment lands, and is refunded', async () => {
        await completePayment(backend, pending);
        const { totalPaise } = pending.quote;
        expect(await readOnlyOrder(backend, kind)).toMatchObject({
          paidPaise: 2 * totalPaise,
          refundedPaise: totalPaise,
        });
      });

      await test.step('Orders has an open order offline, with no earlier visit', async () => {
        const order = await readOnlyOrder(backend, kind);
        if (order.group === 'past') return;
        await relaunch(page, () => goOffline(page));
        await openTab(page, 'Orders');
        await selectOption(page, listNames[order.group]);
        const openingActions = 'Show code and check in|Open|Track|Details';
        const card = button(page, new RegExp(`${order.title}.*(${openingActions})`));
        await expect(card.first()).toBeVisible();
      });
      await backend.expectBooksToBalance();
    });
  }

  test('a payment that lands after Back leaves the form', async ({ openApp, backend }) => {
    const { prepare, openForm, getPaidMarker } = purchaseFlows.fuel;
    await backend.advanceTo('10:01');
    const page = await openApp(await prepare(backend));
    await openForm(page);
    await getPayButton(page).click();
    await payAtCheckout(page, 'Leave pending');
    await button(page, 'Back').click();
    await expect(getPayButton(page)).toBeEnabled();

    await completePayment(backend, await readOnlyOrder(backend, 'fuel'));
    await expect(getPaidMarker(page)).toBeVisible();
  });

  test('an order with no hold says so, and its loser is refunded', async ({ openApp, backend }) => {
    const { stationId, connectorId } = charger;
    const order = {
      stationId,
      connectorId,
      amount: { paise: 50_00 },
      pay: { providerId: 'koyal' },
    };
    for (let lapseCount = 0; lapseCount < 2; lapseCount += 1) {
      await backend.guest().call('charge.buy', order);
      await backend.advance(3 * MINUTE);
    }
    const page = await openApp();
    await purchaseFlows.charge.openForm(page);
    await getPayButton(page).click();
    await expect(shown(page, 'Whoever pays first gets it.')).toBeVisible();
    await checkpoint(page, 'payment without a hold');

    await button(page, 'Open the payment page').click();
    await completePayment(backend, await backend.guest().call('charge.buy', order));
    await payAtCheckout(page);
    await expect(heading(page, 'Someone else paid first')).toBeVisible();
    await expect(group(page, 'Refund')).toContainText('₹200');
    await checkpoint(page, 'payment sold out');
  });

  test('a guest who leaves learns of a failed start and a late payment', async ({
    openApp,
    backend,
  }) => {
    await backend.setFaults(charger.hostedAs, { neverStart: true });
    const page = await openApp();
    await purchaseFlows.charge.openForm(page);
    await getPayButton(page).click();
    await payAtCheckout(page, 'Leave pending');
    const replaced = await readOnlyOrder(backend, 'charge');
    await button(page, 'Back').click();
    await page.getByRole('textbox', { name: 'Amount to prepay' }).fill('300');
    await button(page, 'Pay ₹300').click();
    await payAtCheckout(page);
    await expect(heading(page, 'Starting the charger')).toBeVisible();
    await goBackToTabs(page);

    await test.step('a bar reports the failure until it is opened', async () => {
      const failureBar = button(page, /^Charging didn't start.*₹300 back to you/);
      await backend.advance(MINUTE);
      await expect(failureBar).toBeVisible();
      await checkpoint(page, 'failed start bar');
      await failureBar.click();
      await expect(group(page, 'Refund')).toContainText('₹300');
      await goBackToTabs(page);
      await expect(failureBar).toBeHidden();
    });

    await test.step('Orders shows the refund of the replaced order', async () => {
      await completePayment(backend, replaced);
      await openTab(page, 'Orders');
      await button(page, /₹200 back to you/).click();
      await expect(shown(page, 'Replaced by your newer order')).toBeVisible();
      await checkpoint(page, 'receipt, replaced');
    });

    await test.step('the receipt names the charger after the guest view has closed', async () => {
      // The rules compare with the real time, which the test's clock cannot move.
      const { docs } = await backend.db.collection('sessions').where('userId', '==', null).get();
      await Promise.all(docs.map(({ ref }) => ref.update({ guestViewUntil: 0 })));
      await relaunch(page);
      await openTab(page, 'Orders');
      const sessionRequest = page.waitForResponse(/charge\.get$/);
      await button(page, /₹300 back to you/).click();
      await sessionRequest;
      await button(page, 'View receipt').click();
      await expect(factRow(page, 'Charger')).toContainText('Bay');
    });
  });
});
