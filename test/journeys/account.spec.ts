import type { Page } from '@playwright/test';
import { loopback } from '@urjapath/dev-server/hub/remote';
import { logins } from '@urjapath/dev-server/logins';
import { origin } from '@urjapath/dev-server/ports';
import { showcase } from '@urjapath/dev-server/sample/showcase';
import { noScope } from '@urjapath/domain/access';
import { accountPolicy, type Rate } from '@urjapath/domain/policy';
import { digest } from '@urjapath/functions/core/ids';
import {
  checkpoint,
  expect,
  goOffline,
  goOnline,
  payAtCheckout,
  readStorage,
  test,
  type Backend,
} from '../support/journeys';
import { openTab, requestCode, selectOption, verifyPhone } from '../support/journeys/account';
import {
  button,
  deliver,
  enterCode,
  openCodeField,
  shown,
  stopAndExpectReceipt,
} from '../support/journeys/charging';
import { ports, projectId } from '../support/journeys/settings';
import { openMenuEntry, textbox } from '../support/journeys/shop';

const PHONE_NUMBER = '+919876543210';
const charger = showcase['2.2.1'];

async function openSignIn(page: Page) {
  await openTab(page, 'Account');
  await button(page, 'Sign in').click();
}

async function openProfile(page: Page) {
  await openTab(page, 'Account');
  await button(page, /Test driver/).click();
}

async function submitPassword(page: Page, password: string, buttonLabel: string) {
  await textbox(page, 'Password').fill(password);
  await button(page, buttonLabel).click();
}

async function exhaustLimit({ db, now }: Backend, key: string, { count, per }: Rate) {
  const id = digest(key, per);
  await db.doc(`limits/${id}`).set({ id, used: count, until: (await now()) + per });
}

