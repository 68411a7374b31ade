import { distanceKm, type Position } from '@urjapath/domain/geo';
import type { StationEntry } from '@urjapath/domain/search';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Stack } from '@/components/stack';
import { kindIcons } from '@/components/station/words';
import { useLocation } from '@/hooks/use-location';
import { formatDistance } from '@/i18n';
import type { Search } from './use-search';

interface Props {
  search: Search;
  onPick: (station: StationEntry) => void;
}

function detailOf(station: StationEntry, from: Position | null): string {
  const distance = from ? [formatDistance(distanceKm(from, station))] : [];
  const beyondName = [station.operatorName, station.address].filter(
    (part) => !station.name.includes(part),
  );
  return [...distance, ...beyondName].join(' · ');
}

export function StationRows({ search: { stations, state, retry }, onPick }: Props) {
  const { t } = useTranslation();
  const { position } = useLocation();
  if (stations.length === 0 && (state === 'complete' || state === 'searching')) return null;
  return (
    <Stack gap="sm" role="group" aria-label={t('search.stations')}>
      {stations.map((station) => (
        <MenuRow
          key={station.id}
          icon={kindIcons[station.kind]}
          tone={station.listed ? 'grey' : 'green'}
          title={station.name}
          detail={detailOf(station, position)}
          onPress={() => onPick(station)}
        />
      ))}
      {state === 'offline' && (
        <Note tone="amber" icon="cloud-offline-outline" message={t('search.offline')} />
      )}
      {state === 'failed' && (
        <Note tone="amber" message={t('search.failed')}>
          <Button small kind="outline" label={t('search.retry')} onPress={retry} />
        </Note>
      )}
    </Stack>
  );
}
