import { boundsOf } from '@urjapath/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapMarker, MapViewProps } from '@/adapters/map-view';
import { useAdapters } from '@/hooks/use-adapters';
import { makeStyles, useTheme } from '@/theme';

interface Props extends Pick<MapViewProps, 'route' | 'onMarkerPress'> {
  markers: MapMarker[];
}

/** It opens on all that it shows. */
export function RouteMap(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useAdapters();
  const [camera] = useState(() => ({ bounds: boundsOf(props.route ?? props.markers) }));
  return (
    <View style={styles.frame}>
      <MapView label={t('trips.map')} scheme={scheme} camera={camera} {...props} />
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
