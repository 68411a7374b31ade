import { formatRupees } from '@urjapath/domain/money';
import type { StaffOrder } from '@urjapath/domain/office';
import { receiptOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusBadge } from '../../components/badge';
import { SearchBox } from '../../components/controls';
import { Page } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { PagedTable, type Column } from '../../components/table';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { formatDateTime, joinParts } from '../../i18n/format';
import { OrderDrawer } from './order-drawer';

export default function OrdersPage() {
  const { t } = useTranslation();
  const { role, operator } = useStaff();
  const [purchaseId, selectId] = useSearchParam('id');
  // Not in the URL, which would keep drivers' phone numbers in the browser's history.
  const [search, setSearch] = useState('');
  const columns: Column<StaffOrder>[] = [
    {
      header: t('orders.order'),
      render: (order) => (
        <ItemText
          title={order.reference}
          subtitle={joinParts(t(`terms.orderKinds.${order.kind}`), order.title)}
        />
      ),
    },
    {
      header: t('orders.created'),
      isSecondary: true,
      render: (order) => formatDateTime(order.createdAt),
    },
    {
      header: t('orders.paid'),
      isNumeric: true,
      isSecondary: true,
      render: (order) => formatRupees(order.paidPaise),
    },
    {
      header: t('orders.refunded'),
      isNumeric: true,
      isSecondary: true,
      render: (order) => formatRupees(order.refundedPaise),
    },
    { header: t('common.status'), render: (order) => <OrderStatusBadge status={order.status} /> },
  ];
  return (
    <Page title={t('orders.title')} subtitle={t('orders.subtitle')}>
      <SearchBox
        label={role === 'admin' ? t('orders.searchAsAdmin') : t('orders.search')}
        onSearch={setSearch}
      />
      <PagedTable
        request="staff.order.list"
        input={{ operatorId: operator?.id, search: search || undefined }}
        label={t('orders.title')}
        emptyIcon={receiptOutline}
        emptyMessage={search ? t('orders.noMatch') : t('orders.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {purchaseId && <OrderDrawer purchaseId={purchaseId} onClose={() => selectId(null)} />}
    </Page>
  );
}
