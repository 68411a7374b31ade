import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';

/** Opens the picker with every choice as it was, but for the time. */
export function BookAgainButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stationId, type, vehicleId } = booking;
  const again = () =>
    navigation.navigate('SlotPicker', {
      stationId,
      type,
      vehicleId,
      minutes: booking.slotMinutes,
      parking: booking.parkingPaise !== null,
      ...(type === 'charge' && { connectorId: booking.connector.id }),
      ...(type === 'fuel' && { fuel: booking.fuel }),
      ...('prepaidPaise' in booking && { amountPaise: booking.prepaidPaise }),
    });
  return <Button grow label={t('booking.actions.again')} onPress={again} />;
}
