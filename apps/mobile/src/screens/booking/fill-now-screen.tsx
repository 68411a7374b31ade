import { getCurrentSlot, slotProblem } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Card } from '@/components/card';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { AccountGate } from '@/components/sign-in/account-gate';
import { VehicleChooser } from '@/components/vehicle-chooser';
import { useBookingCheckout } from '@/hooks/use-booking-checkout';
import { useBookingQuote, type Pricing } from '@/hooks/use-booking-quote';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { useSetting } from '@/hooks/use-setting';
import type { StationDetails } from '@/hooks/use-station';
import { describeFailure } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { toFundableBooking } from '@/utils/fundable-booking';
import { describeAmountError, FuelAmountFields } from './amount-fields';
import { AtStation } from './at-station';
import { OverlapNote } from './overlap-note';
import { PolicyNote } from './policy-note';
import { ServiceChoice } from './service-choice';
import { useDraft } from './use-draft';

type Props = ScreenProps<'FillNow'>;

function FillNowPage({ route, details }: Props & { details: StationDetails }) {
  const { t } = useTranslation();
  const buying = useBookingCheckout();
  const [lastFill] = useSetting('lastFill');
  const { station, now } = details;
  const draft = useDraft(details, { ...lastFill, ...route.params, type: 'fuel' });
  const { wanted, vehicles } = draft;
  const vehicle = vehicles.chosen;
  const slot = getCurrentSlot(now);
  const order = wanted && { ...slot, stationId: station.id, wanted, parking: false };

  const quoteFor = useBookingQuote(station, null, vehicle);
  const { quote, refusal }: Pricing = order ? quoteFor(order) : {};
  const choice = usePayChoice({ order: toFundableBooking(vehicle, quote) });
  const amountError = describeAmountError(draft, refusal);

  function findBlocker(): string | undefined {
    if (slotProblem(station, slot, slot.slotStart)) return t('station.obstacles.closed');
    if (!vehicle) return t('booking.picker.needsVehicle');
    return amountError ?? (refusal && describeFailure(refusal));
  }

  const footer = (
    <PayFooter
      amountPaise={quote?.bill.totalPaise ?? null}
      blocker={findBlocker()}
      choice={choice}
      buying={buying}
      onPay={(pay) =>
        order &&
        quote &&
        vehicle &&
        buying.buy({ ...order, slotStart: 'now', vehicleId: vehicle.id, pay }, quote)
      }
    />
  );
  return (
    <Page title={t('fill.now')} subtitle={station.name} footer={footer}>
      <OverlapNote vehicle={vehicle} slot={slot} />
      <ServiceChoice details={details} draft={draft} />
      <Card>
        <FuelAmountFields draft={draft} mistake={amountError} />
        {quote && <BillView bill={quote.bill} />}
      </Card>
      <VehicleChooser vehicles={vehicles} />
      <Card>
        <ProviderChoice choice={choice} />
      </Card>
      <PolicyNote slot={slot} />
    </Page>
  );
}

export function FillNowScreen(props: Props) {
  const { t } = useTranslation();
  return (
    <AccountGate vehicle>
      <AtStation stationId={props.route.params.stationId} title={t('fill.now')}>
        {(details) => <FillNowPage {...props} details={details} />}
      </AtStation>
    </AccountGate>
  );
}
