import { isBroken, resourcesFor, type Slot } from '@urjapath/domain/bookings';
import { noHold } from '@urjapath/domain/charging';
import { formatRupees } from '@urjapath/domain/money';
import { bookingPolicy } from '@urjapath/domain/policy';
import { MINUTE } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { slotWords } from '@/components/booking/words';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { SectionHeading } from '@/components/section-heading';
import { AccountGate } from '@/components/sign-in/account-gate';
import { Row } from '@/components/stack';
import { priceWords } from '@/components/station/words';
import { Stepper } from '@/components/stepper';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useBookingQuote, type Pricing } from '@/hooks/use-booking-quote';
import { useOnline } from '@/hooks/use-online';
import type { StationDetails } from '@/hooks/use-station';
import { describeFailure, formatDuration, sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { ChargeAmountFields, describeAmountError, FuelAmountFields } from './amount-fields';
import { AtStation } from './at-station';
import { DayStrip } from './day-strip';
import { PolicyNote } from './policy-note';
import { ServiceChoice } from './service-choice';
import { TimeGrid } from './time-grid';
import { useDraft } from './use-draft';
import { useSlotChoice } from './use-slot-choice';

type Props = ScreenProps<'SlotPicker'>;

function Picker({ navigation, route, details }: Props & { details: StationDetails }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { station } = details;
  const draft = useDraft(details, route.params);
  const { type, wanted, connector, vehicles, parking, minutes } = draft;
  const resources = resourcesFor(type, connector?.evseKey, parking);
  const { startAt, trip } = route.params;
  const choice = useSlotChoice({ station, connector, resources, minutes, startAt });
  const { chosen, now, opensAt } = choice;
  const notOpenYet = opensAt === null ? null : sentence('booking.trip.opens', { opensAt });

  const quoteFor = useBookingQuote(station, connector, vehicles.chosen);
  const price = (slot: Slot | null): Pricing =>
    slot && wanted ? quoteFor({ ...slot, wanted, parking }) : {};
  const { quote, refusal } = price(chosen);
  const refused = refusal && describeFailure(refusal);
  const mistake = describeAmountError(draft, refusal);

  function priceTag(slot: Slot): string | null {
    const priced = price(slot).quote;
    if (!priced) return null;
    // With an amount of the driver's own, only the rate differs from one time to another.
    return type === 'charge' && draft.typed.rupees !== null
      ? priceWords({ paise: priced.unitPaise, per: 'kwh' })
      : formatRupees(priced.bill.totalPaise);
  }

  function findObstacle(): string | undefined {
    if (!online) return t('components.needsConnection');
    if (!vehicles.chosen) return t('booking.picker.needsVehicle');
    if (connector && isBroken(station, { connector, hold: noHold(connector.evseKey) }, now)) {
      return t('errors.charger_broken');
    }
    return chosen ? (mistake ?? refused) : (notOpenYet ?? t('booking.picker.needsTime'));
  }
  const obstacle = findObstacle();

  function proceed() {
    if (!chosen || !wanted || !vehicles.chosen) return;
    vehicles.choose(vehicles.chosen.id);
    const order = { stationId: station.id, ...chosen, wanted, parking };
    navigation.navigate('ConfirmBooking', { ...order, tripId: trip?.id });
  }

  return (
    <Page
      title={t('booking.picker.title')}
      subtitle={station.name}
      footer={
        <Footer
          label={chosen ? slotWords(chosen, now) : undefined}
          value={quote && formatRupees(quote.bill.totalPaise)}
          reason={obstacle}
        >
          <Button
            label={t('booking.picker.continue')}
            disabled={!quote || obstacle !== undefined}
            onPress={proceed}
          />
        </Footer>
      }
    >
      {trip && (
        <Note
          tone={notOpenYet ? 'amber' : 'blue'}
          icon="navigate-outline"
          title={notOpenYet ?? undefined}
          message={sentence('booking.trip.arrival', { arriveAt: trip.arriveAt })}
        />
      )}
      <DayStrip choice={choice} />
      <ServiceChoice details={details} draft={draft} />
      <VehicleChooser vehicles={vehicles} />
      <TimeGrid choice={choice} describe={priceTag}>
        {draft.hasLength && (
          <Row spread wrap>
            <Text bold>{t('booking.picker.length')}</Text>
            <Stepper
              label={t('booking.picker.length')}
              value={minutes}
              min={bookingPolicy.cellMinutes}
              max={bookingPolicy.maxMinutes[type]}
              step={bookingPolicy.cellMinutes}
              format={(value) => formatDuration(value * MINUTE)}
              onChange={draft.setMinutes}
            />
          </Row>
        )}
      </TimeGrid>
      {station.parking && type !== 'parking' && (
        <Card>
          <SwitchRow
            icon="car-outline"
            title={t('booking.picker.addParking')}
            detail={sentence('booking.picker.parkingFee', { feePaise: station.parking.feePaise })}
            value={parking}
            onChange={draft.setParking}
          />
        </Card>
      )}
      <Card>
        <SectionHeading icon="receipt-outline" title={t('booking.estimate.title')} />
        {type === 'charge' && (
          <ChargeAmountFields
            draft={draft}
            mistake={mistake}
            slot={chosen}
            quote={quote}
            zone={station.timeZone}
            plannedPaise={trip?.costPaise ?? null}
          />
        )}
        {type === 'fuel' && <FuelAmountFields draft={draft} mistake={mistake} />}
        {quote ? <BillView bill={quote.bill} /> : !mistake && <Text color="quiet">{obstacle}</Text>}
      </Card>
      {chosen && <PolicyNote slot={chosen} />}
    </Page>
  );
}

export function PickerScreen(props: Props) {
  const { t } = useTranslation();
  return (
    <AccountGate vehicle>
      <AtStation stationId={props.route.params.stationId} title={t('booking.picker.title')}>
        {(details) => <Picker {...props} details={details} />}
      </AtStation>
    </AccountGate>
  );
}
