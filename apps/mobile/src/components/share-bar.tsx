import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** A decorative bar that shows `value` as a share of `maxValue`. */
export function ShareBar({ value, maxValue }: { value: number; maxValue: number }) {
  const styles = useStyles();
  const percent = value > 0 ? (100 * value) / maxValue : 0;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius }) => ({
  track: { borderRadius: radius.pill, backgroundColor: tones.grey.wash },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: tones.green.fill },
}));
