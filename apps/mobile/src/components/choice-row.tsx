import type { ReactNode } from 'react';
import { makeStyles, ThemeScope } from '@/theme';
import { Icon } from './icon';
import { ItemRow, type ItemProps } from './item-row';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props extends ItemProps {
  /** A price or a pill, shown in place of the radio mark. */
  trailing?: ReactNode;
  selected: boolean;
  /** One of several that can be ticked together. */
  multiple?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** More lines, under the row. */
  children?: ReactNode;
}

const marks = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

export function ChoiceRow({
  trailing,
  selected,
  multiple,
  disabled,
  onPress,
  children,
  ...item
}: Props) {
  const styles = useStyles();
  const role = multiple ? 'checkbox' : 'radio';
  const mark = (
    <Icon
      name={marks[role][selected ? 'on' : 'off']}
      size={22}
      color={selected ? 'green' : 'quiet'}
    />
  );
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled, selected && styles.selected]}
    >
      <ThemeScope washed={selected}>
        <ItemRow {...item} tone={disabled ? 'grey' : item.tone}>
          {typeof trailing === 'string' ? <Text bold>{trailing}</Text> : (trailing ?? mark)}
        </ItemRow>
        {children}
      </ThemeScope>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  row: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.green.ink, backgroundColor: tones.green.wash },
  disabled: { backgroundColor: colors.inset },
}));
