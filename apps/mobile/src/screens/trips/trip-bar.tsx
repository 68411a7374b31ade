import { useNavigation } from '@react-navigation/native';
import { listBookingConflicts } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { ActivityBar } from '@/components/activity-bar';
import { useCurrentTrip, useIsTripRunning } from '@/components/trips/use-current-trip';
import { formatDistance, formatTime } from '@/i18n';

function RunningTripBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useCurrentTrip();
  if (!trip?.progress) return null;
  const { plan, forecast, progress, bookings, now } = trip;
  const open = () => navigation.navigate('TripPlan');

  const failed = plan.stops[trip.failedIndex];
  if (failed) {
    const title = t('trips.live.stopFailed', { number: trip.failedIndex + 1 });
    return <ActivityBar title={title} detail={t('trips.live.seeReplacement')} onPress={open} />;
  }
  const stop = forecast.stops[progress.stopIndex];
  const { atKm, arriveAt } = stop ?? forecast.end;
  const isLate = listBookingConflicts(plan, progress, bookings, now).some(
    (conflict) => conflict.isLate,
  );
  return (
    <ActivityBar
      title={t(isLate ? 'trips.late.title' : 'trips.live.title')}
      detail={(stop?.station ?? plan.trip.destination).name}
      figures={{
        primary: formatTime(arriveAt),
        secondary: formatDistance(Math.max(0, atKm - progress.atKm)),
      }}
      onPress={open}
    />
  );
}

export function TripBar() {
  return useIsTripRunning() && <RunningTripBar />;
}
