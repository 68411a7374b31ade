import { formatRupees } from '@urjapath/domain/money';
import {
  getMeanRefundDurationMs,
  getStartSuccessPercent,
  sumTotals,
  type DayTotals,
} from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/controls';
import { MetricTile, Page } from '../../components/layout';
import { QueryState } from '../../components/query-state';
import { useRequestQuery } from '../../hooks/requests';
import { useStaff } from '../../hooks/staff';
import {
  formatDateTime,
  formatDuration,
  formatEnergy,
  formatNumber,
  formatPercent,
  joinParts,
} from '../../i18n/format';
import { AttentionList } from './attention-list';
import { DailyChart } from './daily-chart';

const NO_VALUE = '–';

function MetricTiles({ days }: { days: DayTotals[] }) {
  const { t } = useTranslation();
  const totals = sumTotals(days);
  const successPercent = getStartSuccessPercent(totals);
  const refundDurationMs = getMeanRefundDurationMs(totals);
  return (
    <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
      <MetricTile
        label={t('overview.revenue')}
        value={formatRupees(totals.revenuePaise)}
        note={t('overview.revenueNote', { amount: formatRupees(totals.refundedPaise) })}
      />
      <MetricTile
        label={t('overview.sessions')}
        value={formatNumber(totals.sessionCount)}
        note={t('overview.sessionsNote', { energy: formatEnergy(totals.energyWh) })}
      />
      <MetricTile
        label={t('overview.startSuccess')}
        value={successPercent === null ? NO_VALUE : formatPercent(successPercent)}
        note={t('overview.failedStarts', { count: totals.failedStartCount })}
      />
      <MetricTile
        label={t('overview.refundTime')}
        value={refundDurationMs === null ? NO_VALUE : formatDuration(refundDurationMs)}
        note={t('overview.refunds', { count: totals.completedRefundCount })}
      />
    </div>
  );
}

function MetricCharts({ days }: { days: DayTotals[] }) {
  const { t } = useTranslation();
  return (
    <div className="grid gap-4 sm:grid-cols-2 xl:col-span-2">
      <DailyChart
        type="area"
        title={t('overview.revenue')}
        days={days}
        getValue={(day) => day.revenuePaise}
        formatValue={formatRupees}
      />
      <DailyChart
        type="bar"
        title={t('overview.sessions')}
        days={days}
        getValue={(day) => day.sessionCount}
        formatValue={formatNumber}
      />
      <DailyChart
        type="line"
        title={t('overview.startSuccess')}
        days={days}
        getValue={getStartSuccessPercent}
        formatValue={formatPercent}
      />
      <DailyChart
        type="bar"
        title={t('overview.refundTime')}
        days={days}
        getValue={getMeanRefundDurationMs}
        formatValue={formatDuration}
      />
    </div>
  );
}

export default function OverviewPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const [dayCount, setDayCount] = useState<(typeof officePolicy.overviewDays)[number]>(
    officePolicy.overviewDays[0],
  );
  const query = useRequestQuery('staff.totals', { operatorId: operator?.id, days: dayCount });
  const aggregatedUntil = query.data?.aggregatedUntil;
  const freshness = aggregatedUntil
    ? t('overview.until', { time: formatDateTime(aggregatedUntil) })
    : null;
  return (
    <Page
      title={t('overview.title')}
      subtitle={joinParts(operator?.name ?? t('shell.allOperators'), freshness)}
      actions={
        <FilterChips
          label={t('overview.period')}
          options={officePolicy.overviewDays}
          value={dayCount}
          getLabel={(value) => t('common.units.days', { value })}
          onChange={setDayCount}
        />
      }
    >
      <QueryState query={query}>{({ days }) => <MetricTiles days={days} />}</QueryState>
      <div className="grid items-start gap-4 xl:grid-cols-3">
        <AttentionList />
        {query.data && <MetricCharts days={query.data.days} />}
      </div>
    </Page>
  );
}
