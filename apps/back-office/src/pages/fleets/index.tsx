import { formatRupees } from '@urjapath/domain/money';
import type { StaffFleet } from '@urjapath/domain/requests';
import { carOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/controls';
import { Page } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { PagedTable, type Column } from '../../components/table';
import { useSearchParam } from '../../hooks/search-param';
import { FleetDrawer, FleetStatusBadge } from './fleet-drawer';

const sortOrders = ['owedPaise', 'createdAt'] as const;

export default function FleetsPage() {
  const { t } = useTranslation();
  const [fleetId, selectId] = useSearchParam('id');
  const [sortParam, setSortParam] = useSearchParam('sort');
  const sortBy = sortOrders.find((order) => order === sortParam) ?? 'owedPaise';
  const columns: Column<StaffFleet>[] = [
    {
      header: t('fleets.fleet'),
      render: ({ billing }) => <ItemText title={billing.name} subtitle={billing.gstin} />,
    },
    {
      header: t('fleets.creditLimit'),
      isNumeric: true,
      isSecondary: true,
      render: ({ creditLimitPaise }) => formatRupees(creditLimitPaise),
    },
    {
      header: t('fleets.owed'),
      isNumeric: true,
      render: ({ owedPaise }) => formatRupees(owedPaise),
    },
    {
      header: t('fleets.overdue'),
      isNumeric: true,
      isSecondary: true,
      render: ({ overduePaise }) => formatRupees(overduePaise),
    },
    { header: t('common.status'), render: (fleet) => <FleetStatusBadge fleet={fleet} /> },
  ];
  return (
    <Page title={t('fleets.title')} subtitle={t('fleets.subtitle')}>
      <FilterChips
        label={t('fleets.sortBy')}
        options={sortOrders}
        value={sortBy}
        getLabel={(order) => t(`fleets.sortOrders.${order}`)}
        onChange={setSortParam}
      />
      <PagedTable
        request="staff.fleet.list"
        input={{ sortBy }}
        label={t('fleets.title')}
        emptyIcon={carOutline}
        emptyMessage={t('fleets.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {fleetId && <FleetDrawer fleetId={fleetId} onClose={() => selectId(null)} />}
    </Page>
  );
}
