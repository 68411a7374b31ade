import { StackActions, useNavigation } from '@react-navigation/native';
import {
  awaitsService,
  getMoveOfferTime,
  mayMove,
  slotEnd,
  type Booking,
} from '@urjapath/domain/bookings';
import type { Purchase } from '@urjapath/domain/purchases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FleetRefundLine } from '@/components/fleet-refund-line';
import { HelplineButton } from '@/components/helpline-button';
import { Note } from '@/components/note';
import { OrderTimeline } from '@/components/order-timeline';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RefundList } from '@/components/refund-list';
import { SectionHeading } from '@/components/section-heading';
import { Row } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { ServedQueueReport } from '@/components/station/served-queue-report';
import { VisitTags } from '@/components/station/visit-tags';
import { GetHelp } from '@/components/support/get-help';
import { ReplacementOffer } from '@/components/trips/replacement-offer';
import { useBooking, useOrderVehicle } from '@/hooks/use-booking';
import { useNow } from '@/hooks/use-now';
import { usePurchase } from '@/hooks/use-purchase';
import type { ScreenProps } from '@/types/navigation';
import { Alternatives } from './alternatives';
import { BayChangeSheet } from './bay-change-sheet';
import { BookingFooter } from './booking-footer';
import { CancelSheet } from './cancel-sheet';
import { CountdownCard } from './countdown-card';
import { Ending } from './ending';
import { PlaceCard } from './place-card';
import { PolicyNote } from './policy-note';
import { SwapProgress } from './swap-progress';
import { TroubleNote } from './trouble-note';

const holdTones = { held: 'green', asked: 'blue', later: 'blue', none: 'amber' } as const;

interface Props {
  booking: Booking;
  /** The page does without it, so that the code shows offline. */
  purchase?: Purchase | null;
  onMove: () => void;
}

function Details({ booking, purchase, onMove }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const vehicle = useOrderVehicle(purchase);
  const [cancelling, setCancelling] = useState(false);
  const cancel = () => setCancelling(true);
  const { state, type, place, networkHold } = booking;
  const open = state === 'confirmed' || state === 'checked_in';
  const unserved = awaitsService(booking);
  const bill = open ? booking.quote : purchase?.bill;
  const isRunningLate = mayMove(booking) && now >= getMoveOfferTime(booking);
  const moveButton = (
    <Button grow small kind="outline" label={t('booking.move.action')} onPress={onMove} />
  );

  return (
    <>
      {unserved && booking.excused && <TroubleNote booking={booking} onCancel={cancel} />}
      {open && <CountdownCard booking={booking} />}
      {isRunningLate && (
        <Note tone="amber" icon="time-outline" message={t('booking.move.offer')}>
          {moveButton}
        </Note>
      )}
      {unserved && booking.trouble && (
        <ReplacementOffer booking={booking} fallback={<Alternatives booking={booking} />} />
      )}
      <Ending booking={booking} purchase={purchase} />
      {type === 'swap' && booking.servedFrom !== null && <SwapProgress booking={booking} />}
      {unserved && type === 'charge' && !booking.trouble && now < slotEnd(booking) && (
        <Note tone={holdTones[networkHold]} message={t(`booking.holds.${networkHold}`)} />
      )}
      <PlaceCard
        place={place}
        slot={open ? undefined : booking}
        service={booking}
        vehicle={vehicle}
        parking={booking.parkingPaise !== null}
      >
        {open && <NavigateButton kind="outline" small to={place} />}
        {open && <HelplineButton operatorId={booking.operatorId} />}
      </PlaceCard>
      {unserved && (
        <Row wrap>
          {mayMove(booking) && !isRunningLate && moveButton}
          <Button
            grow
            small
            kind="dangerOutline"
            label={t('booking.cancel.action')}
            onPress={cancel}
          />
        </Row>
      )}
      {open && !!booking.tripId && (
        <Button
          kind="link"
          label={t('booking.trip.back')}
          onPress={() => navigation.dispatch(StackActions.popTo('TripPlan'))}
        />
      )}
      {unserved && !booking.excused && <PolicyNote slot={booking} />}
      {open && <FleetRefundLine purchaseId={booking.id} />}
      {bill && bill.lines.length > 0 && (
        <Card>
          <SectionHeading icon="receipt-outline" title={t('booking.bill')} />
          <BillView bill={bill} totalLabel={open ? t('booking.paid') : undefined} />
        </Card>
      )}
      {purchase && <RefundList refunds={purchase.refunds} />}
      {purchase && <ServedQueueReport purchase={purchase} />}
      {purchase && <VisitTags purchase={purchase} />}
      {purchase && <OrderTimeline purchase={purchase} />}
      {cancelling && unserved && (
        <CancelSheet
          booking={booking}
          isPaidByFleet={!!purchase?.funding}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>) {
  const { t } = useTranslation();
  const { purchaseId, scanned = false, scannedConnectorId } = route.params;
  const query = useBooking(purchaseId);
  const purchase = usePurchase(purchaseId).data;

  function move() {
    // A scan says where the driver is now, and nothing about the new time.
    navigation.setParams({ scanned: false });
    navigation.navigate('MoveBooking', { purchaseId });
  }

  return (
    <Page
      title={t('booking.title')}
      action={<GetHelp purchaseId={purchaseId} />}
      stale={query.stale}
      footer={
        query.data && <BookingFooter booking={query.data} purchase={purchase} scanned={scanned} />
      }
    >
      <QueryView query={query} skeletons={3}>
        {(booking) => <Details booking={booking} purchase={purchase} onMove={move} />}
      </QueryView>
      {!!scannedConnectorId && query.data?.type === 'charge' && (
        <BayChangeSheet
          booking={query.data}
          connectorId={scannedConnectorId}
          onChanged={() => navigation.setParams({ scanned: true, scannedConnectorId: undefined })}
          onClose={() => navigation.setParams({ scannedConnectorId: undefined })}
        />
      )}
    </Page>
  );
}
