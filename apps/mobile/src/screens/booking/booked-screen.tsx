import { checkInOpens, type Booking } from '@urjapath/domain/bookings';
import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { serviceItem, slotTimes } from '@/components/booking/words';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { Footer } from '@/components/footer';
import { IconTile } from '@/components/icon-tile';
import { Outcome } from '@/components/outcome';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useBooking } from '@/hooks/use-booking';
import { useNow } from '@/hooks/use-now';
import { formatDay, formatTime, joinFacts } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { BookingCode } from './booking-code';
import { ReminderOffer } from './reminders';

function Summary({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const now = useNow();
  const { type, place, quote } = booking;
  const { title, detail } = serviceItem(booking);
  const window = { from: formatTime(checkInOpens(booking)), to: formatTime(booking.checkInUntil) };
  const steps = [
    { icon: 'time-outline', text: t('booking.steps.arrive', window) },
    { icon: 'qr-code-outline', text: t(`booking.steps.${type}.checkIn`) },
    { icon: 'checkmark-done-outline', text: t(`booking.steps.${type}.use`) },
  ] as const;

  return (
    <>
      <Outcome tone="green" icon="checkmark" title={t('booking.booked.title')} />
      <BookingCode center code={booking.code} />
      <Card>
        <FactRows
          facts={[
            { label: t('station.title'), value: place.name },
            { label: t('booking.booked.what'), value: joinFacts([title, detail]) },
            { label: t('booking.date'), value: formatDay(booking.slotStart, now) },
            { label: t('booking.time'), value: slotTimes(booking) },
            { label: t('booking.paid'), value: formatRupees(quote.totalPaise), color: 'green' },
          ]}
        />
      </Card>
      <Card>
        <SectionHeading title={t('booking.steps.title')} />
        {steps.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <IconTile icon={icon} />
            <Text grow>{text}</Text>
          </Row>
        ))}
      </Card>
      {now < checkInOpens(booking) && <ReminderOffer />}
    </>
  );
}

export function BookedScreen({ navigation, route }: ScreenProps<'Booked'>) {
  const { t } = useTranslation();
  const query = useBooking(route.params.purchaseId);
  const isTripStop = Boolean(query.data?.tripId);
  return (
    <Page
      footer={
        <Footer>
          {isTripStop && (
            <Button label={t('booking.trip.back')} onPress={() => navigation.popTo('TripPlan')} />
          )}
          <Button
            kind={isTripStop ? 'link' : 'main'}
            label={t('booking.booked.view')}
            onPress={() => navigation.replace('Booking', route.params)}
          />
          {!isTripStop && (
            <Button
              kind="link"
              label={t('booking.booked.home')}
              onPress={() => navigation.popTo('Tabs')}
            />
          )}
        </Footer>
      }
    >
      <QueryView query={query}>{(booking) => <Summary booking={booking} />}</QueryView>
    </Page>
  );
}
