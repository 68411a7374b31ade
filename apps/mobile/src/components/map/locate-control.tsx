import type { Position } from '@urjapath/domain/geo';
import { useTranslation } from 'react-i18next';
import { RoundControl } from '@/components/round-control';
import { useLocation } from '@/hooks/use-location';
import { useToast } from '@/hooks/use-toast';
import { NEIGHBOURHOOD_ZOOM } from '@/utils/map-viewport';

interface Props {
  onMove: (camera: { centre: Position; zoom: number }) => void;
}

export function LocateControl({ onMove }: Props) {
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
