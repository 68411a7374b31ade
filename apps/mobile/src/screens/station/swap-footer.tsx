import { useNavigation } from '@react-navigation/native';
import { cellAt } from '@urjapath/domain/bookings';
import { bookingPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { PayFooter } from '@/components/pay-footer';
import { Row } from '@/components/stack';
import { shownPrices, useBookingQuote } from '@/hooks/use-booking-quote';
import { useBuy } from '@/hooks/use-buy';
import { useOnline } from '@/hooks/use-online';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { useSetting } from '@/hooks/use-setting';
import { useUser } from '@/hooks/use-user';
import { useVehicles } from '@/hooks/use-vehicles';
import { describeFailure, sentence } from '@/i18n';
import { fitsBooking } from '@/utils/booking-fit';
import { BookButton } from './booking-actions';
import type { SectionProps } from './sections/props';

/** A swap station's actions. With a vehicle and a way to pay on record, Swap now goes to checkout. */
export function SwapFooter(at: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const user = useUser();
  const choice = usePayChoice();
  const buying = useBuy('booking.buy');
  const [lastProviderId] = useSetting('lastProviderId');
  const { station, standing, now } = at;
  const vehicle = useVehicles(fitsBooking('swap', station, null)).chosen;

  const order = {
    stationId: station.id,
    wanted: { type: 'swap' },
    slotStart: 'now',
    slotMinutes: bookingPolicy.cellMinutes,
    parking: false,
  } as const;
  const quoteFor = useBookingQuote(station, null, vehicle);
  const { quote, refusal } = quoteFor({ ...order, slotStart: cellAt(now) });
  const refused = refusal && !buying.busy && !buying.checking ? describeFailure(refusal) : null;
  const blocker = standing.status === 'closed' ? t('station.obstacles.closed') : refused;

  const { provider } = choice;
  const known = provider?.requiredCustomerFields.every(
    (field) => field !== 'name' && user?.[field],
  );
  if (vehicle && provider?.id === lastProviderId && known) {
    return (
      <PayFooter
        label={t('swap.usual', { vehicle: vehicle.label, provider: provider.name })}
        amountPaise={quote?.bill.totalPaise ?? null}
        action={
          quote ? sentence('swap.nowFor', { totalPaise: quote.bill.totalPaise }) : t('swap.now')
        }
        blocker={blocker}
        choice={choice}
        buying={buying}
        onPay={(pay) =>
          quote && buying.buy({ ...order, vehicleId: vehicle.id, shown: shownPrices(quote), pay })
        }
      >
        <Row center wrap>
          <BookButton at={at} type="swap" kind="link" grow />
          <Button
            grow
            kind="link"
            label={t('swap.change')}
            onPress={() => navigation.navigate('ConfirmBooking', order)}
          />
        </Row>
      </PayFooter>
    );
  }
  return (
    <Footer reason={online ? blocker : t('components.needsConnection')}>
      <Row wrap>
        <BookButton at={at} type="swap" kind="outline" grow />
        <Button
          grow
          label={t('swap.now')}
          disabled={!online || blocker !== null}
          onPress={() => navigation.navigate('ConfirmBooking', order)}
        />
      </Row>
    </Footer>
  );
}
