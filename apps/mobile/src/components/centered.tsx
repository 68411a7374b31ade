import type { ReactNode } from 'react';
import { useTheme } from '@/theme';
import { Stack } from './stack';

/** Sits in the middle of whatever height a page has left. */
export function Centered({ children }: { children: ReactNode }) {
  const { space } = useTheme();
  return (
    <Stack style={{ flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg }}>
      {children}
    </Stack>
  );
}
