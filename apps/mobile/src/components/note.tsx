import type { ReactNode } from 'react';
import type { Tone } from '@urjapath/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ThemeScope, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

export const toneIcons: Record<Tone, IconName> = {
  green: 'checkmark-circle-outline',
  blue: 'information-circle-outline',
  amber: 'warning-outline',
  red: 'alert-circle-outline',
  grey: 'information-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** An action, under the message. */
  children?: ReactNode;
}

/** A tinted box. A red one is announced as soon as it appears. */
export function Note({ tone = 'blue', icon, title, message, children }: Props) {
  const { tones, space, radius } = useTheme();
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <Row
      top
      role={tone === 'red' ? 'alert' : undefined}
      style={{ padding: space.md, borderRadius: radius.control, backgroundColor: tones[tone].wash }}
    >
      <Icon name={icon ?? toneIcons[tone]} color={tone} />
      <Stack gap="sm" grow>
        <Stack gap="xs">
          {!!title && (
            <Text bold color={tone}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Stack>
        <ThemeScope washed>{children}</ThemeScope>
      </Stack>
    </Row>
  );
}
