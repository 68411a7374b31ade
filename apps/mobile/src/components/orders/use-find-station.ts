import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/button';

/** The way forward from an empty list. */
export function useFindStation(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('orders.findStation'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
  };
}
