import type { Tone } from '@urjapath/tokens';
import { useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Stack } from './stack';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'green', size = 40 }: Props) {
  const { colors, tones, radius, washed } = useTheme();
  const backgroundColor = washed ? colors.card : tones[tone].wash;
  return (
    <Stack
      center
      style={{ width: size, height: size, borderRadius: radius.control, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </Stack>
  );
}
