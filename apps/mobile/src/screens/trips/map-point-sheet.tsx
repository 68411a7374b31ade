import { roundPosition, type Position } from '@urjapath/domain/geo';
import type { TripPlace } from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Viewport } from '@/adapters/map-view';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useAdapters } from '@/hooks/use-adapters';
import { useLocation } from '@/hooks/use-location';
import { useMapCamera } from '@/hooks/use-map-camera';
import { makeStyles, useTheme } from '@/theme';
import { NEIGHBOURHOOD_ZOOM } from '@/utils/map-viewport';

/** A tap on a map of the country is too coarse, so each one also zooms in. */
const ZOOM_STEP = 3;

interface Props {
  /** Where the map opens. Without it, at the device's position. */
  near: Position | null;
  onPick: (place: TripPlace) => void;
  onClose: () => void;
}

export function MapPointSheet({ near, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useAdapters();
  const { position } = useLocation();
  const { camera, moveTo } = useMapCamera(near ?? position);
  const [viewport, setViewport] = useState<Viewport>();
  const [pin, setPin] = useState<Position | null>(null);

  function placePin(centre: Position) {
    setPin(roundPosition(centre));
    if (viewport && viewport.zoom < NEIGHBOURHOOD_ZOOM) {
      moveTo({ centre, zoom: Math.min(viewport.zoom + ZOOM_STEP, NEIGHBOURHOOD_ZOOM) });
    }
  }

  function confirm() {
    if (!pin) return;
    onPick({
      ...pin,
      name: t('trips.point.name', { lat: pin.lat.toFixed(2), lng: pin.lng.toFixed(2) }),
    });
    onClose();
  }

  return (
    <ConfirmSheet
      open
      title={t('trips.point.title')}
      confirm={{ label: t('trips.point.confirm'), disabled: !pin, onPress: confirm }}
      onClose={onClose}
    >
      <View style={styles.map}>
        <MapView
          label={t('trips.point.title')}
          scheme={scheme}
          camera={camera}
          markers={pin ? [{ ...pin, id: 'pin', look: 'destination' }] : []}
          userPosition={position}
          onViewport={setViewport}
          onPress={placePin}
        />
      </View>
    </ConfirmSheet>
  );
}

const useStyles = makeStyles(({ radius, compact }) => ({
  map: { height: compact ? 240 : 400, overflow: 'hidden', borderRadius: radius.card },
}));
