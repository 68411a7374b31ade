import { deviceLanguage } from '@/i18n/languages';
import { useSetting } from './use-setting';

/** The chosen language, or the device's until one is chosen. */
export function useLanguage() {
  const [chosen, choose] = useSetting('language');
  return [chosen ?? deviceLanguage(), choose] as const;
}
