import { useTheme } from '@/theme';
import type { Ink } from '@/theme/ink';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

/** One fact, led by a small icon. */
export function IconLine({ icon, text, color }: { icon: IconName; text: string; color?: Ink }) {
  const { lineHeight } = useTheme().font('body');
  return (
    <Row top>
      <Stack center style={{ height: lineHeight }}>
        <Icon name={icon} size={16} color={color ?? 'green'} />
      </Stack>
      <Text color={color}>{text}</Text>
    </Row>
  );
}
