import { useNavigation } from '@react-navigation/native';
import type { TripPlan } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { IconLine } from '@/components/icon-line';
import { MenuRow } from '@/components/menu-row';
import { Page } from '@/components/page';
import { Row, Stack } from '@/components/stack';
import { priceWords, statusLooks } from '@/components/station/words';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import type { CurrentTrip } from '@/components/trips/use-current-trip';
import { formatAmenities, serviceIcon, serviceWords } from '@/components/trips/words';
import { formatAge, formatDistance, joinFacts } from '@/i18n';
import { ChangePlanButton } from './change-plan-button';
import { PlanMap } from './plan-map';
import { WithCurrentTrip } from './with-current-trip';

type RowProps = TripPlan['alongRoute'][number] & { trip: CurrentTrip };

function RouteStationCard({ trip, station, atKm }: RowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, progress, mode, now } = trip;
  const number = plan.stops.findIndex((stop) => stop.station.id === station.id) + 1;
  const distance = formatDistance(atKm - (progress?.atKm ?? 0));
  const amenities = formatAmenities(station.amenities);
  const hasStopAhead = trip.stopIndex < plan.stops.length;
  return (
    <Card>
      <Stack gap="sm" role="group" aria-label={station.name}>
        <MenuRow
          icon={serviceIcon(station)}
          title={station.name}
          detail={joinFacts([
            t('trips.along.at', { distance }),
            serviceWords(station),
            number > 0 && t('trips.stop.number', { number }),
          ])}
          onPress={() => navigation.navigate('Station', { stationId: station.id })}
        />
        <Row spread wrap>
          <Row wrap style={{ flexShrink: 1 }}>
            <StatusPill
              {...statusLooks[station.status]}
              label={t(`station.status.${station.status}`)}
            />
            <Text variant="note" color="quiet">
              {formatAge(plan.plannedAt, now)}
            </Text>
          </Row>
          <Text bold>{priceWords(station.price)}</Text>
        </Row>
        {!!amenities && <IconLine icon="storefront-outline" text={amenities} />}
        {number === 0 && (
          <ChangePlanButton
            kind="outline"
            label={t(hasStopAhead ? `trips.modes.${mode}.substitute` : 'trips.along.add')}
            trip={trip}
            change={{ substitute: { stationId: station.id, atKm } }}
            onChanged={navigation.goBack}
          />
        )}
      </Stack>
    </Card>
  );
}

export function RouteStationsScreen() {
  const { t } = useTranslation();
  return (
    <WithCurrentTrip>
      {(trip) => (
        <Page title={t('trips.along.title')} scroll={false}>
          <CardList
            data={trip.plan.alongRoute.filter(({ atKm }) => atKm >= (trip.progress?.atKm ?? 0))}
            keyExtractor={({ station, atKm }) => `${station.id} ${atKm}`}
            ListHeaderComponent={
              <PlanMap plan={trip.plan} position={trip.progress?.position} showsOtherStations />
            }
            ListEmptyComponent={<EmptyState drawing="route" message={t('trips.along.none')} />}
            renderItem={({ item }) => <RouteStationCard trip={trip} {...item} />}
          />
        </Page>
      )}
    </WithCurrentTrip>
  );
}
