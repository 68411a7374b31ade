import { formatRupees } from '@urjapath/domain/money';
import { bicycleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { Page } from '../components/layout';
import { ItemText } from '../components/lists';
import { PagedTable, type Column, type RowOf } from '../components/table';
import { ActionButton } from '../forms/action';
import { useStaff } from '../hooks/staff';
import { formatDateTime } from '../i18n/format';
import { getOrderLink } from './links';

export default function RideDebtsPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const columns: Column<RowOf<'staff.ride.listDebts'>>[] = [
    {
      header: t('rideDebts.ride'),
      render: ({ id, reference }) => (
        <Link className="link" to={getOrderLink(id)}>
          {reference}
        </Link>
      ),
    },
    {
      header: t('rideDebts.hub'),
      isSecondary: true,
      render: (debt) => <ItemText title={debt.hubName} subtitle={formatDateTime(debt.createdAt)} />,
    },
    {
      header: t('rideDebts.owed'),
      isNumeric: true,
      render: (debt) => formatRupees(debt.amountPaise),
    },
    {
      header: t('rideDebts.action'),
      isAction: true,
      isNumeric: true,
      render: ({ id, reference, amountPaise }) => (
        <ActionButton
          key={id}
          request="staff.ride.waiveDebt"
          label={t('rideDebts.waive')}
          submitLabel={t('rideDebts.waive')}
          title={t('rideDebts.waiveTitle', { amount: formatRupees(amountPaise), reference })}
          description={t('rideDebts.waiveDescription')}
          successMessage={t('rideDebts.waived')}
          defaultValues={{ purchaseId: id }}
        />
      ),
    },
  ];
  return (
    <Page title={t('rideDebts.title')} subtitle={t('rideDebts.subtitle')}>
      <PagedTable
        request="staff.ride.listDebts"
        input={{ operatorId: operator?.id }}
        label={t('rideDebts.title')}
        emptyIcon={bicycleOutline}
        emptyMessage={t('rideDebts.empty')}
        columns={columns}
      />
    </Page>
  );
}
