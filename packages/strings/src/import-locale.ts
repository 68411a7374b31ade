import type { LocaleReader } from './locales';

const importers = {
  hi: () => import('../locales/hi.json'),
  ta: () => import('../locales/ta.json'),
  te: () => import('../locales/te.json'),
  kn: () => import('../locales/kn.json'),
  mr: () => import('../locales/mr.json'),
  bn: () => import('../locales/bn.json'),
};

/** It has its own entry point, because importing it adds every translation to a bundle. */
export const importLocale: LocaleReader = async (language) => (await importers[language]()).default;
