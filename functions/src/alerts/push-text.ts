import type { Alert, AlertText } from '@urjapath/domain/alerts';
import type { Language } from '@urjapath/domain/languages';
import { createI18n, getAlertText, loadLocale } from '@urjapath/strings';
import { importLocale } from '@urjapath/strings/import-locale';

const i18n = createI18n();

export async function getPushText(alert: Alert, language: Language): Promise<AlertText> {
  await loadLocale(i18n, language, importLocale);
  return getAlertText(i18n.getFixedT(language), alert);
}
