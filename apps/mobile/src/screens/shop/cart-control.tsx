import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundControl } from '@/components/round-control';
import { useCart } from './use-cart';

export function CartControl() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count } = useCart();
  return (
    <RoundControl
      icon="cart-outline"
      label={t('shop.cart.open', { count })}
      dot={count > 0}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
