import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import { istDate } from '@urjapath/domain/time';
import { bookingFor, type TripStop } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { IconLine } from '@/components/icon-line';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Row } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { useBookStop } from '@/components/trips/use-book-stop';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { useOnline } from '@/hooks/use-online';
import { describeFailure, formatDateTime, formatTime, sentence } from '@/i18n';
import { ChangePlanButton } from './change-plan-button';
import { finishStop } from './use-trips';

export interface StopProps {
  trip: CurrentTrip;
  stop: TripStop;
  index: number;
}

function BookingRow({ trip, stop, booking }: Omit<StopProps, 'index'> & { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, slotStart, trouble, type, networkHold } = booking;
  const isArrivalDay = istDate(slotStart) === istDate(stop.arriveAt);
  const when = isArrivalDay ? formatTime(slotStart) : formatDateTime(slotStart, trip.now);
  const hold = type === 'charge' ? t(`trips.holds.${networkHold}`) : undefined;
  return (
    <MenuRow
      icon={trouble ? 'warning-outline' : 'checkmark-circle-outline'}
      tone={trouble ? 'red' : 'green'}
      title={t('trips.stop.booked', { when })}
      detail={trouble ? t(`booking.troubles.${trouble}`) : hold}
      onPress={() => navigation.navigate('Booking', { purchaseId: id })}
    />
  );
}

export function StopActions({ trip, stop, index }: StopProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const bookStop = useBookStop(trip.plan);
  const { station } = stop;
  const booking = trip.bookings[index];
  const needsBooking = station.bookable && !booking && !trip.failedStationIds.includes(station.id);
  const opensAt = bookingFor(stop).startAt - bookingPolicy.horizon;
  const canBook = needsBooking && opensAt <= trip.now;

  return (
    <>
      {booking && <BookingRow trip={trip} stop={stop} booking={booking} />}
      {needsBooking && !canBook && (
        <IconLine icon="calendar-outline" text={sentence('booking.trip.opens', { opensAt })} />
      )}
      {bookStop.error && <Note tone="red" message={describeFailure(bookStop.error)} />}
      <Row wrap>
        <NavigateButton small grow kind="outline" to={station} />
        {canBook && (
          <Button
            small
            grow
            label={t('trips.stop.book')}
            busy={bookStop.busy}
            disabled={!online}
            onPress={() => bookStop.run(stop)}
          />
        )}
      </Row>
      <Row wrap>
        <ChangePlanButton
          grow
          kind="link"
          label={t('trips.stop.avoid')}
          trip={trip}
          change={{ avoidedStationIds: [station.id] }}
        />
        {trip.progress && index === trip.stopIndex && (
          <Button small grow kind="link" label={t('trips.stop.finish')} onPress={finishStop} />
        )}
      </Row>
      {canBook && !online && (
        <IconLine icon="cloud-offline-outline" text={t('components.needsConnection')} />
      )}
    </>
  );
}
