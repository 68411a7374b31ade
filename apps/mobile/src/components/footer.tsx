import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface FooterProps {
  /** The current choice, or what the value totals. */
  label?: string;
  value?: string;
  /** Why the button is disabled, or what pressing it will do. */
  reason?: string | null;
  children: ReactNode;
}

export function Footer({ label, value, reason, children }: FooterProps) {
  const styles = useStyles();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Stack gap="sm" style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>
      {!!(label || value) && (
        <Row spread wrap>
          <Text color="quiet">{label}</Text>
          <Text variant="lead" bold>
            {value}
          </Text>
        </Row>
      )}
      {!!reason && (
        <Row gap="xs" center aria-live="polite">
          <Icon name="information-circle-outline" size={16} color="quiet" />
          <Text variant="note" color="quiet">
            {reason}
          </Text>
        </Row>
      )}
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
