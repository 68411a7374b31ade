import { useNavigation } from '@react-navigation/native';
import { ActivityBar } from '@/components/activity-bar';
import { formatHeadline } from '@/components/mobility/format';
import { vehicleName } from '@/components/vehicle-words';
import { useOpenMobilityRequest } from '@/hooks/use-mobility';

export function MobilityRequestBar() {
  const navigation = useNavigation();
  const request = useOpenMobilityRequest();
  if (!request) return null;
  return (
    <ActivityBar
      title={formatHeadline(request)}
      detail={vehicleName(request.vehicle)}
      onPress={() => navigation.navigate('MobilityTracking', { purchaseId: request.id })}
    />
  );
}
