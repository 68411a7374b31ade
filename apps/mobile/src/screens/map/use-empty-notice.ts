import type { Mode } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import type { Camera } from '@/adapters/map-view';
import type { EmptyStateProps } from '@/components/empty-state';
import { useMapFilter } from '@/hooks/use-map-filter';
import { NEIGHBOURHOOD_ZOOM } from '@/utils/map-viewport';
import type { MapStations } from './use-map-stations';

/** Why there is no station to show, and one way forward. Null while there are some, or may be. */
export function useEmptyNotice(
  mode: Mode,
  { inView, nearest, loading, stale, unreachable, retry }: MapStations,
  moveTo: (camera: Camera) => void,
): EmptyStateProps | null {
  const { t } = useTranslation();
  const { narrowed, clear } = useMapFilter(mode);
  if (inView.length > 0 || loading) return null;
  if (unreachable) {
    return {
      drawing: 'offline',
      title: t('components.needsConnection'),
      message: t('map.empty.connect'),
      action: { label: t('components.retry'), onPress: retry },
    };
  }
  const toNearest = nearest && {
    label: t('map.empty.showNearest'),
    onPress: () =>
      moveTo({ centre: { lat: nearest.pin.lat, lng: nearest.pin.lng }, zoom: NEIGHBOURHOOD_ZOOM }),
  };
  if (narrowed) {
    const action = toNearest ?? { label: t('map.filters.clear'), onPress: clear };
    return { drawing: 'search', message: t('map.empty.filtered'), action };
  }
  const message = t(stale ? 'map.empty.unsaved' : 'map.empty.none');
  return { drawing: stale ? 'offline' : 'map', message, action: toNearest ?? undefined };
}
