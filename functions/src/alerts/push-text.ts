import type { Alert, AlertText } from '@urjapath/domain/alerts';
import type { Language } from '@urjapath/domain/languages';
import { createI18n, getAlertText, loadLocale } from '@urjapath/strings';

const i18n = createI18n();

export async function getPushText(alert: Alert, language: Language): Promise<AlertText> {
  await loadLocale(i18n, language);
  return getAlertText(i18n.getFixedT(language), alert);
}
