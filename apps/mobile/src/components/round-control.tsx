import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** An opaque backing, for a control that floats over a map or a picture. */
  solid?: boolean;
  /** Marks something new behind the control. Say so in the label too. */
  dot?: boolean;
  disabled?: boolean;
}

export function RoundControl({ icon, label, onPress, solid, dot, disabled }: Props) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const glyph = <Icon name={icon} size={22} color="heading" />;
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled]}
    >
      {isLiquidGlassAvailable() && !solid ? (
        <GlassView isInteractive colorScheme={scheme} style={styles.disc}>
          {glyph}
        </GlassView>
      ) : (
        <View style={[styles.disc, solid ? styles.solid : styles.tinted]}>{glyph}</View>
      )}
      {dot && <View style={styles.dot} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, shadows, touch }) => ({
  target: { width: touch, alignItems: 'center' },
  disabled: { opacity: 0.35 },
  disc: { width: 42, height: 42, borderRadius: 21, alignItems: 'center', justifyContent: 'center' },
  tinted: { backgroundColor: tones.grey.wash, borderWidth: 1, borderColor: colors.hairline },
  solid: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.overMap,
  },
  dot: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.danger,
  },
}));
