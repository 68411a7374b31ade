import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Clicks `trigger` and returns the text of the file that the app shares, which Chromium downloads. */
export async function downloadText(trigger: Locator): Promise<string> {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return readFile(await download.path(), 'utf8');
}
