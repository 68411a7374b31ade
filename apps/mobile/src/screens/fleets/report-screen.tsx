import {
  calculateCostPerKm,
  energyUnits,
  type FleetReport,
  type ReportRow,
} from '@urjapath/domain/fleets';
import { formatRupees } from '@urjapath/domain/money';
import { monthOf, monthStart } from '@urjapath/domain/spending';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { FactRows } from '@/components/fact-rows';
import { ItemRow } from '@/components/item-row';
import { MonthStepper } from '@/components/month-stepper';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Segments } from '@/components/segments';
import { ShareBar } from '@/components/share-bar';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { formatDistance, formatMonth, i18n, joinFacts } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { formatMemberName } from './format';
import { useMembers, useReport, type Members } from './use-fleet';

type Grouping = 'vehicles' | 'members';
type NamedRow = ReportRow & { id: string; label: string; plate?: string };

function listRows(report: FleetReport, grouping: Grouping, members: Members): NamedRow[] {
  const rows =
    grouping === 'vehicles'
      ? Object.entries(report.vehicles).map(([id, row]) => ({ ...row, id }))
      : Object.entries(report.members).map(([id, row]) => ({
          ...row,
          id,
          label: formatMemberName(members.findMember(id)),
        }));
  return rows.sort((a, b) => b.spentPaise - a.spentPaise);
}

function formatQuantities({ quantities = {} }: ReportRow): string {
  return joinFacts(
    energyUnits.map((unit) => {
      const count = Number((quantities[unit] ?? 0).toFixed(2));
      return count > 0 && i18n.t(`components.bill.units.${unit}`, { count });
    }),
  );
}

function ReportCard({ row, maxSpentPaise }: { row: NamedRow; maxSpentPaise: number }) {
  const { t } = useTranslation();
  const costPerKmPaise = calculateCostPerKm(row);
  return (
    <Card>
      <Stack gap="sm" role="group" aria-label={joinFacts([row.label, row.plate])}>
        <ItemRow
          title={row.label}
          detail={joinFacts([row.plate, t('spending.orders', { count: row.orderCount })])}
        />
        <ShareBar value={row.spentPaise} maxValue={maxSpentPaise} />
        <FactRows
          facts={[
            { label: t('spending.spentPaise'), value: formatRupees(row.spentPaise) },
            { label: t('invoice.quantity'), value: formatQuantities(row) },
            {
              label: t('fleets.report.distance'),
              value: row.distanceKm > 0 ? formatDistance(row.distanceKm) : null,
            },
            {
              label: t('fleets.report.costPerKm'),
              value: costPerKmPaise === null ? null : formatRupees(costPerKmPaise),
              color: 'green',
            },
          ]}
        />
      </Stack>
    </Card>
  );
}

export function FleetReportScreen({ route }: ScreenProps<'FleetReport'>) {
  const { t } = useTranslation();
  const { fleetId } = route.params;
  const currentMonth = monthOf(useNow());
  const [month, setMonth] = useState(currentMonth);
  const [grouping, setGrouping] = useState<Grouping>('vehicles');
  const report = useReport(fleetId, month);
  const members = useMembers(fleetId);
  const rows = report.data ? listRows(report.data, grouping, members) : [];

  const header = (
    <Stack>
      <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
      <Segments
        label={t('fleets.report.title')}
        options={[
          { value: 'vehicles', label: t('spending.byVehicle') },
          { value: 'members', label: t('fleets.report.byDriver') },
        ]}
        value={grouping}
        onChange={setGrouping}
      />
    </Stack>
  );
  const emptyTitle = t('spending.none', { month: formatMonth(monthStart(month)) });
  return (
    <Page inset scroll={false} title={t('fleets.report.title')} stale={report.stale}>
      <CardList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReportCard row={item} maxSpentPaise={rows[0]?.spentPaise ?? 0} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView
            query={report}
            skeletons={3}
            empty={{ drawing: 'orders', title: emptyTitle, message: t('spending.empty') }}
          />
        }
        ListFooterComponent={
          <Text variant="note" color="quiet">
            {t('fleets.report.method')}
          </Text>
        }
      />
    </Page>
  );
}
