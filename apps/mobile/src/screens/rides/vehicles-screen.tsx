import { distanceKm, roundPosition, type Position } from '@urjapath/domain/geo';
import { isRentable } from '@urjapath/domain/hubs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chips';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { DebtNote } from '@/components/rides/debt-note';
import { VehicleRow } from '@/components/rides/vehicle-row';
import { NavigateButton } from '@/components/station/navigate-button';
import { useHub } from '@/hooks/use-hub';
import { useLocation } from '@/hooks/use-location';
import { useRequest } from '@/hooks/use-request';
import { formatDistance, joinFacts } from '@/i18n';
import { makeStyles } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { VehiclesMap } from './vehicles-map';

export function SharedVehiclesScreen({ navigation, route }: ScreenProps<'SharedVehicles'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { position } = useLocation();
  const [searchCentre, setSearchCentre] = useState<Position | null>(route.params?.hub ?? null);
  const [selectedHubId, setSelectedHubId] = useState<string>();
  // Only the first device position starts a search, so that walking does not repeat the reads.
  if (!searchCentre && position) setSearchCentre(position);

  const search = useRequest('ride.hubs', searchCentre && { near: roundPosition(searchCentre) });
  const hubs = search.data?.stations ?? [];
  const selectedHub = hubs.find(({ id }) => id === selectedHubId) ?? hubs[0];
  const fleet = useHub(selectedHub?.id ?? null);
  const vehicles = fleet.data?.sharedVehicles.filter(isRentable) ?? [];
  const hasNoLocks = search.data?.locks === false;

  function renderVehicleList() {
    if (!searchCentre) {
      return <Note title={t('rides.map.noPosition')} message={t('rides.map.noPositionMessage')} />;
    }
    if (!search.data) return <QueryView query={search} skeletons={1} />;
    if (!selectedHub) {
      return <Note title={t('rides.map.noHubs')} message={t('rides.map.noHubsMessage')} />;
    }
    if (fleet.data === undefined) return <QueryView query={fleet} skeletons={1} />;
    if (vehicles.length === 0) return <Note tone="amber" message={t('rides.map.noVehicles')} />;
    return (
      <>
        {vehicles.map((vehicle) => (
          <VehicleRow key={vehicle.id} vehicle={vehicle} />
        ))}
        <NavigateButton to={selectedHub} kind="outline" small />
      </>
    );
  }

  return (
    <Page
      title={t('rides.title')}
      scroll={false}
      stale={fleet.stale}
      footer={
        <Footer reason={hasNoLocks ? t('errors.locks_unavailable') : null}>
          <Button
            icon="scan-outline"
            label={t('rides.map.scan')}
            disabled={hasNoLocks}
            onPress={() => navigation.navigate('RideScan')}
          />
        </Footer>
      }
    >
      <VehiclesMap
        searchCentre={searchCentre}
        hubs={hubs}
        selectedHub={selectedHub}
        vehicles={vehicles}
        onSearch={setSearchCentre}
        onSelectHub={setSelectedHubId}
      />
      <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.listContent}>
        <DebtNote />
        <ChipRow>
          {hubs.map((hub) => (
            <Chip
              key={hub.id}
              label={joinFacts([hub.name, position && formatDistance(distanceKm(position, hub))])}
              selected={hub === selectedHub}
              onPress={() => setSelectedHubId(hub.id)}
            />
          ))}
        </ChipRow>
        {renderVehicleList()}
      </ScrollView>
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { flex: 1 },
  listContent: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
