import type { Page } from '@playwright/test';
import { expect, type Backend } from '.';
import { button } from './charging';
import { textbox } from './shop';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const selectOption = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).click();

/** Submits `phone` (E.164) on the open phone form and returns the code that was sent by SMS. */
export async function requestCode(page: Page, backend: Backend, phone: string): Promise<string> {
  await textbox(page, 'Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await expect(textbox(page, 'One-time code')).toBeVisible();
  const [code] = await backend.sms.codesFor(phone);
  return code!;
}

export async function verifyPhone(page: Page, backend: Backend, phone: string): Promise<void> {
  const code = await requestCode(page, backend, phone);
  await textbox(page, 'One-time code').fill(code);
}
