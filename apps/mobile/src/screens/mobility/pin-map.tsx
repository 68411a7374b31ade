import { boundsOf, type Position } from '@urjapath/domain/geo';
import type { Station } from '@urjapath/domain/stations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Viewport } from '@/adapters/map-view';
import { LocateControl } from '@/components/map/locate-control';
import { createMarker } from '@/components/mobility/format';
import { PlacePicker } from '@/components/search/place-picker';
import { Stack } from '@/components/stack';
import { useAdapters } from '@/hooks/use-adapters';
import { useLocation } from '@/hooks/use-location';
import { useMapCamera } from '@/hooks/use-map-camera';
import { makeStyles, useTheme } from '@/theme';
import { NEIGHBOURHOOD_ZOOM } from '@/utils/map-viewport';

/** Below this zoom a tap is too coarse to locate a vehicle, so each tap also zooms in. */
const STREET_ZOOM = 15;
const ZOOM_STEP = 3;
/** A selected marker is taller than the map's default padding. */
const CAMERA_INSETS = { top: 40, bottom: 0 };

type Town = Position & { name: string };

interface Props {
  pin: Position | null;
  hubs: Station[];
  /** The camera moves to show it whenever it changes. */
  selectedHub: Station | undefined;
  onMovePin: (pin: Position) => void;
  onSelectHub: (hubId: string) => void;
  /** Controls above the map. */
  children: ReactNode;
}

/** A map on which the driver places their vehicle. Without a device position it has a town search. */
export function PinMap({ pin, hubs, selectedHub, onMovePin, onSelectHub, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useAdapters();
  const { position } = useLocation();
  const { camera, moveTo } = useMapCamera(position);
  const [viewport, setViewport] = useState<Viewport>();
  const [town, setTown] = useState<Town | null>(null);
  const [shownHubId, setShownHubId] = useState<string>();

  if (selectedHub && selectedHub.id !== shownHubId) {
    setShownHubId(selectedHub.id);
    const { lat, lng } = selectedHub;
    moveTo(
      pin ? { bounds: boundsOf([selectedHub, pin]) } : { centre: { lat, lng }, zoom: STREET_ZOOM },
    );
  }

  function placePin(centre: Position) {
    onMovePin(centre);
    if (viewport && viewport.zoom < STREET_ZOOM) {
      moveTo({ centre, zoom: Math.min(viewport.zoom + ZOOM_STEP, STREET_ZOOM) });
    }
  }

  function showTown(selected: Town | null) {
    setTown(selected);
    if (!selected) return;
    moveTo({ centre: { lat: selected.lat, lng: selected.lng }, zoom: NEIGHBOURHOOD_ZOOM });
  }

  function pinDevicePosition(centre: Position) {
    onMovePin(centre);
    moveTo({ centre, zoom: STREET_ZOOM });
  }

  const markers = hubs.map((hub) => ({
    ...createMarker('hub', hub),
    id: hub.id,
    chosen: hub === selectedHub,
  }));
  if (pin) markers.push({ ...createMarker('vehicle', pin), chosen: !selectedHub });

  return (
    <>
      <Stack gap="sm" style={styles.controls}>
        {children}
        {!position && (
          <PlacePicker label={t('mobility.location.town')} value={town} onChange={showTown} />
        )}
      </Stack>
      <View style={styles.map}>
        <MapView
          label={t('mobility.location.map')}
          scheme={scheme}
          camera={camera}
          covered={CAMERA_INSETS}
          markers={markers}
          onViewport={setViewport}
          onPress={placePin}
          onMarkerPress={(id) => id !== 'vehicle' && onSelectHub(id)}
        />
        <View style={styles.locate}>
          <LocateControl onMove={({ centre }) => pinDevicePosition(centre)} />
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  map: { flex: 1, overflow: 'hidden' },
  locate: { position: 'absolute', top: space.sm, right: space.md },
}));
