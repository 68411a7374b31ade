import { languages, type Language } from '@urjapath/domain/languages';
import { getLocales } from 'expo-localization';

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
