import type { LocaleReader } from '@urjapath/strings';
import { File, Paths } from 'expo-file-system';

/** Reads a translation that app.config.js embeds in the app's package. */
export const readLocale: LocaleReader = async (language) =>
  JSON.parse(await new File(Paths.bundle, `${language}.json`).text());
