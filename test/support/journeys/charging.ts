import type { Page } from '@playwright/test';
import { expect, type Backend } from '.';

type Network = ReturnType<Backend['network']>;

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const factRow = (page: Page, label: string) =>
  page.getByRole('listitem').filter({ has: page.getByText(label, { exact: true }) });

export async function openCodeField(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Scan' }).click();
  await button(page, 'Paste or type the code').click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Charger code' }).fill(code);
  await button(page, 'Continue').click();
}

/** Once the app shows the charge running, has the network's meter add this much. */
export async function deliver(page: Page, network: Network, kwh: number): Promise<void> {
  await expect(button(page, 'Stop charging')).toBeEnabled();
  await network.deliver((await network.sessions()).at(-1)!.id, kwh);
}

export async function stopAndExpectReceipt(page: Page) {
  await expect(group(page, 'Cost so far')).toContainText('₹118');
  await button(page, 'Stop charging').click();
  await expect(heading(page, 'Receipt')).toBeVisible();
  await expect(factRow(page, 'Final charge')).toContainText('₹118');
  await expect(group(page, 'Refund')).toContainText('₹82');
}
