import { lateFrom, type Booking, type Slot } from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/note';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { formatDuration, sentence } from '@/i18n';

/** The refund rules, as they stand for this slot. */
export function PolicyNote({ slot }: { slot: Slot & Partial<Pick<Booking, 'moved' | 'state'>> }) {
  const { t } = useTranslation();
  const freeUntilAt = lateFrom(slot);
  const stillFree = useNow() < freeUntilAt && slot.moved !== 'late';
  const { lateCancelFeePercent, noShowFeePercent, checkInClosesAfter, serviceWait } = bookingPolicy;
  const isCheckedIn = slot.state === 'checked_in';
  return (
    <Note
      tone="amber"
      icon="alert-circle-outline"
      title={t('booking.policy.title')}
      message={sentence(stillFree ? 'booking.policy.free' : 'booking.policy.late', {
        freeUntilAt,
        percent: 100 - lateCancelFeePercent,
      })}
    >
      <Text>
        {t(isCheckedIn ? 'booking.policy.unused' : 'booking.policy.noShow', {
          grace: formatDuration(isCheckedIn ? serviceWait : checkInClosesAfter),
          percent: noShowFeePercent,
        })}
      </Text>
      <Text>{t('booking.policy.stationFails')}</Text>
    </Note>
  );
}
