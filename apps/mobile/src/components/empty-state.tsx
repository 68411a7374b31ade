import { useTheme } from '@/theme';
import { Button, type ButtonProps } from './button';
import { Centered } from './centered';
import { Drawing, type DrawingName } from './drawings/drawing';
import { Stack } from './stack';
import { Text } from './text';

export interface EmptyStateProps {
  drawing: DrawingName;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ drawing, title, message, action }: EmptyStateProps) {
  const { compact } = useTheme();
  return (
    <Centered>
      <Stack center>
        <Drawing name={drawing} size={compact ? 104 : 148} />
        <Stack gap="xs" style={{ width: '100%', maxWidth: 320 }}>
          {!!title && (
            <Text role="heading" aria-level={2} variant="section" center>
              {title}
            </Text>
          )}
          <Text center>{message}</Text>
        </Stack>
        {action && <Button {...action} />}
      </Stack>
    </Centered>
  );
}
