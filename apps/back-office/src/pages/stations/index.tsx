import { staffedStationKinds, type StationHealth } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { stationKinds, type StationKind } from '@urjapath/domain/stations';
import type { Tone } from '@urjapath/tokens';
import { cloudUploadOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { LinkButton } from '../../components/button';
import { FilterChips, SearchBox } from '../../components/controls';
import { Page, Toolbar } from '../../components/layout';
import { ItemText } from '../../components/lists';
import { PagedTable, type Column, type RowOf } from '../../components/table';
import { CreateButton } from '../../forms/action';
import { SelectField } from '../../forms/choice-fields';
import { OperatorField } from '../../forms/picker-field';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { joinParts } from '../../i18n/format';
import { SlotCapacityField } from './capacity-section';
import { LocationFields } from './location-fields';
import { StationDrawer } from './station-drawer';

const HEALTH_TONES: Record<StationHealth, Tone> = {
  listed: 'grey',
  down: 'red',
  partly_down: 'amber',
  not_bookable: 'amber',
  stale: 'amber',
  out_of_fuel: 'red',
  current: 'green',
};

function CapacityField() {
  const kind: StationKind | undefined = useWatch({ name: 'kind' });
  return kind !== 'hub' && <SlotCapacityField name="slotCapacity" />;
}

function AddStationButton({ onCreated }: { onCreated(stationId: string): void }) {
  const { t } = useTranslation();
  const { operator } = useStaff();
  return (
    <CreateButton
      request="staff.station.create"
      title={t('stations.add')}
      description={t('stations.addDescription')}
      defaultValues={{ operatorId: operator?.id, slotCapacity: officePolicy.defaultSlotCapacity }}
      onSuccess={({ id }) => onCreated(id)}
    >
      <OperatorField name="operatorId" />
      <SelectField
        name="kind"
        label={t('common.kind')}
        options={staffedStationKinds}
        getLabel={(kind) => t(`terms.stationKinds.${kind}`)}
      />
      <LocationFields name="location" />
      <CapacityField />
    </CreateButton>
  );
}

export default function StationsPage() {
  const { t } = useTranslation();
  const { role, operator } = useStaff();
  const [stationId, selectId] = useSearchParam('id');
  const [search, setSearch] = useSearchParam('search');
  const [kind, setKind] = useState<StationKind>();
  const [isListed, setIsListed] = useState(false);
  const columns: Column<RowOf<'staff.station.list'>>[] = [
    {
      header: t('common.station'),
      render: ({ name, address, city }) => (
        <ItemText title={name} subtitle={joinParts(address, city)} />
      ),
    },
    {
      header: t('common.kind'),
      isSecondary: true,
      render: (station) => t(`terms.stationKinds.${station.kind}`),
    },
    { header: t('common.operator'), isSecondary: true, render: (station) => station.operatorName },
    {
      header: t('common.status'),
      render: ({ health }) => (
        <Badge tone={HEALTH_TONES[health]}>{t(`stations.health.${health}`)}</Badge>
      ),
    },
  ];
  return (
    <Page
      title={t('stations.title')}
      subtitle={t('stations.subtitle')}
      actions={
        <>
          {role === 'admin' && (
            <LinkButton icon={cloudUploadOutline} to="/stations/import">
              {t('stationImport.title')}
            </LinkButton>
          )}
          <AddStationButton onCreated={selectId} />
        </>
      }
    >
      <Toolbar>
        <SearchBox label={t('stations.search')} defaultValue={search} onSearch={setSearch} />
        <FilterChips
          label={t('common.kind')}
          options={[undefined, ...stationKinds]}
          value={kind}
          getLabel={(option) => (option ? t(`terms.stationKinds.${option}`) : t('common.all'))}
          onChange={setKind}
        />
        {role === 'admin' && (
          <div className="md:border-l md:pl-2">
            <FilterChips
              label={t('stations.source')}
              options={[false, true]}
              value={isListed}
              getLabel={(option) => t(option ? 'stations.health.listed' : 'stations.partners')}
              onChange={setIsListed}
            />
          </div>
        )}
      </Toolbar>
      <PagedTable
        request="staff.station.list"
        input={{ operatorId: operator?.id, kind, search, isListed }}
        label={t('stations.title')}
        emptyMessage={t('stations.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {stationId && <StationDrawer stationId={stationId} onClose={() => selectId(null)} />}
    </Page>
  );
}
