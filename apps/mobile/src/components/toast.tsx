import { palettes } from '@urjapath/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '@/hooks/use-toast';
import { makeStyles } from '@/theme';
import { FeatureCard } from './feature-card';
import { Icon } from './icon';
import { toneIcons } from './note';
import { Row, Stack } from './stack';
import { Text } from './text';

const MIN_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 80;

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = Math.max(MIN_DURATION_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const tone = toast?.tone ?? 'green';
  function press() {
    setToast(null);
    toast?.onPress?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.place, { top }]}>
        {toast && (
          <FeatureCard onPress={press} style={styles.toast}>
            <Row gap="md">
              <Icon name={toneIcons[tone]} size={22} color={tone} />
              <Stack gap="none" grow>
                {!!toast.title && <Text bold>{toast.title}</Text>}
                <Text>{toast.message}</Text>
              </Stack>
            </Row>
          </FeatureCard>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors, shadows, space }) => ({
  toast: {
    // The dark theme's feature card is green, which would make a failure read as good news.
    backgroundColor: palettes.light.colors.feature,
    // The edge separates the toast from a feature card beneath it.
    borderColor: colors.edge,
    boxShadow: shadows.floating,
  },
  // Below the header, so that Back and the page's action stay within reach.
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    marginTop: 64,
    pointerEvents: 'box-none',
  },
}));
