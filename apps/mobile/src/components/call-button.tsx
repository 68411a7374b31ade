import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '@/hooks/use-toast';
import { Button } from './button';

interface Props {
  number: string;
  label: string;
  grow?: boolean;
}

/** Opens the dialler, or shows `number` on a device that cannot make calls. */
export function CallButton({ number, ...button }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const openDialler = () =>
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
      toast({ tone: 'amber', message: t('purchase.cannotCall', { number }) }),
    );
  return <Button kind="outline" small icon="call-outline" onPress={openDialler} {...button} />;
}
