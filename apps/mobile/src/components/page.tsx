import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';
import { PageHeader, type HeaderProps } from './page-header';
import { StaleBanner } from './stale-banner';
import { useTabBarClearance } from './tab-bar';

interface Props extends Partial<HeaderProps> {
  /** A `Footer`, pinned under the body and above the keyboard. */
  footer?: ReactNode;
  /** What the page shows is a saved copy. */
  stale?: boolean;
  /** Turn off for a body that scrolls and pads itself, such as a `CardList`. */
  scroll?: boolean;
  /** A grey ground, for pages of grouped cards. */
  inset?: boolean;
  children: ReactNode;
}

export function Page({ title, footer, stale, scroll = true, inset, children, ...header }: Props) {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the tab bar and the home indicator, so it may cover their clearance too.
      keyboardVerticalOffset={Math.min(0, space.md - clearance)}
      style={[
        styles.page,
        inset && styles.inset,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && (
        <View style={!header.tab && styles.ruled}>
          <PageHeader title={title} {...header} />
        </View>
      )}
      <View style={styles.banner}>
        <StaleBanner stale={stale} />
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: clearance + space.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={{ marginBottom: clearance - insets.bottom }}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  inset: { backgroundColor: colors.canvas },
  ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
  banner: { paddingHorizontal: space.lg },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
}));
