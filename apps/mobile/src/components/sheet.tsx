import { BlurView } from 'expo-blur';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';
import { driver, useAnimatedNumber } from '@/theme/animation';
import { RoundControl } from './round-control';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ open, ...props }: SheetProps) {
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Panel {...props} />
    </Modal>
  );
}

function Panel({ title, onClose, footer, children }: Omit<SheetProps, 'open'>) {
  const { t } = useTranslation();
  const { motion, reducedMotion, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shown = useAnimatedNumber(reducedMotion ? 1 : 0);
  useEffect(() => {
    Animated.timing(shown, { toValue: 1, duration: motion.sheetMs, ...driver }).start();
  }, [shown, motion.sheetMs]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [motion.sheetRise, 0] });

  return (
    <>
      {Platform.OS !== 'android' && (
        <BlurView intensity={28} tint="dark" style={StyleSheet.absoluteFill} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shown }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { paddingBottom: insets.bottom, opacity: shown, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.grip} />
          <Row top style={styles.header}>
            <Text role="heading" aria-level={2} variant="section" grow style={styles.title}>
              {title}
            </Text>
            <RoundControl icon="close" label={t('components.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1 },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.md },
  title: { alignSelf: 'center', paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
