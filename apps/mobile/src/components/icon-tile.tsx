import type { Tone } from '@urjapath/tokens';
import { useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Stack } from './stack';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'green', size }: Props) {
  const { colors, tones, radius, washed, compact } = useTheme();
  const side = size ?? (compact ? 32 : 40);
  const backgroundColor = washed ? colors.card : tones[tone].wash;
  return (
    <Stack
      center
      style={{
        width: side,
        height: side,
        borderRadius: compact ? radius.tile : radius.control,
        backgroundColor,
      }}
    >
      <Icon name={icon} size={side / 2} color={tone} />
    </Stack>
  );
}
