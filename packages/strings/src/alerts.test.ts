import type { Alert } from '@urjapath/domain/alerts';
import { languages } from '@urjapath/domain/languages';
import { expect, test } from 'vitest';
import { createI18n, getAlertText, loadLocale } from '.';
import { importLocale } from './import-locale';

const i18n = createI18n();
await Promise.all(languages.map((language) => loadLocale(i18n, language, importLocale)));

const templateByCode: Record<string, string> = i18n.getResource('en', 'translation', 'alerts');

/** One alert for each code, with a value for each of its placeholders. */
const alerts = Object.entries(templateByCode).map(([code, template]) => {
  const values = [...template.matchAll(/{{(\w+)/g)].map(([, name]) => [name, 100]);
  return { type: 'booking', code, values: Object.fromEntries(values) } as Alert;
});

function getAllTexts(language: string): string[] {
  return alerts.flatMap((alert) => Object.values(getAlertText(i18n.getFixedT(language), alert)));
}

test.each(languages)('no alert has an unfilled placeholder in %s', (language) => {
  expect(getAllTexts(language).filter((text) => text.includes('{{'))).toEqual([]);
});

test.each(languages.slice(1))('no alert falls back to English in %s', (language) => {
  const englishTexts = new Set(getAllTexts('en'));
  expect(getAllTexts(language).filter((text) => englishTexts.has(text))).toEqual([]);
});

test("a time is shown in India's time zone", () => {
  const values = { station: 'A & B Plaza', slotAt: Date.parse('2030-01-07T19:00:00Z') };
  const { body } = getAlertText(i18n.t, { code: 'booking_confirmed', values } as any);
  expect(body).toMatch(/^You're booked at A & B Plaza for 8\sJan, 12:30\sam\.$/i);
});
