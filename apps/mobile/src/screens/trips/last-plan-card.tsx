import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ItemRow } from '@/components/item-row';
import { formatDistance, joinFacts } from '@/i18n';
import { useLastPlan } from './use-trips';
import { tripWords } from '@/components/trips/words';

export function LastPlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useLastPlan();
  if (!plan) return null;
  const stops = t('trips.plan.stopCount', { count: plan.stops.length });
  return (
    <Card tone="green" onPress={() => navigation.navigate('TripPlan')}>
      <ItemRow
        icon="map"
        title={tripWords(plan.settings)}
        detail={joinFacts([t('trips.lastPlan'), formatDistance(plan.end.atKm), stops])}
      >
        <Icon name="chevron-forward" size={18} color="green" />
      </ItemRow>
    </Card>
  );
}
