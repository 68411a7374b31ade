import { boundsOf } from '@urjapath/domain/geo';
import { useState } from 'react';
import { View } from 'react-native';
import type { Camera, MapMarker, MapViewProps } from '@/adapters/map-view';
import { useAdapters } from '@/hooks/use-adapters';
import { makeStyles, useTheme } from '@/theme';

/** About 200 m, so that one marker, or several at one position, still shows its streets. */
const MARGIN_DEGREES = 0.002;

interface Props extends Pick<MapViewProps, 'label' | 'route' | 'userPosition' | 'onMarkerPress'> {
  markers: MapMarker[];
}

function fitCamera({ route, markers }: Props): Camera {
  const { south, west, north, east } = boundsOf(route ?? markers);
  return {
    bounds: {
      south: south - MARGIN_DEGREES,
      west: west - MARGIN_DEGREES,
      north: north + MARGIN_DEGREES,
      east: east + MARGIN_DEGREES,
    },
  };
}

/** A framed map inside a page. It fits its content on mount and when the marker count changes. */
export function InlineMap(props: Props) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useAdapters();
  const markerCount = props.markers.length;
  const [fitted, setFitted] = useState(() => ({ markerCount, camera: fitCamera(props) }));
  if (fitted.markerCount !== markerCount) setFitted({ markerCount, camera: fitCamera(props) });
  return (
    <View style={styles.frame}>
      <MapView scheme={scheme} camera={fitted.camera} {...props} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, compact }) => ({
  frame: {
    height: compact ? 190 : 260,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
