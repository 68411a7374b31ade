import type { Amenity } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';

const amenityIcons: Record<Amenity, IconName> = {
  restroom: 'man-outline',
  food: 'restaurant-outline',
  shop: 'bag-handle-outline',
  wifi: 'wifi-outline',
  hotel: 'bed-outline',
  air: 'speedometer-outline',
  puc: 'leaf-outline',
  car_wash: 'sparkles-outline',
  oil_change: 'construct-outline',
  atm: 'cash-outline',
};

export function Amenities({ amenities }: { amenities: Amenity[] }) {
  const { t } = useTranslation();
  if (amenities.length === 0) return null;
  return (
    <Row wrap>
      {amenities.map((amenity) => (
        <StatusPill
          key={amenity}
          tone="grey"
          icon={amenityIcons[amenity]}
          label={t(`amenities.${amenity}`)}
        />
      ))}
    </Row>
  );
}
