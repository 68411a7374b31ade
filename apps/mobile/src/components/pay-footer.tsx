import { formatRupees, type Paise } from '@urjapath/domain/money';
import type { PayChoice } from '@urjapath/domain/pay-choice';
import { useTranslation } from 'react-i18next';
import type { Buying } from '@/hooks/use-buy';
import { useOnline } from '@/hooks/use-online';
import type { PayChoiceForm } from '@/hooks/use-pay-choice';
import { describeFailure } from '@/i18n';
import { useTheme } from '@/theme';
import { Button } from './button';
import { summarizeFleetPayer } from './fleet-payer-text';
import { Footer, type FooterProps } from './footer';
import { Note } from './note';
import { OdometerField } from './odometer-field';

interface Props extends Partial<Omit<FooterProps, 'reason'>> {
  /** Null while the screen has nothing that can be bought. */
  amountPaise: Paise | null;
  /** What the driver must do first. It disables the button. */
  blocker?: string | null;
  /** A validation error in the screen's form. The button stays enabled. */
  formError?: string | null;
  /** Replaces "Pay ₹200". */
  action?: string;
  /** Set on a screen that has no `ProviderChoice`. */
  isStandalone?: boolean;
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
  isStandalone,
  choice,
  buying,
  onPay,
  children,
  ...summary
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { compact } = useTheme();
  const { fleet } = choice;
  const unpayable = choice.providers.empty && !fleet ? t('errors.payments_unavailable') : blocker;
  const reason = online ? unpayable : t('components.needsConnection');

  function getButtonLabel(): string {
    if (fleet?.creditRefusal) return t('fleets.pay.askManager');
    if (action) return action;
    if (amountPaise === null) return t('payment.pay');
    const amount = formatRupees(amountPaise);
    return t(fleet ? 'fleets.pay.confirm' : 'payment.payAmount', { amount });
  }

  return (
    <Footer {...summary} reason={reason ?? (fleet && summarizeFleetPayer(fleet))}>
      {(isStandalone || !compact) && <OdometerField choice={choice} />}
      {fleet?.allowance.error && (
        <Note tone="amber" message={describeFailure(fleet.allowance.error)}>
          <Button
            kind="outline"
            small
            label={t('components.retry')}
            onPress={fleet.allowance.retry}
          />
        </Note>
      )}
      {buying.checking && (
        <Note tone="amber" icon="time-outline" message={t('payment.checking.title')} />
      )}
      {buying.error && !reason && <Note tone="red" message={describeFailure(buying.error)} />}
      {!!formError && <Note tone="red" message={formError} />}
      <Button
        label={getButtonLabel()}
        busy={buying.busy || buying.checking}
        disabled={!!reason || amountPaise === null || !choice.isReady}
        onPress={() => void choice.submit(onPay)}
      />
      {children}
    </Footer>
  );
}
