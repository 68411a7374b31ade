import { StackActions, useNavigation } from '@react-navigation/native';
import { isFailureRefunded, type Session } from '@urjapath/domain/charging';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Centered } from '@/components/centered';
import { Footer } from '@/components/footer';
import { HelplineButton } from '@/components/helpline-button';
import { Note } from '@/components/note';
import { Outcome } from '@/components/outcome';
import { RefundList } from '@/components/refund-list';
import { usePurchase } from '@/hooks/use-purchase';
import { sentence } from '@/i18n';

/** A booking whose start was not refunded stays checked in. */
function canRetry(session: Session): boolean {
  return session.failure !== null && !isFailureRefunded(session, session.failure);
}

export function FailedStart({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { data: purchase } = usePurchase(session.id);
  const failure = session.failure ?? 'rejected';
  const allBack = sentence(purchase?.funding ? 'fleets.pay.notCharged' : 'receipt.allBack', {
    refundedPaise: session.prepaidPaise + session.extras.totalPaise,
  });
  return (
    <Centered>
      <Outcome
        tone="red"
        icon="close"
        title={t('session.failed')}
        message={t(`session.failures.${failure}`)}
      />
      {failure !== 'unpaid' && (
        <Note
          tone="green"
          icon="shield-checkmark-outline"
          message={canRetry(session) ? t('session.bookingStays') : allBack}
        />
      )}
      <RefundList refunds={purchase?.refunds ?? []} />
      <HelplineButton operatorId={session.operatorId} />
    </Centered>
  );
}

export function FailedFooter({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (canRetry(session)) {
    const openBooking = StackActions.popTo('Booking', { purchaseId: session.id });
    return (
      <Footer>
        <Button label={t('scan.openBooking')} onPress={() => navigation.dispatch(openBooking)} />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button
        icon="scan-outline"
        label={t('session.scanAnother')}
        onPress={() => navigation.dispatch(StackActions.replace('Scan'))}
      />
      <Button
        kind="link"
        label={t('session.viewReceipt')}
        onPress={() => navigation.navigate('Receipt', { purchaseId: session.id })}
      />
    </Footer>
  );
}
