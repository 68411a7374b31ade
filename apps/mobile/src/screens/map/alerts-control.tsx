import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundControl } from '@/components/round-control';
import { useHasNewAlert } from '@/hooks/use-alerts';
import { useUser } from '@/hooks/use-user';

/** The bell over the map. Guests have no inbox. */
export function AlertsControl() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNew = useHasNewAlert();
  if (!useUser()) return null;
  return (
    <RoundControl
      solid
      icon="notifications-outline"
      label={t(hasNew ? 'inbox.withNew' : 'inbox.title')}
      dot={hasNew}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
