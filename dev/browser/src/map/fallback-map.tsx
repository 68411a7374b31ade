import type { Position } from '@urjapath/domain/geo';
import { dpPerDegree } from '@urjapath/domain/tiles';
import { useEffect, useEffectEvent, useRef, useState, type MouseEvent } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import type { MapViewProps, Viewport } from '@/adapters/map-view';
import { cameraPadding, ZOOM_LIMITS } from '@/platform/map/gestures';
import { Text } from '@/components/text';

const NOTICE = 'This browser has no WebGL, so the map is not drawn.';

/** Mercator's vertical stretch at `position`, treated as constant across the view. */
const getLatitudeScale = (position: Position) => 1 / Math.cos((position.lat * Math.PI) / 180);

function resolveCamera(props: MapViewProps, size: LayoutRectangle, currentZoom: number) {
  const { camera } = props;
  if ('centre' in camera) return { centre: camera.centre, zoom: camera.zoom ?? currentZoom };

  const { south, west, north, east } = camera.bounds;
  const { top, bottom, left, right } = cameraPadding(props);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const scale = Math.min(
    (size.width - left - right) / (east - west),
    (size.height - top - bottom) / ((north - south) * getLatitudeScale(centre)),
  );
  return { centre, zoom: Math.min(Math.log2(scale / dpPerDegree(0)), ZOOM_LIMITS.max) };
}

function computeViewport(
  props: MapViewProps,
  size: LayoutRectangle,
  currentZoom: number,
): Viewport {
  const { centre, zoom } = resolveCamera(props, size, currentZoom);
  const { top, bottom } = cameraPadding(props);
  const centreY = (size.height + top - bottom) / 2;
  const scaleX = dpPerDegree(zoom);
  const scaleY = scaleX * getLatitudeScale(centre);
  const bounds = {
    north: centre.lat + centreY / scaleY,
    south: centre.lat - (size.height - centreY) / scaleY,
    west: centre.lng - size.width / 2 / scaleX,
    east: centre.lng + size.width / 2 / scaleX,
  };
  return { bounds, centre, zoom };
}

/** The map view for a browser without WebGL. It reports viewports and presses, and draws nothing. */
export function FallbackMap(props: MapViewProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const viewport = useRef<Viewport>(null);

  const reportViewport = useEffectEvent(() => {
    if (!size) return;
    viewport.current = computeViewport(props, size, viewport.current?.zoom ?? ZOOM_LIMITS.min);
    props.onViewport?.(viewport.current);
  });
  useEffect(() => reportViewport(), [props.camera, size?.width, size?.height]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another has height 0.
    if (layout.height > 0) setSize(layout);
  }

  function handleClick({ nativeEvent: { offsetX, offsetY } }: MouseEvent) {
    if (!size || !viewport.current) return;
    const { south, west, north, east } = viewport.current.bounds;
    props.onPress?.({
      lat: north - ((north - south) * offsetY) / size.height,
      lng: west + ((east - west) * offsetX) / size.width,
    });
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div
        role="region"
        aria-label={props.label}
        style={{ height: '100%' }}
        onClick={handleClick}
      />
      <Text variant="note" color="quiet" center style={styles.notice}>
        {NOTICE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: '40%', left: 16, right: 16, pointerEvents: 'none' },
});
