import { useTranslation } from 'react-i18next';
import type { Camera } from '@/adapters/map-view';
import { RoundControl } from '@/components/round-control';
import { useToast } from '@/components/toast';
import { useLocation } from '@/hooks/use-location';
import { NEIGHBOURHOOD_ZOOM } from '@/hooks/use-map-camera';

export function LocateControl({ onMove }: { onMove: (camera: Camera) => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { locate, locating } = useLocation();

  async function findDriver() {
    const centre = await locate();
    if (centre) onMove({ centre, zoom: NEIGHBOURHOOD_ZOOM });
    else toast({ tone: 'amber', message: t('map.notLocated') });
  }

  return (
    <RoundControl
      solid
      icon={locating ? 'ellipsis-horizontal' : 'locate'}
      label={t('map.locate')}
      onPress={findDriver}
    />
  );
}
