import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@urjapath/domain/bookings';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Sheet } from '@/components/sheet';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useBookedConnector } from '@/hooks/use-booking';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';
import { buzz } from '@/utils/haptics';

interface Props {
  booking: Booking<'charge'>;
  scanned: boolean;
}

/** The actions of a charging booking that is checked in. */
export function StartFooter({ booking, scanned }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const start = useAction('booking.startCharge');
  const isGunBusy = useBookedConnector(booking).data?.status === 'charging';
  const [isConfirming, setConfirming] = useState(false);
  const [assignedConnectorId, setAssignedConnectorId] = useState<string>();
  const shouldStartAfterScan = useRef(false);
  const { id: purchaseId, connector } = booking;
  const gun = connector.label;

  function startCharge({ pluggedIn }: { pluggedIn: boolean }) {
    void start.run({ purchaseId, pluggedIn }).then((outcome) => {
      const result = 'result' in outcome ? outcome.result : null;
      if (result?.servedFrom) return navigation.navigate('Session', { purchaseId });
      if (result?.type === 'charge' && result.connector.id !== connector.id) {
        setAssignedConnectorId(result.connector.id);
      }
      buzz('failure');
    });
  }

  // Claiming a taken charger can stop another driver's charge, so the booker must be standing at it.
  const claimCharger = useEffectEvent(() => startCharge({ pluggedIn: false }));
  useEffect(() => {
    if (scanned && shouldStartAfterScan.current) claimCharger();
    shouldStartAfterScan.current = false;
  }, [scanned]);

  function confirmPlug(pluggedIn: boolean) {
    setConfirming(false);
    if (pluggedIn || scanned) return startCharge({ pluggedIn });
    shouldStartAfterScan.current = true;
    navigation.navigate('Scan');
  }

  return (
    <Footer reason={online ? null : t('components.needsConnection')}>
      {start.error && <Note tone="red" message={describeFailure(start.error)} />}
      {assignedConnectorId === connector.id && (
        <Note tone="green" message={t('booking.bay.assigned', { gun })} />
      )}
      <Row wrap>
        <Button
          grow
          kind="outline"
          label={t('booking.actions.scan')}
          disabled={!online}
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          grow
          label={t('booking.actions.start')}
          busy={start.busy}
          disabled={!online}
          onPress={() => (isGunBusy ? setConfirming(true) : startCharge({ pluggedIn: false }))}
        />
      </Row>
      <Sheet
        open={isConfirming}
        title={t('booking.plug.title')}
        onClose={() => setConfirming(false)}
        footer={
          <>
            <Button label={t('booking.plug.mine')} onPress={() => confirmPlug(true)} />
            <Button
              kind="outline"
              label={t(scanned ? 'booking.plug.other' : 'booking.plug.otherScan')}
              onPress={() => confirmPlug(false)}
            />
          </>
        }
      >
        <Text>{t('booking.plug.message', { gun })}</Text>
      </Sheet>
    </Footer>
  );
}
