import type { Booking } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';

function getAdviceKey({ trouble, handoverAt }: Booking) {
  if (handoverAt) return 'handover';
  return trouble === 'occupied' ? 'wait' : 'noFee';
}

/** Says why an excused booking costs no fee, and what the driver can do. */
export function TroubleNote({ booking, onCancel }: { booking: Booking; onCancel: () => void }) {
  const { t } = useTranslation();
  const { trouble, excuseReason } = booking;
  return (
    <Note
      tone={trouble ? 'red' : 'blue'}
      title={t(`booking.troubles.${trouble ?? excuseReason ?? 'earlier'}`)}
      message={t(`booking.troubles.${getAdviceKey(booking)}`)}
    >
      <Button kind="outline" small label={t('booking.cancel.freeAction')} onPress={onCancel} />
    </Note>
  );
}
