import { distanceKm } from '@urjapath/domain/geo';
import type { StationEntry } from '@urjapath/domain/search';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useLocation } from '@/hooks/use-location';
import { formatDistance } from '@/i18n';
import { kindIcons } from '@/screens/station/words';
import type { StationSearch } from './use-station-search';

interface Props {
  search: StationSearch;
  onPick: (station: StationEntry) => void;
}

function detailOf({ name, operatorName, address }: StationEntry): string {
  return [operatorName, address].filter((part) => !name.includes(part)).join(' · ');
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
          detail={detailOf(station)}
          trailing={
            position && (
              <Stack>
                <Text variant="note" color="quiet">
                  {formatDistance(distanceKm(position, station))}
                </Text>
              </Stack>
            )
          }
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
