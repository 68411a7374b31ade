import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { getOverfillRows, slotTimes } from '@/components/booking/words';
import { FactRows } from '@/components/fact-rows';
import { packFacts } from '@/components/swap/words';
import { useBooking, useSwapRecord } from '@/hooks/use-booking';
import { formatDate, joinFacts } from '@/i18n';

/** What a receipt says about its booking. */
export function BookingFacts({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const booking = useBooking(purchase.product === 'booking' ? purchase.id : null).data;
  const swap = useSwapRecord(purchase.kind === 'swap' ? purchase.id : null).data;
  if (!booking) return null;
  return (
    <FactRows
      facts={[
        { label: t('booking.code'), value: booking.code },
        {
          label: t('booking.slot'),
          value: joinFacts([formatDate(booking.slotStart), slotTimes(booking)]),
        },
        {
          label: t('purchase.kinds.fuel'),
          value: booking.type === 'fuel' ? t(`fuels.${booking.fuel}`) : null,
        },
        ...getOverfillRows(booking),
        ...(swap ? packFacts(swap) : []),
      ]}
    />
  );
}
