import { distanceKm } from '@urjapath/domain/geo';
import { fullAddress, type Amenity } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/chips';
import type { IconName } from '@/components/icon';
import { IconLine } from '@/components/icon-line';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useLocation } from '@/hooks/use-location';
import { formatDistance } from '@/i18n';
import { useTheme } from '@/theme';
import { NavigateButton } from '../navigate-button';
import { ReliabilityBadge } from '../reliability-badge';
import { StationStatus } from '../station-status';
import { joinFacts } from '../words';
import { openWords } from './hours';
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

export function Summary(props: SectionProps) {
  const { station, pin, narrowed, selected, now } = props;
  const { t } = useTranslation();
  const { compact } = useTheme();
  const { position } = useLocation();
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Text role="heading" variant={compact ? 'section' : 'title'}>
          {station.name}
        </Text>
        <Text color="quiet">
          {joinFacts([
            station.operatorName,
            position && formatDistance(distanceKm(position, station)),
            openWords(station, now),
          ])}
        </Text>
      </Stack>
      <Row wrap spread>
        <StationStatus match={props} now={now} />
        {!pin.listed && selected && <ReliabilityBadge score={station.reliabilityScore} />}
      </Row>
      {narrowed && (
        <Text variant="note" color="quiet">
          {t('station.narrowed')}
        </Text>
      )}
      <Row>
        <Stack grow>
          <IconLine icon="location-outline" text={fullAddress(station) || t('station.noAddress')} />
        </Stack>
        {selected && <NavigateButton kind="link" to={station} />}
      </Row>
      {station.amenities.length > 0 && (
        <ChipRow wrap>
          {station.amenities.map((amenity) => (
            <Chip key={amenity} icon={amenityIcons[amenity]} label={t(`amenities.${amenity}`)} />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
