import { Image, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Stack } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { makeStyles } from '@/theme';

export const photoSource = (jpegBase64: string) => ({
  uri: `data:image/jpeg;base64,${jpegBase64}`,
});

interface Props {
  jpegBase64?: string;
  /** What pressing it does. */
  label: string;
  /** In a corner of the photo, or in the middle while there is none. */
  icon: IconName;
  onPress: () => void;
}

export function PhotoTile({ jpegBase64, label, icon, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      {!!jpegBase64 && (
        <Image aria-hidden source={photoSource(jpegBase64)} style={StyleSheet.absoluteFill} />
      )}
      <Stack center style={!!jpegBase64 && styles.badge}>
        <Icon name={icon} size={jpegBase64 ? 14 : 24} />
      </Stack>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  badge: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: space.xl,
    height: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
