import type { BrowserContext, Page } from '@playwright/test';
import { logins, TEST_PASSWORD } from '@urjapath/dev-server/logins';
import { origin } from '@urjapath/dev-server/ports';
import { expect, test as journey } from '.';
import { connectToBackend } from './backend-process';
import { ports } from './settings';

const DESKTOP = { width: 1366, height: 860 };

interface ConsoleOptions {
  /** The test login to sign in with. Otherwise the page stays signed out. */
  as?: keyof typeof logins;
  path?: string;
  viewport?: typeof DESKTOP;
}

export const test = journey.extend<{ openConsole(options: ConsoleOptions): Promise<Page> }>({
  async openConsole({ browser, guard }, use) {
    const contexts: BrowserContext[] = [];
    await use(async ({ as, path = '/', viewport = DESKTOP }) => {
      const context = await browser.newContext({ viewport, baseURL: origin(ports.backOffice) });
      contexts.push(context);
      guard(context);
      await connectToBackend(context);
      const page = await context.newPage();
      await page.goto(`/#${path}`);
      if (as) {
        await page.getByLabel('E-mail address').fill(logins[as].email);
        await page.getByLabel('Password').fill(TEST_PASSWORD);
        await page.getByRole('button', { name: 'Sign in' }).click();
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fills the fields of the open action dialog by label, submits it, and waits for it to close. */
export async function submitDialog(page: Page, values: Record<string, string> = {}): Promise<void> {
  const form = page.locator('form').filter({ has: page.getByLabel(/^Reason/) });
  await form.getByLabel(/^Reason/).fill('Requested by the manager');
  for (const [label, value] of Object.entries(values)) {
    await form.getByLabel(label, { exact: true }).fill(value);
  }
  await form.locator('[type=submit]').click();
  await expect(form).toHaveCount(0);
}
