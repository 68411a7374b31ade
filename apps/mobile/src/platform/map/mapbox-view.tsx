import {
  Camera,
  CircleLayer,
  Image,
  Images,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  ShapeSource,
  SymbolLayer,
  type CameraStop,
  type MapState,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { MapViewProps } from '@/adapters/map-view';
import { useTheme } from '@/theme';
import { getCameraPadding, isOnEquator, ZOOM_LIMITS } from '@/utils/map-viewport';
import { CAMERA_MOVE_MS, handlePress, positionOf } from './gestures';
import { IndiaWorldview } from './india-worldview';
import { MARKER, markerImages } from './marker-art';
import { listCaptionedMarkers, MarkerCaption } from './marker-caption';
import { coordinatesOf, overlayLayers, useOverlay, type OverlayLayer } from './overlay';

const baseMaps = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const FONTS = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
const ORNAMENT_GAP = 8;
const CAPTION_ANCHOR = { x: 0.5, y: 0 };

/** Mapbox is idle only once its own tiles have loaded, which on a poor signal is far too late. */
const AT_REST_AFTER_MS = 150;

function cameraStop(props: MapViewProps): CameraStop {
  const { camera } = props;
  const { top, bottom, left, right } = getCameraPadding(props);
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  if ('centre' in camera) {
    return { centerCoordinate: coordinatesOf(camera.centre), zoomLevel: camera.zoom, padding };
  }
  const { south, west, north, east } = camera.bounds;
  return { bounds: { sw: [west, south], ne: [east, north] }, padding };
}

function drawLayer(layer: OverlayLayer) {
  const { id } = layer;
  const filter = ['==', ['get', 'part'], layer.part] as const;
  switch (layer.type) {
    case 'line':
      return (
        <LineLayer key={id} id={id} filter={filter} style={{ ...layer.layout, ...layer.paint }} />
      );
    case 'circle':
      return <CircleLayer key={id} id={id} filter={filter} style={layer.paint} />;
    case 'symbol':
      return (
        <SymbolLayer key={id} id={id} filter={filter} style={{ ...layer.layout, ...layer.paint }} />
      );
  }
}

function MapboxView(props: MapViewProps) {
  const { label, scheme, camera, covered, markers, onPress, onViewport } = props;
  const { reducedMotion } = useTheme();
  const overlay = useOverlay(props);
  const layers = useMemo(() => overlayLayers(scheme, FONTS).map(drawLayer), [scheme]);
  const images = useMemo(() => markerImages(scheme), [scheme]);
  const [start] = useState(() => ({ camera, stop: cameraStop(props) }));
  const cameraRef = useRef<Camera>(null);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasUserMoved = useRef(false);

  const move = useEffectEvent(() => {
    if (camera === start.camera) return;
    const animationDuration = reducedMotion ? 0 : CAMERA_MOVE_MS;
    cameraRef.current?.setCamera({ ...cameraStop(props), animationDuration });
  });
  useEffect(() => move(), [camera]);
  useEffect(() => () => clearTimeout(resting.current), []);

  // On Android, the first camera can land at latitude 0 while the style is not cached, and the
  // first events report [0, 0]: https://github.com/rnmapbox/maps/issues/4273 and /4213.
  function restoreCamera(): void {
    if (hasUserMoved.current) return;
    cameraRef.current?.setCamera({
      ...cameraStop(props),
      animationMode: 'none',
      animationDuration: 0,
    });
  }

  function reportAtRest({ properties: { bounds, center, zoom }, gestures }: MapState): void {
    if (gestures.isGestureActive) hasUserMoved.current = true;
    const centre = positionOf(center);
    const [sw, ne] = [positionOf(bounds.sw), positionOf(bounds.ne)];
    const box = { south: sw.lat, west: sw.lng, north: ne.lat, east: ne.lng };
    clearTimeout(resting.current);
    resting.current = setTimeout(
      () => (isOnEquator(centre) ? restoreCamera() : onViewport?.({ bounds: box, centre, zoom })),
      AT_REST_AFTER_MS,
    );
  }

  const bottom = (covered?.bottom ?? 0) + ORNAMENT_GAP;
  return (
    <MapView
      aria-label={label}
      style={StyleSheet.absoluteFill}
      styleURL={baseMaps[scheme]}
      projection="mercator"
      // Android's default SurfaceView ignores its parent's opacity and rounded corners.
      surfaceView={false}
      // On Android, an enclosing ScrollView would otherwise intercept vertical pans.
      requestDisallowInterceptTouchEvent
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_GAP, bottom }}
      attributionPosition={{ left: 96, bottom }}
      onDidFinishLoadingStyle={restoreCamera}
      onCameraChanged={reportAtRest}
      onMapIdle={reportAtRest}
      onPress={({ geometry }) => onPress?.(positionOf(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={start.stop}
        minZoomLevel={ZOOM_LIMITS.min}
        maxZoomLevel={ZOOM_LIMITS.max}
      />
      <IndiaWorldview />
      <Images>
        {images.map(({ name, svg }) => (
          <Image key={name} name={name}>
            <View collapsable={false} style={styles.marker}>
              <SvgXml xml={svg} />
            </View>
          </Image>
        ))}
      </Images>
      <ShapeSource
        id="overlay"
        shape={overlay}
        onPress={({ features, coordinates: { latitude, longitude } }) =>
          handlePress(props, { lat: latitude, lng: longitude }, features)
        }
      >
        {layers}
      </ShapeSource>
      {listCaptionedMarkers(markers).map((marker) => (
        <MarkerView
          key={marker.id}
          coordinate={coordinatesOf(marker)}
          anchor={CAPTION_ANCHOR}
          isSelected={marker.chosen}
          pointerEvents="none"
        >
          <MarkerCaption text={marker.caption} />
        </MarkerView>
      ))}
    </MapView>
  );
}

export function createMapboxView(accessToken: string) {
  void setAccessToken(accessToken);
  return MapboxView;
}

const styles = StyleSheet.create({ marker: { width: MARKER.width, height: MARKER.height } });
