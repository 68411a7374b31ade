import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Card } from './card';
import { Row, Stack } from './stack';

/** Card-shaped placeholders for a list that is loading. */
export function CardSkeletons({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('components.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Stack gap="sm" grow>
              <View style={[styles.bar, { width: '70%' }]} />
              <View style={[styles.bar, { width: '45%' }]} />
            </Stack>
          </Row>
          <View style={styles.bar} />
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ tones, radius }) => ({
  tile: { width: 48, height: 48, borderRadius: radius.control, backgroundColor: tones.grey.wash },
  bar: { height: 12, borderRadius: radius.pill, backgroundColor: tones.grey.wash },
}));
