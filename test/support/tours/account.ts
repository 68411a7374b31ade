import { showcase } from '@urjapath/dev-server/sample/index';
import { MAHARASHTRA_BUSINESS } from '../invoices';
import { goOffline } from '../journeys';
import { createPaidRequest } from '../journeys/hubs';
import type { Tour, TourApp } from './tour';

const PHONE_NUMBER = '+919876543210';
const { stationName } = showcase['2.2.1'];

async function tourMap(app: TourApp): Promise<void> {
  await app.pressButton('map.filters.title');
  await app.inspectSheet('map/filter-control');
  await app.closeSheet();
  await app.pressButton('map.showList');
  await app.inspectScreen('Map, list', app.page.getByRole('article').first());
  await app.pressButton('map.showMap');
  await app.pressButton('map.favourites.title');
  await app.inspectSheet('map/favourites-chip');
  await app.closeSheet();
  await app.page.getByRole('searchbox').fill('Mumbai');
  await app.inspectScreen('Map, search', app.getByRole('group', 'search.stations'));
  await app.pressButton('search.clear');
  await app.inspectScreen('Map', app.getCard(stationName));
}

export const tourFirstLaunch: Tour = async ({ backend, launchApp }) => {
  const app = await launchApp({ preferences: { onboarded: false } });
  await app.inspectScreen('Onboarding', app.getText('onboarding.title'));
  await app.pressButton('onboarding.continueAsGuest');
  await tourMap(app);

  await app.openTab('Trips');
  await app.inspectScreen('Trips, guest', app.getText('trips.guest.title'));
  await app.openTab('Orders');
  await app.inspectScreen('Orders, empty', app.getText('orders.empty.all.title'));
  await app.openTab('Account');
  await app.inspectScreen('Account, guest', app.getText('account.guest.title'));

  await app.pressButton('signIn.title');
  await app.getByRole('radio', 'signIn.email.method').click();
  await app.inspectScreen('SignIn, e-mail', app.getText('signIn.email.signIn.headline'));
  await app.getByRole('radio', 'signIn.phone.method').click();
  await app.inspectScreen('SignIn', app.getText('signIn.phone.headline'));
  await app.fillField('signIn.phone.label', PHONE_NUMBER);
  await app.pressButton('signIn.phone.send');
  await app.inspectScreen('SignIn, code', app.getByRole('textbox', 'signIn.code.label'));
  const [code] = await backend.sms.codesFor(PHONE_NUMBER);
  await app.fillField('signIn.code.label', code!);
  await app.inspectScreen('SignIn, profile setup', app.getText('profile.setup.headline'));
  await app.fillField('profile.name', 'Asha Rao');
  await app.pressButton('profile.setup.continue');
  await app.inspectScreen('Vehicle, new', app.getRow('vehicles.presets.title'));
  await app.getRow('vehicles.presets.title').click();
  await app.inspectSheet('vehicles/preset-picker');
};

async function tourProfile(app: TourApp): Promise<void> {
  await app.getCard('Asha Rao').click();
  await app.inspectScreen('Profile', app.getText('profile.methods'));
  await app.getRow('profile.password.title').click();
  await app.inspectSheet('account/profile-screen');
  await app.closeSheet();
  await app.getRow('signIn.addPhone.headline').click();
  await app.inspectScreen('AddPhone', app.getButton('signIn.phone.send'));
  await app.goBack();
  await app.fillField('profile.name', 'Asha');
  await app.goBack();
  await app.inspectSheet('components/discard-guard');
  await app.pressButton('discard.confirm');
}

async function tourSettings(app: TourApp): Promise<void> {
  await app.getRow('language.title').click();
  await app.inspectSheet('account/language-sheet');
  await app.closeSheet();
  await app.getRow('account.themes.system').click();
  await app.inspectSheet('account/preference-rows');
  await app.closeSheet();
  await app.getRow('account.notifications.menu').click();
  await app.inspectScreen('NotificationSettings', app.getText('account.notifications.inbox'));
  await app.goBack();
  await app.getRow('deletion.menu').click();
  await app.inspectScreen('DeleteData', app.getText('deletion.when'));
  await app.pressButton('deletion.title');
  await app.inspectSheet('privacy/deletion-screen');
  await app.closeSheet();
  await app.goBack();
  await app.pressButton('account.signOut.action');
  await app.inspectSheet('account/sign-out-button');
  await app.closeSheet();
}

/** `QueryView` draws these states for every screen, so one screen represents them all. */
async function tourQueryStates(app: TourApp): Promise<void> {
  await app.page.route('**/fleet.months', () => {});
  await app.getRow('spending.menu').click();
  await app.inspectScreen('Spending, loading', app.page.getByRole('progressbar'));
  await app.goBack();

  await app.page.route('**/billing.get', (route) =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'server_error', values: {} }, now: Date.now() },
    }),
  );
  await app.getRow('billing.menu').click();
  await app.inspectScreen('BillingDetails, error', app.getButton('components.retry'));
  await app.page.unroute('**/billing.get');
  await app.goBack();
}

export const tourAccount: Tour = async ({ backend, launchApp }) => {
  const driver = await backend.driver({
    name: 'Asha Rao',
    phone: null,
    email: 'asha@example.com',
    vehicles: [{}],
  });
  await driver.call('billing.save', { details: MAHARASHTRA_BUSINESS });
  await createPaidRequest(backend, driver);
  const app = await launchApp({ as: driver });

  await app.openTab('Account');
  await app.inspectScreen('Account', app.getCard('Asha Rao'));
  await tourProfile(app);
  await tourSettings(app);
  await tourQueryStates(app);

  await app.getRow('vehicles.menu').click();
  await app.inspectScreen('Vehicles', app.getCard('Family car'));
  await app.getCard('Family car').click();
  await app.inspectScreen('Vehicle', app.getButton('vehicles.save'));
  await app.pressButton('vehicles.remove.action');
  await app.inspectSheet('vehicles/vehicle-page');
  await app.closeSheet();
  await app.goBack(2);

  await app.getRow('billing.menu').click();
  await app.inspectScreen('BillingDetails', app.getButton('billing.remove.action'));
  await app.getRow('indianStates.Maharashtra').click();
  await app.inspectSheet('components/state-field');
  await app.closeSheet();
  await app.pressButton('billing.remove.action');
  await app.inspectSheet('billing/billing-screen');
  await app.closeSheet();
  await app.goBack();

  await app.getRow('help.menu').click();
  await app.page.getByRole('button', { expanded: false }).first().click();
  await app.inspectScreen('Help', app.getText('help.contact.title'));
  await app.goBack();

  await app.getRow('inbox.menu').click();
  await app.inspectScreen('Alerts', app.getRow('alerts.mobility_requested'));
  await goOffline(app.page);
  await app.goBack();
  await app.getRow('rewards.menu').click();
  await app.inspectScreen('Rewards, offline', app.getText('components.connectToSee'));
  await app.goBack();
  await app.openTab('Map');
  await app.inspectScreen('Map, offline', app.getButton('map.showList'));
};
