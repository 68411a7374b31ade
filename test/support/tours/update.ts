import type { Locator } from '@playwright/test';
import { expect } from '../journeys';
import type { Tour } from './tour';

async function expectLinkToOpen(link: Locator, title: string): Promise<void> {
  const pageOpened = link.page().context().waitForEvent('page');
  await link.click();
  const openedPage = await pageOpened;
  await expect(openedPage.getByRole('heading', { name: title })).toBeVisible();
  await openedPage.close();
}

export const tourUpdate: Tour = async ({ backend, launchApp }) => {
  await backend.db.doc('settings/platform').update({ minAppVersion: '99.0.0' });
  const app = await launchApp({});
  await app.inspectScreen('Map, update required', app.getText('update.headline'));
  await expectLinkToOpen(app.getButton('update.action'), 'Store listing');

  await app.openTab('Account');
  await expectLinkToOpen(app.getByRole('link', 'legal.privacyPolicy'), 'Privacy policy');
  await app.inspectScreen('Account, legal notice', app.getText('legal.notices.account'));
  await app.pressButton('signIn.title');
  await expect(app.getText('legal.notices.signIn')).toBeVisible();
  await expectLinkToOpen(app.getByRole('link', 'legal.terms'), 'Terms of use');
  await app.inspectScreen('SignIn, legal notice', app.getText('legal.notices.signIn'));
};
