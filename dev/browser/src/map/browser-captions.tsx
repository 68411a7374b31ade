import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '@/adapters/map-view';
import { listCaptionedMarkers, MarkerCaption } from '@/platform/map/marker-caption';

const SLOT_WIDTH = 200;

/** Keeps each caption centred beneath its marker while the map moves. */
export function BrowserCaptions({ map, markers }: { map: LibreMap; markers?: MapMarker[] }) {
  const [, rerender] = useReducer((moveCount: number) => moveCount + 1, 0);
  useEffect(() => map.on('move', () => rerender()).unsubscribe, [map]);

  return (
    <View style={styles.layer}>
      {listCaptionedMarkers(markers).map(({ id, lat, lng, caption }) => {
        const { x, y } = map.project({ lat, lng });
        return (
          <View key={id} style={[styles.slot, { left: x - SLOT_WIDTH / 2, top: y }]}>
            <MarkerCaption text={caption} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  slot: { position: 'absolute', width: SLOT_WIDTH, alignItems: 'center' },
});
