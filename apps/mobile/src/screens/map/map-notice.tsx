import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Drawing } from '@/components/drawings/drawing';
import type { EmptyStateProps } from '@/components/empty-state';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { makeStyles, useTheme } from '@/theme';

/** An empty state small enough to take the cards' place over the map. */
export function MapNotice({ drawing, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const { compact } = useTheme();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        {!compact && <Drawing name={drawing} size={56} />}
        <Stack gap="none" grow role="status">
          {!!title && <Text bold>{title}</Text>}
          <Text variant={compact ? 'note' : 'body'}>{message}</Text>
        </Stack>
      </Row>
      {action && <Button small kind="outline" {...action} />}
    </Card>
  );
}

const useStyles = makeStyles(({ shadows, space }) => ({
  card: {
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    padding: space.md,
    boxShadow: shadows.overMap,
  },
}));
