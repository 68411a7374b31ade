import { makeStyles } from '@/theme';
import { FeatureCard } from './feature-card';
import { Icon } from './icon';
import { PulseDot } from './pulse-dot';
import { Row, Stack } from './stack';
import { Text } from './text';

interface Props {
  title: string;
  detail: string;
  figures?: { primary: string; secondary: string };
  tone?: 'green' | 'red';
  onPress: () => void;
}

/** A bar above the tab bar that leads back to something in progress. */
export function ActivityBar({ title, detail, figures, tone = 'green', onPress }: Props) {
  const styles = useStyles();
  return (
    <FeatureCard style={styles.bar} onPress={onPress}>
      <Row gap="md">
        <PulseDot tone={tone} />
        <Stack gap="none" grow>
          <Text bold>{title}</Text>
          <Text variant="note" color="quiet" numberOfLines={1}>
            {detail}
          </Text>
        </Stack>
        {figures && (
          <Stack gap="none" style={styles.figures}>
            <Text bold color="green">
              {figures.primary}
            </Text>
            <Text variant="note" color="quiet">
              {figures.secondary}
            </Text>
          </Stack>
        )}
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Row>
    </FeatureCard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingVertical: space.sm },
  figures: { alignItems: 'flex-end' },
}));
