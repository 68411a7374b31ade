import { useNavigation } from '@react-navigation/native';
import {
  getNextTarget,
  hasReachedDestination,
  type TripPlace,
  type TripProgress,
} from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { NavigateButton } from '@/components/station/navigate-button';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import type { Replacement } from '@/components/trips/use-replacement';
import { endTrip, useStartTrip } from './use-trips';

interface Props {
  trip: CurrentTrip;
  replacement: Replacement | null;
}

/** Where to head for in place of the failed stop, if that is known yet. */
function getDiversion({ plan, gap, isUnavailable, failed }: Replacement): TripPlace | undefined {
  if (plan) return plan.stops[0]?.station ?? plan.trip.destination;
  return isUnavailable ? failed.backup?.station : gap?.nearest?.station;
}

function StartFooter({ trip: { plan } }: Pick<Props, 'trip'>) {
  const { t } = useTranslation();
  const start = useStartTrip();
  const first = plan.stops[0]?.station;
  return (
    <Footer
      label={t(first ? 'trips.plan.firstStop' : 'trips.plan.direct')}
      value={(first ?? plan.trip.destination).name}
    >
      <Button icon="play" label={t('trips.live.start')} onPress={start} />
    </Footer>
  );
}

function DiversionFooter({ replacement }: { replacement: Replacement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = getDiversion(replacement);
  return place ? (
    <Footer label={t('trips.replacement.title')} value={place.name}>
      <NavigateButton to={place} />
    </Footer>
  ) : (
    <Footer>
      <Button label={t('trips.along.title')} onPress={() => navigation.navigate('RouteStations')} />
    </Footer>
  );
}

function RunningFooter({ trip, progress }: { trip: CurrentTrip; progress: TripProgress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = trip;
  const station = plan.stops[progress.stopIndex]?.station;
  const booking = trip.bookings[progress.stopIndex];

  if (station && progress.arrivedAt !== null) {
    const open = () =>
      booking
        ? navigation.navigate('Booking', { purchaseId: booking.id })
        : navigation.navigate('Station', { stationId: station.id });
    return (
      <Footer label={t('trips.live.arrived')} value={station.name}>
        <Button
          label={t(booking ? 'trips.stop.openBooking' : 'trips.stop.openStation')}
          onPress={open}
        />
      </Footer>
    );
  }
  if (hasReachedDestination(plan, progress)) {
    return (
      <Footer label={t('trips.live.arrived')} value={plan.trip.destination.name}>
        <Button label={t('trips.live.finish')} onPress={endTrip} />
      </Footer>
    );
  }
  const place = getNextTarget(plan, progress);
  return (
    <Footer label={t('trips.live.next')} value={place.name}>
      <NavigateButton to={place} />
    </Footer>
  );
}

/** The main button follows the trip: start it, go to the next stop, use that stop, finish. */
export function PlanFooter({ trip, replacement }: Props) {
  if (!trip.progress) return <StartFooter trip={trip} />;
  if (replacement && trip.failedIndex === trip.stopIndex) {
    return <DiversionFooter replacement={replacement} />;
  }
  return <RunningFooter trip={trip} progress={trip.progress} />;
}
