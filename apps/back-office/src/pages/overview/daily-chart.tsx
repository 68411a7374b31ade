import type { DayTotals } from '@urjapath/domain/office';
import { istMidnight } from '@urjapath/domain/time';
import { statsChartOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Area, Bar, CartesianGrid, ComposedChart, Line, Tooltip, XAxis, YAxis } from 'recharts';
import { Section } from '../../components/layout';
import { EmptyState } from '../../components/query-state';
import { formatShortDate } from '../../i18n/format';
import type { Metric } from './metrics';

const BRAND_COLOR = 'var(--token-brand)';
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--token-quiet)', fontSize: 12 },
};
const TOOLTIP_STYLE = {
  background: 'var(--token-card)',
  borderColor: 'var(--token-hairline)',
  borderRadius: 12,
};

export function DailyChart({ metric, days }: { metric: Metric; days: DayTotals[] }) {
  const { t } = useTranslation();
  const { chartType: type, getValue, formatValue } = metric;
  const title = t(`overview.metrics.${metric.name}`);
  const points = days.map((day) => ({
    date: formatShortDate(istMidnight(day.date)),
    value: getValue(day),
  }));
  // On a line, zero is a measurement: every start failed.
  const hasData = points.some(({ value }) => (type === 'line' ? value !== null : value));
  const seriesProps = { dataKey: 'value', name: title, isAnimationActive: false };
  return (
    <Section title={title}>
      <div className="flex h-48 flex-col justify-center">
        {hasData ? (
          <ComposedChart responsive width="100%" height="100%" data={points} title={title}>
            <CartesianGrid vertical={false} stroke="var(--token-hairline)" />
            <XAxis {...AXIS_PROPS} dataKey="date" minTickGap={24} />
            <YAxis
              {...AXIS_PROPS}
              width="auto"
              allowDecimals={false}
              tickFormatter={(value: number) => formatValue(value)}
            />
            <Tooltip
              separator=": "
              contentStyle={TOOLTIP_STYLE}
              itemStyle={{ color: 'var(--token-heading)' }}
              formatter={(value) => formatValue(Number(value))}
            />
            {type === 'area' && (
              <Area
                {...seriesProps}
                stroke={BRAND_COLOR}
                strokeWidth={2}
                fill={BRAND_COLOR}
                fillOpacity={0.15}
              />
            )}
            {type === 'bar' && (
              <Bar {...seriesProps} fill={BRAND_COLOR} maxBarSize={22} radius={[4, 4, 0, 0]} />
            )}
            {type === 'line' && (
              <Line
                {...seriesProps}
                stroke={BRAND_COLOR}
                strokeWidth={2}
                dot={{ r: 2, fill: BRAND_COLOR }}
              />
            )}
          </ComposedChart>
        ) : (
          <EmptyState icon={statsChartOutline} message={t('overview.noData')} />
        )}
      </div>
    </Section>
  );
}
