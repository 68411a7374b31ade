import type { Operator } from '@urjapath/domain/flags';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFlags } from '@/hooks/use-flags';
import { useLiveDoc } from '@/hooks/use-live';
import { Button } from './button';
import { useToast } from './toast';

/** Calls the operator's helpline, or else the platform's. Draws nothing where there is neither. */
export function HelplineButton({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { settings } = useFlags();
  const operator = useLiveDoc<Operator>(`operators/${operatorId}`, { keep: 'public' });
  const number = operator.data?.helpline ?? settings?.helpline;
  if (!number) return null;

  const unbroken = number.replace(/ /g, '\u00A0');
  const call = () =>
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
      toast({ tone: 'amber', message: t('purchase.cannotCall', { number }) }),
    );
  return (
    <Button
      kind="outline"
      small
      icon="call-outline"
      label={t('purchase.callHelpline', { number: unbroken })}
      onPress={call}
    />
  );
}
