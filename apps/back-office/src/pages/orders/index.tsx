import { formatRupees } from '@urjapath/domain/money';
import { getRefundAmounts, type StaffOrder } from '@urjapath/domain/office';
import { receiptOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, OrderStatusBadge } from '../../components/badge';
import { SearchBox } from '../../components/controls';
import { DateRangeControl } from '../../components/date-range-control';
import { Page, Toolbar } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { PagedTable, type Column } from '../../components/table';
import { useDateRangeParam } from '../../hooks/date-range';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { formatDateTime, joinParts } from '../../i18n/format';
import { OrderDrawer } from './order-drawer';
import { ExportButton, StationFilter, StatusFilter } from './order-filters';

function RefundedAmount({ order }: { order: StaffOrder }) {
  const { t } = useTranslation();
  const { refundedPaise, owedPaise } = getRefundAmounts(order);
  return (
    <span className="inline-flex items-center gap-2">
      {owedPaise > 0 && (
        <Badge tone="red">{t('orders.owedAmount', { amount: formatRupees(owedPaise) })}</Badge>
      )}
      {formatRupees(refundedPaise)}
    </span>
  );
}

export default function OrdersPage() {
  const { t } = useTranslation();
  const { role, operator } = useStaff();
  const [purchaseId, selectId] = useSearchParam('id');
  // Not in the URL, which would keep drivers' phone numbers in the browser's history.
  const [search, setSearch] = useState('');
  const [stationId, setStationId] = useSearchParam('station');
  const [status, setStatus] = useSearchParam('status');
  const [range, setRange] = useDateRangeParam();
  const filter = {
    operatorId: operator?.id,
    search: search || undefined,
    stationId,
    status,
    range,
  };
  const isFiltered = Boolean(search || stationId || status || range);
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
      render: (order) => <RefundedAmount order={order} />,
    },
    { header: t('common.status'), render: (order) => <OrderStatusBadge status={order.status} /> },
  ];
  return (
    <Page
      title={t('orders.title')}
      subtitle={t('orders.subtitle')}
      actions={<ExportButton filter={filter} />}
    >
      <SearchBox
        label={role === 'admin' ? t('orders.searchAsAdmin') : t('orders.search')}
        onSearch={setSearch}
      />
      <Toolbar>
        <div className="grow">
          <DateRangeControl value={range} onChange={setRange} onClear={() => setRange(null)} />
        </div>
        <StationFilter value={stationId} onChange={setStationId} />
        <StatusFilter value={status} onChange={setStatus} />
      </Toolbar>
      <PagedTable
        request="staff.order.list"
        input={filter}
        label={t('orders.title')}
        emptyIcon={receiptOutline}
        emptyMessage={isFiltered ? t('orders.noMatch') : t('orders.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {purchaseId && <OrderDrawer purchaseId={purchaseId} onClose={() => selectId(null)} />}
    </Page>
  );
}
