import { useNavigation } from '@react-navigation/native';
import { cancelsFree } from '@urjapath/domain/bookings';
import { findUrgentConflict, listBookingConflicts } from '@urjapath/domain/trips';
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
  const conflicts = listBookingConflicts(plan, progress, bookings, now).filter(
    ({ stopIndex }) => trip.failedIndex < 0 || stopIndex < trip.failedIndex,
  );
  const conflict = findUrgentConflict(conflicts, trip.stopIndex);
  const canMove = progress && bookingsAhead.some(({ state }) => state === 'confirmed');
  const openSheet = () => setMoving(true);

  return (
    <>
      {conflict && (
        <Note
          tone={conflict.isLate ? 'amber' : 'blue'}
          icon="time-outline"
          message={t(conflict.isLate ? 'trips.late.warning' : 'trips.late.early', {
            name: conflict.booking.place.name,
          })}
        >
          <Button
            small
            label={t(conflict.isLate ? 'trips.late.title' : 'trips.late.move')}
            onPress={openSheet}
          />
        </Note>
      )}
      {!conflict && canMove && (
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
      {isMoving && (
        <LateSheet trip={trip} hasConflict={!!conflict} onClose={() => setMoving(false)} />
      )}
    </>
  );
}
