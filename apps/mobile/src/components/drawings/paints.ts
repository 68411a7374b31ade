import { useTheme } from '@/theme';

/** The few colours that all drawings share, so that they follow the scheme. */
export function usePaints() {
  const { colors, tones } = useTheme();
  return {
    wash: tones.green.wash,
    line: tones.green.ink,
    paper: colors.card,
    green: colors.brand,
    deep: colors.brandDeep,
    sun: tones.amber.fill,
  };
}

export type Paints = ReturnType<typeof usePaints>;
