import { fixedColors } from './colors';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { tile: 8, control: 12, card: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const touch = 48;

/** Stacked Telugu and Kannada letters reach 1.34 times the font size, hence `indicLine`. */
export const typeScale = {
  note: { size: 12, line: 16, indicLine: 20 },
  body: { size: 14, line: 20, indicLine: 22 },
  lead: { size: 16, line: 22, indicLine: 26 },
  section: { size: 18, line: 24, indicLine: 28 },
  title: { size: 24, line: 32, indicLine: 36 },
  hero: { size: 28, line: 36, indicLine: 42 },
  figure: { size: 38, line: 48, indicLine: 56 },
  largeFigure: { size: 52, line: 64, indicLine: 76 },
} as const;
export type TextVariant = keyof typeof typeScale;

/** Tamil words are long and cannot be hyphenated, so its buttons and headings are set smaller. */
export const tamilFontSizes: Partial<Record<TextVariant, number>> = {
  lead: 15,
  section: 16,
  title: 22,
  hero: 24,
};

/** CSS box shadows, which React Native reads too. */
export const shadows = {
  card: '0 1px 4px #0000000D',
  overMap: '0 4px 12px #0000001A',
  mainButton: `0 4px 10px ${fixedColors.brand}47`,
  dangerButton: `0 4px 10px ${fixedColors.danger}47`,
  raisedTab: `0 4px 12px ${fixedColors.brand}59`,
  floating: '0 8px 24px #0000001F',
} as const;

export const motion = { sheetMs: 220, sheetRise: 28, pulseMs: 1100, pressedOpacity: 0.85 } as const;
