import type { Page } from '@playwright/test';
import { checkoutOf } from '.';

export const stationCard = (page: Page, name: string) =>
  page
    .getByRole('list', { name: 'Stations in view' })
    .getByRole('button', { name: new RegExp(name) })
    .first();

/** Counts the taps that the page itself receives, until the provider's checkout is open. */
export async function tapsToCheckout(page: Page, steps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => (seen.taps += 1), true);
    return seen;
  });
  await steps();
  await checkoutOf(page);
  return (await counter.jsonValue()).taps;
}
