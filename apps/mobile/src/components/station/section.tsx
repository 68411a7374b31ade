import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';

interface Props {
  icon: IconName;
  title: string;
  footnote?: string;
  children: ReactNode;
}

/** A heading over one card. */
export function Section({ icon, title, footnote, children }: Props) {
  return (
    <Stack gap="md">
      <SectionHeading icon={icon} title={title} />
      <Card>
        {children}
        {!!footnote && (
          <Text variant="note" color="quiet">
            {footnote}
          </Text>
        )}
      </Card>
    </Stack>
  );
}
