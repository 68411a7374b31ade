import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { makeStyles } from '@/theme';
import { useInk, type Ink } from '@/theme/ink';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

const inks = {
  main: 'onBrand',
  outline: 'heading',
  danger: 'white',
  dangerOutline: 'red',
  link: 'green',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof inks;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Smaller lettering, for a button inside a card. */
  small?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  disabled,
  small,
  grow,
}: ButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = disabled ? 'grey' : inks[kind];
  const spinnerColor = useInk(ink);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        disabled && kind !== 'link' ? styles.disabled : styles[kind],
      ]}
    >
      <Row center style={busy && styles.hidden}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant={small || kind === 'link' ? 'body' : 'lead'} bold center color={ink}>
          {label}
        </Text>
      </Row>
      {busy && (
        <ActivityIndicator
          aria-label={t('components.loading')}
          color={spinnerColor}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, shadows }) => ({
  button: {
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    maxWidth: '100%',
  },
  small: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: 80 },
  main: { backgroundColor: colors.brand, boxShadow: shadows.mainButton },
  outline: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: colors.danger, boxShadow: shadows.dangerButton },
  dangerOutline: { borderWidth: 1, borderColor: tones.red.ink },
  link: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.hairline },
  hidden: { opacity: 0 },
}));
