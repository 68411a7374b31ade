import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@urjapath/tokens';
import { makeStyles, ThemeScope, useTheme } from '@/theme';
import { Tappable } from './tappable';

export interface CardProps {
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => void;
  /** What a screen reader calls a card that can be pressed. */
  label?: string;
  tone?: Tone;
  /** No shadow, for a card that is saved as a picture. */
  flat?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, tone, flat, style, children }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    !flat && styles.raised,
    tone && { backgroundColor: tones[tone].wash, borderColor: tones[tone].wash },
    style,
  ];
  const content = <ThemeScope washed={tone !== undefined}>{children}</ThemeScope>;
  return onPress ? (
    <Tappable aria-label={label} onPress={() => onPress()} style={look}>
      {content}
    </Tappable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, shadows, compact }) => ({
  card: {
    gap: space.md,
    padding: compact ? space.md : space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  raised: { boxShadow: shadows.card },
}));
