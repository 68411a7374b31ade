import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useTheme } from '@/theme';

export function Headline({ title, message }: { title: string; message: string }) {
  const { compact } = useTheme();
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} variant={compact ? 'title' : 'hero'}>
        {title}
      </Text>
      <Text color="quiet">{message}</Text>
    </Stack>
  );
}
