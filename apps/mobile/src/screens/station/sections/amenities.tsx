import { listAmenities, type Amenity, type Station } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/stack';
import { Section } from '@/components/station/section';
import { amenityIcons } from '@/components/station/words';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { formatLocalText } from '@/i18n';
import { useTheme } from '@/theme';
import type { SectionProps } from './props';

function AmenityPills({ amenities }: { amenities: Amenity[] }) {
  const { t } = useTranslation();
  return amenities.map((amenity) => (
    <StatusPill
      key={amenity}
      tone="grey"
      icon={amenityIcons[amenity]}
      label={t(`amenities.${amenity}`)}
    />
  ));
}

/** What only drivers have reported is marked as theirs. */
export function Amenities({ station }: { station: Station }) {
  const { t } = useTranslation();
  const stated = listAmenities({ ...station, taggedAmenities: [] });
  const tagged = listAmenities(station).filter((amenity) => !stated.includes(amenity));
  if (stated.length + tagged.length === 0) return null;
  return (
    <Row wrap>
      <AmenityPills amenities={stated} />
      {tagged.length > 0 && (
        <Row wrap style={{ width: '100%' }}>
          <Text variant="note" color="quiet">
            {t('tags.fromDrivers')}
          </Text>
          <AmenityPills amenities={tagged} />
        </Row>
      )}
    </Row>
  );
}

/** A compact screen lists amenities after the offers, so that a price shows without scrolling. */
export function CompactAmenities({ station }: SectionProps) {
  return useTheme().compact && <Amenities station={station} />;
}

export function Directions({ station: { directions } }: SectionProps) {
  const { t } = useTranslation();
  if (!directions) return null;
  return (
    <Section icon="trail-sign-outline" title={t('station.directions')}>
      <Text>{formatLocalText(directions)}</Text>
    </Section>
  );
}
