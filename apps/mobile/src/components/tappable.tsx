import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ touch, motion }) => ({
  target: { minHeight: touch, minWidth: touch, justifyContent: 'center' },
  pressed: { opacity: motion.pressedOpacity },
}));
