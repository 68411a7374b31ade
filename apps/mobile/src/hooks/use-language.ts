import { deviceLanguage, offeredLanguages } from '@/i18n/languages';
import { useSetting } from './use-setting';

/** The chosen language, or the device's until one is chosen. */
export function useLanguage() {
  const [chosen, choose] = useSetting('language');
  const language = chosen && offeredLanguages.includes(chosen) ? chosen : deviceLanguage();
  return [language, choose] as const;
}
