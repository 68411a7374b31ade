export const languages = ['en', 'hi', 'ta', 'te', 'kn', 'mr', 'bn'] as const;
export type Language = (typeof languages)[number];

/** Text that staff wrote: English, plus any translations that they gave. */
export type LocalText = { en: string } & Partial<Record<Language, string>>;

export function textIn(language: Language, text: LocalText): string {
  return text[language] || text.en;
}

/** Formats a non-negative integer with Indian grouping, in every language: 1,23,456. */
export function groupDigits(integer: number): string {
  return String(integer).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}
