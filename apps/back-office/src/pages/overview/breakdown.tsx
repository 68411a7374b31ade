import { formatRupees } from '@urjapath/domain/money';
import { compareWorstFirst, countFailures, type TotalsRow } from '@urjapath/domain/office';
import type { DateRange } from '@urjapath/domain/periods';
import { locationOutline, receiptOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { LinkButton } from '../../components/button';
import { FilterChips } from '../../components/controls';
import { MetricTile, Toolbar } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { Drawer } from '../../components/modal';
import { EmptyState, QueryState } from '../../components/query-state';
import { ShowMoreFooter, Table, type Column } from '../../components/table';
import { useRequestQuery } from '../../hooks/requests';
import { useStaff } from '../../hooks/staff';
import { formatDateRange, formatDuration, formatNumber, formatPercent } from '../../i18n/format';
import { getStationLink, getStationOrdersLink } from '../links';
import { formatSold, NO_VALUE } from './metrics';

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 50;

const COMPARATORS = {
  downtime: compareWorstFirst,
  failures: (a, b) => countFailures(b) - countFailures(a),
  utilisation: (a, b) => (a.utilisationPercent ?? 101) - (b.utilisationPercent ?? 101),
  revenue: (a, b) => b.revenuePaise - a.revenuePaise,
} satisfies Record<string, typeof compareWorstFirst>;
type SortKey = keyof typeof COMPARATORS;

function UtilisationBar({ percent }: { percent: number | null }) {
  if (percent === null) return NO_VALUE;
  return (
    <span className="inline-flex items-center gap-2">
      <span aria-hidden className="h-1.5 w-14 overflow-hidden rounded-full bg-hairline">
        <span className="block h-full bg-brand" style={{ width: `${percent}%` }} />
      </span>
      <span className="min-w-10">{formatPercent(percent)}</span>
    </span>
  );
}

interface TotalsTableProps {
  label: string;
  rows: TotalsRow[];
  onSelect?(row: TotalsRow): void;
}

function TotalsTable({ label, rows, onSelect }: TotalsTableProps) {
  const { t } = useTranslation();
  const salesColumns: Column<TotalsRow>[] = [
    { header: label, render: (row) => <ItemText title={row.name} subtitle={formatSold(row)} /> },
    {
      header: t('overview.metrics.revenue'),
      isNumeric: true,
      render: (row) => formatRupees(row.revenuePaise),
    },
    {
      header: t('overview.failures'),
      isNumeric: true,
      isSecondary: true,
      render: (row) => formatNumber(countFailures(row)),
    },
  ];
  const chargerColumns: Column<TotalsRow>[] = [
    {
      header: t('overview.utilisation'),
      isNumeric: true,
      isSecondary: true,
      render: (row) => <UtilisationBar percent={row.utilisationPercent} />,
    },
    {
      header: t('overview.downtime'),
      isNumeric: true,
      render: ({ downtimeMs }) =>
        downtimeMs > 0 ? <Badge tone="red">{formatDuration(downtimeMs)}</Badge> : NO_VALUE,
    },
  ];
  const hasChargers = rows.some((row) => row.utilisationPercent !== null || row.downtimeMs > 0);
  const columns = hasChargers ? [...salesColumns, ...chargerColumns] : salesColumns;
  return <Table label={label} columns={columns} rows={rows} onSelect={onSelect} />;
}

interface StationTotalsDrawerProps {
  station: TotalsRow;
  range: DateRange;
  onClose(): void;
}

function StationTotalsDrawer({ station, range, onClose }: StationTotalsDrawerProps) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.totals.chargers', { stationId: station.id, range });
  return (
    <Drawer title={station.name} onClose={onClose}>
      <Toolbar>
        <p className="grow text-quiet">{formatDateRange(range)}</p>
        <LinkButton icon={locationOutline} to={getStationLink(station.id)}>
          {t('stations.open')}
        </LinkButton>
        <LinkButton icon={receiptOutline} to={getStationOrdersLink(station.id, range)}>
          {t('orders.title')}
        </LinkButton>
      </Toolbar>
      <div className="grid grid-cols-2 gap-3">
        <MetricTile
          label={t('overview.metrics.revenue')}
          value={formatRupees(station.revenuePaise)}
          note={formatSold(station)}
        />
        <MetricTile
          label={t('overview.metrics.orders')}
          value={formatNumber(station.orderCount)}
          note={t('overview.failedOrders', { count: countFailures(station) })}
        />
      </div>
      <QueryState query={query}>
        {(chargers) =>
          chargers.length > 0 && (
            <div className="card overflow-hidden">
              <TotalsTable label={t('overview.charger')} rows={chargers} />
            </div>
          )
        }
      </QueryState>
    </Drawer>
  );
}

export function StationBreakdown({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const operatorId = useStaff().operator?.id;
  const [sortKey, setSortKey] = useState<SortKey>('downtime');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [selected, setSelected] = useState<TotalsRow | null>(null);
  const query = useRequestQuery('staff.totals.stations', { operatorId, range });
  const hasChargers = query.data?.some((row) => row.utilisationPercent !== null);
  const sortKeys = (Object.keys(COMPARATORS) as SortKey[]).filter(
    (key) => hasChargers || key !== 'utilisation',
  );
  return (
    <section aria-label={t('overview.byStation')} className="card overflow-hidden">
      <div className="flex flex-wrap items-center justify-between gap-3 px-5 py-4">
        <h2 className="text-base font-bold text-heading">{t('overview.byStation')}</h2>
        <FilterChips
          label={t('overview.sortBy')}
          options={sortKeys}
          value={sortKey}
          getLabel={(key) => t(`overview.sortKeys.${key}`)}
          onChange={setSortKey}
        />
      </div>
      <QueryState query={query}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState message={t('overview.noData')} />
          ) : (
            <>
              <TotalsTable
                label={t('common.station')}
                rows={rows.toSorted(COMPARATORS[sortKey]).slice(0, rowCount)}
                onSelect={setSelected}
              />
              <ShowMoreFooter
                shownCount={rowCount}
                totalCount={rows.length}
                onClick={() => setRowCount(rowCount + ROW_COUNT_STEP)}
              />
            </>
          )
        }
      </QueryState>
      {selected && (
        <StationTotalsDrawer station={selected} range={range} onClose={() => setSelected(null)} />
      )}
    </section>
  );
}
