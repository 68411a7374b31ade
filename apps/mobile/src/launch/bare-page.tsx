import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';

/** A page for what shows before navigation has loaded. `Page` would bring navigation with it. */
export function BarePage({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
}));
