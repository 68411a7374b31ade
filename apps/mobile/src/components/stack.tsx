import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '@urjapath/tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the free space of its parent. */
  grow?: boolean;
  center?: boolean;
}

export function Stack({ gap = 'lg', grow, center, style, ...props }: StackProps) {
  return (
    <View
      style={[{ gap: space[gap] }, grow && styles.grow, center && styles.center, style]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  /** Lines children up by their tops, not their middles. */
  top?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...props }: RowProps) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
