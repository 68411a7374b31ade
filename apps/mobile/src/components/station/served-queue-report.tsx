import type { Purchase } from '@urjapath/domain/purchases';
import { wasJustServed } from '@urjapath/domain/waiting';
import { useBooking } from '@/hooks/use-booking';
import { useNow } from '@/hooks/use-now';
import { QueueReportButton } from './queue-report-button';

/** Under the receipt of a fill that has just been served. */
export function ServedQueueReport({ purchase }: { purchase: Purchase }) {
  const now = useNow();
  const isRecentFill = purchase.kind === 'fuel' && wasJustServed(purchase, now);
  const booking = useBooking(isRecentFill ? purchase.id : null).data;
  if (booking?.type !== 'fuel') return null;
  return (
    <QueueReportButton
      wasJustServed
      kind="outline"
      stationId={booking.stationId}
      fuel={booking.fuel}
    />
  );
}
