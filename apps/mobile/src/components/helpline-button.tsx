import { useTranslation } from 'react-i18next';
import { useFlags } from '@/hooks/use-flags';
import { useOperator } from '@/hooks/use-operator';
import { CallButton } from './call-button';

/** Calls the operator's helpline, or else the platform's. Draws nothing where there is neither. */
export function HelplineButton({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const { settings } = useFlags();
  const operator = useOperator(operatorId);
  const number = operator.data?.helpline ?? settings?.helpline;
  if (!number) return null;

  const unbroken = number.replace(/ /g, '\u00A0');
  return <CallButton number={number} label={t('purchase.callHelpline', { number: unbroken })} />;
}
