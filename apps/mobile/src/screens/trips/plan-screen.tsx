import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@urjapath/domain/time';
import { totalsOf } from '@urjapath/domain/trips';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Footer } from '@/components/footer';
import { ItemRow } from '@/components/item-row';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { formatDateTime, formatDistance, sentence } from '@/i18n';
import type { KeptPlan } from '@/store/trips';
import { ChargeChart } from './charge-chart';
import { LegLine } from './leg-line';
import { PlanFigures } from './plan-figures';
import { PlanMap } from './plan-map';
import { SaveTripControl } from './saved-trips';
import { StopCard } from './stop-card';
import { WithLastPlan } from './with-last-plan';
import { percentWords, tripWords } from './words';

/** Every trip has a few streets. Past this share, the whole plan is called an estimate. */
const MOSTLY_ESTIMATED = 0.25;

function Itinerary({ plan: { trip, stops, end }, now }: { plan: KeptPlan; now: number }) {
  const { t } = useTranslation();
  const moment = (at: number, percent: number) => ({
    when: formatDateTime(at, now),
    charge: percentWords(percent),
  });
  return (
    <Stack gap="xs">
      <ItemRow
        icon="radio-button-on"
        tone="blue"
        title={trip.origin.name}
        detail={t('trips.plan.leave', moment(trip.departAt, trip.startPercent))}
      />
      {stops.map((stop, index) => (
        <Fragment key={stop.arriveAt}>
          <LegLine leg={stop.leg} />
          <StopCard stop={stop} number={index + 1} vehicleId={trip.vehicleId} now={now} />
        </Fragment>
      ))}
      <LegLine leg={end.leg} />
      <ItemRow
        icon="flag"
        title={trip.destination.name}
        detail={t('trips.plan.arrive', moment(end.arriveAt, end.arrivePercent))}
      />
    </Stack>
  );
}

function PlanPage({ plan }: { plan: KeptPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow(MINUTE);
  const { trip, stops, end, credit, plannedAt } = plan;
  const { estimatedKm } = totalsOf(plan);
  // The clock cannot tell how far a driver has come, so later stops are navigated from their cards.
  const first = stops[0]?.station;

  return (
    <Page
      title={tripWords(trip)}
      stale={!online}
      action={<SaveTripControl trip={trip} />}
      footer={
        <Footer
          label={t(first ? 'trips.plan.firstStop' : 'trips.plan.direct')}
          value={(first ?? trip.destination).name}
        >
          <NavigateButton to={first ?? trip.destination} />
        </Footer>
      }
    >
      <PlanMap key={plannedAt} plan={plan} />
      {estimatedKm > end.atKm * MOSTLY_ESTIMATED && (
        <Note
          tone="amber"
          title={t('trips.plan.estimateTitle')}
          message={t('trips.plan.estimate', { distance: formatDistance(estimatedKm) })}
        />
      )}
      <PlanFigures plan={plan} />
      <ChargeChart plan={plan} />
      <SectionHeading icon="trail-sign-outline" title={t('trips.plan.itinerary')} />
      <Itinerary plan={plan} now={now} />
      <MenuGroup>
        <MenuRow
          icon="list-outline"
          title={t('trips.along.title')}
          detail={t('trips.along.count', { count: plan.alongRoute.length })}
          onPress={() => navigation.navigate('RouteStations')}
        />
      </MenuGroup>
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
  return <WithLastPlan>{(plan) => <PlanPage plan={plan} />}</WithLastPlan>;
}
