import { useNavigation } from '@react-navigation/native';
import { bookingFor, type TripStop } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { Row } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';
import { useStopConnector } from './use-trips';

export function StopActions({ stop, vehicleId }: { stop: TripStop; vehicleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const connector = useStopConnector();
  const { station } = stop;

  async function book() {
    const found = await connector.run(station);
    if ('error' in found) return;
    navigation.navigate('SlotPicker', {
      ...bookingFor(stop),
      vehicleId,
      connectorId: found.result,
    });
  }

  return (
    <>
      {connector.error && <Note tone="red" message={describeFailure(connector.error)} />}
      <Row wrap>
        <NavigateButton small grow kind="outline" to={station} />
        {station.bookable && (
          <Button
            small
            grow
            label={t('trips.stop.book')}
            busy={connector.busy}
            disabled={!online}
            onPress={book}
          />
        )}
      </Row>
      {station.bookable && !online && (
        <IconLine icon="cloud-offline-outline" text={t('components.needsConnection')} />
      )}
    </>
  );
}
