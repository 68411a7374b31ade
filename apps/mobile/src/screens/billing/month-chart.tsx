import { monthStart, monthTotal, type MonthSpending } from '@urjapath/domain/spending';
import { formatRupees } from '@urjapath/domain/money';
import { istClock } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { formatEnergy, formatMonth } from '@/i18n';
import { makeStyles } from '@/theme';

export const metricFormatters = { spentPaise: formatRupees, energyWh: formatEnergy };
export type Metric = keyof typeof metricFormatters;

/** A month with only refunds has a negative `value`, which gives a length of 0%. */
function getBarLength(value: number, maxValue: number): `${number}%` {
  return `${value > 0 ? (100 * value) / maxValue : 0}%`;
}

interface Props {
  months: MonthSpending[];
  metric: Metric;
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function MonthChart({ months, metric, selectedMonth, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const monthNames = t('format.months', { returnObjects: true });
  const bars = months.map((month) => ({ id: month.id, value: monthTotal(month)[metric] }));
  const maxValue = Math.max(0, ...bars.map(({ value }) => value));
  const formatValue = metricFormatters[metric];

  return (
    <Stack gap="xs">
      <Text variant="note" color="quiet" aria-hidden>
        {formatValue(maxValue)}
      </Text>
      <Row gap="none" top role="radiogroup" aria-label={t('spending.chart')}>
        {bars.map(({ id, value }) => (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === selectedMonth}
            aria-label={t('spending.bar', {
              month: formatMonth(monthStart(id)),
              value: formatValue(value),
            })}
            onPress={() => onSelect(id)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <View
                style={[
                  styles.bar,
                  id === selectedMonth && styles.selectedBar,
                  { height: getBarLength(value, maxValue) },
                ]}
              />
            </View>
            <Text
              variant="note"
              center
              bold={id === selectedMonth}
              color={id === selectedMonth ? 'green' : 'quiet'}
            >
              {monthNames[istClock(monthStart(id)).month()]}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, compact }) => ({
  column: { flex: 1, gap: space.xs },
  plot: {
    height: compact ? 88 : 128,
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  bar: {
    width: '58%',
    minHeight: 2,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: tones.grey.fill,
  },
  selectedBar: { backgroundColor: tones.green.fill },
}));
