import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import type { Language } from '@urjapath/domain/languages';

type Role = Parameters<Page['getByRole']>[0];
type Placeholders = Record<string, string | number>;

const escapeRegExp = (text: string) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** A page object that finds the app's controls by translation key, in any language. */
export class LocalizedApp {
  private readonly locale: object;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    const localePath = inRepository(`packages/strings/locales/${language}.json`);
    this.locale = JSON.parse(readFileSync(localePath, 'utf8'));
  }

  /** Returns the source of a regular expression. A placeholder with no value matches any text. */
  private buildPattern(key: string, placeholders: Placeholders = {}): string {
    const template = key.split('.').reduce((node: any, name) => node?.[name], this.locale);
    if (typeof template !== 'string') throw new Error(`No translation has the key "${key}".`);
    return escapeRegExp(template).replace(/\\{\\{(\w+).*?\\}\\}/g, (_match, name) =>
      name in placeholders ? escapeRegExp(String(placeholders[name])) : '.+',
    );
  }

  /** Finds the element whose whole accessible name is the translation of `key`. */
  getByRole(role: Role, key: string, placeholders?: Placeholders): Locator {
    const name = new RegExp(`^${this.buildPattern(key, placeholders)}$`);
    return this.page.getByRole(role, { name });
  }

  /** Finds the first row or card whose accessible name contains the translation of `key`. */
  getRow(key: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: new RegExp(this.buildPattern(key)) }).first();
  }

  /** Finds the first row or card that shows `name`, which comes from data and is not translated. */
  getCard(name: string): Locator {
    return this.page.getByRole('button', { name }).first();
  }

  getButton(key: string, placeholders?: Placeholders): Locator {
    return this.getByRole('button', key, placeholders);
  }

  getPayButton(amount: string): Locator {
    return this.getButton('payment.payAmount', { amount });
  }

  getText(key: string): Locator {
    const pattern = new RegExp(this.buildPattern(key));
    return this.page.getByText(pattern).filter({ visible: true }).first();
  }

  pressButton(key: string, placeholders?: Placeholders): Promise<void> {
    return this.getButton(key, placeholders).click();
  }

  fillField(key: string, value: string): Promise<void> {
    return this.getByRole('textbox', key).fill(value);
  }

  openTab(name: string): Promise<void> {
    return this.getByRole('tab', `tabs.${name}`).click();
  }

  async goBack(screenCount = 1): Promise<void> {
    for (let index = 0; index < screenCount; index += 1) await this.pressButton('components.back');
  }

  closeSheet(): Promise<void> {
    return this.getButton('components.close').first().click();
  }
}
