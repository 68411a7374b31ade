import type { Station, StationKind } from '@urjapath/domain/stations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorRef } from '../hooks/staff';
import { joinParts } from '../i18n/format';
import { SearchBox } from './controls';
import { ItemText } from './lists';
import { PagedTable, type Column } from './table';

export function OperatorPicker({ onSelect }: { onSelect(operator: OperatorRef): void }) {
  const { t } = useTranslation();
  return (
    <PagedTable
      request="staff.operator.list"
      input={{}}
      label={t('common.operators')}
      emptyMessage={t('common.noOperators')}
      columns={[{ header: t('common.operator'), render: ({ name }) => name }]}
      onSelect={onSelect}
    />
  );
}

interface StationPickerProps {
  operatorId: string | undefined;
  kind?: StationKind;
  onSelect(station: Station): void;
}

export function StationPicker({ operatorId, kind, onSelect }: StationPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const column: Column<Station> = {
    header: t('common.station'),
    render: (station) => (
      <ItemText
        title={station.name}
        subtitle={joinParts(t(`terms.stationKinds.${station.kind}`), station.city)}
      />
    ),
  };
  return (
    <>
      <SearchBox label={t('stations.search')} onSearch={setSearch} />
      <PagedTable
        request="staff.station.list"
        input={{ operatorId, kind, search: search || undefined }}
        label={t('stations.title')}
        emptyMessage={t('stations.empty')}
        columns={[column]}
        onSelect={onSelect}
      />
    </>
  );
}
