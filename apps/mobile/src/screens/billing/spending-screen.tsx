import {
  getChartEndMonth,
  monthOf,
  monthStart,
  type MonthSpending,
} from '@urjapath/domain/spending';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSpendingCsv } from '@/components/billing/spending-csv';
import { MonthStepper } from '@/components/month-stepper';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Segments } from '@/components/segments';
import { AccountGate } from '@/components/sign-in/account-gate';
import { TaskFooter } from '@/components/task-footer';
import { useMonthExport } from '@/hooks/use-exports';
import { useNow } from '@/hooks/use-now';
import { useRequest } from '@/hooks/use-request';
import { formatMonth } from '@/i18n';
import { MonthChart, type Metric } from './month-chart';
import { MonthFigures } from './month-figures';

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
      <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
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
