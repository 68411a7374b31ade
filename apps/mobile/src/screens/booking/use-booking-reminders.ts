import { toOutcome } from '@urjapath/api';
import { lateFrom, remindersFor, type Booking } from '@urjapath/domain/bookings';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/use-adapters';
import { useOpenBookings } from '@/hooks/use-booking';
import { useProfile } from '@/hooks/use-profile';
import { useUser } from '@/hooks/use-user';
import { formatTime } from '@/i18n';
import { setReminders } from '@/services/reminders';
import { useAppSelector } from '@/store/hooks';

const NONE: Booking[] = [];

/** The function changes whenever the reminders should. */
function useReminderUpdate(): () => void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const clockOffset = useAppSelector((state) => state.connection.clockOffset);
  const signedIn = useUser() !== null;
  const muted = useProfile().data?.notifications.booking === false;
  const open = useOpenBookings().data;
  const bookings = signedIn && !muted ? open : NONE;

  return useCallback(() => {
    if (!bookings) return;
    const reminders = bookings.flatMap((booking) =>
      remindersFor(booking, Date.now() + clockOffset).map(({ kind, at }) => ({
        id: `${kind}-${booking.id}`,
        title: t(`booking.reminders.${kind}.title`),
        body: t(`booking.reminders.${kind}.body`, {
          station: booking.place.name,
          start: formatTime(booking.slotStart),
          limit: formatTime(kind === 'checkIn' ? booking.checkInUntil : lateFrom(booking)),
        }),
        target: { purchaseId: booking.id },
        at: at - clockOffset,
      })),
    );
    void toOutcome(setReminders(notifications, reminders));
  }, [bookings, clockOffset, notifications, t]);
}

/** Keeps the phone's reminders in step with the driver's bookings, wherever those were changed. */
export function useBookingReminders(): void {
  const update = useReminderUpdate();
  useEffect(() => update(), [update]);
}

export function useReminderPermission() {
  const { notifications } = useAdapters();
  const update = useReminderUpdate();
  const [state, setState] = useState<'unknown' | 'missing' | 'refused' | 'given'>('unknown');
  useEffect(() => {
    void notifications.isAllowed().then((allowed) => setState(allowed ? 'given' : 'missing'));
  }, [notifications]);

  async function ask() {
    setState((await notifications.askPermission()) ? 'given' : 'refused');
    update();
  }

  return { state, ask };
}
