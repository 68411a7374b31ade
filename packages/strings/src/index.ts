export { getAlertText } from './alerts';
export { formatDate, formatTime, getDateParts } from './dates';
export { createI18n, loadLocale, type English, type LocaleReader } from './locales';
export { fillSentence } from './sentences';
