import type { ReactNode } from 'react';
import type { Language } from '@urjapath/domain/languages';
import type { Tone } from '@urjapath/tokens';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface ItemProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  /** The title's language, where it is not the interface's. */
  language?: Language;
}

/** An icon tile, two lines and whatever trails them: the face of choice, menu and switch rows. */
export function ItemRow({
  icon,
  tone,
  title,
  detail,
  language,
  children,
}: ItemProps & { children?: ReactNode }) {
  return (
    <Row gap="md">
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack gap="none" grow>
        <Text bold language={language}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="note" color="quiet">
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}
