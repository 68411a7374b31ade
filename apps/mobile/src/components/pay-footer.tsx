import { formatRupees, type Paise } from '@urjapath/domain/money';
import type { PayChoice } from '@urjapath/domain/requests';
import { useTranslation } from 'react-i18next';
import type { Buying } from '@/hooks/use-buy';
import { useOnline } from '@/hooks/use-online';
import type { PayChoiceForm } from '@/hooks/use-pay-choice';
import { describeFailure } from '@/i18n';
import { Button } from './button';
import { Footer, type FooterProps } from './footer';
import { Note } from './note';

interface Props extends Partial<Omit<FooterProps, 'reason'>> {
  /** Null while the screen has nothing that can be bought. */
  amountPaise: Paise | null;
  /** What the driver must do first. It disables the button. */
  blocker?: string | null;
  /** A validation error in the screen's form. The button stays enabled. */
  formError?: string | null;
  /** Replaces "Pay ₹200". */
  action?: string;
  choice: PayChoiceForm;
  buying: Buying;
  onPay: (pay: PayChoice) => unknown;
}

/** The footer of every screen that takes money. */
export function PayFooter({
  amountPaise,
  blocker,
  formError,
  action,
  choice,
  buying,
  onPay,
  children,
  ...summary
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const unpayable = choice.providers.empty ? t('errors.payments_unavailable') : blocker;
  const reason = online ? unpayable : t('components.needsConnection');
  const label =
    amountPaise === null
      ? t('payment.pay')
      : t('payment.payAmount', { amount: formatRupees(amountPaise) });
  return (
    <Footer {...summary} reason={reason}>
      {buying.checking && (
        <Note tone="amber" icon="time-outline" message={t('payment.checking.title')} />
      )}
      {buying.error && !reason && <Note tone="red" message={describeFailure(buying.error)} />}
      {!!formError && <Note tone="red" message={formError} />}
      <Button
        label={action ?? label}
        busy={buying.busy || buying.checking}
        disabled={!!reason || amountPaise === null || !choice.provider}
        onPress={() => void choice.submit(onPay)}
      />
      {children}
    </Footer>
  );
}
