import { calculateReportTotal, summarizeStatement, type Fleet } from '@urjapath/domain/fleets';
import { formatRupees } from '@urjapath/domain/money';
import { monthOf } from '@urjapath/domain/spending';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { MonthStepper } from '@/components/month-stepper';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { StatusPill } from '@/components/status-pill';
import { TaskFooter } from '@/components/task-footer';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import type { ScreenProps } from '@/types/navigation';
import { BalanceCard } from './balance-card';
import { formatDueDate, listBalanceRows } from './statement-content';
import { useFleet, useReport } from './use-fleet';
import { useStatementExport } from './use-statement-export';

function StatementCard({ fleet, month, isOpen }: { fleet: Fleet; month: string; isOpen: boolean }) {
  const { t } = useTranslation();
  const report = useReport(fleet.id, month);
  if (report.data === undefined) return <QueryView query={report} skeletons={1} />;

  const summary = summarizeStatement(fleet, month);
  const rows = listBalanceRows(summary, calculateReportTotal(report.data));
  return (
    <Card>
      {isOpen && <StatusPill tone="blue" label={t('fleets.statement.open')} />}
      <FactRows
        facts={rows.map(({ label, amountPaise }) => ({ label, value: formatRupees(amountPaise) }))}
      />
      <Divider />
      <FactRows
        facts={[
          { label: t('fleets.statement.closing'), value: formatRupees(summary.closingPaise) },
          {
            label: t('fleets.statement.dueDate'),
            value: summary.closingPaise > 0 ? formatDueDate(summary) : null,
          },
        ]}
      />
    </Card>
  );
}

function StatementPage({ fleet, isStale }: { fleet: Fleet; isStale: boolean }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const currentMonth = monthOf(useNow());
  const [month, setMonth] = useState(currentMonth);
  const pdfTask = useStatementExport(fleet, 'pdf');
  const csvTask = useStatementExport(fleet, 'csv');
  const footer = (
    <TaskFooter
      label={t('invoice.share')}
      task={{ busy: pdfTask.busy, error: pdfTask.error ?? csvTask.error }}
      onPress={() => void pdfTask.run(month)}
    >
      <Button
        kind="link"
        label={t('fleets.statement.shareCsv')}
        busy={csvTask.busy}
        disabled={!isOnline}
        onPress={() => void csvTask.run(month)}
      />
    </TaskFooter>
  );
  return (
    <Page inset title={t('fleets.statement.title')} stale={isStale} footer={footer}>
      <MonthStepper
        month={month}
        minMonth={monthOf(fleet.createdAt)}
        maxMonth={currentMonth}
        onChange={setMonth}
      />
      <StatementCard fleet={fleet} month={month} isOpen={month === currentMonth} />
      <Note icon="document-text-outline" message={t('fleets.statement.contents')} />
      <BalanceCard fleet={fleet} />
    </Page>
  );
}

export function FleetStatementScreen({ route }: ScreenProps<'FleetStatement'>) {
  const { t } = useTranslation();
  const fleet = useFleet(route.params.fleetId);
  if (fleet.data) return <StatementPage fleet={fleet.data} isStale={fleet.stale} />;
  return (
    <Page title={t('fleets.statement.title')}>
      <QueryView query={fleet} />
    </Page>
  );
}
