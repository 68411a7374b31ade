import { groupDigits, type Language } from '@urjapath/domain/languages';
import { createInstance, type i18n as I18n, type Module } from 'i18next';
import english from '../locales/en.json';

export type English = typeof english;
export type LocaleReader = (language: Exclude<Language, 'en'>) => Promise<object>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}

/** Returns an i18next instance that is ready to use in English. */
export function createI18n(plugins: Module[] = []): I18n {
  const i18n = createInstance();
  for (const plugin of plugins) i18n.use(plugin);
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Screens and notifications show values as text. Whatever builds HTML escapes it itself.
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format uses Intl, which changes digits and grouping with the language.
  i18n.services.formatter?.add('grouped', groupDigits);
  return i18n;
}

/** Adds a language on its first use. English is always loaded, as the fallback. */
export async function loadLocale(
  i18n: I18n,
  language: Language,
  readLocale: LocaleReader,
): Promise<void> {
  if (language === 'en' || i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', await readLocale(language));
}
