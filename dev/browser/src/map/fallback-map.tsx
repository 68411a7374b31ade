import { useEffect, useEffectEvent, useRef, useState, type MouseEvent } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import type { MapViewProps, Viewport } from '@/adapters/map-view';
import { Text } from '@/components/text';
import { calculateViewport, ZOOM_LIMITS } from '@/utils/map-viewport';

const NOTICE = 'This browser has no WebGL, so the map is not drawn.';

/** The map view for a browser without WebGL. It reports viewports and presses, and draws nothing. */
export function FallbackMap(props: MapViewProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const viewport = useRef<Viewport>(null);

  const reportViewport = useEffectEvent(() => {
    if (!size) return;
    viewport.current = calculateViewport(props, size, viewport.current?.zoom ?? ZOOM_LIMITS.min);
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
