import { useNavigation } from '@react-navigation/native';
import { formatRupees } from '@urjapath/domain/money';
import type { OpenRide } from '@urjapath/domain/rides';
import { useTranslation } from 'react-i18next';
import { ActivityBar } from '@/components/activity-bar';
import { useOpenRide } from '@/hooks/use-rides';
import { formatTimer, joinFacts } from '@/i18n';
import { useRideMeter } from './use-ride-meter';

export function RideBar() {
  const ride = useOpenRide();
  return ride ? <OpenRideBar ride={ride} /> : null;
}

function OpenRideBar({ ride }: { ride: OpenRide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { elapsedMs, costPaise } = useRideMeter(ride);
  return (
    <ActivityBar
      title={t(`rides.live.statuses.${ride.status}`)}
      detail={joinFacts([ride.vehicle.label, ride.vehicle.code])}
      figures={{ primary: formatTimer(elapsedMs), secondary: formatRupees(costPaise) }}
      onPress={() => navigation.navigate('Ride', { purchaseId: ride.id })}
    />
  );
}
