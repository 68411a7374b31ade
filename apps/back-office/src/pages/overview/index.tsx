import { formatRupees } from '@urjapath/domain/money';
import { getRecentDays, sumTotals, type DayTotals } from '@urjapath/domain/office';
import { useTranslation } from 'react-i18next';
import { DateRangeControl } from '../../components/date-range-control';
import { MetricTile, Page } from '../../components/layout';
import { Notice } from '../../components/notice';
import { QueryState } from '../../components/query-state';
import { useDateRangeParam } from '../../hooks/date-range';
import { useRequestQuery } from '../../hooks/requests';
import { useStaff } from '../../hooks/staff';
import { formatDateTime, joinParts } from '../../i18n/format';
import { getServerTime } from '../../services/api';
import { AttentionList } from './attention-list';
import { StationBreakdown } from './breakdown';
import { DailyChart } from './daily-chart';
import { listVisibleMetrics, NO_VALUE, type Metric } from './metrics';

const DEFAULT_DAY_COUNT = 7;
/** The charts above the table of stations. */
const TOP_CHART_COUNT = 2;

function MetricTiles({ days }: { days: DayTotals[] }) {
  const { t } = useTranslation();
  const totals = sumTotals(days);
  return (
    <div className="flex flex-wrap gap-4 *:grow *:basis-36 md:*:basis-1/5">
      {listVisibleMetrics(totals).map(({ name, getValue, formatValue, formatNote }) => {
        const value = getValue(totals);
        return (
          <MetricTile
            key={name}
            label={t(`overview.metrics.${name}`)}
            value={value === null ? NO_VALUE : formatValue(value)}
            note={formatNote?.(totals)}
          />
        );
      })}
    </div>
  );
}

function MetricCharts({ metrics, days }: { metrics: Metric[]; days: DayTotals[] }) {
  return (
    <div className="grid gap-4 empty:hidden sm:grid-cols-2 sm:*:last:odd:col-span-2">
      {metrics.map((metric) => (
        <DailyChart key={metric.name} metric={metric} days={days} />
      ))}
    </div>
  );
}

export default function OverviewPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const [selectedRange, setRange] = useDateRangeParam();
  const range = selectedRange ?? getRecentDays(DEFAULT_DAY_COUNT, getServerTime());
  const query = useRequestQuery('staff.totals', { operatorId: operator?.id, range });
  const days = query.data?.days ?? [];
  const metrics = query.data ? listVisibleMetrics(sumTotals(days)) : [];
  const aggregatedUntil = query.data?.aggregatedUntil;
  const freshness = aggregatedUntil
    ? t('overview.until', { time: formatDateTime(aggregatedUntil) })
    : null;
  return (
    <Page
      title={t('overview.title')}
      subtitle={joinParts(operator?.name ?? t('shell.allOperators'), freshness)}
      actions={<DateRangeControl value={range} onChange={setRange} />}
    >
      <QueryState query={query}>
        {({ owedPaise }) => (
          <>
            {owedPaise > 0 && (
              <Notice tone="amber">
                {t('overview.owed', { amount: formatRupees(owedPaise) })}
              </Notice>
            )}
            <MetricTiles days={days} />
          </>
        )}
      </QueryState>
      <div className="grid items-start gap-4 xl:grid-cols-3">
        <AttentionList />
        <div className="min-w-0 space-y-4 xl:col-span-2">
          <MetricCharts metrics={metrics.slice(0, TOP_CHART_COUNT)} days={days} />
          <StationBreakdown range={range} />
          <MetricCharts metrics={metrics.slice(TOP_CHART_COUNT)} days={days} />
        </div>
      </div>
    </Page>
  );
}
