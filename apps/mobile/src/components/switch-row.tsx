import { Switch } from 'react-native';
import { useTheme } from '@/theme';
import { ItemRow, type ItemProps } from './item-row';
import { Stack } from './stack';

interface Props extends ItemProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...item }: Props) {
  const { colors, space, touch } = useTheme();
  return (
    <ItemRow {...item}>
      <Stack center style={{ minHeight: touch, minWidth: touch }}>
        <Switch
          aria-label={item.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={space.md}
          thumbColor={colors.white}
          trackColor={{ false: colors.edge, true: colors.brand }}
        />
      </Stack>
    </ItemRow>
  );
}
