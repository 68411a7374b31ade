import { useTranslation } from 'react-i18next';
import { makeStyles } from '@/theme';
import { Icon } from './icon';
import { Row } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  /** What is being counted, for a screen reader. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value with its unit, such as "80%". */
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, format = String, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const control = (icon: 'add' | 'remove', next: number) => (
    <Tappable
      aria-label={t(`components.stepper.${icon}`, { label })}
      disabled={next === value}
      onPress={() => onChange(next)}
      style={[styles.control, next === value && styles.spent]}
    >
      <Icon name={icon} color="green" />
    </Tappable>
  );
  const less = control('remove', Math.max(min, value - step));
  const more = control('add', Math.min(max, value + step));
  return (
    <Row gap="xs" spread role="group" aria-label={label} style={styles.frame}>
      {less}
      <Text variant="lead" bold center aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      {more}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  control: { alignItems: 'center' },
  spent: { opacity: 0.35 },
  value: { minWidth: space.xl },
}));
