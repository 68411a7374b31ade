import type { Slot } from '@urjapath/domain/bookings';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { useTranslation } from 'react-i18next';
import { slotTimes } from '@/components/booking/words';
import { Note } from '@/components/note';
import { useOverlappingBooking } from '@/hooks/use-booking';
import { joinFacts } from '@/i18n';

export function OverlapNote({ vehicle, slot }: { vehicle: Vehicle | null; slot: Slot }) {
  const { t } = useTranslation();
  const booking = useOverlappingBooking(vehicle, slot);
  if (!booking) return null;
  return (
    <Note
      tone="amber"
      title={t('booking.overlap')}
      message={joinFacts([booking.place.name, slotTimes(booking)])}
    />
  );
}
