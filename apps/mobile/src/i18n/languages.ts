import { languages, type Language } from '@urjapath/domain/languages';
import { getLocales } from 'expo-localization';
import { i18n } from './instance';

/** English is always loaded, as the fallback. Any other language loads when it is chosen. */
const localeLoaders: Record<Exclude<Language, 'en'>, () => Promise<{ default: object }>> = {
  hi: () => import('./locales/hi.json'),
  ta: () => import('./locales/ta.json'),
  te: () => import('./locales/te.json'),
  kn: () => import('./locales/kn.json'),
  mr: () => import('./locales/mr.json'),
  bn: () => import('./locales/bn.json'),
};

/** Each name is in its own script, so that its readers find it whatever language is showing. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  kn: 'ಕನ್ನಡ',
  mr: 'मराठी',
  bn: 'বাংলা',
};

/** The first of the device's preferred languages that the app supports. */
export function deviceLanguage(): Language {
  const [match] = getLocales().flatMap(({ languageCode }) =>
    languages.filter((code) => code === languageCode),
  );
  return match ?? 'en';
}

export async function loadLanguage(language: Language): Promise<void> {
  if (language === 'en') return;
  const locale = await localeLoaders[language]();
  i18n.addResourceBundle(language, 'translation', locale.default);
}
