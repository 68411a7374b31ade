import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Language } from '@urjapath/domain/languages';
import type { TextVariant } from '@urjapath/tokens';
import { ThemeScope, useTheme } from '@/theme';
import { useLoadedScript } from '@/theme/fonts';
import { useInk, type Ink } from '@/theme/ink';

interface Props extends TextProps {
  variant?: TextVariant;
  bold?: boolean;
  color?: Ink;
  center?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  /** For words in another language than the interface's. Loads that script. */
  language?: Language;
}

export function Text({ language, ...props }: Props) {
  return language ? <TextInLanguage language={language} {...props} /> : <ThemedText {...props} />;
}

function TextInLanguage({ language, ...props }: Props & { language: Language }) {
  const theme = useTheme();
  const loaded = useLoadedScript(language);
  return (
    <ThemeScope language={loaded ?? theme.language}>
      <ThemedText accessibilityLanguage={language} {...props} />
    </ThemeScope>
  );
}

function ThemedText({ variant = 'body', bold, color, center, grow, style, ...props }: Props) {
  const theme = useTheme();
  const running = variant === 'note' || variant === 'body' || variant === 'lead';
  const ink = useInk(color ?? (running && !bold ? 'text' : 'heading'));
  return (
    <NativeText
      maxFontSizeMultiplier={running ? 2 : 1.4}
      style={[
        styles.text,
        theme.font(variant, bold),
        { color: ink },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
