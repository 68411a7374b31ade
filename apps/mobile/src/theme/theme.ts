import type { TextStyle } from 'react-native';
import type { Language } from '@urjapath/domain/languages';
import {
  motion,
  palettes,
  radius,
  shadows,
  space,
  tamilFontSizes,
  touch,
  typeScale,
  type Scheme,
  type TextVariant,
} from '@urjapath/tokens';
import { fontFamily } from './fonts';

export interface ThemeSettings {
  scheme: Scheme;
  language: Language;
  /** A short screen, where pictures and the ring shrink. */
  compact: boolean;
  reducedMotion: boolean;
  /** On a tinted ground, where quiet text needs a darker shade. */
  washed: boolean;
}

function buildTheme(settings: ThemeSettings) {
  const { colors, tones } = palettes[settings.scheme];
  return {
    ...settings,
    colors: settings.washed ? { ...colors, quiet: colors.quietOnWash } : colors,
    tones,
    space,
    radius,
    shadows,
    motion,
    touch,
    /** Section headings and everything larger are always bold. */
    font(variant: TextVariant, bold = false): TextStyle {
      const { size, line, indicLine } = typeScale[variant];
      const smallWeight = bold ? 'semiBold' : 'regular';
      return {
        fontFamily: fontFamily(
          settings.language,
          size >= typeScale.section.size ? 'bold' : smallWeight,
        ),
        fontSize: settings.language === 'ta' ? (tamilFontSizes[variant] ?? size) : size,
        lineHeight: settings.language === 'en' ? line : indicLine,
      };
    },
  };
}

export type Theme = ReturnType<typeof buildTheme>;

const themes = new Map<string, Theme>();

/** Equal settings give the same object, so that style sheets are built once for each. */
export function themeFor({
  scheme,
  language,
  compact,
  reducedMotion,
  washed,
}: ThemeSettings): Theme {
  const key = [scheme, language, compact, reducedMotion, washed].join();
  const theme = themes.get(key) ?? buildTheme({ scheme, language, compact, reducedMotion, washed });
  themes.set(key, theme);
  return theme;
}
