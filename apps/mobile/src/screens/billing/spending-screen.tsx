import {
  addMonths,
  getChartEndMonth,
  monthOf,
  monthStart,
  type MonthSpending,
} from '@urjapath/domain/spending';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RoundControl } from '@/components/round-control';
import { Segments } from '@/components/segments';
import { AccountGate } from '@/components/sign-in/account-gate';
import { Row } from '@/components/stack';
import { TaskFooter } from '@/components/task-footer';
import { Text } from '@/components/text';
import { useMonthExport } from '@/hooks/use-exports';
import { useNow } from '@/hooks/use-now';
import { useRequest } from '@/hooks/use-request';
import { formatMonth } from '@/i18n';
import { MonthChart, type Metric } from './month-chart';
import { MonthFigures } from './month-figures';
import { buildSpendingCsv } from './spending-csv';

function hasSpending({ vehicles }: MonthSpending): boolean {
  return Object.keys(vehicles).length > 0;
}

function SpendingPage() {
  const { t } = useTranslation();
  const currentMonth = monthOf(useNow());
  const [month, setMonth] = useState(currentMonth);
  const [metric, setMetric] = useState<Metric>('spentPaise');
  const query = useRequest('fleet.months', { until: getChartEndMonth(month, currentMonth) });
  const exportTask = useMonthExport(buildSpendingCsv);

  const monthName = formatMonth(monthStart(month));
  const monthSpending = query.data?.find(({ id }) => id === month);
  const footer = monthSpending && hasSpending(monthSpending) && (
    <TaskFooter
      label={t('spending.export', { month: monthName })}
      task={exportTask}
      onPress={() => void exportTask.run(month)}
    />
  );

  return (
    <Page title={t('spending.title')} stale={query.stale} footer={footer}>
      <Row gap="xs">
        <Text variant="title" grow aria-live="polite">
          {monthName}
        </Text>
        <RoundControl
          icon="chevron-back"
          label={t('spending.earlier')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <RoundControl
          icon="chevron-forward"
          label={t('spending.later')}
          disabled={month >= currentMonth}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <QueryView query={query} skeletons={3}>
        {(months) =>
          months.some(hasSpending) && (
            <>
              <Segments
                label={t('spending.measure')}
                options={(['spentPaise', 'energyWh'] as const).map((value) => ({
                  value,
                  label: t(`spending.${value}`),
                }))}
                value={metric}
                onChange={setMetric}
              />
              <MonthChart
                months={months}
                metric={metric}
                selectedMonth={month}
                onSelect={setMonth}
              />
            </>
          )
        }
      </QueryView>
      {monthSpending && <MonthFigures month={monthSpending} metric={metric} />}
    </Page>
  );
}

export function SpendingScreen() {
  return (
    <AccountGate>
      <SpendingPage />
    </AccountGate>
  );
}
