import { Switch } from 'react-native';
import { useTheme } from '@/theme';
import { ItemRow, type ItemProps } from './item-row';
import { Tappable } from './tappable';

interface Props extends ItemProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch is under 48 dp high, so the row is its touch target. */
export function SwitchRow({ value, onChange, disabled, ...item }: Props) {
  const { colors } = useTheme();
  return (
    <Tappable
      // Screen readers and keyboards operate the switch itself.
      role={undefined}
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ItemRow {...item}>
        <Switch
          aria-label={item.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.white}
          trackColor={{ false: colors.edge, true: colors.brand }}
        />
      </ItemRow>
    </Tappable>
  );
}
