import type { ReactNode } from 'react';
import { Icon } from './icon';
import { ItemRow, type ItemProps } from './item-row';
import { Tappable } from './tappable';

interface Props extends ItemProps {
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuRow({ trailing, onPress, ...item }: Props) {
  return (
    <Tappable onPress={() => onPress()}>
      <ItemRow {...item}>
        {trailing}
        <Icon name="chevron-forward" size={18} color="quiet" />
      </ItemRow>
    </Tappable>
  );
}
