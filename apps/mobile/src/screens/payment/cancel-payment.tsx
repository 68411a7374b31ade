import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useOnline } from '@/hooks/use-online';
import { usePurchaseRequest } from '@/hooks/use-purchase';
import { describeFailure } from '@/i18n';

export function CancelPayment({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, error } = usePurchaseRequest();
  const [asking, setAsking] = useState(false);
  const abandon = () => void run('purchase.abandon', purchaseId);
  return (
    <>
      <Button
        kind="link"
        grow
        label={t('payment.cancel.action')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('payment.cancel.title')}
        message={t('payment.lateMoney')}
        error={error && describeFailure(error)}
        confirm={{ kind: 'danger', label: t('payment.cancel.confirm'), busy, onPress: abandon }}
        cancelLabel={t('payment.cancel.keep')}
      />
    </>
  );
}
