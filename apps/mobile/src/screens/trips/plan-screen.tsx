import { useNavigation } from '@react-navigation/native';
import { totalsOf } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { ReplacementCard } from '@/components/trips/replacement-card';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { useReplacement } from '@/components/trips/use-replacement';
import { tripWords } from '@/components/trips/words';
import { useOnline } from '@/hooks/use-online';
import { formatDistance, sentence } from '@/i18n';
import { BookingNotes } from './booking-notes';
import { ChargeChart } from './charge-chart';
import { EndTripButton } from './end-trip';
import { Itinerary } from './itinerary';
import { PlanChoices } from './plan-choices';
import { PlanFigures } from './plan-figures';
import { PlanFooter } from './plan-footer';
import { PlanMap } from './plan-map';
import { ProgressCard } from './progress-card';
import { SaveTripControl } from './saved-trips';
import { WithCurrentTrip } from './with-current-trip';

/** Every trip has a few streets. Past this share, the whole plan is called an estimate. */
const MOSTLY_ESTIMATED = 0.25;

function PlanPage({ trip }: { trip: CurrentTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const replacement = useReplacement(trip, trip.failedIndex);
  const { plan, progress, mode } = trip;
  const { end, credit, plannedAt } = plan;
  const { estimatedKm } = totalsOf(plan);
  const stationCount = plan.alongRoute.filter(({ atKm }) => atKm >= (progress?.atKm ?? 0)).length;

  return (
    <Page
      // Starting, ending or a failed stop changes the top of the page, so it scrolls back there.
      key={`${progress !== null} ${replacement !== null}`}
      title={tripWords(plan.settings)}
      stale={!online}
      action={<SaveTripControl trip={plan.settings} />}
      footer={<PlanFooter trip={trip} replacement={replacement} />}
    >
      {replacement && (
        <>
          <Note
            tone="red"
            title={t('trips.live.stopFailed', { number: trip.failedIndex + 1 })}
            message={replacement.failed.station.name}
          />
          <ReplacementCard trip={trip} replacement={replacement} />
        </>
      )}
      {progress && <ProgressCard trip={trip} progress={progress} />}
      <BookingNotes trip={trip} />
      {!progress && <PlanChoices plan={plan} />}
      <PlanMap key={plannedAt} plan={plan} position={progress?.position} />
      {estimatedKm > end.atKm * MOSTLY_ESTIMATED && (
        <Note
          tone="amber"
          title={t('trips.plan.estimateTitle')}
          message={t(`trips.modes.${mode}.estimate`, { distance: formatDistance(estimatedKm) })}
        />
      )}
      {!progress && <PlanFigures plan={plan} />}
      {!progress && <ChargeChart plan={plan} />}
      <SectionHeading icon="trail-sign-outline" title={t('trips.plan.itinerary')} />
      <Itinerary trip={trip} />
      <MenuGroup>
        <MenuRow
          icon="list-outline"
          title={t('trips.along.title')}
          detail={t('trips.along.count', { count: stationCount })}
          onPress={() => navigation.navigate('RouteStations')}
        />
      </MenuGroup>
      {progress && <EndTripButton hasBookings={trip.bookingsAhead.length > 0} />}
      <Stack gap="xs">
        <Text variant="note" color="quiet">
          {sentence('trips.plan.planned', { plannedAt })}
        </Text>
        {!!credit && (
          <Text variant="note" color="quiet">
            {t('trips.plan.credit', { credit })}
          </Text>
        )}
      </Stack>
    </Page>
  );
}

export function PlanScreen() {
  return <WithCurrentTrip>{(trip) => <PlanPage trip={trip} />}</WithCurrentTrip>;
}
