import { getVehicleFleetId } from '@urjapath/domain/fleets';
import type { Purchase } from '@urjapath/domain/purchases';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Centered } from '@/components/centered';
import { Footer } from '@/components/footer';
import { Outcome } from '@/components/outcome';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { Row } from '@/components/stack';
import { GetHelp } from '@/components/support/get-help';
import { useBuy } from '@/hooks/use-buy';
import { useCheckout } from '@/hooks/use-checkout';
import { useOnline } from '@/hooks/use-online';
import { purchaseKinds } from '@/hooks/use-open-purchase';
import { usePayChoice } from '@/hooks/use-pay-choice';
import { buzz } from '@/utils/haptics';
import { CancelPayment } from './cancel-payment';
import { ManagerPayButton } from './manager-pay-button';
import { PaymentSummary } from './payment-summary';
import { UnheldNote } from './unheld-note';

const marks = {
  waiting: { tone: 'blue' },
  asked: { tone: 'blue' },
  checking: { tone: 'amber' },
  failed: { tone: 'red', icon: 'close' },
  unopened: { tone: 'amber', icon: 'cloud-offline-outline' },
} as const;

/** A payment is called failed only when the server has just said so. */
function getStage({ payment, funding }: Purchase, unreachable: boolean): keyof typeof marks {
  if (funding) return 'asked';
  if (unreachable || payment?.status === 'pending') return 'checking';
  if (payment?.status === 'failed') return 'failed';
  return payment?.checkoutUrl ? 'waiting' : 'unopened';
}

export function UnpaidPage({
  purchase,
  unreachable,
}: {
  purchase: Purchase;
  unreachable: boolean;
}) {
  const { t } = useTranslation();
  const online = useOnline();
  const openCheckout = useCheckout();
  const choice = usePayChoice({
    method: purchaseKinds[purchase.kind].method,
    order:
      purchase.vehicle && getVehicleFleetId(purchase.vehicle.id)
        ? { ...purchase, amountPaise: purchase.quote.totalPaise }
        : undefined,
  });
  const buying = useBuy('purchase.pay');
  const [givenUpOn, giveUpOn] = useState<string | null | undefined>(null);

  const { id: purchaseId, payment, quote } = purchase;
  const stage = getStage(purchase, unreachable);
  const isWaiting = stage === 'waiting' || stage === 'asked';
  const choosing = isWaiting ? givenUpOn === payment?.id : stage !== 'checking';
  useEffect(() => {
    if (stage === 'failed') buzz('failure');
  }, [stage]);

  const cancel = <CancelPayment purchaseId={purchaseId} />;
  const footer = choosing ? (
    <PayFooter
      amountPaise={quote.totalPaise}
      action={isWaiting ? undefined : t('components.retry')}
      choice={choice}
      buying={buying}
      onPay={(pay) => buying.buy({ purchaseId, pay })}
    >
      {cancel}
    </PayFooter>
  ) : (
    <Footer reason={online ? null : t('components.needsConnection')}>
      {stage === 'waiting' && (
        <Button
          icon="open-outline"
          label={t('payment.openCheckout')}
          onPress={() => void openCheckout(purchase)}
        />
      )}
      <ManagerPayButton purchase={purchase} />
      <Row center>
        {isWaiting && (
          <Button
            kind="link"
            grow
            label={t('payment.otherWay')}
            onPress={() => giveUpOn(payment?.id)}
          />
        )}
        {cancel}
      </Row>
    </Footer>
  );

  const provider = payment?.providerName;
  return (
    <Page title={t('payment.title')} action={<GetHelp purchaseId={purchaseId} />} footer={footer}>
      <Centered>
        <Outcome
          {...marks[stage]}
          title={t(`payment.${stage}.title`)}
          message={t(`payment.${stage}.message`, { provider })}
        />
        <UnheldNote purchase={purchase} />
        {choosing && <ProviderChoice choice={choice} />}
        <PaymentSummary purchase={purchase} />
      </Centered>
    </Page>
  );
}
