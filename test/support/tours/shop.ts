import { payAtCheckout } from '../journeys';
import type { Tour } from './tour';

/** Identifies the 3.3 kW portable charger in any language. */
const PRODUCT_PRICE = '₹14,499';

export const tourShop: Tour = async ({ backend, launchApp }) => {
  const app = await launchApp({ as: await backend.driver() });
  await app.openTab('Account');
  await app.getRow('shop.menu').click();
  await app.inspectScreen('Marketplace', app.getCard(PRODUCT_PRICE));
  await app.getCard(PRODUCT_PRICE).click();
  await app.pressButton('shop.add');
  await app.inspectScreen('Product', app.getButton('shop.cart.view'));
  await app.pressButton('shop.cart.view');
  await app.inspectScreen('Cart', app.getButton('shop.cart.checkout'));
  await app.pressButton('shop.cart.checkout');
  await app.inspectScreen('Checkout', app.getPayButton(PRODUCT_PRICE));

  await app.fillField('shop.address.street.label', '12 Sample Road');
  await app.fillField('shop.address.city.label', 'Pune');
  await app.fillField('shop.address.pinCode.label', '411001');
  await app.getRow('stateField.choose').click();
  await app.getRow('indianStates.Maharashtra', 'radio').click();
  await app.getPayButton(PRODUCT_PRICE).click();
  await payAtCheckout(app.page);
  await app.inspectScreen('GoodsOrder', app.getText('shop.states.placed.message'));
  await app.pressButton('shop.cancel.action');
  await app.inspectSheet('shop/cancel-order');
  await app.closeSheet();
  await app.goBack();

  await app.getRow('care.menu').click();
  await app.inspectScreen('BatteryCare', app.getText('care.need'));
  await app.fillField('care.packId.label', 'LFP-48071');
  await app.pressButton('care.send');
  await app.inspectScreen('CareRequest', app.getText('care.states.requested.message'));
};
