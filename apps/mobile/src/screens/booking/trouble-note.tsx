import type { Booking } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';

/** Says how the station is failing the driver, or that it did, and that no fee applies. */
export function TroubleNote({ booking, onCancel }: { booking: Booking; onCancel: () => void }) {
  const { t } = useTranslation();
  const { trouble } = booking;
  return (
    <Note
      tone={trouble ? 'red' : 'blue'}
      title={t(`booking.troubles.${trouble ?? 'earlier'}`)}
      message={t(trouble === 'occupied' ? 'booking.troubles.wait' : 'booking.troubles.noFee')}
    >
      <Button kind="outline" small label={t('booking.cancel.freeAction')} onPress={onCancel} />
    </Note>
  );
}
