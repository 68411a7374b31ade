import {
  checkInOpens,
  getStartDeadline,
  lapsesAt,
  slotEnd,
  type Booking,
} from '@urjapath/domain/bookings';
import { DAY, SECOND, type Instant } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { slotWords } from '@/components/booking/words';
import { Divider } from '@/components/divider';
import { FeatureCard } from '@/components/feature-card';
import { IconLine } from '@/components/icon-line';
import { OrderStatusPill } from '@/components/order-status-pill';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useCheckWhenDue } from '@/hooks/use-booking';
import { useNow } from '@/hooks/use-now';
import { formatTimer } from '@/i18n';
import { BookingCode } from './booking-code';

function nextMoment(booking: Booking, now: Instant) {
  if (booking.servedFrom !== null) {
    return booking.type === 'parking' ? ({ name: 'parked', at: slotEnd(booking) } as const) : null;
  }
  if (now < checkInOpens(booking)) return { name: 'opens', at: checkInOpens(booking) } as const;
  if (booking.type === 'charge' && booking.state === 'checked_in') {
    const at = getStartDeadline(booking);
    if (now <= at) return { name: 'starts', at } as const;
  }
  const name = booking.state === 'checked_in' ? 'waits' : 'closes';
  return { name, at: lapsesAt(booking) } as const;
}

function nextStep(booking: Booking, now: Instant) {
  const { type, state, servedFrom } = booking;
  if (state === 'confirmed') return `${type}.checkIn` as const;
  if (servedFrom !== null || type === 'parking') return `${type}.underWay` as const;
  if (type === 'charge' && now > slotEnd(booking)) return 'charge.overdue';
  if (type === 'charge' && booking.trouble === 'broken') return 'charge.broken';
  return `${type}.checkedIn` as const;
}

/** An open booking's code, its next deadline and what to do now. */
export function CountdownCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  useCheckWhenDue(booking.id, booking.dueAt);
  const next = nextMoment(booking, now);
  const left = (next?.at ?? now) - now;

  return (
    <FeatureCard>
      <Row spread wrap top>
        <BookingCode code={booking.code} />
        <OrderStatusPill status={booking.state} />
      </Row>
      <IconLine icon="calendar-outline" text={slotWords(booking, now)} />
      {next && (
        <Stack gap="none">
          <Text>{t(`booking.countdown.${next.name}`)}</Text>
          <Text role="timer" variant="figure">
            {left < DAY
              ? formatTimer(left)
              : t('orders.next.days', { count: Math.round(left / DAY) })}
          </Text>
        </Stack>
      )}
      <Divider />
      <Text>{t(`booking.steps.${nextStep(booking, now)}`)}</Text>
    </FeatureCard>
  );
}
