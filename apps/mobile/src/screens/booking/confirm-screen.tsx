import { cellAt } from '@urjapath/domain/bookings';
import { bookingPolicy, paymentPolicy } from '@urjapath/domain/policy';
import { fullAddress } from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { slotTimes, slotWords } from '@/components/booking/words';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { SectionHeading } from '@/components/section-heading';
import { AccountGate } from '@/components/sign-in/account-gate';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useBookingCheckout } from '@/hooks/use-booking-checkout';
import { useBookingQuote } from '@/hooks/use-booking-quote';
import { usePayChoice } from '@/hooks/use-pay-choice';
import type { StationDetails } from '@/hooks/use-station';
import { useVehicles } from '@/hooks/use-vehicles';
import { describeFailure, formatDay, formatDuration } from '@/i18n';
import type { ScreenProps, StackParams } from '@/types/navigation';
import { fitsBooking } from '@/utils/booking-fit';
import { toFundableBooking } from '@/utils/fundable-booking';
import { AtStation } from './at-station';
import { OverlapNote } from './overlap-note';
import { PlaceCard } from './place-card';
import { PolicyNote } from './policy-note';

interface Props {
  details: StationDetails;
  order: StackParams['ConfirmBooking'];
  onChangeTime: () => void;
  /** Shown under the Pay button. */
  children?: ReactNode;
}

export function Confirmation({ details, order, onChangeTime, children }: Props) {
  const { t } = useTranslation();
  const buying = useBookingCheckout();
  const { station, choices, now } = details;
  const { wanted, slotStart, slotMinutes, parking } = order;
  const immediate = slotStart === 'now';
  const slot = { slotStart: immediate ? cellAt(now) : slotStart, slotMinutes };

  const connectorId = wanted.type === 'charge' ? wanted.connectorId : null;
  const connector = choices.find((each) => each.connector.id === connectorId)?.connector ?? null;
  const vehicles = useVehicles(fitsBooking(wanted.type, station, connector));
  const vehicle = vehicles.chosen;
  const quoteFor = useBookingQuote(station, connector, vehicle);
  const { quote, refusal } = quoteFor({ ...slot, wanted, parking });
  const choice = usePayChoice({ order: toFundableBooking(vehicle, quote, slot.slotStart) });
  const timeIsGone = buying.error && /^(slot_|parking_full)/.test(buying.error.code);

  const footer = (
    <PayFooter
      label={choice.payerName && t('payment.payWith')}
      value={choice.payerName}
      amountPaise={quote?.bill.totalPaise ?? null}
      blocker={refusal && !buying.busy && !buying.checking ? describeFailure(refusal) : null}
      choice={choice}
      buying={buying}
      onPay={(pay) =>
        quote && vehicle && buying.buy({ ...order, vehicleId: vehicle.id, pay }, quote)
      }
    >
      {timeIsGone ? (
        <Button kind="outline" label={t('booking.confirm.otherTime')} onPress={onChangeTime} />
      ) : (
        children
      )}
    </PayFooter>
  );
  const grace = formatDuration(bookingPolicy.checkInClosesAfter);
  return (
    <Page
      title={t('booking.confirm.title')}
      subtitle={immediate ? undefined : slotWords(slot, now)}
      footer={footer}
    >
      <OverlapNote vehicle={vehicle} slot={slot} />
      <PlaceCard
        place={{ name: station.name, address: fullAddress(station) }}
        service={quote?.service}
        vehicle={immediate ? null : vehicle}
        parking={parking}
      >
        {connector && (
          <IconLine
            icon={connector.reservable ? 'lock-closed-outline' : 'lock-open-outline'}
            text={t(connector.reservable ? 'booking.holds.willAsk' : 'booking.holds.none')}
          />
        )}
      </PlaceCard>
      {immediate && <VehicleChooser vehicles={vehicles} />}
      <Card>
        <SectionHeading icon="time-outline" title={t('booking.confirm.slot')} />
        <FactRows
          facts={
            immediate
              ? [{ label: t('booking.time'), value: t('swap.within', { grace }) }]
              : [
                  { label: t('booking.date'), value: formatDay(slot.slotStart, now) },
                  { label: t('booking.time'), value: slotTimes(slot) },
                  {
                    label: t('booking.picker.length'),
                    value: formatDuration(slotMinutes * MINUTE),
                  },
                ]
          }
        />
        {/* Credit books at once, and asking a manager holds nothing. */}
        {!choice.fleet && (
          <Note
            message={t('booking.confirm.hold', {
              time: formatDuration(paymentPolicy.unpaidWindow),
            })}
          />
        )}
      </Card>
      {quote && (
        <Card>
          <SectionHeading icon="receipt-outline" title={t('booking.bill')} />
          <BillView bill={quote.bill} />
        </Card>
      )}
      <Card>
        <ProviderChoice choice={choice} />
      </Card>
      <PolicyNote slot={slot} />
    </Page>
  );
}

export function ConfirmScreen({ navigation, route }: ScreenProps<'ConfirmBooking'>) {
  const { t } = useTranslation();
  return (
    <AccountGate vehicle>
      <AtStation stationId={route.params.stationId} title={t('booking.confirm.title')}>
        {(details) => (
          <Confirmation details={details} order={route.params} onChangeTime={navigation.goBack} />
        )}
      </AtStation>
    </AccountGate>
  );
}
