import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { ItemRow } from '@/components/item-row';
import { Page } from '@/components/page';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { formatDistance, joinFacts } from '@/i18n';
import { makeStyles } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { PlanMap } from './plan-map';
import { WithLastPlan } from './with-last-plan';
import { serviceIcon, serviceWords } from './words';

export function RouteStationsScreen({ navigation }: ScreenProps<'RouteStations'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <WithLastPlan>
      {(plan) => (
        <Page title={t('trips.along.title')} scroll={false}>
          <View style={styles.map}>
            <PlanMap plan={plan} browsing />
          </View>
          <CardList
            data={plan.alongRoute}
            keyExtractor={({ station }) => station.id}
            ListEmptyComponent={<EmptyState drawing="route" message={t('trips.along.none')} />}
            renderItem={({ item: { station, atKm } }) => {
              const number = plan.stops.findIndex((stop) => stop.station.id === station.id) + 1;
              const where = t('trips.along.at', { distance: formatDistance(atKm) });
              return (
                <Card onPress={() => navigation.navigate('Station', { stationId: station.id })}>
                  <ItemRow
                    icon={serviceIcon(station)}
                    title={station.name}
                    detail={station.address}
                  />
                  <Row spread wrap>
                    <Text>
                      {joinFacts([
                        atKm > 0 ? where : t('trips.along.atStart'),
                        serviceWords(station),
                      ])}
                    </Text>
                    {number > 0 ? (
                      <StatusPill tone="blue" label={t('trips.stop.number', { number })} />
                    ) : (
                      station.bookable && (
                        <StatusPill tone="green" label={t('trips.along.bookable')} />
                      )
                    )}
                  </Row>
                </Card>
              );
            }}
          />
        </Page>
      )}
    </WithLastPlan>
  );
}

const useStyles = makeStyles(({ space }) => ({
  map: { padding: space.lg, paddingBottom: space.xs },
}));
