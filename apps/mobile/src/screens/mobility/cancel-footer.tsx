import { cancellationBill, mobilityBill, type MobilityRequest } from '@urjapath/domain/mobility';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { TaskSheet } from '@/components/task-sheet';
import { useAction } from '@/hooks/use-action';
import { usePurchase } from '@/hooks/use-purchase';
import { sentence } from '@/i18n';

function getMessageKey(feePaise: number, isPaidByFleet: boolean) {
  if (isPaidByFleet) return feePaise > 0 ? 'mobility.cancel.withFleetFee' : 'fleets.pay.notCharged';
  return feePaise > 0 ? 'mobility.cancel.withFee' : 'mobility.cancel.free';
}

export function CancelFooter({ request }: { request: MobilityRequest }) {
  const { t } = useTranslation();
  const cancellation = useAction('mobility.cancel');
  const [isConfirming, setIsConfirming] = useState(false);
  const isPaidByFleet = !!usePurchase(request.id).data?.funding;
  const feePaise = cancellationBill(request).totalPaise;
  const amounts = { feePaise, refundPaise: mobilityBill(request).totalPaise - feePaise };
  return (
    <Footer>
      <Button
        kind="dangerOutline"
        label={t('mobility.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      <TaskSheet
        open={isConfirming}
        task={cancellation}
        title={t('mobility.cancel.title')}
        message={sentence(getMessageKey(feePaise, isPaidByFleet), amounts)}
        confirm={{
          kind: 'danger',
          label: sentence('mobility.cancel.confirm', amounts),
          onPress: () => void cancellation.run({ purchaseId: request.id, feePaise }),
        }}
        cancelLabel={t('mobility.cancel.keep')}
        onClose={() => setIsConfirming(false)}
      />
    </Footer>
  );
}
