import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Stack } from './stack';
import { Text } from './text';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any input, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldWords & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      <Text bold>{label}</Text>
      {children}
      {!!error && (
        <Text role="alert" variant="note" color="red">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="note" color="quiet">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
