import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface Props {
  icon?: IconName;
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ icon, title, trailing }: Props) {
  return (
    <Row>
      {icon && <Icon name={icon} size={18} color="green" />}
      <Text role="heading" aria-level={2} variant="section" grow>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
