import { useNavigation } from '@react-navigation/native';
import { getRepeatStart, type Booking } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { useNow } from '@/hooks/use-now';
import { useVehicles } from '@/hooks/use-vehicles';

/** Repeats every choice of a past booking, so that only Pay is left to tap. */
export function BookAgainButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const vehicles = useVehicles();
  const { stationId, type, slotMinutes } = booking;
  const parking = booking.parkingPaise !== null;
  const wasImmediate = booking.slotStart <= booking.createdAt;

  function bookAgain() {
    vehicles.choose(booking.vehicleId);
    if (wasImmediate && type === 'fuel') {
      const { fuel, prepaidPaise: amountPaise } = booking;
      navigation.navigate('FillNow', { stationId, fuel, amountPaise });
    } else if (wasImmediate && type === 'swap') {
      const order = { stationId, wanted: { type }, slotMinutes, parking };
      navigation.navigate('ConfirmBooking', { ...order, slotStart: 'now' });
    } else {
      navigation.navigate('BookAgain', {
        stationId,
        type,
        startAt: getRepeatStart(booking, now),
        minutes: slotMinutes,
        parking,
        ...(type === 'charge' && { connectorId: booking.connector.id }),
        ...(type === 'fuel' && { fuel: booking.fuel }),
        ...('prepaidPaise' in booking && { amountPaise: booking.prepaidPaise }),
      });
    }
  }

  return <Button grow label={t('booking.actions.again')} onPress={bookAgain} />;
}
