import { useMutation } from '@tanstack/react-query';
import { writeCsv, type CsvCell } from '@urjapath/domain/csv';
import { ORDER_CSV_HEADER } from '@urjapath/domain/office';
import type { Cursor, InputOf } from '@urjapath/domain/requests';
import { chevronDownOutline, downloadOutline, locationOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { Modal } from '../../components/modal';
import { Notice } from '../../components/notice';
import { StationPicker } from '../../components/pickers';
import { useRequestQuery } from '../../hooks/requests';
import { useStaff } from '../../hooks/staff';
import { formatError } from '../../i18n/format';
import { sendRequest } from '../../services/api';
import { downloadFile } from '../../services/download';

type OrderFilter = InputOf<'staff.order.export'>;

interface FilterProps {
  value: string | undefined;
  onChange(value: string | null): void;
}

export function StationFilter({ value: stationId, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const [isOpen, setIsOpen] = useState(false);
  const query = useRequestQuery(
    'staff.station.get',
    { stationId: stationId ?? '' },
    { enabled: Boolean(stationId) },
  );
  const stationName = query.data?.station.name ?? t('orders.oneStation');

  function handleSelect(selectedId: string | null): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <Button
        icon={locationOutline}
        aria-haspopup="dialog"
        className="max-w-full"
        onClick={() => setIsOpen(true)}
      >
        <span className="truncate">{stationId ? stationName : t('common.allStations')}</span>
        <Icon icon={chevronDownOutline} className="text-quiet" />
      </Button>
      {isOpen && (
        <Modal title={t('common.station')} onClose={() => setIsOpen(false)}>
          <Button className="w-full" onClick={() => handleSelect(null)}>
            {t('common.allStations')}
          </Button>
          <StationPicker operatorId={operator?.id} onSelect={({ id }) => handleSelect(id)} />
        </Modal>
      )}
    </>
  );
}

export function StatusFilter({ value, onChange }: FilterProps) {
  const { t } = useTranslation();
  const labels = t('terms.orderStatuses', { returnObjects: true });
  return (
    <select
      aria-label={t('common.status')}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value)}
      className="input w-auto font-semibold"
    >
      <option value="">{t('orders.anyStatus')}</option>
      {Object.entries(labels).map(([status, label]) => (
        <option key={status} value={status}>
          {label}
        </option>
      ))}
    </select>
  );
}

async function exportOrders(filter: OrderFilter): Promise<void> {
  const rows: CsvCell[][] = [ORDER_CSV_HEADER];
  let after: Cursor | undefined;
  do {
    const page = await sendRequest('staff.order.export', { ...filter, after });
    rows.push(...page.items);
    after = page.next ?? undefined;
  } while (after);
  const suffix = filter.range ? `-${filter.range.from}-to-${filter.range.to}` : '';
  downloadFile(`orders${suffix}.csv`, writeCsv(rows), 'text/csv');
}

export function ExportButton({ filter }: { filter: OrderFilter }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: exportOrders });
  return (
    <>
      {error && <Notice tone="red">{formatError(error)}</Notice>}
      <Button icon={downloadOutline} disabled={isPending} onClick={() => mutate(filter)}>
        {isPending ? t('common.working') : t('orders.export')}
      </Button>
    </>
  );
}
