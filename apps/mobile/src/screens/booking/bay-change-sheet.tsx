import { useNavigation } from '@react-navigation/native';
import { hasSameTariffs, type Booking } from '@urjapath/domain/bookings';
import type { ChargerOffer } from '@urjapath/domain/charging';
import { priceSummary } from '@urjapath/domain/tariffs';
import type { Instant } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { serviceItem } from '@/components/booking/words';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { QueryView } from '@/components/query-view';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { useRequest } from '@/hooks/use-request';
import { describeFailure, sentence } from '@/i18n';

/** The price of a kWh at a bay that does not keep the booking's own. */
function getOtherPrice(booking: Booking<'charge'>, offer: ChargerOffer, now: Instant) {
  const { connector, tariff } = offer;
  if (!tariff || hasSameTariffs(booking.connector, connector)) return undefined;
  const plan = { startAt: now, powerKw: connector.powerKw };
  return priceSummary(tariff, plan, booking.place.timeZone).perKwhPaise;
}

interface Props {
  booking: Booking<'charge'>;
  connectorId: string;
  onChanged: () => void;
  onClose: () => void;
}

/** Offers to move a booking to the bay that its driver has scanned. */
export function BayChangeSheet({ booking, connectorId, onChanged, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const charger = { stationId: booking.stationId, connectorId };
  const match = useRequest('charge.offer', charger);
  const change = useAction('booking.changeBay');
  const offer = match.data?.offers[0];
  const perKwhPaise = offer && getOtherPrice(booking, offer, now);

  async function changeBay() {
    const input = { purchaseId: booking.id, connectorId, shownPerKwhPaise: perKwhPaise };
    if ('result' in (await change.run(input))) onChanged();
  }

  function paySeparately() {
    onClose();
    navigation.navigate('ChargeAmount', charger);
  }

  return (
    <ConfirmSheet
      open
      title={t('booking.bay.title')}
      message={t('booking.bay.message', { gun: booking.connector.label })}
      onClose={onClose}
      error={change.error && describeFailure(change.error)}
      confirm={{
        label: t('booking.bay.confirm'),
        busy: change.busy,
        disabled: !offer,
        onPress: changeBay,
      }}
    >
      <QueryView query={{ ...match, data: offer }} skeletons={1}>
        {({ connector }) => (
          <Card>
            <ItemRow {...serviceItem({ ...booking, connector })} />
          </Card>
        )}
      </QueryView>
      {perKwhPaise !== undefined && (
        <Note tone="amber" message={sentence('booking.bay.otherPrice', { perKwhPaise })} />
      )}
      {offer?.bookingId === null && (
        <Button kind="link" label={t('booking.bay.paySeparately')} onPress={paySeparately} />
      )}
    </ConfirmSheet>
  );
}
