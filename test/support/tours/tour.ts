import type { Locator, Page } from '@playwright/test';
import type { Language } from '@urjapath/domain/languages';
import { expect, type AppOptions, type Backend } from '../journeys';
import { LocalizedApp } from '../journeys/localized-app';

export type Inspector = (page: Page, name: string) => Promise<void>;

export class TourApp extends LocalizedApp {
  constructor(
    page: Page,
    language: Language,
    private readonly inspector: Inspector,
  ) {
    super(page, language);
  }

  /** `name` is a route, then optionally a comma and a state. `content` shows once it has loaded. */
  async inspectScreen(name: string, content: Locator): Promise<void> {
    await expect(content).toBeVisible();
    await this.inspector(this.page, name);
  }

  /** `modulePath` is the directory and base name of the file that renders the open sheet. */
  inspectSheet(modulePath: string): Promise<void> {
    return this.inspectScreen(modulePath, this.page.getByRole('dialog'));
  }
}

/** Walks through related screens. The caller chooses the language and what to do on each screen. */
export type Tour = (context: {
  backend: Backend;
  launchApp(options: AppOptions): Promise<TourApp>;
}) => Promise<void>;
