import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';

interface Props {
  subject: 'shop' | 'care';
  purchaseId: string;
  /** What cancelling will do. */
  message: string;
}

/** A button that cancels a shop order or a battery care request, after asking. */
export function CancelOrder({ subject, purchaseId, message }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useAction(`${subject}.cancel`);
  return (
    <>
      <Button
        kind="dangerOutline"
        small
        label={t(`${subject}.cancel.action`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t(`${subject}.cancel.title`)}
        message={message}
        confirm={{
          kind: 'danger',
          label: t(`${subject}.cancel.confirm`),
          busy,
          disabled: !online,
          onPress: () => void run({ purchaseId }).then((outcome) => setAsking('error' in outcome)),
        }}
        cancelLabel={t(`${subject}.cancel.keep`)}
        error={online ? error && describeFailure(error) : t('components.needsConnection')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
