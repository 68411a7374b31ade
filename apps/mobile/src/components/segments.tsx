import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

const inkFor = (selected: boolean) => (selected ? 'green' : 'grey');

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const isCrowded = useTheme().compact && options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = inkFor(selected);
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row gap="xs" center style={[styles.face, selected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} color={ink} />}
              <Text variant={isCrowded ? 'note' : 'body'} bold center color={ink}>
                {option.count ? `${option.label} (${option.count})` : option.label}
              </Text>
            </Row>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, shadows, compact }) => ({
  // With large text, an option moves to a second line instead of breaking mid-word.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: tones.grey.wash,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  face: {
    flexGrow: 1,
    paddingHorizontal: compact ? space.xs : space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: tones.grey.wash,
  },
  selected: { backgroundColor: colors.card, borderColor: tones.green.ink, boxShadow: shadows.card },
}));
