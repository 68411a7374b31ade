import { useNavigation } from '@react-navigation/native';
import { cancelsFree } from '@urjapath/domain/bookings';
import { findPressingMisfit, listMisfitBookings } from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { LateSheet } from './late-sheet';

/** What the trip's bookings need: moving to fit the arrivals, or cancelling. */
export function BookingNotes({ trip }: { trip: CurrentTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMoving, setMoving] = useState(false);
  const { plan, progress, bookings, bookingsAhead, unusedBookings, now } = trip;
  // From a failed stop on, its replacement decides the times.
  const misfits = listMisfitBookings(plan, progress, bookings, now).filter(
    ({ stopIndex }) => trip.failedIndex < 0 || stopIndex < trip.failedIndex,
  );
  const misfit = findPressingMisfit(misfits, trip.stopIndex);
  const canMove = progress && bookingsAhead.some(({ state }) => state === 'confirmed');
  const openSheet = () => setMoving(true);

  return (
    <>
      {misfit && (
        <Note
          tone={misfit.isLate ? 'amber' : 'blue'}
          icon="time-outline"
          message={t(misfit.isLate ? 'trips.late.warning' : 'trips.late.early', {
            name: misfit.booking.place.name,
          })}
        >
          <Button
            small
            label={t(misfit.isLate ? 'trips.late.title' : 'trips.late.move')}
            onPress={openSheet}
          />
        </Note>
      )}
      {!misfit && canMove && (
        <Button
          small
          kind="outline"
          icon="time-outline"
          label={t('trips.late.title')}
          onPress={openSheet}
        />
      )}
      {unusedBookings.map((booking) => (
        <Note
          key={booking.id}
          tone="amber"
          message={t('trips.late.unused', { name: booking.place.name })}
        >
          <Button
            small
            kind="outline"
            label={t(
              cancelsFree(booking, now) ? 'booking.cancel.freeAction' : 'trips.stop.openBooking',
            )}
            onPress={() => navigation.navigate('Booking', { purchaseId: booking.id })}
          />
        </Note>
      ))}
      {isMoving && <LateSheet trip={trip} isMisfit={!!misfit} onClose={() => setMoving(false)} />}
    </>
  );
}
