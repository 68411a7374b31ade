import { useNavigation } from '@react-navigation/native';
import { getCurrentSlot, type Wanted } from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { PayFooter } from '@/components/pay-footer';
import { Row } from '@/components/stack';
import { useOverlappingBooking } from '@/hooks/use-booking';
import { useBookingCheckout } from '@/hooks/use-booking-checkout';
import { useBookingQuote, type Pricing } from '@/hooks/use-booking-quote';
import { useOnline } from '@/hooks/use-online';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { useSetting } from '@/hooks/use-setting';
import { useUser } from '@/hooks/use-user';
import { useVehicles } from '@/hooks/use-vehicles';
import { describeFailure, joinFacts, sentence } from '@/i18n';
import { fitsBooking } from '@/utils/booking-fit';
import { toFundableBooking } from '@/utils/fundable-booking';
import { BookButton } from './booking-actions';
import type { SectionProps } from './sections/props';

/** Swap now or Fill now. With every choice on record, it goes straight to the checkout. */
export function ImmediateFooter({ at, type }: { at: SectionProps; type: 'swap' | 'fuel' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const user = useUser();
  const buying = useBookingCheckout();
  const [lastProviderId] = useSetting('lastProviderId');
  const [lastFill] = useSetting('lastFill');
  const { station, standing, now } = at;
  const vehicle = useVehicles(fitsBooking(type, station, null)).chosen;
  const slot = getCurrentSlot(now);
  const overlapping = useOverlappingBooking(vehicle, slot);

  const fill = type === 'fuel' ? lastFill : null;
  const wanted: Wanted | null =
    type === 'swap'
      ? { type }
      : fill && { type, fuel: fill.fuel, amount: { paise: fill.amountPaise } };
  const order = {
    stationId: station.id,
    slotStart: 'now',
    slotMinutes: bookingPolicy.cellMinutes,
    parking: false,
  } as const;
  const quoteFor = useBookingQuote(station, null, vehicle);
  const { quote, refusal }: Pricing = wanted ? quoteFor({ ...order, ...slot, wanted }) : {};
  const choice = usePayChoice({ order: toFundableBooking(vehicle, quote) });
  const isBuying = buying.busy || buying.checking;
  // A fill that is refused may be possible with another fuel, which its own screen offers.
  const refused = refusal && type === 'swap' && !isBuying ? describeFailure(refusal) : null;
  const blocker = standing.status === 'closed' ? t('station.obstacles.closed') : refused;
  const keyPrefix = type === 'swap' ? 'swap' : 'fill';

  function openDetails() {
    if (type === 'fuel') navigation.navigate('FillNow', { stationId: station.id });
    else navigation.navigate('ConfirmBooking', { ...order, wanted: { type } });
  }

  const { provider } = choice;
  const hasPayerDetails =
    provider?.id === lastProviderId &&
    provider.requiredCustomerFields.every((field) => field !== 'name' && user?.[field]);
  if (
    vehicle &&
    wanted &&
    (choice.fleet || hasPayerDetails) &&
    (isBuying || (quote && !overlapping))
  ) {
    const totalPaise = quote?.bill.totalPaise;
    return (
      <PayFooter
        isStandalone
        label={joinFacts([
          fill && t(`fuels.${fill.fuel}`),
          t('swap.usual', { vehicle: vehicle.label, provider: choice.payerName }),
        ])}
        amountPaise={totalPaise ?? null}
        action={
          totalPaise ? sentence(`${keyPrefix}.nowFor`, { totalPaise }) : t(`${keyPrefix}.now`)
        }
        blocker={blocker}
        choice={choice}
        buying={buying}
        onPay={(pay) =>
          quote && buying.buy({ ...order, wanted, vehicleId: vehicle.id, pay }, quote)
        }
      >
        <Row center wrap>
          <BookButton at={at} type={type} kind="link" grow />
          <Button grow kind="link" label={t('swap.change')} onPress={openDetails} />
        </Row>
      </PayFooter>
    );
  }
  return (
    <Footer reason={online ? blocker : t('components.needsConnection')}>
      <Row wrap>
        <BookButton at={at} type={type} kind="outline" grow />
        <Button
          grow
          label={t(`${keyPrefix}.now`)}
          disabled={!online || blocker !== null}
          onPress={openDetails}
        />
      </Row>
    </Footer>
  );
}
