import { FlatList, type FlatListProps } from 'react-native';
import { useTheme } from '@/theme';
import { useTabBarClearance } from './tab-bar';

/** A long list of cards with a page's gutters, for a `Page` whose own scrolling is off. */
export function CardList<Item>(props: FlatListProps<Item>) {
  const { space } = useTheme();
  const paddingBottom = useTabBarClearance() + space.lg;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom }}
      {...props}
    />
  );
}
