import type { GeoJSONSource, Map as LibreMap, MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '@/adapters/map-view';
import { CAMERA_MOVE_MS, handlePress } from '@/platform/map/gestures';
import { useOverlay } from '@/platform/map/overlay';
import { Text } from '@/components/text';
import { BrowserCaptions } from './browser-captions';
import { moveCamera, openMap, repaint, viewportOf } from './open-map';

const CREDIT = '© GeoNames · Schematic streets';
const PRESS_SLOP = 8;

/** The map view for a browser: MapLibre over bundled shapes, with no account and no network. */
export function BrowserMap(props: MapViewProps) {
  const { label, scheme, camera, covered } = props;
  const overlay = useOverlay(props);
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);

  const open = useEffectEvent((container: HTMLElement) => openMap(container, scheme, label));
  const move = useEffectEvent((duration: number, target: LibreMap | null = map) => {
    if (target) moveCamera(target, props, duration);
  });
  const rest = useEffectEvent((target: LibreMap) => {
    // A screen that another covers has no size.
    if (target.getContainer().clientHeight > 0) props.onViewport?.(viewportOf(target));
  });
  const press = useEffectEvent(
    ({ target, point: { x, y }, lngLat: { lat, lng } }: MapMouseEvent) => {
      const under = target.queryRenderedFeatures([
        [x - PRESS_SLOP, y - PRESS_SLOP],
        [x + PRESS_SLOP, y + PRESS_SLOP],
      ]);
      handlePress(props, { lat, lng }, under);
    },
  );

  useEffect(() => {
    const container = document.createElement('div');
    container.style.height = '100%';
    frame.current?.append(container);
    const opening = open(container).then((opened) => {
      if (!container.isConnected) return opened;
      opened.on('moveend', () => rest(opened));
      opened.on('click', (event) => press(event));
      move(0, opened);
      setMap(opened);
      return opened;
    });
    return () => {
      container.remove();
      setMap(null);
      void opening.then((opened) => opened.remove());
    };
  }, []);

  useEffect(() => move(CAMERA_MOVE_MS), [camera]);
  useEffect(() => {
    if (map) repaint(map, scheme);
  }, [map, scheme]);
  useEffect(() => {
    map?.getSource<GeoJSONSource>('overlay')?.setData(overlay);
  }, [map, overlay]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <div ref={frame} style={{ height: '100%' }} />
      {map && <BrowserCaptions map={map} markers={props.markers} />}
      <Text variant="note" color="grey" style={[styles.credit, { bottom: covered?.bottom ?? 0 }]}>
        {CREDIT}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { position: 'absolute', left: 16, fontSize: 9, pointerEvents: 'none' },
});
