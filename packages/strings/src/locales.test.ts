import { readFileSync } from 'node:fs';
import { languages, type Language } from '@urjapath/domain/languages';
import { describe, expect, test } from 'vitest';

const scriptByLanguage: Record<Language, string> = {
  en: 'Latin',
  hi: 'Devanagari',
  ta: 'Tamil',
  te: 'Telugu',
  kn: 'Kannada',
  mr: 'Devanagari',
  bn: 'Bengali',
};

const PLACEHOLDER = /{{.*?}}/g;
const PLURAL_SUFFIX = /_(one|other)$/;
/** Names and symbols that every language keeps in Latin letters, as it does all-capital acronyms. */
const UNTRANSLATED_TERM =
  /\b(Urjapath|GeoNames|OpenStreetMap|CHAdeMO|Bharat(?= [AD]C)|Type(?= \d)|Wi-Fi|kWh|kW)\b|\w+@example\.com/g;

function flattenKeys(node: unknown, path: string[] = []): [string, string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenKeys(child, [...path, key]),
  );
}

function readLocale(language: Language): Map<string, string> {
  const json = readFileSync(`${import.meta.dirname}/../locales/${language}.json`, 'utf8');
  return new Map(flattenKeys(JSON.parse(json)));
}

function listPlaceholders(value: string): string {
  return [...new Set(value.match(PLACEHOLDER))].sort().join();
}

function findEntries(
  locale: Map<string, string>,
  matches: (key: string, value: string) => boolean,
) {
  return [...locale].filter(([key, value]) => matches(key, value)).map((entry) => entry.join(': '));
}

const english = readLocale('en');

describe.each(languages)('%s.json', (language) => {
  const locale = readLocale(language);

  test('has no empty value', () => {
    expect(findEntries(locale, (_key, value) => value.trim() === '')).toEqual([]);
  });

  test("has each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const lacksForm = (key: string) =>
      pluralCategories.some((category) => !locale.has(key.replace(PLURAL_SUFFIX, `_${category}`)));
    expect(findEntries(locale, lacksForm)).toEqual([]);
  });

  test('uses no i18next format that depends on Intl', () => {
    expect(findEntries(locale, (_key, value) => /{{\w+,(?! grouped}})/.test(value))).toEqual([]);
  });

  test('has no letter from another script', () => {
    const script = scriptByLanguage[language];
    const foreignLetter = new RegExp(`(?![\\p{scx=Latin}\\p{scx=${script}}])[\\p{L}\\p{M}]`, 'u');
    expect(findEntries(locale, (_key, value) => foreignLetter.test(value))).toEqual([]);
  });

  test('uses only ASCII digits', () => {
    expect(findEntries(locale, (_key, value) => /(?![0-9])\p{Nd}/u.test(value))).toEqual([]);
  });
});

describe.each(languages.filter((code) => code !== 'en'))('%s.json against en.json', (language) => {
  const locale = readLocale(language);

  test('has no missing key', () => {
    expect(findEntries(english, (key) => !locale.has(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(findEntries(locale, (key) => !english.has(key))).toEqual([]);
  });

  test('has the same placeholders', () => {
    const isMismatched = (key: string, value: string) =>
      listPlaceholders(value) !== listPlaceholders(english.get(key) ?? value);
    expect(findEntries(locale, isMismatched)).toEqual([]);
  });

  test('has no word left in English', () => {
    const hasEnglishWord = (_key: string, value: string) =>
      /[a-z]/.test(value.replace(PLACEHOLDER, ' ').replace(UNTRANSLATED_TERM, ' '));
    expect(findEntries(locale, hasEnglishWord)).toEqual([]);
  });
});
