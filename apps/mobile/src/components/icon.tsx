import Ionicons from '@expo/vector-icons/Ionicons';
import { useInk, type Ink } from '@/theme/ink';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Hidden from screen readers: the words or the control beside it carry the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useInk(color)} />;
}
