import type { Amenity } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { useTheme } from '@/theme';
import type { SectionProps } from './props';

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

/** A compact screen lists amenities after the offers, so that a price shows without scrolling. */
export function CompactAmenities({ station }: SectionProps) {
  return useTheme().compact && <Amenities amenities={station.amenities} />;
}
