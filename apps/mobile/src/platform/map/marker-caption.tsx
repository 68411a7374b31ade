import { View } from 'react-native';
import type { MapMarker } from '@/adapters/map-view';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';

/** Each caption is a native view, and Mapbox advises at most about 100 of those. */
const MAX_CAPTIONS = 40;

/** The chosen marker comes first, so that the limit never drops its caption. */
export function listCaptionedMarkers(markers: MapMarker[] = []) {
  return markers
    .flatMap(({ caption, ...marker }) => (caption ? { ...marker, caption } : []))
    .sort((a, b) => Number(b.chosen ?? false) - Number(a.chosen ?? false))
    .slice(0, MAX_CAPTIONS);
}

/**
 * Captions are views rather than symbol text, because Mapbox does not shape Indian scripts:
 * https://github.com/mapbox/mapbox-gl-native/issues/7774
 */
export function MarkerCaption({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden collapsable={false} style={styles.caption}>
      <Text variant="note" bold maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  caption: {
    paddingHorizontal: 6,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
