export { getAlertText } from './alerts';
export { formatDate, formatTime, getDateParts } from './dates';
export { createI18n, loadLocale, type English } from './locales';
export { fillSentence } from './sentences';
