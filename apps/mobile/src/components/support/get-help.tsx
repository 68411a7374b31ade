import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundControl } from '@/components/round-control';

/** The header action of every screen that shows an order. It opens a ticket about that order. */
export function GetHelp({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundControl
      icon="help"
      label={t('support.getHelp')}
      onPress={() => navigation.navigate('NewTicket', { orderId: purchaseId })}
    />
  );
}
