import { distanceKm, type Position } from '@urjapath/domain/geo';
import type { SharedVehicle } from '@urjapath/domain/hubs';
import type { Station } from '@urjapath/domain/stations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapMarker, Viewport } from '@/adapters/map-view';
import { Chip } from '@/components/chips';
import { LocateControl } from '@/components/map/locate-control';
import { formatRate } from '@/components/rides/vehicle-row';
import { useAdapters } from '@/hooks/use-adapters';
import { useLocation } from '@/hooks/use-location';
import { useMapCamera } from '@/hooks/use-map-camera';
import { joinFacts } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';

/** Close enough to separate the vehicles parked at one hub. */
const HUB_ZOOM = 17;
/** How far the map must be from the current results before it offers another search. */
const NEW_SEARCH_KM = 2;

interface Props {
  searchCentre: Position | null;
  hubs: Station[];
  /** The camera moves to it whenever it changes. */
  selectedHub: Station | undefined;
  /** The selected hub's rentable vehicles, drawn in place of its marker. */
  vehicles: SharedVehicle[];
  onSearch: (centre: Position) => void;
  onSelectHub: (hubId: string) => void;
}

function toVehicleMarker({ id, lat, lng, kind, battery, ratePaise }: SharedVehicle): MapMarker {
  const caption = joinFacts([battery && `${battery.percent}%`, formatRate(ratePaise)]);
  return { id, lat, lng, look: kind, caption };
}

function toHubMarker({ id, lat, lng, fleet }: Station): MapMarker {
  return { id, lat, lng, look: fleet ?? 'unknown' };
}

export function VehiclesMap(props: Props) {
  const { searchCentre, hubs, selectedHub, vehicles, onSearch, onSelectHub } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useAdapters();
  const { position } = useLocation();
  const { camera, moveTo } = useMapCamera(searchCentre);
  const [viewport, setViewport] = useState<Viewport>();
  const [shownHubId, setShownHubId] = useState<string>();

  if (selectedHub && selectedHub.id !== shownHubId) {
    setShownHubId(selectedHub.id);
    moveTo({ centre: { lat: selectedHub.lat, lng: selectedHub.lng }, zoom: HUB_ZOOM });
  }

  const resultsCentre = selectedHub ?? searchCentre;
  const isAwayFromResults =
    viewport && (!resultsCentre || distanceKm(viewport.centre, resultsCentre) > NEW_SEARCH_KM);
  const markedHubs = hubs.filter((hub) => hub !== selectedHub || vehicles.length === 0);

  return (
    <View style={styles.map}>
      <MapView
        label={t('rides.map.label')}
        scheme={scheme}
        camera={camera}
        markers={[...markedHubs.map(toHubMarker), ...vehicles.map(toVehicleMarker)]}
        userPosition={position}
        onViewport={setViewport}
        onMarkerPress={(id) => hubs.some((hub) => hub.id === id) && onSelectHub(id)}
      />
      <View style={styles.controls}>
        <LocateControl onMove={moveTo} />
        {isAwayFromResults && (
          <Chip
            icon="search"
            label={t('rides.map.searchArea')}
            onPress={() => onSearch(viewport.centre)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  map: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    top: space.sm,
    left: space.lg,
    right: space.md,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
