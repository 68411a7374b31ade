import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useBookingReminders, useReminderPermission } from './use-booking-reminders';

export function BookingReminders() {
  useBookingReminders();
  return null;
}

/** Asks for permission at the moment when a reminder is plainly of use. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const { state, ask } = useReminderPermission();
  if (state === 'unknown' || state === 'given') return null;
  return (
    <Note icon="notifications-outline" message={t(`booking.reminders.${state}`)}>
      {state === 'missing' && (
        <Button kind="outline" small label={t('booking.reminders.allow')} onPress={ask} />
      )}
    </Note>
  );
}