/** Opens the latest link that the Auth emulator issued for `email`. */
async function openEmailLink(email: string, params: { newPassword?: string } = {}) {
  const { data } = await loopback.get(
    `${origin(ports.auth)}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  const { oobLink } = data.oobCodes.findLast((oobCode: any) => oobCode.email === email);
  await loopback.get(oobLink, { params });
}

test.describe('sign-in', { tag: '@account' }, () => {
  test('phone sign-in accepts only a valid number and the code that was sent', async ({
    openApp,
    backend,
  }) => {
    await backend.driver({ phone: PHONE_NUMBER });
    const page = await openApp();
    await openSignIn(page);
    await textbox(page, 'Mobile number').fill('12345');
    await button(page, 'Send code').click();
    await expect(shown(page, 'Enter a 10-digit Indian mobile number.')).toBeVisible();
    await checkpoint(page, 'sign in');

    const code = await requestCode(page, backend, PHONE_NUMBER);
    await expect(shown(page, 'We sent it to +91 98765 43210.')).toBeVisible();
    await textbox(page, 'One-time code').fill(code === '000000' ? '000001' : '000000');
    await expect(shown(page, /You have 4 tries left/)).toBeVisible();
    await expect(textbox(page, 'One-time code')).toBeEmpty();
    await checkpoint(page, 'wrong code');

    // Back must not forget the code that was sent.
    await button(page, 'Back').click();
    await button(page, 'Send code').click();
    await textbox(page, 'One-time code').fill(code);
    await expect(button(page, /Test driver/)).toContainText('+91 98765 43210');
    await checkpoint(page, 'account');
  });

  test('a new driver sets up a profile with an edited vehicle preset', async ({
    openApp,
    backend,
  }) => {
    const page = await openApp({ preferences: { onboarded: false } });
    await button(page, 'Sign in').click();
    await verifyPhone(page, backend, PHONE_NUMBER);
    await textbox(page, 'Your name').fill('Test Rider');
    await checkpoint(page, 'sign in, profile setup');
    await button(page, 'Continue').click();

    await button(page, /Choose your model/).click();
    await textbox(page, 'Search models').fill('tata');
    await checkpoint(page, 'vehicle presets');
    await button(page, /Tata Nexon EV/).click();
    await textbox(page, 'Number plate').fill('mh-12 ab 1234');
    await textbox(page, 'Battery size').fill('4000');
    await button(page, 'Save vehicle').click();
    await expect(shown(page, /Enter a number from 0.2 to 300/)).toBeVisible();
    await checkpoint(page, 'vehicle, new');
    await textbox(page, 'Battery size').fill('40.5');
    await button(page, 'Save vehicle').click();

    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    const { uid } = await backend.auth.getUserByPhoneNumber(PHONE_NUMBER);
    expect(await backend.read(`users/${uid}`)).toMatchObject({ name: 'Test Rider' });
    expect(await backend.list(`users/${uid}/vehicles`)).toMatchObject([
      { label: 'Tata Nexon EV', plate: 'MH12AB1234', batteryKwh: 40.5, maxAcKw: 7.2 },
    ]);
  });

  test("signing in adopts a guest's charge, even if the first request is lost", async ({
    openApp,
    backend,
  }) => {
    await backend.driver({ phone: PHONE_NUMBER });
    const page = await openApp();
    const order = button(page, new RegExp(charger.stationName));
    await openCodeField(page);
    await enterCode(page, charger.code);
    await button(page, 'Pay ₹200').click();
    await payAtCheckout(page);
    await deliver(page, backend.networks['2.2.1'], 5);
    await stopAndExpectReceipt(page);
    await backend.settle();
    await button(page, 'Done').click();
    await openTab(page, 'Orders');
    await expect(order).toContainText('₹82 back to you');
    await checkpoint(page, 'orders of a guest');

    await page.route('**/purchase.adopt', (route) => route.abort(), { times: 1 });
    await button(page, 'Sign in').click();
    await verifyPhone(page, backend, PHONE_NUMBER);

    await button(page, 'Sessions').click();
    await expect(order).toContainText('₹118');
    await button(page, 'Back').click();
    await button(page, 'Payment history').click();
    await expect(order).toContainText(/₹200.*₹82 back to you.*Refunded.*Bank reference/);
    await checkpoint(page, 'payment history');
  });

  test('a phone that has signed in is not locked out by other callers', async ({
    openApp,
    backend,
  }) => {
    await backend.driver({ phone: PHONE_NUMBER });
    const page = await openApp();
    await openSignIn(page);
    await verifyPhone(page, backend, PHONE_NUMBER);
    await button(page, 'Sign out').click();
    await button(page, 'Yes, sign out').click();
    await exhaustLimit(backend, `sms to ${PHONE_NUMBER}`, accountPolicy.sendsPerNumber[0]);
    await button(page, 'Sign in').click();
    await verifyPhone(page, backend, PHONE_NUMBER);
    await expect(button(page, /Test driver/)).toBeVisible();
  });

  test('a new number is told when sign-ups by phone are paused', async ({ openApp, backend }) => {
    await exhaustLimit(backend, 'sms', accountPolicy.sendsToNewNumbers[0]);
    const page = await openApp();
    await openSignIn(page);
    await textbox(page, 'Mobile number').fill(PHONE_NUMBER);
    await button(page, 'Send code').click();
    await expect(shown(page, /We can't open new accounts by phone right now/)).toBeVisible();
    await checkpoint(page, 'sign-ups paused');
  });

  test('signing out clears personal data from storage', async ({ openApp, backend }) => {
    const driver = await backend.driver({
      phone: PHONE_NUMBER,
      vehicles: [{ plate: 'MH12AB1234' }],
    });
    await driver.call('charge.buy', {
      stationId: charger.stationId,
      connectorId: charger.connectorId,
      amount: { paise: 200_00 },
      pay: { providerId: 'koyal' },
    });
    const page = await openApp();
    const guestRequest = page.waitForRequest((request) => 'x-guest-secret' in request.headers());
    await openTab(page, 'Orders');
    await button(page, 'Sign in').click();
    await verifyPhone(page, backend, PHONE_NUMBER);
    const guestSecret = (await guestRequest).headers()['x-guest-secret']!;
    const personalValues = ['Test driver', '9876543210', 'MH12AB1234', 'paidPaise', guestSecret];
    async function findStoredValues() {
      const storage = await readStorage(page);
      return personalValues.filter((value) => storage.includes(value));
    }
    await openTab(page, 'Account');
    await expect.poll(findStoredValues).toEqual(personalValues);

    await button(page, 'Sign out').click();
    await button(page, 'Yes, sign out').click();

    await expect(shown(page, "You're a guest")).toBeVisible();
    await expect.poll(findStoredValues).toEqual([]);
    await checkpoint(page, 'account, guest');
  });

  test('a driver signs up by e-mail with a password of at least 8 characters', async ({
    openApp,
    backend,
  }) => {
    const page = await openApp({ preferences: { onboarded: false } });
    await button(page, 'Sign in').click();
    await selectOption(page, 'E-mail');
    await textbox(page, 'E-mail address').fill('Rider@example.com ');
    await button(page, 'Create an account').click();
    await submitPassword(page, 'short', 'Create account');
    await expect(page.getByRole('alert')).toContainText('at least 8 characters');
    await checkpoint(page, 'sign up');

    await submitPassword(page, 'first password', 'Create account');
    await textbox(page, 'Your name').fill('Test Rider');
    await button(page, 'Add one later').click();

    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    const { uid } = await backend.auth.getUserByEmail('rider@example.com');
    expect(await backend.read(`users/${uid}`)).toMatchObject({ name: 'Test Rider' });
    await openEmailLink('rider@example.com');
    expect((await backend.auth.getUser(uid)).emailVerified).toBe(true);
  });

  test('a driver resets a forgotten password', async ({ openApp }) => {
    const { email, name } = logins.driver;
    const page = await openApp();
    await openSignIn(page);
    await selectOption(page, 'E-mail');
    await textbox(page, 'E-mail address').fill(email);
    await submitPassword(page, 'wrong-password', 'Sign in');
    await expect(page.getByRole('alert')).toContainText("don't match");
    await checkpoint(page, 'wrong password');

    await button(page, 'Forgot password?').click();
    await button(page, 'Send link').click();
    await expect(shown(page, /a link is on its way/)).toBeVisible();
    await checkpoint(page, 'password reset');
    await openEmailLink(email, { newPassword: 'new-password' });

    await button(page, 'Return to sign-in').click();
    await submitPassword(page, 'new-password', 'Sign in');
    await expect(button(page, new RegExp(name))).toBeVisible();
  });
});

test.describe('account', { tag: '@account' }, () => {
  test('a driver with only an e-mail address adds a phone number', async ({ openApp, backend }) => {
    const driver = await backend.driver({ phone: null, email: 'rider@example.com' });
    const page = await openApp({ as: driver });
    await openProfile(page);
    await button(page, /Add a mobile number/).click();
    await verifyPhone(page, backend, PHONE_NUMBER);

    await expect(shown(page, 'Verified')).toHaveCount(2);
    expect(await backend.auth.getUser(driver.userId)).toMatchObject({ phoneNumber: PHONE_NUMBER });
    await checkpoint(page, 'profile');
  });

  test('a driver verifies their e-mail address from Profile', async ({ openApp, backend }) => {
    const email = 'rider@example.com';
    const page = await openApp({
      as: await backend.driver({ phone: null, email, isEmailVerified: false }),
    });
    await openProfile(page);
    await checkpoint(page, 'profile unverified');
    await button(page, 'Send verification link').click();
    await expect(shown(page, `We've sent the link to ${email}.`)).toBeVisible();

    await openEmailLink(email);

    await expect(shown(page, /^Verified$/)).toBeVisible();
  });

  test('choosing a model keeps a typed vehicle name', async ({ openApp, backend }) => {
    const page = await openApp({ as: await backend.driver({ vehicles: [{}] }) });
    await openMenuEntry(page, 'Vehicles');
    await button(page, 'Add a vehicle').click();
    await textbox(page, 'Vehicle name').fill('Office car');
    await button(page, /Choose your model/).click();
    await button(page, /Tata Nexon EV/).click();

    await expect(textbox(page, 'Battery size')).not.toBeEmpty();
    await expect(textbox(page, 'Vehicle name')).toHaveValue('Office car');
  });

  test('an edited name survives an accidental Back', async ({ openApp, backend }) => {
    const page = await openApp({ as: await backend.driver() });
    await openProfile(page);
    await textbox(page, 'Your name').fill('परीक्षण चालक');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Your name is saved')).toBeVisible();

    await button(page, 'Back').click();
    await expect(button(page, /परीक्षण चालक/)).toBeVisible();
  });

  test('a driver replaces an electric vehicle with a CNG one', async ({ openApp, backend }) => {
    const page = await openApp({ as: await backend.driver({ vehicles: [{}] }) });
    await openMenuEntry(page, 'Vehicles');
    await button(page, 'Add a vehicle').click();
    await textbox(page, 'Vehicle name').fill('Taxi');
    await button(page, 'Save vehicle').click();
    await expect(page.getByRole('alert')).toContainText('at least one connector');
    await page.getByRole('checkbox', { name: 'CNG' }).click();
    await button(page, 'Save vehicle').click();
    await expect(button(page, /^Taxi/)).toContainText('Petrol');
    await checkpoint(page, 'vehicles');

    await button(page, /^Family car/).click();
    await button(page, 'Remove vehicle').click();
    await button(page, 'Yes, remove it').click();
    await expect(button(page, /^Taxi/)).toBeVisible();
    await expect(button(page, /^Family car/)).toBeHidden();
  });

  test('a notification setting is saved to the profile', async ({ openApp, backend }) => {
    const driver = await backend.driver();
    const page = await openApp({ as: driver });
    await openMenuEntry(page, 'Notifications');
    await page.getByRole('switch', { name: 'Rewards' }).click();

    await expect
      .poll(() => backend.read(`users/${driver.userId}`))
      .toMatchObject({ notifications: { promo: true, booking: true } });
    await checkpoint(page, 'notification settings');
  });

  test('preferences changed offline sync between two phones', async ({ openApp, backend }) => {
    const driver = await backend.driver();
    const firstPhone = await openApp({ as: driver });
    await openTab(firstPhone, 'Account');
    await expect(button(firstPhone, /Test driver/)).toBeVisible();
    await goOffline(firstPhone);
    await button(firstPhone, /^Theme/).click();
    await checkpoint(firstPhone, 'theme');
    await selectOption(firstPhone, 'Dark');
    await button(firstPhone, /^Mode/).click();
    await selectOption(firstPhone, 'Fuel');
    await goOnline(firstPhone);
    await expect
      .poll(() => backend.read(`users/${driver.userId}`))
      .toMatchObject({ theme: 'dark', mode: 'fuel' });

    const secondPhone = await openApp({ as: driver });
    await openTab(secondPhone, 'Account');
    await expect(button(secondPhone, /^Mode/)).toContainText('Fuel');
    await button(secondPhone, /^Theme/).click();
    await selectOption(secondPhone, 'Light');
    await expect(button(firstPhone, /^Theme/)).toContainText('Light');
  });

  test('a role change shows without a restart', async ({ openApp, backend }) => {
    const { userId } = await backend.driver();
    async function setRoles(roles: string[]) {
      await backend.db
        .doc(`access/${userId}`)
        .set({ ...noScope, id: userId, roles, erased: false });
      await backend.auth.setCustomUserClaims(userId, { roles });
    }
    const page = await openApp({ as: { userId } });
    await openTab(page, 'Account');

    await setRoles(['crew']);
    await expect(button(page, /Test driver/)).toContainText('Crew');
    await setRoles([]);
    await expect(button(page, /Test driver/)).not.toContainText('Crew');
  });
});
