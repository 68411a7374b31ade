import { distanceKm } from '@urjapath/domain/geo';
import { fullAddress } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/icon-line';
import { Row, Stack } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { ReliabilityBadge } from '@/components/station/reliability-badge';
import { StationStatus } from '@/components/station/station-status';
import { Text } from '@/components/text';
import { useLocation } from '@/hooks/use-location';
import { formatDistance, joinFacts } from '@/i18n';
import { canBook } from '@/screens/station/booking-actions';
import { useTheme } from '@/theme';
import { Amenities } from './amenities';
import { openWords } from './hours';
import type { SectionProps } from './props';

export function Summary(props: SectionProps) {
  const { station, pin, narrowed, selected, now } = props;
  const { t } = useTranslation();
  const { compact } = useTheme();
  const { position } = useLocation();
  const footerIsFull = selected !== null || canBook(props, 'swap') || canBook(props, 'fuel');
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
      <Row wrap>
        <Stack grow style={{ minWidth: '50%' }}>
          <IconLine icon="location-outline" text={fullAddress(station) || t('station.noAddress')} />
        </Stack>
        {footerIsFull && <NavigateButton kind="link" to={station} />}
      </Row>
      {!compact && <Amenities station={station} />}
    </Stack>
  );
}
