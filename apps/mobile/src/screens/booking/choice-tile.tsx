import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tappable } from '@/components/tappable';
import { makeStyles } from '@/theme';

interface Props {
  label: string;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A day or a time. Text on a selected one takes the `onBrand` ink. */
export function ChoiceTile({ label, selected, disabled, onPress, style, children }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, style, disabled && styles.disabled, selected && styles.selected]}
    >
      {children}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  tile: {
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.green.ink, backgroundColor: colors.brand },
  disabled: { backgroundColor: colors.inset },
}));
