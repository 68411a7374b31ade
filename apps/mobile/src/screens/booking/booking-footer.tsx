import { useNavigation } from '@react-navigation/native';
import { awaitsService, checkInOpens, type Booking } from '@urjapath/domain/bookings';
import type { Purchase } from '@urjapath/domain/purchases';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Row } from '@/components/stack';
import { useAction } from '@/hooks/use-action';
import { useCountdown } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { describeFailure, sentence } from '@/i18n';
import { BookAgainButton } from './book-again';
import { StartFooter } from './start-footer';

interface Props {
  booking: Booking;
  scanned: boolean;
}

function ArrivalFooter({ booking, scanned }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const checkIn = useAction('booking.checkIn');
  const { id: purchaseId, type, state } = booking;
  const opensAt = checkInOpens(booking);
  const early = useCountdown(opensAt) > 0 && state === 'confirmed';
  const waiting = early ? sentence('errors.check_in_not_open', { opensAt }) : null;
  const reason = online ? waiting : t('components.needsConnection');
  const disabled = reason !== null;

  const { run: sendCheckIn } = checkIn;
  const arrivedByScan = scanned && !disabled && state === 'confirmed';
  useEffect(() => {
    if (arrivedByScan) void sendCheckIn({ purchaseId });
  }, [arrivedByScan, sendCheckIn, purchaseId]);

  if (type === 'fuel' && state === 'checked_in') return null;
  return (
    <Footer reason={reason}>
      {checkIn.error && <Note tone="red" message={describeFailure(checkIn.error)} />}
      <Row wrap>
        {type === 'charge' && state === 'confirmed' && (
          <Button
            grow
            kind="outline"
            label={t('booking.actions.scan')}
            disabled={disabled}
            onPress={() => navigation.navigate('Scan')}
          />
        )}
        {state === 'confirmed' && (
          <Button
            grow
            kind={type === 'swap' ? 'outline' : 'main'}
            label={t('booking.actions.checkIn')}
            busy={checkIn.busy}
            disabled={disabled}
            onPress={() => void sendCheckIn({ purchaseId })}
          />
        )}
        {type === 'swap' && (
          <Button
            grow
            label={t('swap.scan.action')}
            disabled={disabled}
            onPress={() => navigation.navigate('CabinetScan', { purchaseId })}
          />
        )}
      </Row>
    </Footer>
  );
}

export function BookingFooter({ purchase, ...props }: Props & { purchase?: Purchase | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { booking } = props;
  const open = (screen: 'Payment' | 'Session' | 'Receipt') => () =>
    navigation.navigate(screen, { purchaseId: booking.id });

  if (awaitsService(booking)) {
    const canStart = booking.type === 'charge' && booking.state === 'checked_in';
    return canStart ? <StartFooter {...props} booking={booking} /> : <ArrivalFooter {...props} />;
  }
  if (booking.state === 'pending_payment') {
    return (
      <Footer>
        <Button label={t('payment.pay')} onPress={open('Payment')} />
      </Footer>
    );
  }
  if (booking.state === 'checked_in') {
    return (
      booking.type === 'charge' && (
        <Footer>
          <Button icon="flash" label={t('booking.actions.session')} onPress={open('Session')} />
        </Footer>
      )
    );
  }
  return (
    <Footer>
      <Row wrap>
        {purchase?.state === 'settled' && (
          <Button
            grow
            kind="outline"
            label={t('booking.actions.receipt')}
            onPress={open('Receipt')}
          />
        )}
        <BookAgainButton booking={booking} />
      </Row>
    </Footer>
  );
}
