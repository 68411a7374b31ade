import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { useCart } from './use-cart';

/** Keeps a driver who backed out of Payment from ordering the same cart twice unawares. */
export function UnpaidOrderNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const purchaseId = useCart().unpaidOrderId;
  if (!purchaseId) return null;
  return (
    <Note tone="amber" message={t('shop.cart.unpaid')}>
      <Button
        kind="outline"
        small
        label={t('shop.cart.openUnpaid')}
        onPress={() => navigation.navigate('Payment', { purchaseId })}
      />
    </Note>
  );
}
