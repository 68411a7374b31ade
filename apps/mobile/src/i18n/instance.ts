import { createI18n } from '@urjapath/strings';
import { initReactI18next } from 'react-i18next';

export const i18n = createI18n([initReactI18next]);
