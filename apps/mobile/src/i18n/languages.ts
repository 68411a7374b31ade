import { languages, type Language } from '@urjapath/domain/languages';
import { getLocales } from 'expo-localization';
import { i18n } from './instance';

/** English is always loaded, as the fallback. Any other language loads when it is chosen. */
const files: Partial<Record<Language, () => Promise<{ default: object }>>> = {};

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

export const offeredLanguages = languages.filter((code) => code === 'en' || code in files);

/** The first of the device's languages that we offer. */
export function deviceLanguage(): Language {
  const [match] = getLocales().flatMap(({ languageCode }) =>
    offeredLanguages.filter((code) => code === languageCode),
  );
  return match ?? 'en';
}

export async function loadLanguage(language: Language): Promise<void> {
  const file = await files[language]?.();
  if (file) i18n.addResourceBundle(language, 'translation', file.default);
}
