import { istClock, type Instant } from '@urjapath/domain/time';
import type { BusyHours } from '@urjapath/domain/waiting';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/icon-line';
import { Row, Stack } from '@/components/stack';
import { clockWords } from '@/components/station/words';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';

const BAR_HEIGHT = { min: 3, max: 48 };
/** The middles of three equal columns. */
const AXIS_HOURS = [4, 12, 20];

const formatHour = (hour: number) => clockWords(hour * 60);

/** A bar for each hour of the day, with the present hour highlighted. */
export function BusyHoursChart({
  busyHours: { shares, peak },
  now,
}: {
  busyHours: BusyHours;
  now: Instant;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentHour = istClock(now).hour();
  const summary = peak
    ? t('outlook.peak', { from: formatHour(peak.fromHour), to: formatHour(peak.untilHour) })
    : t('outlook.noPeak');
  return (
    <Stack gap="sm">
      <IconLine icon="stats-chart-outline" text={summary} />
      <Stack gap="xs" aria-hidden>
        <View style={styles.bars}>
          {shares.map((share, hour) => (
            <View
              key={hour}
              style={[
                styles.bar,
                hour === currentHour && styles.currentBar,
                { height: Math.max(BAR_HEIGHT.min, share * BAR_HEIGHT.max) },
              ]}
            />
          ))}
        </View>
        <Row gap="none" top>
          {AXIS_HOURS.map((hour) => (
            <Text key={hour} variant="note" color="quiet" center style={styles.axisLabel}>
              {formatHour(hour)}
            </Text>
          ))}
        </Row>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: BAR_HEIGHT.max },
  bar: { flex: 1, borderRadius: 2, backgroundColor: tones.grey.fill },
  currentBar: { backgroundColor: tones.blue.fill },
  axisLabel: { flex: 1 },
}));
