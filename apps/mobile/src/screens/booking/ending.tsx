import type { Booking } from '@urjapath/domain/bookings';
import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { getOverfillRows } from '@/components/booking/words';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { formatPaidBy } from '@/components/fleet-payer-text';
import { Outcome } from '@/components/outcome';
import { sentence } from '@/i18n';

const marks = {
  pending_payment: { tone: 'amber', icon: 'card-outline' },
  completed: { tone: 'green', icon: 'checkmark' },
  cancelled: { tone: 'grey', icon: 'close' },
  no_show: { tone: 'amber', icon: 'time-outline' },
  expired: { tone: 'grey', icon: 'hourglass-outline' },
} as const;

function moneyWords(purchase: Purchase): string {
  const { paidPaise, keptPaise, refundedPaise } = purchase;
  const paidBy = formatPaidBy(purchase);
  if (paidBy) return keptPaise > 0 ? paidBy : sentence('fleets.pay.notCharged');
  if (paidPaise === 0) return sentence('booking.ending.nothingPaid');
  const figures = { paidPaise, keptPaise, refundedPaise };
  if (refundedPaise === 0) return sentence('booking.ending.allUsed', figures);
  return sentence(keptPaise > 0 ? 'receipt.partBack' : 'receipt.allBack', figures);
}

/** How a booking that is not open stands, and where its money went. */
export function Ending({ booking, purchase }: { booking: Booking; purchase?: Purchase | null }) {
  const { t } = useTranslation();
  const { state, failure } = booking;
  if (state === 'confirmed' || state === 'checked_in') return null;
  const overfillRows = getOverfillRows(booking);
  if (overfillRows.length > 0) {
    return (
      <>
        <Outcome
          {...marks.completed}
          title={t('booking.ending.completed')}
          message={t('fill.overfilled')}
        />
        <Card>
          <FactRows facts={overfillRows} />
        </Card>
      </>
    );
  }
  const message = purchase?.closedAt ? moneyWords(purchase) : undefined;
  return failure ? (
    <Outcome tone="red" icon="close" title={t(`booking.failures.${failure}`)} message={message} />
  ) : (
    <Outcome {...marks[state]} title={t(`booking.ending.${state}`)} message={message} />
  );
}
