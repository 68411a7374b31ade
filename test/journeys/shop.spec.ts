import { checkpoint, expect, payAtCheckout, relaunch, test } from '../support/journeys';
import { button, factRow, shown } from '../support/journeys/charging';
import { attach, cameraPhoto, openMenuEntry, textbox } from '../support/journeys/shop';
import { TRACKING } from '../support/shop';

test(
  'a driver fills a cart, pays by card, tracks the parcel and earns points',
  { tag: ['@marketplace', '@rewards'] },
  async ({ openApp, backend }) => {
    test.slow();
    const [me, admin] = [await backend.driver(), await backend.staff('admin')];
    const page = await openApp({ as: me });

    await test.step('the cart survives a restart, and notices that stock has run short', async () => {
      await openMenuEntry(page, 'Marketplace');
      await expect(button(page, /12 V 35 Ah battery.*Sold out/)).toBeVisible();
      await checkpoint(page, 'marketplace');
      await page.getByRole('checkbox', { name: 'Portable chargers' }).click();
      await expect(button(page, /Cable bag/)).toBeHidden();
      await button(page, /3.3 kW portable charger/).click();
      await button(page, 'Add to cart').click();
      await button(page, 'Increase Quantity').click();
      await checkpoint(page, 'product');

      await relaunch(page, () =>
        admin.call('staff.product.changeStock', {
          productId: 'portable-3kw',
          change: -2,
          reason: 'Damaged',
        }),
      );
      await openMenuEntry(page, 'Marketplace');
      await button(page, 'Cart, 2 items').click();
      await expect(shown(page, 'Only 1 is left. Lower the quantity.')).toBeVisible();
      await expect(button(page, 'Go to checkout')).toBeDisabled();
      await checkpoint(page, 'cart');
      await button(page, 'Decrease 3.3 kW portable charger').click();
      await button(page, 'Go to checkout').click();
    });

    await test.step('checkout wants a whole address, and offers only card providers', async () => {
      await button(page, 'Pay ₹14,499').click();
      await expect(shown(page, 'Enter the 6-digit PIN code.')).toBeVisible();
      await expect(page.getByRole('radio')).toHaveText([/Saras Pay/]);
      await textbox(page, 'House, street and area').fill('12 Sample Road');
      await textbox(page, 'Town or city').fill('Pune');
      await textbox(page, 'PIN code').fill('411 001');
      await checkpoint(page, 'checkout');
      await button(page, 'Choose a state').click();
      await page.getByRole('radio', { name: 'Maharashtra' }).click();
      await button(page, 'Back').click();
      await button(page, 'Go to checkout').click();
      await button(page, 'Pay ₹14,499').click();
      await payAtCheckout(page);
      await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
      await expect(shown(page, 'Pune, Maharashtra 411001')).toBeVisible();
    });

    await test.step('the order follows the parcel', async () => {
      const [{ id: purchaseId }] = await backend.list('goodsOrders');
      await admin.call('staff.goods.dispatch', { purchaseId, tracking: TRACKING });
      await expect(factRow(page, 'Tracking number')).toContainText(TRACKING.number);
      await expect(button(page, 'Cancel order')).toBeHidden();
      await checkpoint(page, 'shipped order');
      await admin.call('staff.goods.deliver', { purchaseId });
      await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
      await button(page, 'View receipt').click();
      await expect(shown(page, 'This order earned you 1,449 points.')).toBeVisible();
      await button(page, 'Done').click();
      await button(page, 'Back').click();
    });

    await openMenuEntry(page, 'Rewards');
    await expect(shown(page, /^1,449 points$/)).toBeVisible();
    await expect(button(page, /portable charger.*\+1,449/)).toBeVisible();
    await checkpoint(page, 'rewards');
    await button(page, 'Back').click();
    await openMenuEntry(page, 'Marketplace');
    await expect(button(page, 'Cart, 0 items')).toBeVisible();
    await expect(button(page, /portable charger.*Sold out/)).toBeVisible();
    await backend.expectBooksToBalance();
  },
);

test(
  'a driver has a pack checked, and reads the result',
  { tag: '@battery-care' },
  async ({ openApp, backend }) => {
    const [me, admin] = [await backend.driver(), await backend.staff('admin')];
    const page = await openApp({ as: me });
    await openMenuEntry(page, 'Battery care');
    await button(page, 'Send request').click();
    await expect(shown(page, /Enter 4 to 60 letters/)).toBeVisible();
    await textbox(page, 'Pack ID').fill('lfp-48 071');
    await attach(page, await cameraPhoto(page));
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await checkpoint(page, 'battery care');
    await button(page, 'Send request').click();
    await expect(factRow(page, 'Pack ID')).toContainText('LFP-48071');
    await expect(button(page, 'View photo 1')).toBeVisible();

    const [{ id: purchaseId }] = await backend.list('careRequests');
    await admin.call('staff.care.update', {
      purchaseId,
      state: 'confirmed',
      note: 'Bring it to the hub on Monday.',
    });
    await expect(shown(page, 'Bring it to the hub on Monday.')).toBeVisible();
    await admin.call('staff.care.update', { purchaseId, state: 'in_review' });
    await expect(button(page, 'Cancel request')).toBeHidden();
    await admin.call('staff.care.update', {
      purchaseId,
      state: 'completed',
      note: 'Good for two more years.',
      healthPercent: 82,
    });
    await expect(shown(page, 'Good for two more years.')).toBeVisible();
    await expect(shown(page, '82%')).toBeVisible();
    await checkpoint(page, 'battery care result');
  },
);
