import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '@urjapath/tokens';
import { useTheme } from '@/theme';
import { Stack } from './stack';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** What the ring measures, for a screen reader. */
  label: string;
  tone?: Tone;
  children: ReactNode;
}

export function Ring({ progress, label, tone = 'blue', children }: Props) {
  const { compact, colors, tones, washed } = useTheme();
  const [size, stroke] = compact ? [160, 12] : [220, 16];
  const share = Math.min(1, Math.max(0, progress));
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <Stack
      gap="none"
      center
      style={{ width: size, height: size, padding: stroke, alignSelf: 'center' }}
    >
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(share * 100)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={washed ? colors.card : tones[tone].wash} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={tones[tone].fill}
              strokeLinecap="round"
              strokeDasharray={[length * share, length]}
              transform={`rotate(-90 ${middle} ${middle})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </Stack>
  );
}
