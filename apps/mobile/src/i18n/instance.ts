import { groupDigits } from '@urjapath/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './locales/en.json';

export type English = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React shows values as text. Whatever builds HTML escapes the whole sentence itself.
  interpolation: { escapeValue: false },
});

// The built-in `number` format uses Intl, which changes digits and grouping with the language.
i18n.services.formatter?.add('grouped', groupDigits);
