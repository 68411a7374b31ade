import type { FoundArea, StationEntry } from '@urjapath/domain/search';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/divider';
import { Text } from '@/components/text';
import { PlaceRows } from './place-rows';
import { StationRows } from './station-rows';
import type { Search } from './use-search';

interface Props {
  search: Search;
  maxAreaCount: number;
  maxStationCount?: number;
  onPickArea: (area: FoundArea) => void;
  onPickStation: (station: StationEntry) => void;
}

export function SearchResults({
  search,
  maxAreaCount,
  maxStationCount,
  onPickArea,
  onPickStation,
}: Props) {
  const { t } = useTranslation();
  const { areas, stations, stationsLead, state } = search;
  const areaRows = <PlaceRows areas={areas.slice(0, maxAreaCount)} onPick={onPickArea} />;
  const stationRows = (
    <StationRows
      search={{ ...search, stations: stations.slice(0, maxStationCount) }}
      onPick={onPickStation}
    />
  );
  const isEmpty = areas.length + stations.length === 0;
  return (
    <>
      {stationsLead ? stationRows : areaRows}
      {areas.length > 0 && stations.length > 0 && <Divider />}
      {stationsLead ? areaRows : stationRows}
      {isEmpty && (state === 'searching' || state === 'complete') && (
        <Text role="status">
          {t(state === 'searching' ? 'search.searching' : 'search.nothing')}
        </Text>
      )}
    </>
  );
}
