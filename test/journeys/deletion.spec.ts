import { privacyPolicy } from '@urjapath/domain/policy';
import { checkpoint, expect, test } from '../support/journeys';
import { button, shown } from '../support/journeys/charging';
import { downloadText } from '../support/journeys/downloads';
import { openMenuEntry } from '../support/journeys/shop';

test('a driver exports their data', { tag: '@deletion' }, async ({ openApp, backend }) => {
  const driver = await backend.driver({ name: 'Asha Rao', vehicles: [{}] });
  const page = await openApp({ as: driver });
  await openMenuEntry(page, 'Delete my data');

  const json = await downloadText(button(page, 'Export my data'));

  expect(JSON.parse(json)).toMatchObject({
    profile: [{ name: 'Asha Rao', phone: driver.phone }],
    'profile.vehicles': driver.vehicles,
  });
  await checkpoint(page, 'delete data');
});

test(
  'a confirmed deletion erases the account and signs the phone out',
  { tag: '@deletion' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver();
    const page = await openApp({ as: driver });
    await openMenuEntry(page, 'Delete my data');
    await button(page, 'Delete my data').click();
    await expect(shown(page, /^Delete your data on \d+ \w+ \d{4}\?$/)).toBeVisible();
    await checkpoint(page, 'deletion confirmation');
    await button(page, 'Yes, delete my data').click();
    await expect(button(page, 'Keep my account')).toBeVisible();
    await checkpoint(page, 'deletion pending');
    await button(page, 'Back').click();

    await backend.advance(privacyPolicy.undoWindow);

    await expect(shown(page, "You're a guest")).toBeVisible();
    await expect(backend.auth.getUser(driver.userId)).rejects.toThrow('no user record');
  },
);

test(
  'a driver undoes a deletion from the Account tab',
  { tag: '@deletion' },
  async ({ openApp, backend }) => {
    const driver = await backend.driver({ name: 'Asha Rao' });
    await driver.call('privacy.requestDeletion', {});
    const page = await openApp({ as: driver });
    await page.getByRole('tab', { name: 'Account' }).click();
    await expect(shown(page, /^Your data will be erased on/)).toBeVisible();
    await checkpoint(page, 'account with pending deletion');

    await button(page, 'Review or undo').click();
    await button(page, 'Keep my account').click();
    await expect(button(page, 'Delete my data')).toBeEnabled();
    await backend.advance(privacyPolicy.promisedWithin);

    expect(await backend.read(`users/${driver.userId}`)).toMatchObject({
      name: 'Asha Rao',
      deletionRequestedAt: null,
    });
  },
);
